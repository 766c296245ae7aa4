import { applyMarks, type BookingMark, type TicketClaims, toIndexId } from '@/domain/booking';
import { createParser } from '@/lib/parser';
import type { GateMark } from './markSchema';
import { isUnlisted, listExpectedPassengers, type RosterEntry } from './roster';

export const MAX_MARKS_PER_SYNC = 50;

export type GateMode = 'entry' | 'exit';

export function toBookingMark({ ticket, ...mark }: GateMark): BookingMark {
  return { ...mark, slotId: ticket.slotId };
}

export type Verdict =
  | 'admit'
  | 'admit_partial'
  | 'admit_unlisted'
  | 'exit'
  | 'exit_flagged'
  | 'exit_without_entry'
  | 'not_cleared'
  | 'wrong_date'
  | 'cancelled'
  | 'rescheduled'
  | 'already_entered'
  | 'already_exited'
  | 'bad_signature'
  | 'not_a_ticket'
  | 'not_found'
  | 'lookup_unavailable';

/** An earlier QR still works, for no more people than the smaller of its count and the roster's. */
export function countAdmissible({ claims, entry }: CheckedTicket): number {
  const remainingCount = Math.max(0, Math.min(claims.count, entry.count) - entry.admittedIds.length);
  return isUnlisted(entry) ? remainingCount : Math.min(remainingCount, listExpectedPassengers(entry).length);
}

export function getVerdict(ticket: CheckedTicket, mode: GateMode, today: string): Verdict {
  const { claims, entry } = ticket;
  if (entry.status === 'exited') return 'already_exited';
  if (entry.status === 'entered' && mode === 'entry') return 'already_entered';
  if (entry.status === 'entered') return entry.hasOpenSos || entry.entryConflict ? 'exit_flagged' : 'exit';
  if (entry.status !== 'confirmed') return 'cancelled';
  if (entry.slotId !== claims.slotId) return 'rescheduled';
  if (mode === 'exit') return entry.date <= today ? 'exit_without_entry' : 'wrong_date';
  if (entry.date !== today) return 'wrong_date';
  if (isUnlisted(entry)) return 'admit_unlisted';
  if (countAdmissible(ticket) === 0) return 'not_cleared';
  return countAdmissible(ticket) < entry.count ? 'admit_partial' : 'admit';
}

/**
 * True if a mark of `mode` can be made. Latecomers can follow their group. An exit is allowed on a cancelled or
 * moved ticket of today, because an offline gate may have admitted it; without that entry the exit changes nothing.
 */
export function canMark(ticket: CheckedTicket, mode: GateMode, today: string): boolean {
  const { claims, entry } = ticket;
  if (mode === 'exit')
    return entry.status === 'entered' || (entry.status !== 'exited' && claims.date <= today);
  const isUsedUp = entry.status === 'exited' && entry.admittedIds.length === 0;
  return (
    entry.cancelledAt === null &&
    !entry.isClosed &&
    entry.slotId === claims.slotId &&
    entry.date === today &&
    !isUsedUp &&
    countAdmissible(ticket) > 0
  );
}

export function applyQueuedMarks(entry: RosterEntry, queuedMarks: readonly GateMark[]): RosterEntry {
  const marks = queuedMarks.filter(({ ticket }) => ticket.bookingId === entry.id).map(toBookingMark);
  if (marks.length === 0) return entry;
  const party = isUnlisted(entry)
    ? Array.from({ length: entry.count }, (_, index) => ({ id: toIndexId(index), isCleared: true }))
    : entry.passengers;
  return applyMarks(entry, party, marks);
}

export interface CheckedTicket {
  claims: TicketClaims;
  entry: RosterEntry;
}

export interface CheckResult {
  verdict: Verdict;
  ticket?: CheckedTicket;
}

export function toCheckedTicket(entry: RosterEntry): CheckedTicket {
  return {
    entry,
    claims: { bookingId: entry.id, date: entry.date, slotId: entry.slotId, count: entry.count },
  };
}

export function evaluateTicket(
  { claims, entry: storedEntry }: CheckedTicket,
  queuedMarks: readonly GateMark[],
  mode: GateMode,
  today: string,
): CheckResult {
  const entry = applyQueuedMarks(storedEntry, queuedMarks);
  return { verdict: getVerdict({ claims, entry }, mode, today), ticket: { claims, entry } };
}

export const parseGateMark = createParser<GateMark>({
  id: 'string',
  kind: 'string',
  markedAt: 'number',
  ticket: 'object',
});
