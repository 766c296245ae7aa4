import { describe, expect, vi } from 'vitest';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { verifyTicket } from '@/domain/booking/ticketSignature';
import { DAY_MS, MINUTE_MS } from '@/domain/common/time';
import { DEV_PUBLIC_KEY } from '../../dev/constants';
import { createOrderInput, createParty, createPassenger } from '../../dev/sample/party';
import { processWebhook } from '../../functions/src/checkout/webhook';
import { FUTURE_SLOT, OTHER_SLOT, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const slotId = FUTURE_SLOT.id;
const FARE = 100_000;
const ONE_TICKET = { ticketCount: 1, refunds: [] };
const ONE_REFUND = { ticketCount: 0, refunds: [FARE] };

/** Counts the confirmations that the trekker received and the refunds that the processor made. */
async function getOutcome(server) {
  await server.drainTasks();
  const messages = server.fakes.inbox.listMessages(server.trekker.contact);
  const ticketCount = messages.filter(({ subject }) => subject.startsWith('Booking confirmed')).length;
  return { ticketCount, refunds: server.listRefundedAmounts() };
}

describe('a paid order', () => {
  test('has a QR payload that the public key verifies', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId, createParty(3));
    const claims = { bookingId: booking.id, date: FUTURE_SLOT.date, slotId, count: 3 };
    expect(verifyTicket(booking.qrPayload, [DEV_PUBLIC_KEY])).toEqual({ claims });
  });

  test('is confirmed by SMS with the booking ID for a phone account', async ({ server }) => {
    const booking = await (await server.createUser('+919847012345')).bookSlot(slotId);
    await server.drainTasks();
    expect(server.fakes.inbox.listMessages('+919847012345')[0].text.replace('-', '')).toContain(booking.id);
  });

  test('stores only the last four digits of an Aadhaar that a client sent in full', async ({ server }) => {
    const { id } = await server.trekker.createHold(slotId);
    const input = {
      ...createOrderInput(id, createParty(1)),
      passengers: [createPassenger(0, { idNumber: '234123412346' })],
    };
    await server.trekker.call('createOrder', input);
    expect((await server.getDocument('bookings', id)).passengers[0].idNumber).toBe('XXXXXXXX2346');
  });
});

