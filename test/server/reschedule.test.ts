import { describe, expect } from 'vitest';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { HOUR_MS, toEpochMs } from '@/domain/common/time';
import { SAMPLE_TREK } from '../../dev/sample/trek';
import { FUTURE_SLOT, OTHER_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

async function rescheduleNewBooking(server, fareIncrease = 0) {
  const { id } = await server.trekker.bookSlot(FUTURE_SLOT.id);
  await server.admin.saveTrek({
    farePerAdult: SAMPLE_TREK.farePerAdult + fareIncrease,
  });
  return server.trekker.call('rescheduleBooking', {
    bookingId: id,
    slotId: OTHER_SLOT.id,
    expectedAmount: fareIncrease,
  });
}

function getBookedCounts(server) {
  return Promise.all(
    [FUTURE_SLOT, OTHER_SLOT].map(async ({ id }) => (await server.getDocument('slots', id)).booked),
  );
}

async function listReminderTitles(server) {
  const reminders = server.push.sentMessages.filter(({ payload }) => payload.category === 'reminder');
  return reminders.map(({ payload }) => payload.title);
}

describe('rescheduleBooking', () => {
  test('moves the capacity to the new slot', async ({ server }) => {
    await rescheduleNewBooking(server);
    expect(await getBookedCounts(server)).toEqual([0, 1]);
  });

  test('signs a ticket for the new slot', async ({ server }) => {
    expect((await rescheduleNewBooking(server)).booking.qrPayload).toContain(
      `|${OTHER_SLOT.date}|${OTHER_SLOT.id}|`,
    );
  });

  test('works only once', async ({ server }) => {
    const { booking } = await rescheduleNewBooking(server);
    const input = { bookingId: booking.id, slotId: FUTURE_SLOT.id, expectedAmount: 0 };
    await expectRejection(server.trekker.call('rescheduleBooking', input), 'change_not_allowed', {
      reason: 'already_rescheduled',
    });
  });

  test('keeps the old slot until the difference is paid', async ({ server }) => {
    await rescheduleNewBooking(server, 20_000);
    expect(await getBookedCounts(server)).toEqual([1, 0]);
  });

  test('moves the booking once the difference is paid', async ({ server }) => {
    const { order } = await rescheduleNewBooking(server, 20_000);
    expect((await server.trekker.payOrder(order.orderId)).booking).toMatchObject({
      slotId: OTHER_SLOT.id,
      amount: 120_000,
    });
  });

  test('holds the new capacity while the difference is paid', async ({ server }) => {
    await rescheduleNewBooking(server, 20_000);
    expect((await server.getDocument('slots', OTHER_SLOT.id)).held).toBe(1);
  });

  test('refunds the difference if the new slot fills after its hold has expired', async ({ server }) => {
    const { order } = await rescheduleNewBooking(server, 20_000);
    await server.advanceTime(HOLD_DURATION_MS);
    await server.admin.call('setQuota', { slotId: OTHER_SLOT.id, quota: 0 });
    await server.trekker.payOrder(order.orderId);
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([20_000]);
  });

  test('is followed by a cancellation that refunds both payments', async ({ server }) => {
    const { booking, order } = await rescheduleNewBooking(server, 20_000);
    await server.trekker.payOrder(order.orderId);
    await server.trekker.call('cancelBooking', { bookingId: booking.id, expectedRefund: 120_000 });
    await server.drainTasks();
    expect(new Set(server.listRefundedAmounts())).toEqual(new Set([100_000, 20_000]));
  });
});

describe('reminders', () => {
  const EVENING = toEpochMs('2030-01-14', '18:00');

  test('are each sent once', async ({ server }) => {
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    for (const time of [
      EVENING - 1,
      EVENING,
      EVENING + 1,
      FUTURE_SLOT.startsAt - HOUR_MS,
      FUTURE_SLOT.startsAt - 1,
    ]) {
      await server.advanceTime(time - server.now);
    }
    expect(await listReminderTitles(server)).toEqual([
      'Your trek is on Tue, 15 Jan',
      'Your trek starts at 6:00 AM on Tue, 15 Jan',
    ]);
  });

  test('follow a reschedule', async ({ server }) => {
    expect((await rescheduleNewBooking(server)).booking.nextReminderAt).toBe(
      toEpochMs('2030-01-19', '18:00'),
    );
  });

  test('are not sent after a cancellation', async ({ server }) => {
    const { id } = await server.trekker.bookSlot(FUTURE_SLOT.id);
    await server.trekker.call('cancelBooking', { bookingId: id, expectedRefund: 0 });
    await server.advanceTime(EVENING - server.now);
    expect(await listReminderTitles(server)).toEqual([]);
  });
});
