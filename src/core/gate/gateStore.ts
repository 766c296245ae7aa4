import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { useSessionStore } from '@/core/account/sessionStore';
import { getEnvironment } from '@/core/server/environment';
import { callOperation } from '@/core/server/operations';
import { verifyTicket } from '@/domain/booking/ticketSignature';
import { toTrailDate } from '@/domain/common/time';
import {
  type CheckedTicket,
  type CheckResult,
  evaluateTicket,
  gateMarkSchema,
  type GateMode,
  MAX_MARKS_PER_SYNC,
  toCheckedTicket,
} from '@/domain/gate/gate';
import { createUnlistedEntry, type RosterEntry } from '@/domain/gate/roster';
import { getNow } from '@/lib/device/clockStore';
import { fetchDocument } from '@/lib/firebase/documents';
import { createPersistedStore } from '@/lib/storage/persistence';
import { upsertRosterEntries, useRosterStore } from './rosterStore';

const LOOKUP_TIMEOUT_MS = 3000;

const markQueueSchema = z.object({ marks: z.array(gateMarkSchema) });

/** Unsent marks. They belong to the device, so they outlast a sign-out. */
export const useMarkQueue = createPersistedStore<z.infer<typeof markQueueSchema>>(
  'gateMarks',
  { marks: [] },
  (data) => markQueueSchema.safeParse(data).data,
);

/** Rejects if the entry is not stored and the server does not answer. */
async function findEntry(bookingId: string): Promise<RosterEntry | null> {
  return (
    useRosterStore.getState().entriesById.get(bookingId) ??
    fetchDocument('roster', bookingId, LOOKUP_TIMEOUT_MS)
  );
}

function checkTicket(ticket: CheckedTicket, mode: GateMode): CheckResult {
  return evaluateTicket(ticket, useMarkQueue.getState().marks, mode, toTrailDate(getNow()));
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
    const claims = useMarkQueue.getState().marks.find(({ ticket }) => ticket.bookingId === bookingId)?.ticket;
    return claims
      ? checkTicket({ claims, entry: createUnlistedEntry(claims) }, mode)
      : { verdict: 'lookup_unavailable' };
  }
}

export async function queueMark(kind: GateMode, { claims, entry }: CheckedTicket): Promise<void> {
  // An exit must not precede the entry that it ends, even if two gates' clocks differ.
  const markedAt = Math.max(getNow(), entry.lastEnteredAt ?? 0);
  await useMarkQueue.update({
    marks: [...useMarkQueue.getState().marks, { id: randomUUID(), kind, markedAt, ticket: claims }],
  });
}

export async function sendQueuedMarks(): Promise<void> {
  while (useMarkQueue.getState().marks.length > 0) {
    const marks = useMarkQueue.getState().marks.slice(0, MAX_MARKS_PER_SYNC);
    const entries = await callOperation('syncGateMarks', { marks });
    if (useSessionStore.getState().session?.role === 'gate') await upsertRosterEntries(entries);
    await useMarkQueue.update({
      marks: useMarkQueue.getState().marks.filter((mark) => !marks.includes(mark)),
    });
  }
}
