import { isDeepStrictEqual } from 'node:util';
import { createBookingNotification } from '@/domain/alert';
import { allocateRefund, type Booking } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatRupees, sumAmounts } from '@/domain/common/money';
import { pickFields } from '@/domain/common/objects';
import {
  describeRefund,
  type Refund,
  REFUND_REASON_LABELS,
  type RefundReason,
  type RefundSummary,
} from '@/domain/payment';
import type { ProcessorPayment } from '../adapters/ports';
import { enqueueMessage, type Message, notifyUser, toSmsAmount } from '../alert';
import { updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { enqueueTask, type TaskType } from '../tasks/outbox';
import { reportFailedRefundTask } from './failureReport';

const SMS_TEMPLATES_BY_STATUS = {
  pending: 'refundStarted',
  done: 'refundSent',
  failed: 'refundFailed',
} as const;

/** The alert and any unsent message replace those of the refund's previous state. */
function announceRefund(context: ServerContext, unit: UnitOfWork, booking: Booking, refund: Refund): void {
  const { label, advice } = describeRefund(refund);
  const title = `Refund of ${formatRupees(refund.amount)}: ${label.toLowerCase()}`;
  const body = `${REFUND_REASON_LABELS[refund.reason]}. ${advice}`;
  const topic = `refund-${refund.id}`;
  const notification = createBookingNotification(booking.id, {
    id: `${topic}-${refund.retryCount}-${refund.status}`,
    title,
    body,
    createdAt: unit.now,
  });
  notifyUser(context, unit, booking.userId, notification, topic);
  // The message of a cancellation or a closure already says that its refund has started.
  if (
    refund.status === 'pending' &&
    refund.retryCount === 0 &&
    ['cancellation', 'closure'].includes(refund.reason)
  )
    return;
  const message: Message = {
    subject: title,
    paragraphs: [`Booking ID: ${formatBookingId(booking.id)}`, body],
    sms: {
      template: SMS_TEMPLATES_BY_STATUS[refund.status],
      values: { ...toSmsAmount(refund.amount), bookingId: booking.id },
    },
  };
  enqueueMessage(unit, booking.leadContact, message, {
    topic,
    bookingId: booking.id,
    isUrgent: refund.reason !== 'closure',
  });
}

export function withRefund(summaries: readonly RefundSummary[], refund: Refund): RefundSummary[] {
  const summary = {
    ...pickFields(refund, ['id', 'amount', 'reason', 'status', 'createdAt']),
    manualMethod: refund.manualMethod ?? '',
  };
  return [...summaries.filter(({ id }) => id !== refund.id), summary].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
}

/**
 * The only writer of a refund. It tells the trekker of every change of status.
 * Returns `booking` with its copy of the refund, which the caller must save.
 */
export function saveRefund(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  refund: Refund,
): Booking {
  const isPaidOut =
    refund.status === 'done' || (refund.status === 'pending' && refund.processorRefundId !== null);
  unit.set('refunds', refund.id, {
    ...refund,
    paidOutAt: isPaidOut ? (refund.paidOutAt ?? unit.now) : null,
    payer: `${booking.leadName}, ${booking.leadContact}`,
  });
  if (booking.refunds.find(({ id }) => id === refund.id)?.status !== refund.status) {
    announceRefund(context, unit, booking, refund);
    if (refund.status === 'failed') enqueueTask(unit, reportFailedRefundTask, { refundId: refund.id });
  }
  return { ...booking, refunds: withRefund(booking.refunds, refund) };
}

/** Changes a refund and its booking's copy. */
export async function updateRefund(
  context: ServerContext,
  unit: UnitOfWork,
  refund: Refund,
  changes: Partial<Refund>,
): Promise<void> {
  if (isDeepStrictEqual({ ...refund, ...changes }, refund)) return;
  const booking = await unit.get('bookings', refund.bookingId);
  updateBooking(unit, booking, saveRefund(context, unit, booking, { ...refund, ...changes }));
}

function startRefund(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  fields: Pick<Refund, 'paymentId' | 'amount' | 'reason'>,
): Booking {
  const id = unit.createId();
  enqueueTask(unit, PROCESS_REFUND, { refundId: id });
  return saveRefund(context, unit, booking, {
    ...fields,
    id,
    bookingId: booking.id,
    userId: booking.userId,
    status: 'pending',
    processorRefundId: null,
    retryCount: 0,
    createdAt: unit.now,
  });
}

export const PROCESS_REFUND: TaskType<{ refundId: string }> = {
  kind: 'processRefund',
  queue: 'paymentTasks',
};

/** Starts refunds totalling `amount`. Returns the booking's changes, which the caller must save. */
export function refundBooking(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  amount: number,
  reason: RefundReason,
): Partial<Booking> {
  const allocations = allocateRefund(booking.payments, amount);
  const { refunds } = allocations.reduce(
    (current, allocation) => startRefund(context, unit, current, { ...allocation, reason }),
    booking,
  );
  const payments = booking.payments.map((payment) => ({
    ...payment,
    refundedAmount:
      payment.refundedAmount + sumAmounts(allocations.filter(({ paymentId }) => paymentId === payment.id)),
  }));
  return { payments, refunds };
}

export function refundUnappliedPayment(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  payment: ProcessorPayment,
  reason: RefundReason,
): void {
  updateBooking(
    unit,
    booking,
    startRefund(context, unit, booking, { paymentId: payment.id, amount: payment.amount, reason }),
  );
}
