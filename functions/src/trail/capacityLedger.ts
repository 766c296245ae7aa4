import { applyCapacityChange, type CapacityChange } from '@/domain/booking';
import { getSlotDate, selectSlots, type Slot } from '@/domain/trail';
import type { SharedState, UnitOfWork } from '../database/UnitOfWork';

/** The slots of one date share its daily limit, so they are read and changed together. */
function createDateState(date: string): SharedState<Slot[]> {
  return {
    key: `slots/${date}`,
    read: (unit) => unit.list(selectSlots(date, date)),
    write(unit, previousSlots, slots) {
      for (const slot of slots) if (!previousSlots.includes(slot)) unit.set('slots', slot.id, slot);
    },
  };
}

/** The only writer of a slot's `held` and `booked` counters. The commit is refused if `change` does not fit. */
export function changeCapacity(unit: UnitOfWork, change: CapacityChange): void {
  unit.changeSharedState(createDateState(getSlotDate(change.slotId)), (slots) =>
    slots.map((slot) => (slot.id === change.slotId ? applyCapacityChange(slot, change, unit.now) : slot)),
  );
}
