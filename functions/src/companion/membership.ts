import { isDeepStrictEqual } from 'node:util';
import { type Booking, findCompanion, isUpcoming, toCompanionTrip } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { omitKey } from '@/domain/common/objects';
import { listRevisions } from '@/domain/declaration';
import { updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import { addRevisions, getDeclarations } from '../declaration';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';

export const setEmergencyContact: Handler<'setEmergencyContact'> = (
  { database },
  { bookingId, emergencyContact },
  { userId },
) =>
  database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    const declarations = await getDeclarations(unit, booking);
    const [latest] = listRevisions(declarations, findCompanion(booking, userId)?.id ?? '');
    if (!latest) throw new AppError('not_found', { field: 'bookings' });
    if (isDeepStrictEqual(latest.emergencyContact, emergencyContact))
      return { booking: toCompanionTrip(booking, userId) };
    if (!isUpcoming(booking, unit.now)) throw new AppError('declarations_locked');
    await consumeRateLimit(database, unit, RATE_LIMITS.healthUpdates, userId);
    const fields = await addRevisions(unit, booking.passengers, declarations, [
      { ...latest, emergencyContact, revision: latest.revision + 1 },
    ]);
    return { booking: toCompanionTrip(updateBooking(unit, booking, fields), userId) };
  });

/** Ends the account's access. The passenger and their declaration stay on the booking. */
export function unlinkCompanion(unit: UnitOfWork, booking: Booking, userId: string): Booking {
  const companion = findCompanion(booking, userId);
  return companion
    ? updateBooking(unit, booking, { companionUserIds: omitKey(booking.companionUserIds, companion.id) })
    : booking;
}

export const leaveTrip: Handler<'leaveTrip'> = ({ database }, { bookingId }, { userId }) =>
  database.runAtomic(async (unit) => {
    const trip = await unit.get('companionTrips', `${bookingId}.${userId}`);
    if (trip.isDiscarded) return { booking: trip };
    if (trip.status === 'entered') throw new AppError('account_in_use', { reason: 'on_trail' });
    return {
      booking: toCompanionTrip(unlinkCompanion(unit, await unit.get('bookings', bookingId), userId), userId),
    };
  });
