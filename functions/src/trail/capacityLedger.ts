import { isDeepStrictEqual } from 'node:util';
import { AppError } from '@/domain/common/errors';
import { getSlotDate, selectSlots, settleSlots, type Slot } from '@/domain/trail';
import type { Database } from '../database/Database';
import type { Reader } from '../database/Reader';
import type { SharedState, UnitOfWork } from '../database/UnitOfWork';
import { enqueueTask, type TaskType } from '../tasks/outbox';

/** Tells a waiting party what has happened to it. The waitlist domain runs it. */
export const SYNC_WAITLIST_ENTRY: TaskType<{ entryId: string }> = {
  kind: 'syncWaitlistEntry',
  queue: 'urgentTasks',
};

export function listDateSlots(reader: Reader, date: string): Promise<Slot[]> {
  return reader.list(selectSlots(date, date));
}

/** A slot that has been deleted has no capacity. */
export function getSlot(slots: readonly Slot[], slotId: string): Slot {
  const slot = slots.find(({ id }) => id === slotId);
  if (!slot) throw new AppError('insufficient_capacity', { count: 0 });
  return slot;
}

/** Replaces one date's `storedSlots`, which `unit` has read, with the settled form of `nextSlots`. */
export function saveDateSlots(
  unit: UnitOfWork,
  storedSlots: readonly Slot[],
  nextSlots: readonly Slot[],
): void {
  const slots = settleSlots(nextSlots, unit.now);
  for (const slot of slots) {
    // What one slot has on sale depends on the others, so an unchanged slot is guarded.
    if (storedSlots.some((stored) => isDeepStrictEqual(stored, slot))) unit.guard('slots', slot.id);
    else unit.set('slots', slot.id, slot);
  }
  for (const stored of storedSlots) {
    const slot = slots.find(({ id }) => id === stored.id);
    if (!slot) unit.delete('slots', stored.id);
    const offerExpiries = new Map(slot?.waitlist.map((party) => [party.id, party.offerExpiresAt]));
    for (const party of stored.waitlist) {
      if (offerExpiries.get(party.id) !== party.offerExpiresAt)
        enqueueTask(unit, SYNC_WAITLIST_ENTRY, { entryId: party.id });
    }
  }
}

/**
 * Applies `change` to the latest slots of `date` at commit, which is refused if it throws. The slots are
 * settled before every change, so freed capacity reaches the waiting list before any later change can take it.
 */
export function changeDateSlots(unit: UnitOfWork, date: string, change: (slots: Slot[]) => Slot[]): void {
  const state: SharedState<Slot[]> = {
    key: `slots-${date}`,
    read: (sharedUnit) => listDateSlots(sharedUnit, date),
    write: saveDateSlots,
  };
  unit.changeSharedState(state, (slots) => change(settleSlots(slots, unit.now)));
}

export function changeSlot(unit: UnitOfWork, slotId: string, change: (slot: Slot) => Slot): void {
  changeDateSlots(unit, getSlotDate(slotId), (slots) => {
    const changedSlot = change(getSlot(slots, slotId));
    return slots.map((slot) => (slot.id === slotId ? changedSlot : slot));
  });
}

export function settleDate(database: Database, date: string): Promise<void> {
  return database.runAtomic((unit) => changeDateSlots(unit, date, (slots) => slots));
}
