import type { UnitOfWork } from './UnitOfWork';

/** Serializes the units that acquire `lockId`. Call it before a query whose result must not gain matches. */
export async function acquireLock(unit: UnitOfWork, lockId: string): Promise<void> {
  const lock = await unit.find('locks', lockId);
  // Firestore keeps the update time of a document whose data did not change.
  unit.set('locks', lockId, { acquiredAt: Math.max(unit.now, (lock?.acquiredAt ?? 0) + 1) });
}
