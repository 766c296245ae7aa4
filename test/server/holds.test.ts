import { describe, expect, vi } from 'vitest';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { MINUTE_MS } from '@/domain/common/time';
import { Actor } from '../../dev/sample/Actor';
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

test('concurrent holds on three instances fill the slot exactly', async ({ server }) => {
  const instances = [server.createInstance(), server.createInstance(), server.createInstance()];
  const actors = Array.from(
    { length: 120 },
    (_, index) => new Actor(instances[index % 3], `user-${index}`, '', 'trekker'),
  );
  const outcomes = await Promise.all(
    actors.map((actor) =>
      actor.createHold(slotId).then(
        () => 'held',
        (error) => error.code,
      ),
    ),
  );
  expect(outcomes.toSorted()).toEqual([
    ...Array(50).fill('held'),
    ...Array(70).fill('insufficient_capacity'),
  ]);
});

test('control: the same load oversells without the update-time precondition', async ({ server }) => {
  const reference = server.firestore.doc(`slots/${slotId}`);
  const snapshots = await Promise.all(Array.from({ length: 60 }, () => reference.get()));
  const accepted = snapshots.filter((snapshot) => snapshot.get('held') < snapshot.get('quota'));
  for (const snapshot of accepted) await reference.update({ held: snapshot.get('held') + 1 });
  expect(accepted.length).toBeGreaterThan(50);
});

test('a repeated request holds once', async ({ server }) => {
  const input = { requestId: 'same', slotId, count: 3 };
  const [first, second] = await Promise.all([
    server.trekker.call('createHold', input),
    server.trekker.call('createHold', input),
  ]);
  expect({ id: second.id, held: await getHeldCount(server) }).toEqual({ id: first.id, held: 3 });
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
  const resized = await server.trekker.call('updateHold', {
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

describe('after a rush on a sold-out slot', () => {
  const holderInput = { requestId: 'holder', slotId, count: 1 };
  const createLatecomer = (server, index = 0) => new Actor(server, `latecomer-${index}`, '', 'trekker');

  async function runRush(server) {
    await server.admin.call('setQuota', { slotId, quota: 1 });
    const booking = await server.trekker.call('createHold', holderInput);
    await Promise.allSettled(
      Array.from({ length: 20 }, (_, index) => createLatecomer(server, index).createHold(slotId)),
    );
    return booking;
  }

  test('a request is refused without a read', async ({ server }) => {
    await runRush(server);
    const getAll = vi.spyOn(server.firestore, 'getAll');
    await expectRejection(createLatecomer(server).createHold(slotId), 'insufficient_capacity', { count: 0 });
    expect(getAll).not.toHaveBeenCalled();
  });

  test("the holder's repeated request still returns the booking", async ({ server }) => {
    const { id } = await runRush(server);
    expect((await server.trekker.call('createHold', holderInput)).id).toBe(id);
  });

  test('released capacity can be held 500 ms later', async ({ server }) => {
    await server.trekker.call('releaseHold', { bookingId: (await runRush(server)).id });
    await server.advanceTime(500);
    expect((await createLatecomer(server).createHold(slotId)).status).toBe('pending_payment');
  });
});
