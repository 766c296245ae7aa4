import { type Booking, findRescheduleRestriction, HOLD_DURATION_MS, quoteReschedule } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { assertSlotBookable, type Slot, TREK_ID } from '@/domain/trail';
import { getOwnBooking, issueTicket, reclaimCapacity, updateBooking } from '../booking';
import { findOpenOrder, insertOrder, toPaymentOrder } from '../payment';
import type { Handler } from '../runtime/handler';

export function getRescheduleChanges(booking: Booking, slot: Slot): Partial<Booking> {
  return {
    slotId: slot.id,
    date: slot.date,
    startsAt: slot.startsAt,
    rescheduleCount: booking.rescheduleCount + 1,
    openOrderId: null,
  };
}

export const rescheduleBooking: Handler<'rescheduleBooking'> = (context, input, { userId }) =>
  context.database.runAtomic(async (unit) => {
    const [booking, slot, trek] = await Promise.all([
      getOwnBooking(unit, input.bookingId, userId),
      unit.get('slots', input.slotId),
      unit.get('treks', TREK_ID),
    ]);
    if (booking.status === 'confirmed' && booking.slotId === slot.id) return { booking, order: null };

    const restriction = findRescheduleRestriction(booking, unit.now);
    if (restriction) throw new AppError('change_not_allowed', { reason: restriction });
    const { fare, amountDue } = quoteReschedule(booking, trek);
    if (amountDue !== input.expectedAmount) throw new AppError('fare_changed', { amount: amountDue });
    assertSlotBookable(await reclaimCapacity(context, slot, booking.count), booking.count, unit.now);

    if (amountDue === 0) {
      return {
        booking: issueTicket(context, unit, booking, getRescheduleChanges(booking, slot)),
        order: null,
      };
    }

    const openOrder = await findOpenOrder(unit, booking);
    const isReusable =
      openOrder?.reschedule?.slotId === slot.id &&
      openOrder.amount === amountDue &&
      unit.now < openOrder.createdAt + HOLD_DURATION_MS;
    const order = isReusable
      ? openOrder
      : await insertOrder(context, unit, booking, amountDue, { slotId: slot.id, fare });
    return {
      booking: updateBooking(unit, booking, { openOrderId: order.id }),
      order: toPaymentOrder(context, order, booking, trek),
    };
  });
