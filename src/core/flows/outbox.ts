import { PREFERENCES_OUTBOX, useAuthStore } from '@/core/account';
import { READ_MARKS_OUTBOX } from '@/core/alert';
import { TRIP_DETAILS_OUTBOX } from '@/core/booking';
import { GATE_MARK_OUTBOX } from '@/core/gate';
import { ACKNOWLEDGEMENT_OUTBOX, REPORT_OUTBOX } from '@/core/notice';
import { SAVED_ITEM_OUTBOX } from '@/core/party';
import { PAYMENT_OUTBOX } from '@/core/payment';
import { ERROR_REPORT_OUTBOX } from '@/core/server';
import { PING_OUTBOX, SOS_OUTBOX } from '@/core/sos';
import { AppError, type ErrorCode } from '@/domain/common/errors';
import { SECOND_MS } from '@/domain/common/time';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { foregroundEvents } from '@/lib/device/foregroundEvents';
import { OutboxSender } from '@/lib/outbox/OutboxSender';
import { type OutboxItem, type OutboxKind, useOutboxStore } from '@/lib/outbox/outboxStore';
import { combineDisposers, type Disposer } from '@/lib/worker';

/** In order of priority. */
const OUTBOX_KINDS: OutboxKind<unknown>[] = [
  SOS_OUTBOX,
  GATE_MARK_OUTBOX,
  REPORT_OUTBOX,
  TRIP_DETAILS_OUTBOX,
  PAYMENT_OUTBOX,
  PING_OUTBOX,
  ACKNOWLEDGEMENT_OUTBOX,
  SAVED_ITEM_OUTBOX,
  PREFERENCES_OUTBOX,
  READ_MARKS_OUTBOX,
  ERROR_REPORT_OUTBOX,
];

/** The codes after which the same request can still succeed. */
const TRANSIENT_CODES: ErrorCode[] = [
  'unreachable',
  'busy',
  'internal',
  'unauthenticated',
  'rate_limited',
  'not_configured',
  'update_required',
  'payment_unavailable',
  'payment_in_progress',
];

function isRefusal(error: unknown): error is AppError {
  return error instanceof AppError && !TRANSIENT_CODES.includes(error.code);
}

export const outboxSender = new OutboxSender(OUTBOX_KINDS, isRefusal);

export function describeOutboxItem({ kind, payload }: OutboxItem): string | undefined {
  return OUTBOX_KINDS.find(({ name }) => name === kind)?.describe?.(payload);
}

/** Retries regardless of the network flag, which can be wrong in either direction. */
export function startOutbox(): Disposer {
  const sendDueItems = () => void outboxSender.sendDueItems();
  const sendAllItems = () => void outboxSender.sendAllItems();
  const timer = setInterval(sendDueItems, SECOND_MS);
  sendAllItems();
  return combineDisposers([
    () => clearInterval(timer),
    useOutboxStore.subscribe(sendDueItems),
    useConnectivityStore.subscribe(sendAllItems),
    useAuthStore.subscribe(sendAllItems),
    foregroundEvents.subscribe(sendAllItems),
  ]);
}
