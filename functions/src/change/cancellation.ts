import { createBookingNotification } from '@/domain/alert';
import { type Booking, calculateRefund, findCancelRestriction, getRefundableAmount } from '@/domain/booking';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import { formatRupees } from '@/domain/common/money';
import { formatDate } from '@/domain/common/time';
import { notifyUser } from '../alert';
import { getOwnBooking, updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import { refundBooking } from '../payment';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { readSchedule } from '../trail';

function applyRefund(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  amount: number,
  closureNoticeId: string | null,
): Booking {
  const notification = createBookingNotification(booking.id, {
    id: `cancelled-${booking.id}`,
    title: closureNoticeId ? 'Trail closed: your fare is being refunded' : 'Booking cancelled',
    body: `${formatRupees(amount)} for ${formatDate(booking.date)} is on its way back to you.`,
    createdAt: unit.now,
  });
  notifyUser(context, unit, booking.userId, notification);

  // A group that has entered keeps its status, so that the gate still waits for its exit.
  const cancellation = booking.status === 'confirmed' && {
    status: 'cancelled' as const,
    cancelledAt: unit.now,
  };
  return updateBooking(unit, booking, {
    ...cancellation,
    closureNoticeId,
    openOrderId: null,
    payments: refundBooking(unit, booking, amount, closureNoticeId ? 'closure' : 'cancellation'),
  });
}

export function refundForClosure(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  noticeId: string,
) {
  return applyRefund(context, unit, booking, getRefundableAmount(booking.payments), noticeId);
}

export const cancelBooking: Handler<'cancelBooking'> = async (context, input, caller) => {
  try {
    return await context.database.runAtomic(async (unit) => {
      const [booking, schedule] = await Promise.all([
        getOwnBooking(unit, input.bookingId, caller.userId),
        readSchedule(unit),
      ]);
      if (booking.status === 'cancelled') return { booking };
      const closure = schedule.closuresByDate[booking.date];
      if (closure && booking.status === 'confirmed')
        return { booking: refundForClosure(context, unit, booking, closure.noticeId) };

      const restriction = findCancelRestriction(booking, unit.now);
      if (restriction) throw new AppError('change_not_allowed', { reason: restriction });
      const amount = calculateRefund(booking, unit.now);
      if (amount < input.expectedRefund) throw new AppError('refund_changed', { amount });
      return { booking: applyRefund(context, unit, booking, amount, null) };
    });
  } catch (error) {
    // The date was closed between the read and the commit. The next attempt gives the full refund.
    if (hasErrorCode(error, 'slot_closed')) throw new AppError('busy');
    throw error;
  }
};
