import { createBookingNotification } from '@/domain/alert';
import { allocateRefund, type Booking, type BookingPayment } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatRupees, sumAmounts } from '@/domain/common/money';
import { type Refund, REFUND_REASON_LABELS, type RefundReason } from '@/domain/payment';
import type { ProcessorPayment } from '../adapters/ports';
import { enqueueMessage, notifyUser, toSmsAmount } from '../alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { enqueueTask } from '../tasks/outbox';
import { processRefundTask } from './refundProcessing';

function insertRefund(
  unit: UnitOfWork,
  booking: Booking,
  fields: Pick<Refund, 'paymentId' | 'amount' | 'reason'>,
) {
  const id = unit.createId();
  unit.set('refunds', id, {
    ...fields,
    id,
    bookingId: booking.id,
    userId: booking.userId,
    status: 'pending',
    processorRefundId: null,
    retryCount: 0,
    createdAt: unit.now,
  });
  enqueueTask(unit, processRefundTask, { refundId: id });
}

/** Creates refunds totalling `amount`. Returns the updated `payments`, which the caller must save. */
export function refundBooking(
  unit: UnitOfWork,
  booking: Booking,
  amount: number,
  reason: RefundReason,
): BookingPayment[] {
  const allocations = allocateRefund(booking.payments, amount);
  for (const allocation of allocations) insertRefund(unit, booking, { ...allocation, reason });
  return booking.payments.map((payment) => ({
    ...payment,
    refundedAmount:
      payment.refundedAmount + sumAmounts(allocations.filter(({ paymentId }) => paymentId === payment.id)),
  }));
}

export function refundUnappliedPayment(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  payment: ProcessorPayment,
  reason: RefundReason,
): void {
  insertRefund(unit, booking, { paymentId: payment.id, amount: payment.amount, reason });

  const amount = formatRupees(payment.amount);
  const title = `Your payment of ${amount} is being refunded`;
  const body = `${REFUND_REASON_LABELS[reason]}.`;
  const notification = createBookingNotification(booking.id, {
    id: `unapplied-${payment.id}`,
    title,
    body,
    createdAt: unit.now,
  });
  notifyUser(context, unit, booking.userId, notification);
  enqueueMessage(
    unit,
    booking.leadContact,
    {
      subject: title,
      paragraphs: [
        `Booking ID: ${formatBookingId(booking.id)}`,
        body,
        'Refunds usually arrive in 5 to 7 working days.',
      ],
      sms: { template: 'refundStarted', values: { ...toSmsAmount(payment.amount), bookingId: booking.id } },
    },
    { bookingId: booking.id, isUrgent: true },
  );
}
