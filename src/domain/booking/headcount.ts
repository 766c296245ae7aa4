import { pickFields } from '@/domain/common/objects';
import { toTrailDate } from '@/domain/common/time';
import type { Booking, BookingStatus, GateState } from './booking';

export interface BookingMark {
  id: string;
  kind: 'entry' | 'exit' | 'undo';
  markedAt: number;
  /** The slot on the ticket that was presented. */
  slotId: string;
  /** Absent for the whole group: a mark of format 1, or one for a ticket that the roster lacked. */
  passengerIds?: string[];
  /** The adult who takes charge of the minors whose own has not come. */
  adultInChargeId?: string;
  undoneMarkId?: string;
  /** Set if the mark did not come from a serving checker. */
  origin?: 'administrator' | 'former_checker';
}

export interface PartyMember {
  id: string;
  isCleared: boolean;
}

/** Stands for the passenger at `index` where a roster entry has no IDs. */
export function toIndexId(index: number): string {
  return `index-${index}`;
}

export function listPartyMembers({ passengers, notClearedPassengerIds = [] }: Booking): PartyMember[] {
  return passengers.map(({ id }) => ({ id, isCleared: !notClearedPassengerIds.includes(id) }));
}

/** If nobody is cleared, a whole-group entry was made from an outdated roster, so it covers everyone. */
export function listMarkedIds({ kind, passengerIds }: BookingMark, party: readonly PartyMember[]): string[] {
  if (passengerIds)
    return passengerIds.map((id) => party.find((_, index) => toIndexId(index) === id)?.id ?? id);
  const clearedMembers = party.filter(({ isCleared }) => isCleared);
  return (kind === 'entry' && clearedMembers.length > 0 ? clearedMembers : party).map(({ id }) => id);
}

/** Returns the entries and exits that have not been undone. */
export function listEffectiveMarks(marks: readonly BookingMark[]): BookingMark[] {
  return marks.filter(
    ({ id, kind }) => kind !== 'undo' && !marks.some(({ undoneMarkId }) => undoneMarkId === id),
  );
}

/** At equal times an entry precedes an exit. */
function compareMarks(first: BookingMark, second: BookingMark): number {
  return first.markedAt - second.markedAt || (first.kind + first.id < second.kind + second.id ? -1 : 1);
}

/** Adds `newMarks` to `state`. The result depends only on the set of marks, not on their order of arrival. */
export function applyMarks<State extends GateState>(
  state: State,
  party: readonly PartyMember[],
  newMarks: readonly BookingMark[],
): State {
  const gateMarks = [
    ...new Map([...newMarks, ...state.gateMarks].map((mark) => [mark.id, mark])).values(),
  ].sort(compareMarks);
  const marks = listEffectiveMarks(gateMarks);
  const entries = marks.filter(({ kind }) => kind === 'entry');
  const exits = marks.filter(({ kind }) => kind === 'exit');

  const enteredIds = entries.flatMap((mark) => listMarkedIds(mark, party));
  const admittedIds = [...new Set(enteredIds)];
  const onTrailIds = admittedIds.filter(
    (id) => marks.findLast((mark) => listMarkedIds(mark, party).includes(id))?.kind === 'entry',
  );

  const isValidTicket = (mark: BookingMark) => state.cancelledAt === null && mark.slotId === state.slotId;
  // An exit with no entry uses up only a valid ticket whose day has come.
  const hasExited =
    entries.length > 0 ||
    exits.some((mark) => isValidTicket(mark) && toTrailDate(mark.markedAt) >= state.date);
  let status: BookingStatus = state.cancelledAt === null ? 'confirmed' : 'cancelled';
  if (hasExited) status = onTrailIds.length > 0 ? 'entered' : 'exited';
  let entryConflict: GateState['entryConflict'] = entries.every(isValidTicket) ? null : 'invalid_ticket';
  if (enteredIds.length > admittedIds.length) entryConflict = 'duplicate_entry';

  return {
    ...state,
    gateMarks,
    admittedIds,
    onTrailIds,
    status,
    entryConflict,
    enteredAt: entries[0]?.markedAt ?? null,
    exitedAt: status === 'exited' ? (exits.at(-1)?.markedAt ?? null) : null,
  };
}

/** Format 1 has only the times of a whole group's first entry, last entry and exit. */
export function deriveHeadcount(
  stored: GateState & { lastEnteredAt?: number | null },
  party: readonly PartyMember[],
) {
  const { enteredAt, lastEnteredAt, exitedAt, entryConflict, slotId } = stored;
  const times = [
    ['entry', enteredAt],
    ['entry', entryConflict === 'duplicate_entry' && lastEnteredAt],
    ['exit', exitedAt],
  ] as const;
  const marks = times.flatMap(([kind, markedAt], index) =>
    markedAt ? { id: `format1-${index}`, kind, markedAt, slotId } : [],
  );
  return pickFields(applyMarks({ ...stored, gateMarks: [] as BookingMark[] }, party, marks), [
    'gateMarks',
    'admittedIds',
    'onTrailIds',
  ]);
}

/** For example "2 back, 2 still out". */
export function describeHeadcount({ admittedIds, onTrailIds, count }: GateState & { count: number }): string {
  const backCount = admittedIds.length - onTrailIds.length;
  const absentCount = count - admittedIds.length;
  return [
    backCount > 0 && `${backCount} back`,
    onTrailIds.length > 0 && `${onTrailIds.length} ${backCount > 0 ? 'still out' : 'out'}`,
    absentCount > 0 && `${absentCount} did not enter`,
  ]
    .filter(Boolean)
    .join(', ');
}
