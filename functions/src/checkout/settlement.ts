import { type Booking, findRescheduleRestriction, HOLD_DURATION_MS } from '@/domain/booking';
import { hasErrorCode } from '@/domain/common/errors';
import type { PaymentOutcome, RefundReason } from '@/domain/payment';
import type { ProcessorPayment } from '../adapters/ports';
import { issueTicket, reclaimCapacity, selectNewerBooking } from '../booking';
import { getRescheduleChanges } from '../change';
import type { UnitOfWork } from '../database/UnitOfWork';
import { type Order, refundUnappliedPayment, type Settlement } from '../payment';
import type { ServerContext } from '../runtime/context';

const OUTCOME_PRECEDENCE: PaymentOutcome[] = ['applied', 'refunded', 'pending'];

/** Returns the reason that `payment` must be refunded, or null. The ledger checks capacity at commit. */
async function findRefundReason(
  unit: UnitOfWork,
  booking: Booking,
  order: Order,
  payment: ProcessorPayment,
): Promise<RefundReason | null> {
  if (payment.amount !== order.amount || payment.currency !== 'INR') return 'amount_mismatch';
  if (booking.openOrderId !== order.id) return 'order_outdated';

  if (order.reschedule) {
    // A payment inside the order's time limit is judged by the time at which it was started.
    const effectiveTime = unit.now <= order.createdAt + HOLD_DURATION_MS ? order.createdAt : unit.now;
    return findRescheduleRestriction(booking, effectiveTime) ? 'order_outdated' : null;
  }
  if (booking.status === 'pending_payment' && unit.now < booking.holdExpiresAt) return null;

  // A hold that a closure voided stays void even if the date is reopened.
  if (booking.closureNoticeId !== null || booking.startsAt <= unit.now) return 'slot_unavailable';
  // Every new booking writes the user's hold, so guarding it keeps the result of the query valid.
  const [user] = await Promise.all([
    unit.findGuarded('users', booking.userId),
    unit.findGuarded('holds', booking.userId),
  ]);
  const newerBookings = await unit.list(selectNewerBooking(booking.userId, booking.createdAt));
  return !user || newerBookings.length > 0 ? 'order_outdated' : null;
}

async function applyPayment(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  { reschedule }: Order,
  payment: ProcessorPayment,
): Promise<void> {
  const payments = [...booking.payments, { id: payment.id, amount: payment.amount, refundedAmount: 0 }];
  if (reschedule) {
    const slot = await reclaimCapacity(context, await unit.get('slots', reschedule.slotId), booking.count);
    issueTicket(context, unit, booking, {
      ...getRescheduleChanges(booking, slot),
      ...reschedule.fare,
      payments,
    });
    return;
  }
  if (booking.status === 'expired') {
    await reclaimCapacity(context, await unit.get('slots', booking.slotId), booking.count);
  }
  issueTicket(context, unit, booking, {
    status: 'confirmed',
    confirmedAt: unit.now,
    paymentRef: payment.id,
    openOrderId: null,
    payments,
  });
}

function recordSettlement(
  context: ServerContext,
  order: Order,
  payment: ProcessorPayment,
  knownRefundReason?: RefundReason,
): Promise<Settlement['outcome']> {
  return context.database.runAtomic(async (unit) => {
    const [existing, booking] = await Promise.all([
      unit.find('payments', payment.id),
      unit.get('bookings', order.bookingId),
    ]);
    if (existing) return existing.outcome;

    const refundReason = knownRefundReason ?? (await findRefundReason(unit, booking, order, payment));
    if (refundReason) refundUnappliedPayment(context, unit, booking, payment, refundReason);
    else await applyPayment(context, unit, booking, order, payment);

    const outcome = refundReason ? 'refunded' : 'applied';
    const { id, amount } = payment;
    unit.set('payments', id, {
      id,
      amount,
      outcome,
      orderId: order.id,
      bookingId: booking.id,
      settledAt: unit.now,
    });
    return outcome;
  });
}

async function settlePayment(
  context: ServerContext,
  order: Order,
  listed: ProcessorPayment,
): Promise<PaymentOutcome> {
  const payment = listed.status === 'authorized' ? await context.payments.capturePayment(listed) : listed;
  if (payment.status === 'failed') return 'unpaid';
  if (payment.status === 'refunded')
    return (await context.database.find('payments', payment.id))?.outcome ?? 'refunded';
  if (payment.status !== 'captured') return 'pending';
  try {
    return await recordSettlement(context, order, payment);
  } catch (error) {
    if (!hasErrorCode(error, 'slot_closed', 'slot_started', 'insufficient_capacity')) throw error;
    return recordSettlement(context, order, payment, 'slot_unavailable');
  }
}

/**
 * Turns every captured payment of `order` into either a ticket or a full refund, exactly once.
 * The client, the webhook and the reconciliation job all call this. It trusts only the processor's API.
 */
export async function settleOrder(context: ServerContext, order: Order): Promise<PaymentOutcome> {
  const outcomes: PaymentOutcome[] = [];
  for (const payment of await context.payments.listPayments(order.id)) {
    outcomes.push(await settlePayment(context, order, payment));
  }
  return OUTCOME_PRECEDENCE.find((outcome) => outcomes.includes(outcome)) ?? 'unpaid';
}
