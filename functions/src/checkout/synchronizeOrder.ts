import { getRefundableAmount } from '@/domain/booking';
import { type PaymentOutcome, selectPaymentRefunds } from '@/domain/payment';
import { cancelWithRefund } from '../change';
import { type Order, synchronizeRefunds } from '../payment';
import type { ServerContext } from '../runtime/context';
import { settleOrder } from './settlement';

function cancelIfFullyRefunded(context: ServerContext, bookingId: string): Promise<void> {
  return context.database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (booking.status === 'confirmed' && getRefundableAmount(booking.payments) <= 0)
      await cancelWithRefund(context, unit, booking, 0, 'The trail office has refunded it in full.');
  });
}

/** Settles the order's payments, and then counts their refunds, whoever made them. */
export async function synchronizeOrder(context: ServerContext, order: Order): Promise<PaymentOutcome> {
  const payments = await context.payments.listPayments(order.id);
  const outcome = await settleOrder(context, order, payments);
  for (const { id, refundedAmount } of payments) {
    if (refundedAmount === 0 && (await context.database.count(selectPaymentRefunds(id))) === 0) continue;
    await synchronizeRefunds(context, id, order.bookingId);
    await cancelIfFullyRefunded(context, order.bookingId);
  }
  return outcome;
}