describe('exactly one ticket results from', () => {
  test('a double tap on Pay', async ({ server }) => {
    const input = createOrderInput((await server.trekker.createHold(slotId)).id, createParty(1));
    const orders = await Promise.all([
      server.trekker.call('createOrder', input),
      server.trekker.call('createOrder', input),
    ]);
    expect(orders[1].order.orderId).toBe(orders[0].order.orderId);
    await server.trekker.payOrder(orders[0].order.orderId);
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });

  test('the webhook alone, when the app is killed after paying', async ({ server }) => {
    const { processor } = server.fakes;
    processor.webhooks.mode = 'delay';
    processor.createPayment((await server.trekker.createOrder(slotId)).orderId);
    await processor.webhooks.flush();
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });

  test('the reconciliation job alone, when the webhook is dropped too', async ({ server }) => {
    server.fakes.processor.createPayment((await server.trekker.createOrder(slotId)).orderId);
    await server.advanceTime(MINUTE_MS);
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });

  test('duplicate webhooks racing the app', async ({ server }) => {
    const { processor } = server.fakes;
    processor.webhooks.mode = 'delay';
    processor.webhooks.copyCount = 2;
    const { orderId } = await server.trekker.createOrder(slotId);
    const receipt = processor.createPayment(orderId);
    await processor.webhooks.flush();
    await Promise.all([server.trekker.call('verifyPayment', { orderId, receipt }), server.drainTasks()]);
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });

  test("a webhook that arrives while the processor's API is down", async ({ server }) => {
    const { processor } = server.fakes;
    processor.webhooks.mode = 'delay';
    processor.createPayment((await server.trekker.createOrder(slotId)).orderId);
    processor.faults.push(...processor.webhooks.delayed.map(() => ({ status: 503 })));
    await processor.webhooks.flush();
    await server.drainTasks();
    // Long enough for the task's first retry, and before the reconciliation job's first check.
    await server.advanceTime(MINUTE_MS / 2);
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });

  test('reordered failed and captured webhooks', async ({ server }) => {
    const { processor } = server.fakes;
    processor.webhooks.mode = 'delay';
    const { paymentId } = processor.createPayment((await server.trekker.createOrder(slotId)).orderId, {
      status: 'failed',
    });
    processor.setPaymentStatus(paymentId, 'captured');
    await processor.webhooks.flush({ isReversed: true });
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });

  test('a crash between capture and confirmation', async ({ server }) => {
    const { orderId } = await server.trekker.createOrder(slotId);
    const receipt = server.fakes.processor.createPayment(orderId, { status: 'authorized' });
    const { capturePayment } = server.context.payments;
    vi.spyOn(server.context.payments, 'capturePayment').mockImplementationOnce(async (payment) => {
      await capturePayment(payment);
      throw new Error('Injected crash after capture');
    });
    await expectRejection(server.trekker.call('verifyPayment', { orderId, receipt }), 'internal');
    await server.advanceTime(MINUTE_MS);
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });

  test.for([409, 429, 500, 503])('verification failing with HTTP %i', async (status, { server }) => {
    const { orderId } = await server.trekker.createOrder(slotId);
    server.fakes.processor.faults.push({ status });
    await expectRejection(server.trekker.payOrder(orderId), 'payment_unavailable');
    await server.advanceTime(MINUTE_MS);
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });

  test('a payment after expiry while the slot has room', async ({ server }) => {
    const { orderId } = await server.trekker.createOrder(slotId);
    await server.advanceTime(HOLD_DURATION_MS);
    await server.trekker.payOrder(orderId);
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });

  test('a failed payment that the bank authorizes two days later', async ({ server }) => {
    const { processor } = server.fakes;
    const { paymentId } = processor.createPayment((await server.trekker.createOrder(slotId)).orderId, {
      status: 'failed',
    });
    await server.advanceTime(2 * DAY_MS);
    processor.setPaymentStatus(paymentId, 'authorized');
    await server.advanceTime(DAY_MS);
    expect(await getOutcome(server)).toEqual(ONE_TICKET);
  });
});

describe('exactly one full refund results from', () => {
  test('a payment after expiry when the slot is full', async ({ server }) => {
    await server.admin.call('setQuota', { slotId, quota: 1 });
    const { orderId } = await server.trekker.createOrder(slotId);
    await server.advanceTime(HOLD_DURATION_MS);
    await (await server.createUser()).createHold(slotId);
    await server.trekker.payOrder(orderId);
    expect(await getOutcome(server)).toEqual(ONE_REFUND);
  });

  test('a payment after expiry when the account has begun a newer booking', async ({ server }) => {
    const { orderId } = await server.trekker.createOrder(slotId);
    await server.advanceTime(HOLD_DURATION_MS);
    await server.trekker.createHold(OTHER_SLOT.id);
    await server.trekker.payOrder(orderId);
    expect(await getOutcome(server)).toEqual(ONE_REFUND);
  });

  test('a payment after expiry when the slot has started', async ({ server }) => {
    const { orderId } = await server.trekker.createOrder(TODAY_SLOT.id);
    server.now = TODAY_SLOT.startsAt;
    await server.trekker.payOrder(orderId);
    expect(await getOutcome(server)).toEqual(ONE_REFUND);
  });

  test('a party resized after the order', async ({ server }) => {
    const { bookingId, orderId } = await server.trekker.createOrder(slotId);
    await server.trekker.call('updateHold', { bookingId, count: 2, outdatedOrderId: null });
    await server.trekker.payOrder(orderId);
    expect(await getOutcome(server)).toEqual(ONE_REFUND);
  });

  test('a party changed after the hold expired', async ({ server }) => {
    const { bookingId, orderId } = await server.trekker.createOrder(slotId);
    await server.advanceTime(HOLD_DURATION_MS);
    await server.trekker.call('updateHold', { bookingId, count: 2, outdatedOrderId: orderId });
    await server.trekker.payOrder(orderId);
    expect(await getOutcome(server)).toEqual(ONE_REFUND);
  });

  test('a passenger swapped at the same fare after the order', async ({ server }) => {
    const { bookingId, orderId } = await server.trekker.createOrder(slotId);
    await server.trekker.call('createOrder', createOrderInput(bookingId, [createPassenger(1)]));
    await server.trekker.payOrder(orderId);
    expect(await getOutcome(server)).toEqual(ONE_REFUND);
  });

  test('a second payment, beside the ticket for the first', async ({ server }) => {
    const { orderId } = await server.trekker.createOrder(slotId);
    await Promise.all([server.trekker.payOrder(orderId), server.trekker.payOrder(orderId)]);
    expect(await getOutcome(server)).toEqual({ ticketCount: 1, refunds: [FARE] });
  });

  test('a payment of the wrong amount', async ({ server }) => {
    const { orderId } = await server.trekker.createOrder(slotId);
    await server.trekker.call('verifyPayment', {
      orderId,
      receipt: server.fakes.processor.createPayment(orderId, { amount: 500 }),
    });
    expect(await getOutcome(server)).toEqual({ ticketCount: 0, refunds: [500] });
  });
});

