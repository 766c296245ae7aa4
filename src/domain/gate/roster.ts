import {
  type Booking,
  createPendingBooking,
  deriveHeadcount,
  getDayContact,
  type PartyMember,
  type TicketClaims,
  toIndexId,
} from '@/domain/booking';
import { pickFields } from '@/domain/common/objects';
import { formatList } from '@/domain/common/text';
import { HOUR_MS } from '@/domain/common/time';
import type { Passenger } from '@/domain/party';
import { createParser } from '@/lib/parser';

export const OVERDUE_AFTER_MS = 8 * HOUR_MS;

export interface RosterPassenger
  extends PartyMember, Pick<Passenger, 'name' | 'age' | 'idType' | 'idDocumentId'> {
  idLastFour: string;
}

const COPIED_FIELDS = [
  'id',
  'version',
  'status',
  'slotId',
  'date',
  'ticketDates',
  'count',
  'vehicle',
  'leadName',
  'leadContact',
  'responsibleAdultIds',
  'gateMarks',
  'admittedIds',
  'onTrailIds',
  'enteredAt',
  'exitedAt',
  'cancelledAt',
  'overdueAt',
  'nextOverdueAlertAt',
  'entryConflict',
] as const;

/** The projection of a booking that staff may read. It has no full ID number, payment or health answer. */
export interface RosterEntry extends Pick<Booking, (typeof COPIED_FIELDS)[number]> {
  startsAt: number | null;
  hasOpenSos: boolean;
  /** True if a closure has refunded the booking. */
  isClosed: boolean;
  passengers: RosterPassenger[];
}

const parseEntryFields = createParser<RosterEntry>(
  {
    id: 'string',
    version: 'number',
    status: 'string',
    slotId: 'string',
    date: 'string',
    ticketDates: 'array',
    count: 'number',
    passengers: 'array',
  },
  (stored: RosterEntry & { hasSos?: boolean }) => ({
    hasOpenSos: Boolean(stored.hasSos),
    isClosed: false,
    nextOverdueAlertAt: null,
    responsibleAdultIds: {},
  }),
);

export function parseRosterEntry(data: unknown): RosterEntry | undefined {
  const entry = parseEntryFields(data);
  if (!entry || Array.isArray(entry.gateMarks)) return entry;
  // Format 1 has no marks and no passenger IDs.
  const passengers = entry.passengers.map((passenger, index) => ({ ...passenger, id: toIndexId(index) }));
  return { ...entry, passengers, ...deriveHeadcount(entry, passengers) };
}

export function toRosterEntry(booking: Booking): RosterEntry {
  return {
    ...pickFields(booking, COPIED_FIELDS),
    startsAt: booking.startsAt,
    leadContact: getDayContact(booking),
    hasOpenSos: booking.openSosIds.length > 0,
    isClosed: booking.closureNoticeId !== null,
    passengers: booking.passengers.map((passenger) => ({
      ...pickFields(passenger, ['id', 'name', 'age', 'idType', 'idDocumentId']),
      idLastFour: passenger.idNumber.slice(-4),
      isCleared: !booking.notClearedPassengerIds.includes(passenger.id),
    })),
  };
}

/** Builds an entry from the signed claims of a ticket that the roster lacks. Its `version` is 0. */
export function createUnlistedEntry({ bookingId, slotId, date, count }: TicketClaims): RosterEntry {
  const booking = createPendingBooking(bookingId, '', { id: slotId, date, startsAt: 0 }, count, 0);
  return { ...toRosterEntry(booking), status: 'confirmed', startsAt: null, ticketDates: [date] };
}

export function isUnlisted(entry: RosterEntry): boolean {
  return entry.version === 0;
}

export function isOverdue(entry: Pick<RosterEntry, 'status' | 'enteredAt'>, now: number): boolean {
  return entry.status === 'entered' && entry.enteredAt !== null && now - entry.enteredAt >= OVERDUE_AFTER_MS;
}

export function listOnTrail(entries: readonly RosterEntry[]): RosterEntry[] {
  return entries
    .filter((entry) => entry.status === 'entered')
    .sort((first, second) => (first.enteredAt ?? 0) - (second.enteredAt ?? 0));
}

/** The cleared passengers who have not come in. */
export function listExpectedPassengers({ passengers, admittedIds }: RosterEntry): RosterPassenger[] {
  return passengers.filter(({ id, isCleared }) => isCleared && !admittedIds.includes(id));
}

/** The number that an alarm is about. An SOS can come before the gate's entry has arrived, or after its exit. */
export function countPassengersOnTrail(entry: RosterEntry): number {
  return (
    entry.onTrailIds.length || entry.admittedIds.length || listExpectedPassengers(entry).length || entry.count
  );
}

/** Names the passengers who are out, and then the others. */
export function describePassengersOnTrail(entry: RosterEntry): string {
  const { passengers, admittedIds, onTrailIds } = entry;
  const formatNames = (label: string, ids: readonly string[]) => {
    const names = ids
      .map((id) => passengers.find((passenger) => passenger.id === id))
      .map((passenger) =>
        passenger ? `${passenger.name} (${passenger.age})` : 'someone not on the booking',
      );
    return names.length > 0 ? label + formatList(names) : '';
  };
  const presumedIds = admittedIds.length > 0 ? [] : listExpectedPassengers(entry).map(({ id }) => id);
  return [
    formatNames('', onTrailIds),
    formatNames('No entry is recorded yet for ', presumedIds),
    formatNames(
      'Back at the gate: ',
      admittedIds.filter((id) => !onTrailIds.includes(id)),
    ),
    formatNames(
      admittedIds.length > 0 ? 'Did not enter: ' : 'Booked, but not cleared: ',
      passengers.map(({ id }) => id).filter((id) => !admittedIds.includes(id) && !presumedIds.includes(id)),
    ),
  ]
    .filter(Boolean)
    .join('. ');
}

/** When a gate phone last had the roster and the server at once. */
export interface GateDevice {
  id: string;
  contact: string;
  syncedAt: number;
  unsentCount: number;
  expiresAt: number;
}
