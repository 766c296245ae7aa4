import { WriteBatch } from 'firebase-admin/firestore';
import { expect, onTestFinished, vi } from 'vitest';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { MINUTE_MS } from '@/domain/common/time';
import { createActor } from '../../dev/sample/Actor';
import { FUTURE_SLOT, OTHER_SLOT, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const slotId = FUTURE_SLOT.id;

async function getHeldCount(server) {
  return (await server.getDocument('slots', slotId)).held;
}

test('a hold larger than the remaining capacity reports what is left', async ({ server }) => {
  await server.admin.call('setQuota', { slotId, quota: 2 });
  await expectRejection(server.trekker.createHold(slotId, 3), 'insufficient_capacity', { count: 2 });
});

/** Sends 120 concurrent requests for a quota of 50 to three instances, and returns each outcome. */
async function runRush(server) {
  const instances = [server.createInstance(), server.createInstance(), server.createInstance()];
  const actors = await Promise.all(
    Array.from({ length: 120 }, (_, index) => createActor(instances[index % 3], `user-${index}@example.com`)),
  );
  return Promise.all(
    actors.map((actor) =>
      actor.createHold(slotId).then(
        () => 'held',
        (error) => error.code,
      ),
    ),
  );
}

test('concurrent holds on three instances fill the slot exactly', async ({ server }) => {
  expect((await runRush(server)).toSorted()).toEqual([
    ...Array(50).fill('held'),
    ...Array(70).fill('insufficient_capacity'),
  ]);
});

test('control: createHold oversells under the same load without the update-time precondition', async ({
  server,
}) => {
  const { update } = WriteBatch.prototype;
  const spy = vi.spyOn(WriteBatch.prototype, 'update').mockImplementation(function (reference, data) {
    return update.call(this, reference, data);
  });
  onTestFinished(() => spy.mockRestore());
  expect((await runRush(server)).filter((outcome) => outcome === 'held').length).toBeGreaterThan(50);
});

test('identical requests for the last capacity all get the hold', async ({ server }) => {
  await server.admin.call('setQuota', { slotId, quota: 3 });
  const otherInstance = await createActor(server.createInstance(), server.trekker.contact);
  const input = { requestId: 'same', slotId, count: 3 };
  const outputs = await Promise.all(
    [server.trekker, server.trekker, otherInstance].map((actor) => actor.call('createHold', input)),
  );
  expect(new Set(outputs.map(({ booking }) => booking.id)).size).toBe(1);
});

test('a repeated request holds once', async ({ server }) => {
  const input = { requestId: 'same', slotId, count: 3 };
  const [first, second] = await Promise.all([
    server.trekker.call('createHold', input),
    server.trekker.call('createHold', input),
  ]);
  expect({ id: second.booking.id, held: await getHeldCount(server) }).toEqual({
    id: first.booking.id,
    held: 3,
  });
});

test("a new hold frees the account's previous hold", async ({ server }) => {
  await server.trekker.createHold(slotId, 3);
  await server.trekker.createHold(OTHER_SLOT.id, 2);
  expect(await getHeldCount(server)).toBe(0);
});

test('a replaced booking is marked as discarded', async ({ server }) => {
  const { id } = await server.trekker.createHold(slotId);
  await server.trekker.createHold(OTHER_SLOT.id);
  expect(await server.getDocument('bookings', id)).toMatchObject({ status: 'expired', isDiscarded: true });
});

test('a refused hold leaves the previous hold intact', async ({ server }) => {
  await server.admin.call('setQuota', { slotId, quota: 3 });
  await server.trekker.createHold(slotId, 2);
  await expectRejection(server.trekker.createHold(slotId, 4), 'insufficient_capacity', { count: 3 });
  expect(await getHeldCount(server)).toBe(2);
});

test('the job frees a hold after 15 minutes', async ({ server }) => {
  await server.trekker.createHold(slotId, 3);
  await server.advanceTime(HOLD_DURATION_MS);
  expect(await getHeldCount(server)).toBe(0);
});

test('the job keeps a hold that has not expired', async ({ server }) => {
  await server.trekker.createHold(slotId, 3);
  await server.advanceTime(HOLD_DURATION_MS - 1);
  expect(await getHeldCount(server)).toBe(3);
});

test('a request that finds the slot full frees expired holds', async ({ server }) => {
  await server.admin.call('setQuota', { slotId, quota: 3 });
  await server.trekker.createHold(slotId, 3);
  server.now += HOLD_DURATION_MS;
  await (await server.createUser()).createHold(slotId, 2);
  expect(await getHeldCount(server)).toBe(2);
});

test('resizing keeps the expiry', async ({ server }) => {
  const booking = await server.trekker.createHold(slotId, 2);
  server.now += 5 * MINUTE_MS;
  const { booking: resized } = await server.trekker.call('updateHold', {
    bookingId: booking.id,
    count: 5,
    outdatedOrderId: null,
  });
  expect(resized).toMatchObject({ count: 5, holdExpiresAt: booking.holdExpiresAt });
});

test('a slot cannot be held once it has started', async ({ server }) => {
  server.now = TODAY_SLOT.startsAt;
  await expectRejection(server.trekker.createHold(TODAY_SLOT.id), 'slot_started');
});
