import { isDeepStrictEqual } from 'node:util';
import type { Booking } from '@/domain/booking';
import { sumAmounts } from '@/domain/common/money';
import { type Refund, selectPaymentRefunds } from '@/domain/payment';
import type { ProcessorRefund } from '../adapters/ports';
import { updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { saveRefund } from './refunds';

const STATUS_BY_PROCESSOR_STATUS = { pending: 'pending', processed: 'done', failed: 'failed' } as const;

export function toRefundChanges({ id, status }: ProcessorRefund) {
  return {
    status: STATUS_BY_PROCESSOR_STATUS[status],
    processorRefundId: id,
    ...(status === 'failed' && {
      failureReason: 'Razorpay accepted the refund, and then reported that it failed',
    }),
  };
}

/** Ignores the failed attempts that came before the latest retry. */
function findProcessorRefund(processorRefunds: readonly ProcessorRefund[], refund: Refund) {
  return processorRefunds.find(
    ({ id, reference, status }) =>
      id === refund.processorRefundId || (reference === refund.id && status !== 'failed'),
  );
}

/** Deducts `amount` from the `unsentRefunds`, oldest first, so that no money is sent twice. Returns what is left of it. */
function coverUnsentRefunds(
  context: ServerContext,
  unit: UnitOfWork,
  storedBooking: Booking,
  unsentRefunds: readonly Refund[],
  amount: number,
) {
  let booking = storedBooking;
  let excessAmount = amount;
  for (const refund of unsentRefunds) {
    if (refund.amount <= excessAmount) {
      unit.delete('refunds', refund.id);
      unit.delete('alerts', `${refund.userId}.refund-${refund.id}`);
      booking = { ...booking, refunds: booking.refunds.filter(({ id }) => id !== refund.id) };
    } else if (excessAmount > 0) {
      booking = saveRefund(context, unit, booking, {
        ...refund,
        amount: refund.amount - excessAmount,
        retryCount: refund.retryCount + 1,
      });
    }
    excessAmount = Math.max(0, excessAmount - refund.amount);
  }
  return { booking, excessAmount };
}

/** Brings the refunds of one payment in line with the processor's list, which includes those made in its dashboard. */
export function synchronizeRefunds(
  context: ServerContext,
  paymentId: string,
  bookingId: string,
): Promise<void> {
  return context.database.runAtomic(async (unit) => {
    const [storedBooking, refunds] = await Promise.all([
      unit.get('bookings', bookingId),
      unit.list(selectPaymentRefunds(paymentId)),
    ]);
    const processorRefunds = await context.payments.listRefunds(paymentId);
    let booking = storedBooking;

    const unsentRefunds: Refund[] = [];
    for (const refund of refunds.filter(
      ({ status, processorRefundId }) => status !== 'done' || processorRefundId !== null,
    )) {
      const match = findProcessorRefund(processorRefunds, refund);
      const current = match ? { ...refund, ...toRefundChanges(match) } : refund;
      if (!isDeepStrictEqual(current, refund)) booking = saveRefund(context, unit, booking, current);
      if (!match || match.status === 'failed') unsentRefunds.push(current);
    }

    // A refund with a reference is ours, even if it was created after `refunds` was read.
    const dashboardRefunds = processorRefunds.filter(
      ({ id, reference, status }) =>
        !reference && status !== 'failed' && !refunds.some((refund) => refund.id === id),
    );
    if (dashboardRefunds.length > 0) {
      const covered = coverUnsentRefunds(context, unit, booking, unsentRefunds, sumAmounts(dashboardRefunds));
      const payments = booking.payments.map((payment) =>
        payment.id === paymentId
          ? {
              ...payment,
              refundedAmount: Math.min(payment.amount, payment.refundedAmount + covered.excessAmount),
            }
          : payment,
      );
      booking = { ...covered.booking, payments };
    }
    for (const dashboardRefund of dashboardRefunds) {
      const { id, amount } = dashboardRefund;
      booking = saveRefund(context, unit, booking, {
        ...toRefundChanges(dashboardRefund),
        id,
        amount,
        bookingId,
        paymentId,
        userId: booking.userId,
        reason: 'office',
        retryCount: 0,
        createdAt: unit.now,
      });
    }
    if (booking !== storedBooking) updateBooking(unit, storedBooking, booking);
  });
}
