import { describe, expect } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { FUTURE_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

async function cancelNewBooking(server, leadMs = 72 * HOUR_MS, expectedRefund = 0) {
  const { id } = await server.trekker.bookSlot(FUTURE_SLOT.id);
  server.now = FUTURE_SLOT.startsAt - leadMs;
  return server.trekker.call('cancelBooking', { bookingId: id, expectedRefund });
}

async function getRefund(server) {
  return (await server.listDocuments('refunds'))[0];
}

/** Changes the first refund at the processor, and delivers its webhook. */
async function reportRefundStatus(server, status) {
  const { processor } = server.fakes;
  await server.drainTasks();
  processor.webhooks.mode = 'delay';
  processor.setRefundStatus(processor.state.refunds[0], status);
  await processor.webhooks.flush();
  await server.drainTasks();
}

describe('cancelBooking', () => {
  test.for([
    [48 * HOUR_MS, 100_000],
    [48 * HOUR_MS - 1, 50_000],
    [24 * HOUR_MS, 50_000],
  ])('%i ms before the slot refunds %i paise', async ([leadMs, expected], { server }) => {
    await cancelNewBooking(server, leadMs);
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([expected]);
  });

  test('is refused just under 24 hours before the slot', async ({ server }) => {
    await expectRejection(cancelNewBooking(server, 24 * HOUR_MS - 1), 'change_not_allowed', {
      reason: 'past_cutoff',
    });
  });

  test('is refused when the quoted refund has dropped', async ({ server }) => {
    await expectRejection(cancelNewBooking(server, 47 * HOUR_MS, 100_000), 'refund_changed', {
      amount: 50_000,
    });
  });

  test('frees the capacity', async ({ server }) => {
    await cancelNewBooking(server);
    expect((await server.getDocument('slots', FUTURE_SLOT.id)).booked).toBe(0);
  });

  test('refunds once when called twice concurrently', async ({ server }) => {
    const input = { bookingId: (await server.trekker.bookSlot(FUTURE_SLOT.id)).id, expectedRefund: 100_000 };
    await Promise.all([
      server.trekker.call('cancelBooking', input),
      server.trekker.call('cancelBooking', input),
    ]);
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([100_000]);
  });
});

describe('a refund', () => {
  test('completes after the processor refuses it for an hour', async ({ server }) => {
    server.fakes.processor.isRefusingRefunds = true;
    await cancelNewBooking(server);
    for (let index = 0; index < 12; index++) await server.advanceTime(5 * MINUTE_MS);
    server.fakes.processor.isRefusingRefunds = false;
    await server.advanceTime(HOUR_MS);
    expect(server.listRefundedAmounts()).toEqual([100_000]);
  });

  test("is made once when the processor's response is lost", async ({ server }) => {
    await cancelNewBooking(server, 30 * HOUR_MS);
    // The first request lists existing refunds and succeeds. The second creates the refund.
    server.fakes.processor.faults.push(undefined, { status: 504, isApplied: true });
    await server.drainTasks();
    await server.advanceTime(HOUR_MS);
    expect(server.listRefundedAmounts()).toEqual([50_000]);
  });

  test('is marked as failed after a day of refusals', async ({ server }) => {
    server.fakes.processor.isRefusingRefunds = true;
    await cancelNewBooking(server);
    for (let index = 0; index < 30; index++) await server.advanceTime(HOUR_MS);
    expect((await getRefund(server)).status).toBe('failed');
  });

  test('becomes done on the refund.processed webhook', async ({ server }) => {
    server.fakes.processor.initialRefundStatus = 'pending';
    await cancelNewBooking(server);
    await reportRefundStatus(server, 'processed');
    expect((await getRefund(server)).status).toBe('done');
  });

  test('that the bank returns after processing becomes failed', async ({ server }) => {
    await cancelNewBooking(server);
    await reportRefundStatus(server, 'failed');
    expect((await getRefund(server)).status).toBe('failed');
  });

  test('that the bank returns after processing is reported to the trekker', async ({ server }) => {
    await cancelNewBooking(server);
    await reportRefundStatus(server, 'failed');
    const titles = (await server.listDocuments('alerts')).map(({ title }) => title);
    expect(titles).toContain('Refund of ₹1,000: failed');
  });

  test.for(['markRefundPaid', 'retryRefund'])(
    'stays done after %s when the earlier failure is reported again',
    async (operation, { server }) => {
      await cancelNewBooking(server);
      await reportRefundStatus(server, 'failed');
      await server.admin.call(operation, { refundId: (await getRefund(server)).id, method: 'Cash' });
      await reportRefundStatus(server, 'failed');
      expect((await getRefund(server)).status).toBe('done');
    },
  );

  test('that failed can be marked as paid another way', async ({ server }) => {
    server.fakes.processor.initialRefundStatus = 'failed';
    await cancelNewBooking(server);
    await server.drainTasks();
    await server.admin.call('markRefundPaid', { refundId: (await getRefund(server)).id, method: 'Cash' });
    expect((await getRefund(server)).status).toBe('done');
  });

  test('that failed at the processor succeeds on an administrator retry', async ({ server }) => {
    server.fakes.processor.initialRefundStatus = 'failed';
    await cancelNewBooking(server);
    await server.drainTasks();
    server.fakes.processor.initialRefundStatus = 'processed';
    await server.admin.call('retryRefund', { refundId: (await getRefund(server)).id });
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([100_000]);
  });
});

test('a cancellation is announced by message, with its refund', async ({ server }) => {
  await cancelNewBooking(server);
  await server.drainTasks();
  expect(server.listTexts(server.trekker.contact)).toContainEqual(
    expect.stringMatching(/cancelled[^]*₹1,000/),
  );
});
