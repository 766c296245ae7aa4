import { type Booking, findRescheduleRestriction, HOLD_DURATION_MS, quoteReschedule } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { assertSlotBookable, getSlotDate, type Slot, TREK_ID } from '@/domain/trail';
import { getOwnBooking, issueTicket, reclaimCapacity, updateBooking } from '../booking';
import { findOrInsertChangeOrder, toPaymentOrder } from '../payment';
import type { Handler } from '../runtime/handler';
import { getSlot, listDateSlots } from '../trail';
import { assertUnrestricted } from './restrictions';

export function getRescheduleChanges(booking: Booking, slot: Slot): Partial<Booking> {
  return {
    slotId: slot.id,
    date: slot.date,
    startsAt: slot.startsAt,
    rescheduleCount: booking.rescheduleCount + 1,
  };
}

export const rescheduleBooking: Handler<'rescheduleBooking'> = (context, input, { userId }) =>
  context.database.runAtomic(async (unit) => {
    const [booking, slot, trek] = await Promise.all([
      getOwnBooking(unit, input.bookingId, userId),
      listDateSlots(context.database, getSlotDate(input.slotId)).then((slots) =>
        getSlot(slots, input.slotId),
      ),
      unit.get('treks', TREK_ID),
    ]);
    if (booking.status === 'confirmed' && booking.slotId === slot.id) return { booking, order: null };

    assertUnrestricted(findRescheduleRestriction(booking, unit.now));
    const { fare, amountDue } = quoteReschedule(booking, trek);
    if (amountDue !== input.expectedAmount) throw new AppError('fare_changed', { amount: amountDue });
    if (booking.pendingMove?.slotId !== slot.id)
      assertSlotBookable(
        getSlot(await reclaimCapacity(context, slot.id, booking.count), slot.id),
        booking.count,
        unit.now,
      );

    if (amountDue === 0) {
      return {
        booking: await issueTicket(
          context,
          unit,
          booking,
          'Booking rescheduled',
          getRescheduleChanges(booking, slot),
        ),
        order: null,
      };
    }

    const order = await findOrInsertChangeOrder(context, unit, booking, amountDue, { slotId: slot.id, fare });
    const pendingMove = { slotId: slot.id, expiresAt: order.createdAt + HOLD_DURATION_MS };
    return {
      booking: updateBooking(unit, booking, { openOrderId: order.id, pendingMove }),
      order: toPaymentOrder(context, order, booking, trek),
    };
  });
