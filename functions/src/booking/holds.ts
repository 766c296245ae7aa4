import {
  type Booking,
  createPendingBooking,
  getTripStatus,
  HOLD_DURATION_MS,
  isPaid,
} from '@/domain/booking';
import { encodeBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { assertSlotBookable } from '@/domain/trail';
import { getActiveUser } from '../account';
import { computeSha256 } from '../common/hashing';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { getOwnBooking, insertBooking, updateBooking } from './bookingStore';
import type { Hold } from './documents';
import { expireHold, reclaimCapacity } from './holdExpiry';

export function assertHoldActive(booking: Booking, now: number): void {
  if (isPaid(booking)) throw new AppError('already_paid');
  if (booking.status !== 'pending_payment' || booking.holdExpiresAt <= now)
    throw new AppError('hold_expired');
}

function discardBooking(unit: UnitOfWork, booking: Booking): Booking {
  return updateBooking(unit, booking, { status: 'expired', isDiscarded: true, openOrderId: null });
}

async function discardHeldBooking(unit: UnitOfWork, hold: Hold | null): Promise<void> {
  const booking = hold && (await unit.get('bookings', hold.bookingId));
  if (booking?.status === 'pending_payment') discardBooking(unit, booking);
}

export const createHold: Handler<'createHold'> = (context, { requestId, slotId, count }, { userId }) => {
  // Deriving the ID from the request makes a repeated request return the same booking.
  const bookingId = encodeBookingId(Buffer.from(computeSha256(`${userId}|${requestId}`), 'hex'));

  return context.database.runAtomic(async (unit) => {
    const [existing, previousHold, storedSlot] = await Promise.all([
      // Guarded, so that a request is not refused for the capacity that its own duplicate has just taken.
      unit.findGuarded('bookings', bookingId),
      unit.find('holds', userId),
      unit.get('slots', slotId),
      getActiveUser(unit, userId),
      consumeRateLimit(context.database, unit, RATE_LIMITS.holds, userId),
    ]);
    if (existing?.userId === userId) return { booking: existing };
    // An ID collision. The client's next attempt has a new requestId.
    if (existing) throw new AppError('busy');

    const slot = await reclaimCapacity(context, storedSlot, count);

    // Rejects without queueing for the ledger. A hold on the same slot frees capacity, so it must queue.
    if (previousHold?.slotId !== slotId) assertSlotBookable(slot, count, unit.now);

    await discardHeldBooking(unit, previousHold);
    return { booking: insertBooking(unit, createPendingBooking(bookingId, userId, slot, count, unit.now)) };
  });
};

/** Holds an expired booking's capacity again. It keeps its order, so a late payment still becomes its ticket. */
export const renewHold: Handler<'renewHold'> = async (context, { bookingId, count }, { userId }) => {
  const { database } = context;
  await getOwnBooking(database, bookingId, userId);
  await expireHold(database, bookingId);
  return database.runAtomic(async (unit) => {
    const [booking, otherHold] = await Promise.all([
      unit.get('bookings', bookingId),
      unit.findGuarded('holds', userId),
      getActiveUser(unit, userId),
    ]);
    if (booking.status !== 'expired') return { booking };
    if (booking.isDiscarded || booking.closureNoticeId !== null) throw new AppError('hold_expired');
    await consumeRateLimit(database, unit, RATE_LIMITS.holds, userId);
    await reclaimCapacity(context, await unit.get('slots', booking.slotId), count);
    await discardHeldBooking(unit, otherHold);
    const openOrderId = count === booking.count ? booking.openOrderId : null;
    return {
      booking: updateBooking(unit, booking, {
        status: 'pending_payment',
        holdExpiresAt: unit.now + HOLD_DURATION_MS,
        count,
        openOrderId,
      }),
    };
  });
};

export const updateHold: Handler<'updateHold'> = (
  context,
  { bookingId, count, outdatedOrderId },
  { userId },
) =>
  context.database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, bookingId, userId);
    const isOrderOutdated = outdatedOrderId !== null && outdatedOrderId === booking.openOrderId;
    // An expired booking's order is voided too, or a late payment would confirm the previous party.
    if (isOrderOutdated && getTripStatus(booking, unit.now) === 'expired')
      return { booking: updateBooking(unit, booking, { openOrderId: null }) };
    assertHoldActive(booking, unit.now);
    if (count === booking.count && !isOrderOutdated) return { booking };

    if (count > booking.count) {
      await reclaimCapacity(context, await unit.get('slots', booking.slotId), count - booking.count);
    }
    return { booking: updateBooking(unit, booking, { count, openOrderId: null }) };
  });

export const releaseHold: Handler<'releaseHold'> = ({ database }, { bookingId }, { userId }) =>
  database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, bookingId, userId);
    if (isPaid(booking)) throw new AppError('already_paid');
    return { booking: booking.isDiscarded ? booking : discardBooking(unit, booking) };
  });