describe('the server refuses', () => {
  test('a forged receipt signature', async ({ server }) => {
    const { orderId } = await server.trekker.createOrder(slotId);
    const receipt = { paymentId: 'pay_forged', signature: 'f'.repeat(64) };
    await expectRejection(server.trekker.call('verifyPayment', { orderId, receipt }), 'signature_invalid');
  });

  test("the receipt of another user's order", async ({ server }) => {
    const { orderId } = await server.trekker.createOrder(slotId);
    const otherOrder = await (await server.createUser()).createOrder(slotId);
    const receipt = server.fakes.processor.createPayment(otherOrder.orderId);
    await expectRejection(server.trekker.call('verifyPayment', { orderId, receipt }), 'signature_invalid');
  });

  test('an unsigned webhook', async ({ server }) => {
    await expectRejection(
      processWebhook(server.context, Buffer.from('{"payload":{}}'), ''),
      'signature_invalid',
    );
  });

  test("an amount that differs from the server's price", async ({ server }) => {
    const input = createOrderInput((await server.trekker.createHold(slotId)).id, createParty(1));
    await expectRejection(
      server.trekker.call('createOrder', { ...input, expectedAmount: 100 }),
      'fare_changed',
      { amount: FARE },
    );
  });

  test('more passengers than the hold covers', async ({ server }) => {
    const input = createOrderInput((await server.trekker.createHold(slotId)).id, createParty(2));
    await expectRejection(server.trekker.call('createOrder', input), 'party_invalid', {
      reason: 'count_mismatch',
    });
  });

  test('a foreign national without an ID file', async ({ server }) => {
    const passenger = createPassenger(0, { nationality: 'DE', idType: 'passport', idNumber: 'C01X00T47' });
    await expectRejection(server.trekker.createOrder(slotId, [passenger]), 'id_document_missing');
  });

  test('an order when the signing key is missing', async ({ server }) => {
    server.overrideSettings({ TICKET_SIGNING_KEY: '' });
    await expectRejection(server.trekker.createOrder(slotId), 'not_configured', {
      field: 'TICKET_SIGNING_KEY',
    });
  });
});

test('a payment that the bank has not answered is reported as pending', async ({ server }) => {
  const { orderId } = await server.trekker.createOrder(slotId);
  server.fakes.processor.createPayment(orderId, { status: 'created' });
  expect((await server.trekker.call('verifyPayment', { orderId, receipt: null })).outcome).toBe('pending');
});

test('reconciliation backs off after HTTP 429', async ({ server }) => {
  const { orderId } = await server.trekker.createOrder(slotId);
  server.fakes.processor.faults.push({ status: 429 });
  await server.advanceTime(10 * MINUTE_MS);
  expect((await server.getDocument('orders', orderId)).nextCheckAt).toBeGreaterThanOrEqual(
    server.now + 5 * MINUTE_MS,
  );
});

test('a processor that refuses the keys shows as a failing channel', async ({ server }) => {
  server.fakes.processor.faults.push({ status: 401 });
  await expectRejection(server.trekker.createOrder(slotId), 'payment_unavailable');
  expect((await server.getDocument('channelStatuses', 'payment')).failure.description).toContain('401');
});
