import {
  applyCapacityChange,
  type Booking,
  createPendingBooking,
  extendChangeLog,
  findCompanion,
  getNextReminderTime,
  hasUsableTicket,
  isPaid,
  listCapacityChanges,
  STATUS_TRANSITIONS,
  toCompanionTrip,
} from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { getFileExpiry, UNPAID_RETENTION_DAYS } from '@/domain/common/retention';
import { DAY_MS, toTrailDate } from '@/domain/common/time';
import { toRosterEntry } from '@/domain/gate';
import { toBookingSummary } from '@/domain/office';
import { DamagedDocumentError } from '../database/faults';
import type { Reader } from '../database/Reader';
import type { UnitOfWork } from '../database/UnitOfWork';
import { enqueueTask } from '../tasks/outbox';
import { changeSlot } from '../trail';
import type { Hold } from './documents';
import { recordHoldUsage } from './holdAllowance';
import { SYNC_BOOKING_NOTICES } from './recipients';

/** Another user's booking is reported as `not_found`, so that its existence is not revealed. */
export async function getOwnBooking(reader: Reader, bookingId: string, userId: string): Promise<Booking> {
  const booking = await reader.get('bookings', bookingId);
  if (booking.userId !== userId) throw new AppError('not_found', { field: 'bookings' });
  return booking;
}

/** Returns the name of `userId` if that is the booking's organiser or one of its companions. Throws otherwise. */
export function getMemberName(booking: Booking, userId: string): string {
  const name = booking.userId === userId ? booking.leadName : findCompanion(booking, userId)?.name;
  if (name === undefined) throw new AppError('not_found', { field: 'bookings' });
  return name;
}

/** Returns what `userId` may see of `booking`. */
export function toMemberView(booking: Booking, userId: string): Booking {
  return booking.userId === userId ? booking : toCompanionTrip(booking, userId);
}

function saveCompanionTrips(unit: UnitOfWork, previous: Booking | null, booking: Booking): void {
  for (const userId of [
    ...Object.values(previous?.companionUserIds ?? {}),
    ...Object.values(booking.companionUserIds),
  ]) {
    unit.set('companionTrips', `${booking.id}.${userId}`, toCompanionTrip(booking, userId));
  }
}

function saveRosterEntry(unit: UnitOfWork, booking: Booking): void {
  const isRetained =
    booking.status === 'entered' || booking.hasSos || unit.now < getFileExpiry(booking.startsAt);
  if (isRetained) unit.set('roster', booking.id, toRosterEntry(booking));
  else unit.delete('roster', booking.id);
}

function keepCurrentPassengers(
  { passengerIds }: Booking,
  valuesById: Record<string, string>,
): Record<string, string> {
  return Object.fromEntries(Object.entries(valuesById).filter(([id]) => passengerIds.includes(id)));
}

/** When the retention job first looks at the booking. */
export function getFirstPurgeTime(booking: Booking): number {
  return isPaid(booking)
    ? getFileExpiry(booking.startsAt)
    : booking.holdExpiresAt + UNPAID_RETENTION_DAYS * DAY_MS;
}

/** An unpaid booking's hold has the user's ID, which limits an account to one. */
function findHold({ id: bookingId, userId, count, ...booking }: Booking): Hold | null {
  if (booking.pendingMove)
    return { ...booking.pendingMove, id: `move-${bookingId}`, bookingId, userId, count };
  if (booking.status !== 'pending_payment') return null;
  return { id: userId, bookingId, userId, count, slotId: booking.slotId, expiresAt: booking.holdExpiresAt };
}

function saveHold(unit: UnitOfWork, previous: Booking | null, booking: Booking): void {
  const hold = findHold(booking);
  const previousHold = previous && findHold(previous);
  if (hold) unit.set('holds', hold.id, hold);
  else if (previousHold) unit.delete('holds', previousHold.id);
}

/** Writes `next` together with everything derived from it: hold, slot counters, roster entry, companions' copies and timers. */
function saveBooking(unit: UnitOfWork, previous: Booking | null, next: Booking): Booking {
  const booking = { ...next, version: next.version + 1 };
  if (booking.pendingPayment?.orderId !== booking.openOrderId) booking.pendingPayment = null;
  if (booking.openOrderId === null || booking.status !== 'confirmed') booking.pendingMove = null;
  if (previous?.status !== booking.status || previous.slotId !== booking.slotId) {
    booking.nextReminderAt = getNextReminderTime(booking, unit.now);
    booking.purgeAt = getFirstPurgeTime(booking);
    if (hasUsableTicket(booking)) enqueueTask(unit, SYNC_BOOKING_NOTICES, { bookingId: booking.id });
  }
  if (previous && isPaid(previous)) {
    booking.holdCharge = null;
    booking.changeLog = extendChangeLog(previous, booking, unit.now);
  }
  booking.companionUserIds = keepCurrentPassengers(booking, booking.companionUserIds);
  booking.invitationCodes = keepCurrentPassengers(booking, booking.invitationCodes);
  unit.set('bookings', booking.id, booking);
  saveCompanionTrips(unit, previous, booking);
  for (const change of listCapacityChanges(previous, booking))
    changeSlot(unit, change.slotId, (slot) => applyCapacityChange(slot, change, unit.now));
  if (previous?.status !== booking.status || previous.holdCharge !== booking.holdCharge)
    recordHoldUsage(unit, booking);
  saveHold(unit, previous, booking);
  if (isPaid(booking)) saveRosterEntry(unit, booking);
  if (isPaid(booking) || booking.refunds.length > 0)
    unit.set('bookingSummaries', booking.id, toBookingSummary(booking));
  return booking;
}

export function insertBooking(unit: UnitOfWork, booking: Booking): Booking {
  return saveBooking(unit, null, booking);
}

/** The only way to change a booking. `booking` must have been read through `unit`. */
export function updateBooking(unit: UnitOfWork, booking: Booking, changes: Partial<Booking>): Booking {
  const { status = booking.status } = changes;
  if (status !== booking.status && !STATUS_TRANSITIONS[booking.status].includes(status)) {
    throw new Error(`Invalid status transition for booking ${booking.id}: ${booking.status} -> ${status}`);
  }
  return saveBooking(unit, booking, { ...booking, ...changes });
}

/** Returns whatever a damaged booking still has, so that it cannot stop an alarm. Never write that back. */
export async function readBookingForAlarm(
  unit: UnitOfWork,
  bookingId: string,
): Promise<Booking & { isDamaged?: true }> {
  try {
    return await unit.get('bookings', bookingId);
  } catch (error) {
    if (!(error instanceof DamagedDocumentError)) throw error;
    const slot = { id: '', date: toTrailDate(unit.now), startsAt: unit.now };
    return {
      ...createPendingBooking(bookingId, '', slot, 1, unit.now),
      confirmedAt: unit.now,
      ...error.data,
      isDamaged: true,
    };
  }
}

/** Returns null for a damaged booking too, so that work on many bookings skips it. The read reports it. */
export function findIntactBooking(reader: Reader, bookingId: string): Promise<Booking | null> {
  return reader
    .find('bookings', bookingId)
    .catch((error: unknown) => (error instanceof DamagedDocumentError ? null : Promise.reject(error)));
}
