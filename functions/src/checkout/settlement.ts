import {
  type Booking,
  findCancelRestriction,
  findRescheduleRestriction,
  HOLD_DURATION_MS,
  isPaid,
} from '@/domain/booking';
import { hasErrorCode } from '@/domain/common/errors';
import type { PaymentOutcome, RefundReason } from '@/domain/payment';
import type { ProcessorPayment } from '../adapters/ports';
import { issueTicket, reclaimCapacity, selectNewerBooking, updateBooking } from '../booking';
import { applyPaidReplacement, getRescheduleChanges } from '../change';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';
import { type Order, refundUnappliedPayment, type Settlement } from '../payment';
import type { ServerContext } from '../runtime/context';
import { getSlot } from '../trail';

const OUTCOME_PRECEDENCE: PaymentOutcome[] = ['applied', 'refunded', 'pending'];

/** An offer or a customer's fee changes the amount, so the processor decides whether it pays the order. */
async function findPaymentProblem(
  { payments }: ServerContext,
  order: Order,
  payment: ProcessorPayment,
): Promise<RefundReason | undefined> {
  if (payment.status === 'refunded') return 'office';
  const paysOrder =
    payment.currency === 'INR' && (payment.amount === order.amount || (await payments.isOrderPaid(order.id)));
  return paysOrder ? undefined : 'amount_mismatch';
}

/** Returns the reason that a payment of `order` must be refunded, or null. The ledger checks capacity at commit. */
async function findRefundReason(
  unit: UnitOfWork,
  booking: Booking,
  order: Order,
): Promise<RefundReason | null> {
  if (booking.openOrderId !== order.id) return 'order_outdated';

  if (isPaid(booking)) {
    // A payment inside the order's time limit is judged by the time at which it was started.
    const effectiveTime = unit.now <= order.createdAt + HOLD_DURATION_MS ? order.createdAt : unit.now;
    const findRestriction = order.reschedule ? findRescheduleRestriction : findCancelRestriction;
    return findRestriction(booking, effectiveTime) ? 'order_outdated' : null;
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
  order: Order,
  payment: ProcessorPayment,
): Promise<void> {
  const payments = [
    ...booking.payments,
    {
      id: payment.id,
      amount: payment.amount,
      orderAmount: order.amount,
      refundedAmount: 0,
      paidAt: unit.now,
    },
  ];
  const { reschedule } = order;
  if (reschedule) {
    const slot = getSlot(await reclaimCapacity(context, reschedule.slotId, booking.count), reschedule.slotId);
    await issueTicket(context, unit, booking, 'Booking rescheduled', {
      ...getRescheduleChanges(booking, slot),
      ...reschedule.fare,
      payments,
    });
    return;
  }
  if (isPaid(booking)) return applyPaidReplacement(context, unit, booking, order, payments);
  if (booking.status === 'expired') {
    await reclaimCapacity(context, booking.slotId, booking.count);
  }
  await issueTicket(context, unit, booking, 'Booking confirmed', {
    status: 'confirmed',
    initialCount: booking.count,
    confirmedAt: unit.now,
    paymentRef: payment.id,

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

    const refundReason = knownRefundReason ?? (await findRefundReason(unit, booking, order));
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
  if (payment.status !== 'captured' && payment.status !== 'refunded')
    return order.abandonedPaymentIds?.includes(payment.id) ? 'unpaid' : 'pending';
  try {
    return await recordSettlement(context, order, payment, await findPaymentProblem(context, order, payment));
  } catch (error) {
    if (
      hasErrorCode(
        error,
        'change_not_allowed',
        'party_invalid',
        'declarations_invalid',
        'id_document_missing',
      )
    )
      return recordSettlement(context, order, payment, 'order_outdated');
    if (!hasErrorCode(error, 'slot_closed', 'slot_started', 'insufficient_capacity')) throw error;
    return recordSettlement(context, order, payment, 'slot_unavailable');
  }
}

/** Lets each of the user's devices know that a payment is being checked, even after a sign-out. */
function recordPendingPayment(database: Database, order: Order, isPending: boolean): Promise<void> {
  return database.runAtomic(async (unit) => {
    const [booking, currentOrder] = await Promise.all([
      unit.find('bookings', order.bookingId),
      unit.findGuarded('orders', order.id),
    ]);
    if (booking?.openOrderId !== order.id || (booking.pendingPayment !== null) === isPending) return;
    // The user abandoned an attempt during this check, so its result is outdated.
    if (currentOrder?.abandonedPaymentIds?.length !== order.abandonedPaymentIds?.length) return;
    updateBooking(unit, booking, {
      pendingPayment: isPending ? { orderId: order.id, amount: order.amount } : null,
    });
  });
}

/**
 * Turns every captured payment of `order` into either a ticket or a full refund, exactly once.
 * The client, the webhook and the reconciliation job all call this. It trusts only the processor's API.
 */
export async function settleOrder(
  context: ServerContext,
  order: Order,
  payments: readonly ProcessorPayment[],
): Promise<PaymentOutcome> {
  const outcomes: PaymentOutcome[] = [];
  for (const payment of payments) {
    outcomes.push(await settlePayment(context, order, payment));
  }
  const outcome = OUTCOME_PRECEDENCE.find((candidate) => outcomes.includes(candidate)) ?? 'unpaid';
  if (outcome !== 'applied') await recordPendingPayment(context.database, order, outcome === 'pending');
  return outcome;
}
