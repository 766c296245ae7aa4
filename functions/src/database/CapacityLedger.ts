import { applyCapacityChange } from '@/domain/booking/capacity';
import type { Slot } from '@/domain/trail/slot';
import type { SnapshotSource } from './Reader';
import { UnitOfWork } from './UnitOfWork';
import { commitWrites, WriteConflictError } from './writes';

// Keeps a commit of the largest bookings under 4 MiB.
const MAX_GROUP_SIZE = 100;

interface QueuedUnit {
  unit: UnitOfWork;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Removes and returns the next units of `queue` that write no document in common. */
function takeGroup(queue: QueuedUnit[]): QueuedUnit[] {
  const paths = new Set<string>();
  const group: QueuedUnit[] = [];
  const deferred: QueuedUnit[] = [];
  for (const entry of queue.splice(0, MAX_GROUP_SIZE)) {
    const entryPaths = entry.unit.writes.map((write) => write.reference.path);
    if (entryPaths.some((path) => paths.has(path))) {
      deferred.push(entry);
    } else {
      group.push(entry);
      for (const path of entryPaths) paths.add(path);
    }
  }
  queue.unshift(...deferred);
  return group;
}

function applyUnit(slots: readonly Slot[], unit: UnitOfWork): Slot[] {
  return slots.map((slot) =>
    unit.capacityChanges
      .filter((change) => change.slotId === slot.id)
      .reduce((current, change) => applyCapacityChange(current, change, unit.now), slot),
  );
}

/**
 * The only writer of a slot's `held` and `booked` counters.
 *
 * It uses group commit: units that arrive while a commit for the same slots is in flight are checked
 * in order against one read of those slots, then written in one batch with an update-time precondition.
 */
export class CapacityLedger {
  private readonly queuesByKey = new Map<string, QueuedUnit[]>();

  constructor(private readonly source: SnapshotSource) {}

  commit(unit: UnitOfWork): Promise<void> {
    const slotIds = [...new Set(unit.capacityChanges.map((change) => change.slotId))].sort();
    return new Promise((resolve, reject) => {
      const activeQueue = this.queuesByKey.get(slotIds.join());
      if (activeQueue) activeQueue.push({ unit, resolve, reject });
      else void this.drainQueue(slotIds, [{ unit, resolve, reject }]);
    });
  }

  private async drainQueue(slotIds: string[], queue: QueuedUnit[]): Promise<void> {
    this.queuesByKey.set(slotIds.join(), queue);
    while (queue.length > 0) {
      const group = takeGroup(queue);
      try {
        queue.unshift(...(await this.commitGroup(slotIds, group)));
      } catch (error) {
        for (const entry of group) entry.reject(error);
      }
    }
    this.queuesByKey.delete(slotIds.join());
  }

  /** Settles the units of `group`, except for those that it returns to be queued again. */
  private async commitGroup(slotIds: string[], group: QueuedUnit[]): Promise<QueuedUnit[]> {
    const slotUnit = new UnitOfWork(this.source, 0);
    let slots = await Promise.all(slotIds.map((slotId) => slotUnit.get('slots', slotId)));

    const accepted: QueuedUnit[] = [];
    for (const entry of group) {
      try {
        slots = applyUnit(slots, entry.unit);
        accepted.push(entry);
      } catch (error) {
        entry.reject(error);
      }
    }
    if (accepted.length === 0) return [];

    for (const slot of slots) slotUnit.set('slots', slot.id, slot);
    try {
      await commitWrites(this.source.firestore, [
        ...slotUnit.writes,
        ...accepted.flatMap(({ unit }) => unit.writes),
      ]);
    } catch (error) {
      if (error instanceof WriteConflictError && accepted.length > 1) return this.rejectStaleUnits(accepted);
      throw error;
    }
    for (const entry of accepted) entry.resolve();
    return [];
  }

  /** Rejects the units that caused a conflict and returns the others, so that one cannot fail a group. */
  private async rejectStaleUnits(group: QueuedUnit[]): Promise<QueuedUnit[]> {
    const staleFlags = await Promise.all(group.map(({ unit }) => this.isStale(unit)));
    // No stale unit means that another instance changed the slot. Every caller then backs off.
    if (!staleFlags.includes(true)) throw new WriteConflictError();
    for (const entry of group.filter((_, index) => staleFlags[index])) entry.reject(new WriteConflictError());
    return group.filter((_, index) => !staleFlags[index]);
  }

  private async isStale(unit: UnitOfWork): Promise<boolean> {
    const guardedWrites = unit.writes.filter((write) => write.readVersion !== undefined);
    const changedFlags = await Promise.all(
      guardedWrites.map(async ({ reference, readVersion }) => {
        const { updateTime } = await this.source.loader.load(reference.path);
        return updateTime?.valueOf() !== readVersion?.valueOf();
      }),
    );
    return changedFlags.includes(true);
  }
}
