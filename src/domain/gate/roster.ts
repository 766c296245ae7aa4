import { type Booking, getDayContact, type TicketClaims } from '@/domain/booking';
import { pickFields } from '@/domain/common/objects';
import { formatList } from '@/domain/common/text';
import { HOUR_MS } from '@/domain/common/time';
import type { Passenger } from '@/domain/party';
import { createParser } from '@/lib/parser';

export const OVERDUE_AFTER_MS = 8 * HOUR_MS;

export interface RosterPassenger extends Pick<Passenger, 'name' | 'age' | 'idType' | 'idDocumentId'> {
  idLastFour: string;
  isCleared: boolean;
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
  'enteredAt',
  'lastEnteredAt',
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
  passengers: RosterPassenger[];
}

export const parseRosterEntry = createParser<RosterEntry>(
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
    nextOverdueAlertAt: null,
  }),
);

export function toRosterEntry(booking: Booking): RosterEntry {
  return {
    ...pickFields(booking, COPIED_FIELDS),
    startsAt: booking.startsAt,
    leadContact: getDayContact(booking),
    hasOpenSos: booking.openSosIds.length > 0,
    passengers: booking.passengers.map((passenger) => ({
      ...pickFields(passenger, ['name', 'age', 'idType', 'idDocumentId']),
      idLastFour: passenger.idNumber.slice(-4),
      isCleared: !booking.notClearedPassengerIds.includes(passenger.id),
    })),
  };
}

/** Builds an entry from the signed claims of a ticket that the roster lacks. Its `version` is 0. */
export function createUnlistedEntry(claims: TicketClaims): RosterEntry {
  return {
    id: claims.bookingId,
    version: 0,
    status: 'confirmed',
    slotId: claims.slotId,
    date: claims.date,
    startsAt: null,
    ticketDates: [claims.date],
    count: claims.count,
    passengers: [],
    vehicle: null,
    leadName: '',
    leadContact: '',
    enteredAt: null,
    lastEnteredAt: null,
    exitedAt: null,
    cancelledAt: null,
    overdueAt: null,
    nextOverdueAlertAt: null,
    hasOpenSos: false,
    entryConflict: null,
  };
}

export function isUnlisted(entry: RosterEntry): boolean {
  return entry.version === 0;
}

export function countClearedPassengers(entry: RosterEntry): number {
  return entry.count - entry.passengers.filter((passenger) => !passenger.isCleared).length;
}

export function isOverdue(entry: Pick<RosterEntry, 'status' | 'enteredAt'>, now: number): boolean {
  return entry.status === 'entered' && entry.enteredAt !== null && now - entry.enteredAt >= OVERDUE_AFTER_MS;
}

export function listOnTrail(entries: readonly RosterEntry[]): RosterEntry[] {
  return entries
    .filter((entry) => entry.status === 'entered')
    .sort((first, second) => (first.enteredAt ?? 0) - (second.enteredAt ?? 0));
}

/** If nobody is cleared, the group was admitted from an outdated roster, so all of them are out. */
export function countPassengersOnTrail(entry: RosterEntry): number {
  return countClearedPassengers(entry) || entry.count;
}

/** Names the passengers that `countPassengersOnTrail` counts, and then the others. */
export function describePassengersOnTrail(entry: RosterEntry): string {
  const formatNames = (passengers: RosterEntry['passengers']) =>
    formatList(passengers.map(({ name, age }) => `${name} (${age})`));
  if (countPassengersOnTrail(entry) === entry.count) return formatNames(entry.passengers);
  const cleared = entry.passengers.filter(({ isCleared }) => isCleared);
  const notCleared = entry.passengers.filter(({ isCleared }) => !isCleared);
  return `${formatNames(cleared)}. Booked, but not cleared to enter: ${formatNames(notCleared)}`;
}
