import { describe, expect, vi } from 'vitest';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { changeSlot } from '../../functions/src/trail';
import { FUTURE_SLOT } from '../support/builders';
import { runBeforeCommitTo } from '../support/databaseHooks';
import { expectRejection, test } from '../support/serverFixture';

/** Runs a unit that guards `locks/guarded`. `interfere` runs between its first read and its commit. */
async function countAttempts(server, interfere) {
  let attemptCount = 0;
  await server.context.database.runAtomic(async (unit) => {
    await unit.findGuarded('locks', 'guarded');
    if (attemptCount++ === 0) await interfere(server.firestore.doc('locks/guarded'));
    unit.set('locks', 'result', { acquiredAt: 1 });
  });
  return attemptCount;
}

test('two merges to one document both apply', async ({ server }) => {
  await server.context.database.runAtomic((unit) => {
    unit.merge('rateLimits', 'counter', { count: 1 });
    unit.merge('rateLimits', 'counter', { expiresAt: 2 });
  });
  expect(await server.getDocument('rateLimits', 'counter')).toEqual({ count: 1, expiresAt: 2 });
});

test('a merge after a set keeps the other fields', async ({ server }) => {
  await server.context.database.runAtomic((unit) => {
    unit.set('rateLimits', 'counter', { count: 1, expiresAt: 1 });
    unit.merge('rateLimits', 'counter', { expiresAt: 2 });
  });
  expect(await server.getDocument('rateLimits', 'counter')).toEqual({ count: 1, expiresAt: 2 });
});

test('a unit repeats when a guarded document is deleted', async ({ server }) => {
  await server.firestore.doc('locks/guarded').set({ acquiredAt: 1 });
  expect(await countAttempts(server, (reference) => reference.delete())).toBe(2);
});

test('a unit repeats when a guarded missing document is created', async ({ server }) => {
  expect(await countAttempts(server, (reference) => reference.set({ acquiredAt: 1 }))).toBe(2);
});

test('two units that guard one document do not conflict', async ({ server }) => {
  await server.firestore.doc('locks/guarded').set({ acquiredAt: 1 });
  expect(await countAttempts(server, () => countAttempts(server, () => {}))).toBe(1);
});

test('a refused unit repeats if an unguarded document changed after it was read', async ({ server }) => {
  await server.firestore.doc('locks/parent').set({ acquiredAt: 1 });
  const child = await server.context.database.runAtomic(async (unit) => {
    const parent = await unit.find('locks', 'parent');
    await server.firestore.doc('locks/parent').delete();
    return parent && unit.get('locks', 'child');
  });
  expect(child).toBeNull();
});

test('a refusal is final if no document changed after it was read', async ({ server }) => {
  const work = vi.fn((unit) => unit.get('locks', 'missing'));
  await expectRejection(server.context.database.runAtomic(work), 'not_found');
  expect(work).toHaveBeenCalledOnce();
});

test('a conflict on shared state repeats only the change, on the latest value', async ({ server }) => {
  runBeforeCommitTo('slots', () => server.firestore.doc(`slots/${FUTURE_SLOT.id}`).update({ booked: 3 }));
  let attemptCount = 0;
  await server.context.database.runAtomic((unit) => {
    attemptCount++;
    changeSlot(unit, FUTURE_SLOT.id, (slot) => ({ ...slot, booked: slot.booked + 1 }));
  });
  const { booked } = await server.getDocument('slots', FUTURE_SLOT.id);
  expect({ attemptCount, booked }).toEqual({ attemptCount: 1, booked: 4 });
});

describe('a late payment that races deleteAccount', () => {
  async function createLapsedOrder(server) {
    const { orderId } = await server.trekker.createOrder(FUTURE_SLOT.id);
    await server.advanceTime(HOLD_DURATION_MS);
    return orderId;
  }

  test('is refunded if the deletion commits first', async ({ server }) => {
    const orderId = await createLapsedOrder(server);
    runBeforeCommitTo('payments', () => server.trekker.call('deleteAccount', {}));
    expect((await server.trekker.payOrder(orderId)).outcome).toBe('refunded');
  });

  test('stops the deletion if it commits first', async ({ server }) => {
    const orderId = await createLapsedOrder(server);
    runBeforeCommitTo('accounts', () => server.trekker.payOrder(orderId));
    await expectRejection(server.trekker.call('deleteAccount', {}), 'account_in_use');
  });
});
