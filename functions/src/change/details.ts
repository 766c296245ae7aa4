import { isDeepStrictEqual } from 'node:util';
import {
  canEditDetails,
  findCorrectionRestriction,
  getOriginalIdentity,
  isPaid,
  withPassenger,
} from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { getOwnBooking, sendTicket, updateBooking } from '../booking';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { assertUnrestricted } from './restrictions';

export const correctPassenger: Handler<'correctPassenger'> = (context, input, { userId }) =>
  context.database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, input.bookingId, userId);
    const { id, idType, name, idNumber } = input.passenger;
    const passenger = booking.passengers.find((existing) => existing.id === id && existing.idType === idType);
    if (!passenger) throw new AppError('not_found', { field: 'passenger' });
    if (passenger.name === name && passenger.idNumber === idNumber) return { booking };
    assertUnrestricted(findCorrectionRestriction(booking, passenger, { name, idNumber }, unit.now));
    await consumeRateLimit(context.database, unit, RATE_LIMITS.bookingEdits, userId);

    const corrected = updateBooking(unit, booking, {
      passengers: withPassenger(booking, id, { ...passenger, name, idNumber }),
      originalIdentities: { ...booking.originalIdentities, [id]: getOriginalIdentity(booking, passenger) },
      leadName: booking.leadName === passenger.name ? name : booking.leadName,
    });
    await sendTicket(context, unit, corrected, 'Booking changed');
    return { booking: corrected };
  });

/** An unpaid booking takes the change too, so that a late payment confirms what Review showed last. */
export const updateTripDetails: Handler<'updateTripDetails'> = ({ database }, input, { userId }) =>
  database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, input.bookingId, userId);
    const {
      vehicle = booking.vehicle,
      emergencyContact = booking.emergencyContact,
      leadPhone = booking.leadPhone,
    } = input;
    const changes = { vehicle, emergencyContact, leadPhone };
    if (isDeepStrictEqual({ ...booking, ...changes }, booking)) return { booking };
    if (isPaid(booking) && !canEditDetails(booking, unit.now)) assertUnrestricted('not_confirmed');
    await consumeRateLimit(database, unit, RATE_LIMITS.bookingEdits, userId);
    return { booking: updateBooking(unit, booking, { ...changes, vehicleId: vehicle?.id ?? null }) };
  });
