import { z } from 'zod';
import type { Booking } from '@/domain/booking/booking';
import type { TicketClaims } from '@/domain/booking/ticketSignature';
import { formatList } from '@/domain/common/text';
import { HOUR_MS } from '@/domain/common/time';
import { ID_TYPES } from '@/domain/party/idNumber';
import { vehicleSchema } from '@/domain/party/vehicle';

export const OVERDUE_AFTER_MS = 8 * HOUR_MS;

/** The projection of a booking that staff may read. It has no full ID number, payment or health answer. */
export const rosterEntrySchema = z.object({
  id: z.string(),
  version: z.int(),
  status: z.enum(['pending_payment', 'confirmed', 'entered', 'exited', 'cancelled', 'expired']),
  slotId: z.string(),
  date: z.string(),
  startsAt: z.number().nullable(),
  ticketDates: z.array(z.string()),
  count: z.int(),
  passengers: z.array(
    z.object({
      name: z.string(),
      age: z.int(),
      idType: z.enum(ID_TYPES),
      idLastFour: z.string(),
      idDocumentId: z.string().nullable(),
      isCleared: z.boolean(),
    }),
  ),
  vehicle: vehicleSchema.nullable(),
  leadName: z.string(),
  leadContact: z.string(),
  enteredAt: z.number().nullable(),
  lastEnteredAt: z.number().nullable(),
  exitedAt: z.number().nullable(),
  cancelledAt: z.number().nullable(),
  overdueAt: z.number().nullable(),
  hasSos: z.boolean(),
  entryConflict: z.enum(['duplicate_entry', 'invalid_ticket']).nullable(),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export function toRosterEntry(booking: Booking): RosterEntry {
  // Parsing strips every field that the schema does not list.
  return rosterEntrySchema.parse({
    ...booking,
    passengers: booking.passengers.map((passenger) => ({
      ...passenger,
      idLastFour: passenger.idNumber.slice(-4),
      isCleared: !booking.notClearedPassengerIds.includes(passenger.id),
    })),
  });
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
    hasSos: false,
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
