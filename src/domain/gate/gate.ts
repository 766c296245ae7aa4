import type { GateState, TicketClaims } from '@/domain/booking';
import { createParser } from '@/lib/parser';
import type { GateMark } from './markSchema';
import { countClearedPassengers, isUnlisted, type RosterEntry } from './roster';

export const MAX_MARKS_PER_SYNC = 50;

export type GateMode = GateMark['kind'];

function findEntryConflict(state: GateState, mark: GateMark): GateState['entryConflict'] {
  if (state.enteredAt !== null) return 'duplicate_entry';
  return state.cancelledAt !== null || state.slotId !== mark.ticket.slotId ? 'invalid_ticket' : null;
}

/** Applies `mark` to `state`. The result does not depend on the order in which marks are applied. */
export function applyGateMark<State extends GateState>(state: State, mark: GateMark): State {
  const next = { ...state };
  if (mark.kind === 'entry') {
    next.entryConflict = findEntryConflict(state, mark);
    next.enteredAt = Math.min(state.enteredAt ?? Infinity, mark.markedAt);
    next.lastEnteredAt = Math.max(state.lastEnteredAt ?? 0, mark.markedAt);
  } else {
    next.exitedAt = Math.max(state.exitedAt ?? 0, mark.markedAt);
  }
  next.status = next.exitedAt !== null && next.exitedAt >= (next.lastEnteredAt ?? 0) ? 'exited' : 'entered';
  return next;
}

export type Verdict =
  | 'admit'
  | 'admit_partial'
  | 'admit_unlisted'
  | 'exit'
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

/** `signedSlotId` is the slot in the scanned QR, or the entry's own slot for a lookup by ID. */
export function getVerdict(entry: RosterEntry, signedSlotId: string, mode: GateMode, today: string): Verdict {
  if (entry.status === 'exited') return 'already_exited';
  if (entry.status === 'entered') return mode === 'exit' ? 'exit' : 'already_entered';
  // No gate can have admitted a ticket before its date, and an exit would invalidate it permanently.
  if (mode === 'exit')
    return entry.ticketDates.some((date) => date <= today) ? 'exit_without_entry' : 'wrong_date';
  if (entry.status !== 'confirmed') return 'cancelled';
  if (entry.slotId !== signedSlotId) return 'rescheduled';
  if (entry.date !== today) return 'wrong_date';
  if (isUnlisted(entry)) return 'admit_unlisted';
  if (countClearedPassengers(entry) === 0) return 'not_cleared';
  return countClearedPassengers(entry) < entry.count ? 'admit_partial' : 'admit';
}

/** Applies the unsent marks for `entry`, except an entry mark that the server has already applied. */
export function applyQueuedMarks(entry: RosterEntry, marks: readonly GateMark[]): RosterEntry {
  return marks
    .filter(
      (mark) =>
        mark.ticket.bookingId === entry.id &&
        !(mark.kind === 'entry' && mark.markedAt === entry.lastEnteredAt),
    )
    .reduce(applyGateMark, entry);
}

export function isAdmission(verdict: Verdict): boolean {
  return verdict === 'admit' || verdict === 'admit_partial' || verdict === 'admit_unlisted';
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
  return { verdict: getVerdict(entry, claims.slotId, mode, today), ticket: { claims, entry } };
}

export const parseGateMark = createParser<GateMark>({
  id: 'string',
  kind: 'string',
  markedAt: 'number',
  ticket: 'object',
});
