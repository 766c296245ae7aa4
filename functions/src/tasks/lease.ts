import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { logFailure } from '../common/logging';
import type { Database } from '../database/Database';
import type { Task, TaskQueue } from './outbox';

const LEASE_MS = 2 * MINUTE_MS;
const RENEWAL_INTERVAL_MS = 30 * SECOND_MS;

/** Postpones a due task by LEASE_MS. If the worker crashes, the task becomes due again. */
export function acquireLease(database: Database, queue: TaskQueue, taskId: string): Promise<Task | null> {
  const leaseId = randomUUID();
  return database.runAtomic(async (unit) => {
    const task = await unit.find(queue, taskId);
    // The SDK repeats a commit whose response was lost, so this run may already have the lease.
    if (task?.leaseId === leaseId) return task;
    if (!task || task.runAt > unit.now) return null;
    unit.merge(queue, taskId, { runAt: unit.now + LEASE_MS, leaseId });
    return { ...task, leaseId };
  });
}

/** Sets when `task` is next due, unless another run has finished it or taken its lease. */
export function postponeTask(
  database: Database,
  task: Task,
  delayMs: number,
  changes: Partial<Task> = {},
): Promise<void> {
  return database.runAtomic(async (unit) => {
    const stored = await unit.find(task.queue, task.id);
    if (stored?.leaseId === task.leaseId)
      unit.merge(task.queue, task.id, { ...changes, runAt: unit.now + delayMs });
  });
}

/** Renews the lease of `task` for as long as `work` runs. */
export async function runUnderLease<Result>(
  database: Database,
  task: Task,
  work: () => Promise<Result>,
): Promise<Result> {
  const renewLease = () =>
    postponeTask(database, task, LEASE_MS).catch((error: unknown) =>
      logFailure('lease_renewal_failed', error, { taskId: task.id }),
    );
  const timer = setInterval(renewLease, RENEWAL_INTERVAL_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
  }
}
