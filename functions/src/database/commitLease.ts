import { setTimeout as sleep } from 'node:timers/promises';
import { AppError } from '@/domain/common/errors';
import { SECOND_MS } from '@/domain/common/time';
import type { SnapshotSource } from './Reader';
import { UnitOfWork } from './UnitOfWork';
import { commitWrites, type PendingWrite, WriteConflictError } from './writes';

// A lease makes other instances' commits to a shared state fail, so that its holder cannot be starved.
// Consistency never depends on it: the holder's commit has the usual preconditions.

/** Limits the delay that a crashed holder causes. */
export const COMMIT_LEASE_MS = 3 * SECOND_MS;
const MAX_POLL_INTERVAL_MS = 60;
const MAX_POLL_COUNT = 600;

async function tryAcquireLeases(source: SnapshotSource, stateKeys: readonly string[]): Promise<boolean> {
  const unit = new UnitOfWork(source);
  const leases = await Promise.all(stateKeys.map((key) => unit.find('locks', key)));
  if (leases.some((lease) => lease && unit.now < lease.acquiredAt + COMMIT_LEASE_MS)) return false;
  for (const key of stateKeys) unit.set('locks', key, { acquiredAt: unit.now });
  try {
    await commitWrites(source.firestore, unit.writes);
    return true;
  } catch (error) {
    if (error instanceof WriteConflictError) return false;
    throw error;
  }
}

async function acquireLeases(source: SnapshotSource, stateKeys: readonly string[]): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    // The delay comes first and does not grow, so the last holder has no advantage over those waiting.
    await sleep(Math.random() * MAX_POLL_INTERVAL_MS);
    if (await tryAcquireLeases(source, stateKeys)) return;
  }
  throw new AppError('busy');
}

function releaseLeases(source: SnapshotSource, stateKeys: readonly string[]): Promise<void> {
  const unit = new UnitOfWork(source);
  for (const key of stateKeys) unit.delete('locks', key);
  return commitWrites(source.firestore, unit.writes);
}

/** Runs `work` while it holds the lease of every state in `stateKeys`. Throws `busy` if it cannot acquire them. */
export async function runWithCommitLeases(
  source: SnapshotSource,
  stateKeys: readonly string[],
  work: () => Promise<void>,
): Promise<void> {
  await acquireLeases(source, stateKeys);
  try {
    await work();
  } finally {
    await releaseLeases(source, stateKeys);
  }
}

/** Returns guards that fail a commit while any state in `stateKeys` is leased. */
export function createLeaseGuards(source: SnapshotSource, stateKeys: readonly string[]): PendingWrite[] {
  return stateKeys.map((key) => ({
    reference: source.firestore.doc(`locks/${key}`),
    kind: 'guard',
    data: {},
    readVersion: null,
  }));
}
