import { sumAmounts } from '@/domain/common/money';
import { pickFields, sumBy } from '@/domain/common/objects';
import { HOUR_MS } from '@/domain/common/time';
import type { Booking, BookingPayment } from './booking';
import { calculateFare, type Fare, type FareTable } from './fare';

export const FULL_REFUND_CUTOFF_MS = 48 * HOUR_MS;
export const CHANGE_CUTOFF_MS = 24 * HOUR_MS;

export type ChangeRestriction =
  | 'not_confirmed'
  | 'past_cutoff'
  | 'already_rescheduled'
  | 'nobody_left'
  | 'adult_missing'
  | 'is_signer'
  | 'replacement_limit'
  | 'is_replacement'
  | 'duplicate_passenger';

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

function getRefundedAmount(payments: readonly BookingPayment[]): number {
  return sumBy(payments, ({ refundedAmount }) => refundedAmount);
}

export function getRefundableAmount(payments: readonly BookingPayment[]): number {
  return sumAmounts(payments) - getRefundedAmount(payments);
}

/** Returns what was really paid for `fareAmount`, after any offer or fee. */
export function toPaidAmount(payments: readonly BookingPayment[], fareAmount: number): number {
  const orderedAmount = sumBy(payments, ({ amount, orderAmount = amount }) => orderAmount);
  return orderedAmount > 0 ? Math.round((fareAmount * sumAmounts(payments)) / orderedAmount) : 0;
}

/** The processor refunds nothing smaller. */
const MIN_REFUND_PAISE = 100;

/** The refund for giving up `fareAmount` of the booking. An odd paisa goes to the customer. */
export function calculateRefund(
  booking: Pick<Booking, 'payments' | 'startsAt' | 'amount'>,
  now: number,
  fareAmount = booking.amount,
): number {
  const amount = Math.ceil(
    (toPaidAmount(booking.payments, fareAmount) * getRefundPercent(booking.startsAt, now)) / 100,
  );
  return Math.min(amount > 0 ? Math.max(amount, MIN_REFUND_PAISE) : 0, getRefundableAmount(booking.payments));
}

/** The whole fare of the remaining passengers. A fee that was kept for a removal stays kept. */
export function calculateFullRefund(booking: Pick<Booking, 'payments' | 'amount'>): number {
  return Math.min(toPaidAmount(booking.payments, booking.amount), getRefundableAmount(booking.payments));
}

/** Splits `amount` across `payments`, largest balance first, avoiding parts below the processor's minimum. */
export function allocateRefund(payments: readonly BookingPayment[], amount: number) {
  const balances = payments.map((payment) => ({
    paymentId: payment.id,
    amount: payment.amount - payment.refundedAmount,
  }));
  const allocations: typeof balances = [];
  for (const balance of balances.sort((first, second) => second.amount - first.amount)) {
    const dueAmount = amount - sumAmounts(allocations);
    const leavesTooLittle = dueAmount > balance.amount && dueAmount - balance.amount < MIN_REFUND_PAISE;
    const allocatedAmount = leavesTooLittle
      ? dueAmount - MIN_REFUND_PAISE
      : Math.min(dueAmount, balance.amount);
    if (allocatedAmount > 0) allocations.push({ ...balance, amount: allocatedAmount });
  }
  return allocations;
}

/** Reprices `booking` at `fares`. A lower price is not refunded, so the paid fare is then kept. */
export function quoteReschedule(booking: Booking, fares: FareTable): { fare: Fare; amountDue: number } {
  const fare = calculateFare(fares, booking.passengers);
  if (fare.amount > booking.amount) return { fare, amountDue: fare.amount - booking.amount };
  return { fare: pickFields(booking, ['passengerFares', 'fareLines', 'amount']), amountDue: 0 };
}

export const RESTRICTION_MESSAGES: Record<ChangeRestriction, string> = {
  not_confirmed: 'Only a confirmed booking can be changed.',
  past_cutoff:
    'Less than 24 hours before the start, a booking cannot be cancelled or moved, and nobody can be removed or replaced.',
  nobody_left: 'To remove everyone, cancel the booking.',
  adult_missing: 'Anyone under 18 needs an adult in the same booking.',
  is_signer: 'The person who accepted the waiver cannot be replaced.',
  replacement_limit: 'At most half of a group can be replaced.',
  is_replacement: 'A new name and a new ID number make another person. Use Replace instead.',
  duplicate_passenger: 'Someone with that ID is already on this booking.',
  already_rescheduled: 'This booking has been rescheduled once and cannot be moved again.',
};
