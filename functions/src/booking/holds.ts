import { type Booking, createPendingBooking, getTripStatus, isPaid } from '@/domain/booking';
import { encodeBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { assertSlotBookable, selectWaitlistEntries, type Slot } from '@/domain/trail';
import { getActiveUser } from '../account';
import { computeSha256 } from '../common/hashing';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { getSlot } from '../trail';
import { getOwnBooking, insertBooking, updateBooking } from './bookingStore';
import { grantHold } from './holdAllowance';
import { expireHold, reclaimCapacity } from './holdExpiry';

export function assertHoldActive(booking: Booking, now: number): void {
  if (isPaid(booking)) throw new AppError('already_paid');
  if (booking.status !== 'pending_payment' || booking.holdExpiresAt <= now)
    throw new AppError('hold_expired');
}

function discardBooking(unit: UnitOfWork, booking: Booking): Booking {
  return updateBooking(unit, booking, { status: 'expired', isDiscarded: true, openOrderId: null });
}

async function findHeldBooking(unit: UnitOfWork, userId: string): Promise<Booking | null> {
  const hold = await unit.find('holds', userId);
  const booking = hold && (await unit.get('bookings', hold.bookingId));
  return booking?.status === 'pending_payment' ? booking : null;
}

/** Deletes the user's waiting-list entry if it has an offer on `slot`, and returns its ID. */
async function claimOffer(unit: UnitOfWork, slot: Slot, userId: string): Promise<string | null> {
  const offerIds = slot.waitlist.filter(({ offerExpiresAt }) => offerExpiresAt !== null).map(({ id }) => id);
  if (offerIds.length === 0) return null;
  const entry = (await unit.list(selectWaitlistEntries(userId))).find(({ id }) => offerIds.includes(id));
  if (entry) unit.delete('waitlistEntries', entry.id);
  return entry?.id ?? null;
}

export const createHold: Handler<'createHold'> = (
  context,
  { requestId, slotId, count },
  { userId, mailboxId },
) => {
  // Deriving the ID from the request makes a repeated request return the same booking.
  const bookingId = encodeBookingId(Buffer.from(computeSha256(`${userId}|${requestId}`), 'hex'));

  return context.database.runAtomic(async (unit) => {
    const [existing, replaced, dateSlots] = await Promise.all([
      // Guarded, so that a request is not refused for the capacity that its own duplicate has just taken.
      unit.findGuarded('bookings', bookingId),
      findHeldBooking(unit, userId),
      reclaimCapacity(context, slotId, count),
      getActiveUser(unit, userId),
      consumeRateLimit(context.database, unit, RATE_LIMITS.holds, mailboxId),
    ]);
    if (existing?.userId === userId) return { booking: existing };
    // An ID collision. The client's next attempt has a new requestId.
    if (existing) throw new AppError('busy');

    const slot = getSlot(dateSlots, slotId);
    const offerId = await claimOffer(unit, slot, userId);
    // Rejects without queueing for the ledger, unless this request itself frees capacity.
    if (!offerId && replaced?.date !== slot.date) assertSlotBookable(slot, count, unit.now);
    const booking = createPendingBooking(bookingId, userId, slot, count, unit.now);
    const terms = await grantHold(unit, mailboxId, booking, dateSlots, replaced, offerId !== null);
    if (replaced) discardBooking(unit, replaced);
    return { booking: insertBooking(unit, { ...booking, ...terms, offerId }) };
  });
};

/** Holds an expired booking's capacity again. It keeps its order, so a late payment still becomes its ticket. */
export const renewHold: Handler<'renewHold'> = async (
  context,
  { bookingId, count },
  { userId, mailboxId },
) => {
  const { database } = context;
  await getOwnBooking(database, bookingId, userId);
  await expireHold(database, bookingId);
  return database.runAtomic(async (unit) => {
    const [booking, replaced] = await Promise.all([
      unit.get('bookings', bookingId),
      findHeldBooking(unit, userId),
      getActiveUser(unit, userId),
    ]);
    if (booking.status !== 'expired') return { booking };
    if (booking.isDiscarded || booking.closureNoticeId !== null) throw new AppError('hold_expired');
    await consumeRateLimit(database, unit, RATE_LIMITS.holds, mailboxId);
    const terms = await grantHold(
      unit,
      mailboxId,
      { ...booking, count },
      await reclaimCapacity(context, booking.slotId, count),
      replaced,
    );
    if (replaced) discardBooking(unit, replaced);
    const openOrderId = count === booking.count ? booking.openOrderId : null;
    return {
      booking: updateBooking(unit, booking, {
        status: 'pending_payment',
        ...terms,
        count,
        openOrderId,
      }),
    };
  });
};

export const updateHold: Handler<'updateHold'> = (
  context,
  { bookingId, count, outdatedOrderId },
  { userId, mailboxId },
) =>
  context.database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, bookingId, userId);
    const isOrderOutdated = outdatedOrderId !== null && outdatedOrderId === booking.openOrderId;
    // An expired booking's order is voided too, or a late payment would confirm the previous party.
    if (isOrderOutdated && getTripStatus(booking, unit.now) === 'expired')
      return { booking: updateBooking(unit, booking, { openOrderId: null }) };
    assertHoldActive(booking, unit.now);
    if (count === booking.count && !isOrderOutdated) return { booking };

    const changes: Partial<Booking> = { count, openOrderId: null };
    if (count > booking.count) {
      const dateSlots = await reclaimCapacity(context, booking.slotId, count - booking.count);
      // A hold that was free becomes charged if its growth leaves the date short.
      const terms = booking.holdCharge
        ? booking
        : await grantHold(unit, mailboxId, { ...booking, count }, dateSlots, booking);
      changes.holdCharge = terms.holdCharge;
      changes.holdExpiresAt = Math.min(booking.holdExpiresAt, terms.holdExpiresAt);
    }
    return { booking: updateBooking(unit, booking, changes) };
  });

export const releaseHold: Handler<'releaseHold'> = ({ database }, { bookingId }, { userId }) =>
  database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, bookingId, userId);
    if (isPaid(booking)) throw new AppError('already_paid');
    return { booking: booking.isDiscarded ? booking : discardBooking(unit, booking) };
  });
