import { base64urlnopad } from '@scure/base';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSessionStore } from '@/core/account';
import { fetchDocument, getEnvironment, sendOperation } from '@/core/server';
import { encodeTicket, type TicketClaims, verifyTicket } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import { SECOND_MS, toTrailDate } from '@/domain/common/time';
import {
  applyQueuedMarks,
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
    const role = useSessionStore.getState().session?.role;
    if (!role) throw new AppError('unauthenticated');
    try {
      await sendOperation(role === 'trekker' ? 'submitLateMarks' : 'syncGateMarks', { marks });
    } catch (error) {
      // The marks are not at fault. They wait for the phone to learn its new role, or for another checker.
      throw hasErrorCode(error, 'forbidden', 'account_deleted') ? new AppError('unauthenticated') : error;
    }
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

/** The first signature check builds the curve's tables, which takes many times longer than a check. */
export function warmUpVerification(claims: TicketClaims): void {
  const { ticketPublicKeys } = getEnvironment();
  const keyBytes = base64urlnopad.decode(ticketPublicKeys[0] ?? '');
  // A key is a valid curve point, so this signature is rejected only at the last step.
  const signature = Uint8Array.from([...keyBytes, ...Array<number>(32).fill(7)]);
  verifyTicket(
    encodeTicket(claims, () => signature),
    ticketPublicKeys,
  );
}

/** Returns the ID of the new mark. */
export async function queueMark(
  { claims, entry }: CheckedTicket,
  fields: Omit<GateMark, 'id' | 'markedAt' | 'ticket'>,
): Promise<string> {
  // A mark must follow those that its checker saw, even if two gates' clocks differ.
  const markedAt = Math.max(getNow(), ...entry.gateMarks.map((mark) => mark.markedAt));
  const id = randomUUID();
  await enqueueItem(GATE_MARK_OUTBOX, id, { ...fields, id, markedAt, ticket: claims });
  return id;
}

/** Returns the stored roster, with this phone's unsent marks applied. */
export function useRosterEntries(): RosterEntry[] {
  const storedEntries = useRosterStore((state) => state.entriesById);
  const marks = useQueuedMarks();
  return useMemo(() => {
    const entriesById = new Map(storedEntries);
    for (const { ticket } of marks)
      entriesById.set(
        ticket.bookingId,
        applyQueuedMarks(storedEntries.get(ticket.bookingId) ?? createUnlistedEntry(ticket), marks),
      );
    return [...entriesById.values()];
  }, [storedEntries, marks]);
}
