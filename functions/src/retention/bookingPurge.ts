import { type Booking, getPartyFields, isPaid, truncateIdNumbers } from '@/domain/booking';
import { getHealthExpiry } from '@/domain/common/retention';
import { HOUR_MS } from '@/domain/common/time';
import { updateBooking } from '../booking';
import { deleteMatches } from '../database/batchProcessing';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';
import { getDeclarations } from '../declaration';
import { selectBookingPings } from '../sos';
import { selectBookingCompanionTrips, selectBookingOrders } from './queries';

async function purgeUnpaidBooking(unit: UnitOfWork, booking: Booking): Promise<void> {
  const orders = await unit.list(selectBookingOrders(booking.id));
  const isOpen =
    booking.status !== 'expired' ||
    orders.some(({ nextCheckAt }) => nextCheckAt !== null) ||
    booking.refunds.some(({ status }) => status !== 'done');
  if (isOpen) {
    updateBooking(unit, booking, { purgeAt: unit.now + HOUR_MS });
    return;
  }

  for (const id of booking.declarationIds) unit.delete('declarations', id);
  if (booking.refunds.length === 0) {
    for (const { id } of orders) unit.delete('orders', id);
    unit.delete('bookings', booking.id);
    return;
  }
  // A payment was taken and refunded, so the payer stays on record.
  updateBooking(unit, booking, {
    ...getPartyFields([]),
    count: booking.count,
    declarationIds: [],
    vehicle: null,
    vehicleId: null,
    emergencyContact: null,
    leadPhone: null,
    purgeAt: null,
  });
}

/** The record of who accepted which waiver is kept. */
async function eraseHealthAnswers(unit: UnitOfWork, booking: Booking): Promise<Partial<Booking>> {
  for (const { id, responsibleAdult } of await getDeclarations(unit, booking)) {
    unit.merge('declarations', id, {
      answers: {},
      rescuerNote: '',
      emergencyContact: null,
      responsibleAdult: responsibleAdult && { ...responsibleAdult, parent: null },
      erasedAt: unit.now,
    });
  }
  return { purgeAt: null, notClearedPassengerIds: [], emergencyContact: null, companionUserIds: {} };
}

export function purgeBooking(database: Database, bookingId: string): Promise<void> {
  return database.runAtomic(async (unit) => {
    const booking = await unit.find('bookings', bookingId);
    if (!booking) return;
    if (!isPaid(booking)) return purgeUnpaidBooking(unit, booking);
    if (booking.hasSos) {
      updateBooking(unit, booking, { purgeAt: null });
      return;
    }

    await deleteMatches(database, selectBookingPings(bookingId));
    const healthExpiry = getHealthExpiry(booking.startsAt);
    const healthChanges =
      unit.now < healthExpiry ? { purgeAt: healthExpiry } : await eraseHealthAnswers(unit, booking);
    updateBooking(unit, booking, {
      ...truncateIdNumbers(booking),
      ...healthChanges,
      leadPhone: null,
      invitationCodes: {},
    });

    if (unit.now < healthExpiry) return;
    for (const { userId } of await unit.list(selectBookingCompanionTrips(bookingId)))
      unit.delete('companionTrips', `${bookingId}.${userId}`);
  });
}
