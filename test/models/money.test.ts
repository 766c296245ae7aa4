import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  allocateRefund,
  calculateRefund,
  findRescheduleRestriction,
  getRefundPercent,
  quoteReschedule,
} from '@/domain/booking/bookingChanges';
import { calculateFare } from '@/domain/booking/fare';
import { formatRupees, sumAmounts } from '@/domain/common/money';
import { HOUR_MS } from '@/domain/common/time';
import { createPassenger } from '../../dev/sample/party';
import { SAMPLE_TREK } from '../../dev/sample/trek';
import { createBooking, NOW, PROPERTY_OPTIONS } from '../support/builders';

test.each([
  [12_345_600, '₹1,23,456'],
  [50_050, '₹500.50'],
  [0, '₹0'],
])('formats %i paise as %s', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

test('the fare is the sum of individual fares', () => {
  const ages = fc.array(fc.integer({ min: 10, max: 65 }), { minLength: 1, maxLength: 10 });
  const property = fc.property(ages, (values) => {
    const expected = values.reduce((total, age) => total + (age <= 14 ? 50_000 : 100_000), 0);
    expect(
      calculateFare(
        SAMPLE_TREK,
        values.map((age, index) => createPassenger(index, { age })),
      ).amount,
    ).toBe(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [48 * HOUR_MS, 100],
  [48 * HOUR_MS - 1, 50],
  [24 * HOUR_MS, 50],
  [24 * HOUR_MS - 1, 0],
])('cancelling %i ms ahead refunds %i percent', (leadMs, expected) => {
  expect(getRefundPercent(NOW + leadMs, NOW)).toBe(expected);
});

test.each([
  [24 * HOUR_MS, null],
  [24 * HOUR_MS - 1, 'past_cutoff'],
])('rescheduling %i ms ahead has the restriction %s', (leadMs, expected) =>
  expect(findRescheduleRestriction(createBooking({ startsAt: NOW + leadMs }), NOW)).toBe(expected),
);

test('an odd paisa goes to the customer', () => {
  const payments = [{ id: 'pay_1', amount: 1001, refundedAmount: 0 }];
  expect(calculateRefund({ payments, amount: 1001, startsAt: NOW + 30 * HOUR_MS }, NOW)).toBe(501);
});

const paymentLists = fc
  .array(fc.tuple(fc.nat(1_000_000), fc.nat(1_000_000)), { minLength: 1, maxLength: 2 })
  .map((pairs) =>
    pairs.map(([remaining, refunded], index) => ({
      id: `pay_${index}`,
      amount: remaining + refunded,
      refundedAmount: refunded,
    })),
  );

test('allocations total the requested amount, capped at the refundable amount', () => {
  const property = fc.property(paymentLists, fc.nat(3_000_000), (payments, amount) => {
    const refundable = payments.reduce(
      (total, payment) => total + payment.amount - payment.refundedAmount,
      0,
    );
    expect(sumAmounts(allocateRefund(payments, amount))).toBe(Math.min(amount, refundable));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no allocation exceeds the remainder of its payment', () => {
  const property = fc.property(paymentLists, fc.nat(3_000_000), (payments, amount) => {
    for (const allocation of allocateRefund(payments, amount)) {
      const payment = payments.find(({ id }) => id === allocation.paymentId);
      expect(allocation.amount).toBeLessThanOrEqual(payment.amount - payment.refundedAmount);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [120_000, 40_000],
  [80_000, 0],
])('rescheduling two adults at a fare of %i costs %i', (farePerAdult, expected) => {
  expect(quoteReschedule(createBooking(), { ...SAMPLE_TREK, farePerAdult }).amountDue).toBe(expected);
});
