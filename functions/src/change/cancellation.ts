import { createBookingNotification } from '@/domain/alert';
import { type Booking, calculateFullRefund, calculateRefund, findCancelRestriction } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import { formatRupees } from '@/domain/common/money';
import { formatDate } from '@/domain/common/time';
import { type Message, toSmsAmount, toSmsDate, withdrawMessages } from '../alert';
import { getOwnBooking, getTicketTopic, listRecipients, notifyRecipients, updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import { refundBooking } from '../payment';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { readSchedule } from '../trail';
import { assertUnrestricted } from './restrictions';

function announceCancellation(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  refundAmount: number,
  cause: string,
): Promise<void> {
  const body =
    `Booking ${formatBookingId(booking.id)} for ${formatDate(booking.date)} is cancelled, and its ticket no longer works. ${cause}`.trim();
  const notification = createBookingNotification(booking.id, {
    id: `cancelled-${booking.id}`,
    title: 'Booking cancelled',
    body,
    createdAt: unit.now,
  });
  const values = { bookingId: booking.id, date: toSmsDate(booking.startsAt), ...toSmsAmount(refundAmount) };
  const createMessage = (isPayer: boolean): Message => ({
    subject: `Booking cancelled: ${booking.trekName}, ${formatBookingId(booking.id)}`,
    paragraphs: [
      body,
      isPayer && refundAmount > 0 ? `A refund of ${formatRupees(refundAmount)} has been started.` : '',
    ],
    sms: { template: isPayer && refundAmount > 0 ? 'bookingCancelled' : 'tripEnded', values },
  });
  return notifyRecipients(context, unit, booking, notification, createMessage);
}

/** `cause` is a sentence for the trekker, or empty if they cancelled themselves. */
export async function cancelWithRefund(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  amount: number,
  cause = '',
): Promise<Booking> {
  await announceCancellation(context, unit, booking, amount, cause);
  return updateBooking(unit, booking, {
    status: 'cancelled',
    cancelledAt: unit.now,
    openOrderId: null,
    ...refundBooking(context, unit, booking, amount, 'cancellation'),
  });
}

/** The closure's notice tells the booking's recipients. */
export async function refundForClosure(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  closureNoticeId: string,
): Promise<Booking> {
  for (const { userId } of await listRecipients(unit, booking))
    await withdrawMessages(unit, getTicketTopic(booking.id, userId));
  // A group that has entered keeps its status, so that the gate still waits for its exit.
  const cancellation = booking.status === 'confirmed' && {
    status: 'cancelled' as const,
    cancelledAt: unit.now,
  };
  return updateBooking(unit, booking, {
    ...cancellation,
    closureNoticeId,
    openOrderId: null,
    ...refundBooking(context, unit, booking, calculateFullRefund(booking), 'closure'),
  });
}

export const cancelBooking: Handler<'cancelBooking'> = async (context, input, caller) => {
  try {
    return await context.database.runAtomic(async (unit) => {
      const [booking, schedule] = await Promise.all([
        getOwnBooking(unit, input.bookingId, caller.userId),
        readSchedule(unit),
      ]);
      if (booking.status === 'cancelled') return { booking };
      const closure =
        schedule.closuresByDate[booking.date] ??
        (await context.database.find('slots', booking.slotId))?.closure;
      if (closure && booking.status === 'confirmed')
        return { booking: await refundForClosure(context, unit, booking, closure.noticeId) };

      assertUnrestricted(findCancelRestriction(booking, unit.now));
      const amount = calculateRefund(booking, unit.now);
      if (amount < input.expectedRefund) throw new AppError('refund_changed', { amount });
      return { booking: await cancelWithRefund(context, unit, booking, amount) };
    });
  } catch (error) {
    // The date was closed between the read and the commit. The next attempt gives the full refund.
    if (hasErrorCode(error, 'slot_closed')) throw new AppError('busy');
    throw error;
  }
};
