import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { COMMIT_LEASE_MS } from '../../functions/src/database/commitLease';
import { test } from '../support/serverFixture';

const STATE_KEY = 'counter';

/** Increments a shared counter. `delayMs` passes between the read of the counter and its commit. */
function incrementCounter({ context }, delayMs = 0) {
  const state = {
    key: STATE_KEY,
    async read(unit) {
      const counter = await unit.find('rateLimits', STATE_KEY);
      await sleep(delayMs);
      return counter?.count ?? 0;
    },
    write: (unit, _previous, count) => unit.set('rateLimits', STATE_KEY, { count }),
  };
  return context.database.runAtomic((unit) => unit.changeSharedState(state, (count) => count + 1));
}

function insertExpiredLease(server) {
  return server.firestore.doc(`locks/${STATE_KEY}`).set({ acquiredAt: server.now - COMMIT_LEASE_MS });
}

test('a slow instance is not starved by one that commits continuously', async ({ server }) => {
  let isSlowCommitPending = true;
  let fastCommitCount = 0;
  async function commitContinuously() {
    while (isSlowCommitPending) {
      await incrementCounter(server);
      fastCommitCount++;
    }
  }
  await Promise.all([
    incrementCounter(server.createInstance(), 300).finally(() => (isSlowCommitPending = false)),
    commitContinuously(),
  ]);
  expect(await server.getDocument('rateLimits', STATE_KEY)).toEqual({ count: fastCommitCount + 1 });
});

test("a crashed instance's lease does not block a commit once it has expired", async ({ server }) => {
  await insertExpiredLease(server);
  await incrementCounter(server);
  expect(await server.getDocument('rateLimits', STATE_KEY)).toEqual({ count: 1 });
});

test('a lease is released after its commit', async ({ server }) => {
  await insertExpiredLease(server);
  await incrementCounter(server);
  await expect.poll(() => server.getDocument('locks', STATE_KEY), { timeout: 30_000 }).toBeNull();
});
