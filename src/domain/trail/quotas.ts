import { createSlot, getRemainingCount, isSlotUnused, type Schedule, type Slot } from './slot';
import type { SlotTemplate } from './slotSchemas';

// Every function here takes the slots of one date.

function sortByDistance(slots: readonly Slot[], { startsAt }: Slot): Slot[] {
  return [...slots].sort(
    (first, second) => Math.abs(first.startsAt - startsAt) - Math.abs(second.startsAt - startsAt),
  );
}

/** Deducts what each slot has taken beyond its quota from the nearest others, so that the date keeps its total. */
export function balanceSlots(slots: readonly Slot[]): Slot[] {
  const balancedSlots = slots.map((slot) => ({ ...slot, withheld: 0 }));
  for (const slot of balancedSlots) {
    let excessCount = Math.max(0, slot.booked + slot.held - slot.quota);
    for (const other of sortByDistance(balancedSlots, slot)) {
      const deductedCount = Math.min(excessCount, getRemainingCount(other));
      other.withheld += deductedCount;
      excessCount -= deductedCount;
    }
  }
  return balancedSlots;
}

/** Pairs each slot that left the pattern with one that entered it, nearest in time first. */
function listMoves(sources: readonly Slot[], targets: readonly Slot[]): { source: Slot; target: Slot }[] {
  const candidates = sources
    .flatMap((source) =>
      targets.map((target) => ({ source, target, distanceMs: Math.abs(source.startsAt - target.startsAt) })),
    )
    .sort((first, second) => first.distanceMs - second.distanceMs);
  const moves: typeof candidates = [];
  for (const candidate of candidates) {
    if (!moves.some(({ source, target }) => source === candidate.source || target === candidate.target))
      moves.push(candidate);
  }
  return moves;
}

/**
 * Returns the slots of `date` under `pattern`, which replaces `schedule.pattern`. A slot whose time has moved
 * passes its one-date quota, its closure and its waiting list to the new time. An unused slot that has left is omitted.
 */
export function applyPattern(
  date: string,
  storedSlots: readonly Slot[],
  schedule: Schedule,
  pattern: readonly SlotTemplate[],
): Slot[] {
  const findTemplate = (templates: readonly SlotTemplate[], slot: SlotTemplate) =>
    templates.find(({ startTime }) => startTime === slot.startTime);
  const newSlots = pattern
    .filter((template) => !findTemplate(storedSlots, template))
    .map((template) => createSlot(date, template, schedule.closuresByDate[date] ? 'closed' : 'open'));
  const slots = [...storedSlots, ...newSlots].map((slot) => {
    const template = findTemplate(pattern, slot);
    const isAdded = slot.isCustom && !slot.isRetired && !findTemplate(schedule.pattern, slot);
    return {
      ...slot,
      isRetired: !template && !isAdded,
      quota: slot.isCustom ? slot.quota : (template?.quota ?? 0),
    };
  });

  const sources = slots.filter(
    (slot) => slot.isRetired && (slot.isCustom || findTemplate(schedule.pattern, slot)),
  );
  const targets = slots.filter(
    (slot) => !slot.isRetired && !slot.isCustom && !findTemplate(schedule.pattern, slot),
  );
  for (const { source, target } of listMoves(sources, targets)) {
    if (source.isCustom) Object.assign(target, { quota: source.quota, isCustom: true });
    if (source.closure)
      Object.assign(target, { status: 'closed', closure: { ...source.closure, isProcessed: true } });
    target.waitlist = [
      ...target.waitlist,
      ...source.waitlist.filter((party) => party.offerExpiresAt === null),
    ];
    Object.assign(source, {
      quota: 0,
      isCustom: false,
      waitlist: source.waitlist.filter((party) => party.offerExpiresAt !== null),
    });
  }
  return slots
    .filter((slot) => !slot.isRetired || slot.isCustom || !isSlotUnused(slot))
    .sort((first, second) => first.startsAt - second.startsAt);
}
