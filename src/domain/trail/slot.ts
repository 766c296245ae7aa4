import { AppError } from '@/domain/common/errors';
import { sumBy } from '@/domain/common/objects';
import { BOOKING_WINDOW_DAYS, DAY_MS, getStartOfDay, toEpochMs } from '@/domain/common/time';
import type { SlotTemplate } from './slotSchemas';
import { TREK_ID } from './trek';

export const MAX_SLOTS_PER_DATE = 12;
export const MAX_CLOSURE_DAYS = 120;

export interface Slot {
  id: string;
  trekId: string;
  date: string;
  startTime: string;
  startsAt: number;
  quota: number;
  booked: number;
  held: number;
  status: 'open' | 'closed';
  /** True when an administrator set this slot individually. The daily pattern then skips it. */
  isCustom: boolean;
  /** True once the slot has left the daily pattern. It keeps its bookings and sells no more. */
  isRetired: boolean;
  /** Lower bound on the expiry of this slot's holds. Null when `held` is 0. */
  minHoldExpiresAt: number | null;
}

export interface Closure {
  reason: string;
  noticeId: string;
  closedAt: number;
  /** True once every booking on the date has been cancelled or refunded. */
  isProcessed: boolean;
}

export interface Schedule {
  pattern: SlotTemplate[];
  closuresByDate: Record<string, Closure>;
  version: number;
}

export function getSlotDate(slotId: string): string {
  return `${slotId.slice(0, 4)}-${slotId.slice(4, 6)}-${slotId.slice(6, 8)}`;
}

export function createSlot(date: string, template: SlotTemplate, status: Slot['status'] = 'open'): Slot {
  return {
    id: `${date.replaceAll('-', '')}-${template.startTime.replace(':', '')}`,
    trekId: TREK_ID,
    date,
    startTime: template.startTime,
    startsAt: toEpochMs(date, template.startTime),
    quota: template.quota,
    booked: 0,
    held: 0,
    status,
    isCustom: false,
    isRetired: false,
    minHoldExpiresAt: null,
  };
}

/**
 * Returns the future, non-custom `slots` of one date with the quotas of `pattern`. Capacity that is
 * taken beyond a slot's quota is deducted from the others, in order, so the date keeps the pattern's total.
 */
export function applyPattern(slots: readonly Slot[], pattern: readonly SlotTemplate[], now: number): Slot[] {
  const usages = slots
    .filter(({ isCustom }) => !isCustom)
    .map((slot) => {
      const template = pattern.find(({ startTime }) => startTime === slot.startTime);
      const takenCount = slot.booked + slot.held;
      return { slot, isRetired: !template, takenCount, freeCount: (template?.quota ?? 0) - takenCount };
    });
  let excessCount = usages.reduce((total, { freeCount }) => total + Math.max(0, -freeCount), 0);

  const updatedSlots: Slot[] = [];
  for (const { slot, isRetired, takenCount, freeCount } of usages) {
    if (slot.startsAt <= now) continue;
    updatedSlots.push({ ...slot, isRetired, quota: takenCount + Math.max(0, freeCount - excessCount) });
    if (freeCount > 0) excessCount = Math.max(0, excessCount - freeCount);
  }
  return updatedSlots;
}

export function getRemainingCount(slot: Slot): number {
  return slot.isRetired ? 0 : slot.quota - slot.booked - slot.held;
}

/** True when the slots of a date have at most a fifth of their quota, or one full party, left to sell. */
export function isShortOfCapacity(slots: readonly Slot[]): boolean {
  const quota = sumBy(slots, (slot) => slot.quota);
  const remainingCount = sumBy(slots, getRemainingCount);
  return remainingCount < quota && remainingCount <= Math.max(10, quota / 5);
}

/** Returns the reason that `count` more passengers cannot be added to `slot`, or null if they can. */
export function findSlotRestriction(slot: Slot, count: number, now: number) {
  if (slot.status === 'closed') return 'slot_closed';
  if (slot.startsAt <= now) return 'slot_started';
  if (slot.startsAt >= getStartOfDay(now) + BOOKING_WINDOW_DAYS * DAY_MS) return 'slot_outside_window';
  if (count > getRemainingCount(slot)) return 'insufficient_capacity';
  return null;
}

export function assertSlotBookable(slot: Slot, count: number, now: number): void {
  const restriction = findSlotRestriction(slot, count, now);
  if (restriction) throw new AppError(restriction, { count: getRemainingCount(slot) });
}

/** Returns up to three bookable slots for `count` passengers, closest to `startsAt` first. */
export function findNearestSlots(
  slots: readonly Slot[],
  startsAt: number,
  count: number,
  now: number,
): Slot[] {
  return slots
    .filter((slot) => findSlotRestriction(slot, count, now) === null)
    .sort((first, second) => Math.abs(first.startsAt - startsAt) - Math.abs(second.startsAt - startsAt))
    .slice(0, 3);
}
