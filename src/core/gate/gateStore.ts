import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import { useSessionStore } from '@/core/account';
import { fetchDocument, getEnvironment, sendOperation } from '@/core/server';
import { verifyTicket } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { SECOND_MS, toTrailDate } from '@/domain/common/time';
import {
  type CheckedTicket,
  type CheckResult,
  createUnlistedEntry,
  evaluateTicket,
  type GateMark,
  type GateMode,
  MAX_MARKS_PER_SYNC,
  type RosterEntry,
  toCheckedTicket,
} from '@/domain/gate';
import { getNow } from '@/lib/device/clockStore';
import { enqueueItem, listItems, type OutboxKind, useOutboxStore } from '@/lib/outbox/outboxStore';
import { useRosterStore } from './rosterStore';

const LOOKUP_TIMEOUT_MS = 3000;

/** Marks belong to the device, so they outlast a sign-out and go with the next checker. */
export const GATE_MARK_OUTBOX: OutboxKind<GateMark> = {
  name: 'gateMark',
  owner: 'device',
  maxBackoffMs: 30 * SECOND_MS,
  maxBatchSize: MAX_MARKS_PER_SYNC,
  async send(marks) {
    if ((useSessionStore.getState().session?.role ?? 'trekker') === 'trekker')
      throw new AppError('unauthenticated');
    await sendOperation('syncGateMarks', { marks });
  },
  describe: ({ kind, ticket }) => `The ${kind} of booking ${formatBookingId(ticket.bookingId)}`,
};

/** Includes refused marks: the group has passed the gate whatever the server says. */
export function listQueuedMarks(state = useOutboxStore.getState()): GateMark[] {
  return listItems(GATE_MARK_OUTBOX, state).map(({ payload }) => payload);
}

export function useQueuedMarks(): GateMark[] {
  return useOutboxStore(useShallow(listQueuedMarks));
}

/** Rejects if the entry is not stored and the server does not answer. */
async function findEntry(bookingId: string): Promise<RosterEntry | null> {
  return (
    useRosterStore.getState().entriesById.get(bookingId) ??
    fetchDocument('roster', bookingId, LOOKUP_TIMEOUT_MS)
  );
}

function checkTicket(ticket: CheckedTicket, mode: GateMode): CheckResult {
  return evaluateTicket(ticket, listQueuedMarks(), mode, toTrailDate(getNow()));
}

export async function checkPayload(payload: string, mode: GateMode): Promise<CheckResult> {
  const check = verifyTicket(payload, getEnvironment().ticketPublicKeys);
  if ('error' in check) return { verdict: check.error };
  const entry = await findEntry(check.claims.bookingId).catch(() => null);
  return checkTicket({ claims: check.claims, entry: entry ?? createUnlistedEntry(check.claims) }, mode);
}

export async function checkBookingId(bookingId: string, mode: GateMode): Promise<CheckResult> {
  try {
    const entry = await findEntry(bookingId);
    return entry ? checkTicket(toCheckedTicket(entry), mode) : { verdict: 'not_found' };
  } catch {
    const claims = listQueuedMarks().find(({ ticket }) => ticket.bookingId === bookingId)?.ticket;
    return claims
      ? checkTicket({ claims, entry: createUnlistedEntry(claims) }, mode)
      : { verdict: 'lookup_unavailable' };
  }
}

export async function queueMark(kind: GateMode, { claims, entry }: CheckedTicket): Promise<void> {
  // An exit must not precede the entry that it ends, even if two gates' clocks differ.
  const markedAt = Math.max(getNow(), entry.lastEnteredAt ?? 0);
  const id = randomUUID();
  await enqueueItem(GATE_MARK_OUTBOX, id, { id, kind, markedAt, ticket: claims });
}
