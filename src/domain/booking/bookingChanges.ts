import { sumAmounts } from '@/domain/common/money';
import { HOUR_MS } from '@/domain/common/time';
import type { Booking, BookingPayment } from './booking';
import { calculateFare, type Fare, type FareTable } from './fare';

export const FULL_REFUND_CUTOFF_MS = 48 * HOUR_MS;
export const CHANGE_CUTOFF_MS = 24 * HOUR_MS;

export type ChangeRestriction = 'not_confirmed' | 'past_cutoff' | 'already_rescheduled';

/** Returns the percentage refunded on cancellation. Zero means that cancellation is not allowed. */
export function getRefundPercent(startsAt: number, now: number): 0 | 50 | 100 {
  if (startsAt - now >= FULL_REFUND_CUTOFF_MS) return 100;
  return startsAt - now >= CHANGE_CUTOFF_MS ? 50 : 0;
}

export function findCancelRestriction(booking: Booking, now: number): ChangeRestriction | null {
  if (booking.status !== 'confirmed') return 'not_confirmed';
  return getRefundPercent(booking.startsAt, now) === 0 ? 'past_cutoff' : null;
}

export function findRescheduleRestriction(booking: Booking, now: number): ChangeRestriction | null {
  return findCancelRestriction(booking, now) ?? (booking.rescheduleCount > 0 ? 'already_rescheduled' : null);
}

export function getRefundedAmount(payments: readonly BookingPayment[]): number {
  return payments.reduce((total, payment) => total + payment.refundedAmount, 0);
}

export function getRefundableAmount(payments: readonly BookingPayment[]): number {
  return sumAmounts(payments) - getRefundedAmount(payments);
}

/** Rounds up, so that an odd paisa goes to the customer. */
export function calculateRefund(booking: Pick<Booking, 'payments' | 'startsAt'>, now: number): number {
  return Math.ceil((getRefundableAmount(booking.payments) * getRefundPercent(booking.startsAt, now)) / 100);
}

/** Splits `amount` across `payments`, largest first, which avoids parts below the processor's minimum. */
export function allocateRefund(payments: readonly BookingPayment[], amount: number) {
  const allocations: { paymentId: string; amount: number }[] = [];
  for (const payment of [...payments].sort((first, second) => second.amount - first.amount)) {
    const allocatedAmount = Math.min(
      amount - sumAmounts(allocations),
      payment.amount - payment.refundedAmount,
    );
    if (allocatedAmount > 0) allocations.push({ paymentId: payment.id, amount: allocatedAmount });
  }
  return allocations;
}

/** Reprices `booking` at `fares`. A lower price is not refunded, so the paid fare is then kept. */
export function quoteReschedule(booking: Booking, fares: FareTable): { fare: Fare; amountDue: number } {
  const fare = calculateFare(fares, booking.passengers);
  if (fare.amount > booking.amount) return { fare, amountDue: fare.amount - booking.amount };
  return { fare: { fareLines: booking.fareLines, amount: booking.amount }, amountDue: 0 };
}

export const RESTRICTION_MESSAGES: Record<ChangeRestriction, string> = {
  not_confirmed: 'Only a confirmed booking can be changed.',
  past_cutoff: 'Less than 24 hours before the start, a booking cannot be cancelled or moved.',
  already_rescheduled: 'This booking has been rescheduled once and cannot be moved again.',
};
