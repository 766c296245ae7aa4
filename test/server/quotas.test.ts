import { describe, expect } from 'vitest';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { getRemainingCount } from '@/domain/trail/slot';
import { createParty } from '../../dev/sample/party';
import { listDateSlots } from '../../functions/src/trail/capacityLedger';
import { FUTURE_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const LATER_SLOT_ID = '20300115-0830';

async function listAvailability(server) {
  const slots = await listDateSlots(server.context.database, FUTURE_SLOT.date);
  return slots
    .filter(({ quota }) => quota > 0)
    .map((slot) => `${slot.startTime}: ${getRemainingCount(slot)} of ${slot.quota}`);
}

test('a cancellation after a cut returns only the new quota', async ({ server }) => {
  await server.savePattern({ '06:00': 10, '08:30': 10 });
  const { id } = await server.trekker.bookSlot(FUTURE_SLOT.id, createParty(10));
  await server.trekker.bookSlot(LATER_SLOT_ID, createParty(5));
  await server.savePattern({ '06:00': 5, '08:30': 5 });
  await server.trekker.call('cancelBooking', { bookingId: id, expectedRefund: 0 });
  expect(await listAvailability(server)).toEqual(['06:00: 5 of 5', '08:30: 0 of 5']);
});

test('holds that lapse after a cut return only the new quota', async ({ server }) => {
  for (let index = 0; index < 4; index++) await (await server.createUser()).createHold(FUTURE_SLOT.id, 10);
  await server.savePattern({ '06:00': 10, '08:30': 10 });
  await server.advanceTime(HOLD_DURATION_MS);
  expect(await listAvailability(server)).toEqual(['06:00: 10 of 10', '08:30: 10 of 10']);
});

test('capacity that is freed on a moved slot returns at the new time', async ({ server }) => {
  await server.trekker.createHold(FUTURE_SLOT.id, 10);
  await server.savePattern({ '06:30': 10 });
  await server.advanceTime(HOLD_DURATION_MS);
  expect(await listAvailability(server)).toEqual(['06:30: 10 of 10']);
});

test.for([
  [2, ['06:30: 2 of 2', '08:30: 50 of 50']],
  [0, ['08:30: 50 of 50']],
])('a one-date quota of %i follows its slot to a new time', async ([quota, expected], { server }) => {
  await server.admin.call('setQuota', { slotId: FUTURE_SLOT.id, quota });
  await server.savePattern({ '06:30': 50, '08:30': 50 });
  expect(await listAvailability(server)).toEqual(expected);
});

test('a one-date quota follows a move that is made in two saves', async ({ server }) => {
  await server.admin.call('setQuota', { slotId: FUTURE_SLOT.id, quota: 2 });
  await server.savePattern({ '08:30': 50 });
  await server.savePattern({ '06:30': 50, '08:30': 50 });
  expect(await listAvailability(server)).toEqual(['06:30: 2 of 2', '08:30: 50 of 50']);
});

describe('resetSlot', () => {
  const ADDED_SLOT_ID = '20300115-1000';
  const addSlot = (server) =>
    server.admin.call('addSlot', { date: FUTURE_SLOT.date, startTime: '10:00', quota: 5 });

  test('deletes an empty slot that was added', async ({ server }) => {
    await addSlot(server);
    await server.admin.call('resetSlot', { slotId: ADDED_SLOT_ID });
    expect(await server.getDocument('slots', ADDED_SLOT_ID)).toBeNull();
  });

  test('refuses to delete a slot that is in use', async ({ server }) => {
    await addSlot(server);
    await server.trekker.createHold(ADDED_SLOT_ID);
    await expectRejection(server.admin.call('resetSlot', { slotId: ADDED_SLOT_ID }), 'slot_in_use');
  });

  test('is followed by a refund of a late payment for the deleted slot', async ({ server }) => {
    await addSlot(server);
    const { orderId } = await server.trekker.createOrder(ADDED_SLOT_ID);
    await server.advanceTime(HOLD_DURATION_MS);
    await server.admin.call('resetSlot', { slotId: ADDED_SLOT_ID });
    expect((await server.trekker.payOrder(orderId)).outcome).toBe('refunded');
  });

  test("restores the pattern's quota", async ({ server }) => {
    await server.admin.call('setQuota', { slotId: FUTURE_SLOT.id, quota: 2 });
    await server.admin.call('resetSlot', { slotId: FUTURE_SLOT.id });
    expect(await listAvailability(server)).toContain('06:00: 50 of 50');
  });
});
