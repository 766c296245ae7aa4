import { expect } from 'vitest';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { FUTURE_SLOT, VEHICLE } from '../support/builders';
import { test } from '../support/serverFixture';

/** Starts a payment that the bank leaves unanswered. */
async function startAttempt({ trekker, fakes }) {
  const { bookingId, orderId } = await trekker.createOrder(FUTURE_SLOT.id);
  const { paymentId } = fakes.processor.createPayment(orderId, { status: 'created' });
  const checkPayment = (isAbandoned = false) =>
    trekker.call('verifyPayment', { orderId, receipt: null, isAbandoned });
  function completePayment() {
    fakes.processor.setPaymentStatus(paymentId, 'captured');
    return checkPayment();
  }
  return { bookingId, orderId, checkPayment, completePayment };
}

test('an unanswered attempt is recorded on the booking', async ({ server }) => {
  const { orderId, checkPayment } = await startAttempt(server);
  expect((await checkPayment()).booking.pendingPayment).toEqual({ orderId, amount: 100_000 });
});

test('an abandoned attempt is no longer pending', async ({ server }) => {
  const { checkPayment } = await startAttempt(server);
  await checkPayment();
  await checkPayment(true);
  expect(await checkPayment()).toMatchObject({ outcome: 'unpaid', booking: { pendingPayment: null } });
});

test('an abandoned attempt that succeeds after a second payment is refunded', async ({ server }) => {
  const { orderId, checkPayment, completePayment } = await startAttempt(server);
  await checkPayment(true);
  await server.trekker.payOrder(orderId);
  await completePayment();
  await server.drainTasks();
  expect(server.listRefundedAmounts()).toEqual([100_000]);
});

test('a payment after many failed attempts on one order issues the ticket', async ({ server }) => {
  const { orderId } = await server.trekker.createOrder(FUTURE_SLOT.id);
  for (let index = 0; index < 12; index++)
    server.fakes.processor.createPayment(orderId, { status: 'failed' });
  expect((await server.trekker.payOrder(orderId)).outcome).toBe('applied');
});

test('a late payment confirms the vehicle that was set after the order', async ({ server }) => {
  const { bookingId, completePayment } = await startAttempt(server);
  await server.trekker.call('updateTripDetails', { bookingId, vehicle: VEHICLE });
  expect((await completePayment()).booking).toMatchObject({ status: 'confirmed', vehicle: VEHICLE });
});

test('a late payment confirms a hold that was renewed', async ({ server }) => {
  const { bookingId, completePayment } = await startAttempt(server);
  await server.advanceTime(HOLD_DURATION_MS);
  await server.trekker.call('renewHold', { bookingId, count: 1 });
  expect((await completePayment()).outcome).toBe('applied');
});
