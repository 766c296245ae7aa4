import { AppError } from '@/domain/common/errors';
import { createLeaseGuards, runWithCommitLeases } from './commitLease';
import type { SnapshotSource } from './Reader';
import { type SharedState, UnitOfWork } from './UnitOfWork';
import { commitWrites, type PendingWrite, WriteConflictError } from './writes';

// Keeps a commit of the largest units under 4 MiB.
const MAX_GROUP_SIZE = 50;
const CONFLICTS_BEFORE_LEASE = 4;
const MAX_CONFLICT_COUNT = 30;

interface QueuedUnit {
  unit: UnitOfWork;
  conflictCount: number;
  resolve: () => void;
  reject: (error: unknown) => void;
}

function isSameGuard(first: PendingWrite, second: PendingWrite): boolean {
  return (
    first.kind === 'guard' &&
    second.kind === 'guard' &&
    first.readVersion?.valueOf() === second.readVersion?.valueOf()
  );
}

/** Removes and returns the next units of `queue` that write no document in common. They may share guards. */
function takeGroup(queue: QueuedUnit[]): QueuedUnit[] {
  const writesByPath = new Map<string, PendingWrite>();
  const overlapsGroup = (write: PendingWrite) => {
    const other = writesByPath.get(write.reference.path);
    return other !== undefined && !isSameGuard(write, other);
  };
  const group: QueuedUnit[] = [];
  const deferred: QueuedUnit[] = [];
  for (const entry of queue.splice(0, MAX_GROUP_SIZE)) {
    if (entry.unit.writes.some(overlapsGroup)) {
      deferred.push(entry);
    } else {
      group.push(entry);
      for (const write of entry.unit.writes) writesByPath.set(write.reference.path, write);
    }
  }
  queue.unshift(...deferred);
  return group;
}

function applyChanges(unit: UnitOfWork, state: SharedState<unknown>, value: unknown): unknown {
  return unit.sharedChanges
    .filter((change) => change.state.key === state.key)
    .reduce((current, change) => change.apply(current), value);
}

/** Rejects the units that caused a conflict and returns the others, so that one cannot fail a group. */
async function selectUnitsToRetry(group: QueuedUnit[]): Promise<QueuedUnit[]> {
  const staleFlags = await Promise.all(group.map(({ unit }) => unit.hasStaleWrite()));
  const retried: QueuedUnit[] = [];
  for (const [index, entry] of group.entries()) {
    if (staleFlags[index]) entry.reject(new WriteConflictError());
    else if (entry.conflictCount >= MAX_CONFLICT_COUNT) entry.reject(new AppError('busy'));
    else retried.push({ ...entry, conflictCount: entry.conflictCount + 1 });
  }
  return retried;
}

/**
 * Commits units that change shared state. Units that arrive while a commit for the same state is in
 * flight are checked in order against one read of it, then written in one batch with a precondition.
 */
export class GroupCommitter {
  private readonly queuesByKey = new Map<string, QueuedUnit[]>();

  constructor(private readonly source: SnapshotSource) {}

  commit(unit: UnitOfWork): Promise<void> {
    const statesByKey = new Map(unit.sharedChanges.map(({ state }) => [state.key, state]));
    const queueKey = [...statesByKey.keys()].sort().join();
    return new Promise((resolve, reject) => {
      const entry = { unit, conflictCount: 0, resolve, reject };
      const activeQueue = this.queuesByKey.get(queueKey);
      if (activeQueue) activeQueue.push(entry);
      else void this.drainQueue(queueKey, [...statesByKey.values()], [entry]);
    });
  }

  private async drainQueue(
    queueKey: string,
    states: SharedState<unknown>[],
    queue: QueuedUnit[],
  ): Promise<void> {
    const { source } = this;
    const stateKeys = states.map(({ key }) => key);
    this.queuesByKey.set(queueKey, queue);
    try {
      while (queue[0] && queue[0].conflictCount < CONFLICTS_BEFORE_LEASE)
        await this.commitNextGroup(states, queue, createLeaseGuards(source, stateKeys));
      // A group grows with each conflict, and a larger group conflicts more often, so it would starve.
      while (queue.length > 0)
        await runWithCommitLeases(source, stateKeys, () => this.commitNextGroup(states, queue, []));
    } catch (error) {
      for (const entry of queue) entry.reject(error);
    }
    this.queuesByKey.delete(queueKey);
  }

  private async commitNextGroup(
    states: SharedState<unknown>[],
    queue: QueuedUnit[],
    guards: PendingWrite[],
  ): Promise<void> {
    const group = takeGroup(queue);
    try {
      queue.unshift(...(await this.commitGroup(states, group, guards)));
    } catch (error) {
      for (const entry of group) entry.reject(error);
    }
  }

  /** Settles the units of `group`, except for those that it returns to be queued again. */
  private async commitGroup(
    states: SharedState<unknown>[],
    group: QueuedUnit[],
    guards: PendingWrite[],
  ): Promise<QueuedUnit[]> {
    const sharedUnit = new UnitOfWork(this.source);
    const initialValues = await Promise.all(states.map((state) => state.read(sharedUnit)));
    let values = initialValues;
    const accepted: QueuedUnit[] = [];
    const undecided: QueuedUnit[] = [];
    for (const entry of group) {
      try {
        values = states.map((state, index) => applyChanges(entry.unit, state, values[index]));
        accepted.push(entry);
      } catch (error) {
        // A refusal is final only against committed values. The accepted units may still fail.
        if (accepted.length === 0) entry.reject(error);
        else undecided.push(entry);
      }
    }
    if (accepted.length === 0) return [];

    states.forEach((state, index) => state.write(sharedUnit, initialValues[index], values[index]));
    const writes = [...guards, ...sharedUnit.writes, ...accepted.flatMap(({ unit }) => unit.writes)];
    try {
      await commitWrites(this.source.firestore, [
        ...new Map(writes.map((write) => [write.reference.path, write])).values(),
      ]);
    } catch (error) {
      if (error instanceof WriteConflictError) return selectUnitsToRetry([...accepted, ...undecided]);
      throw error;
    }
    for (const entry of accepted) entry.resolve();
    return undecided;
  }
}
