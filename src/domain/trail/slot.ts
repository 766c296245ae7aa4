import { AppError } from '@/domain/common/errors';
import { sumBy } from '@/domain/common/objects';
import { BOOKING_WINDOW_DAYS, DAY_MS, getStartOfDay, toEpochMs } from '@/domain/common/time';
import { createParser } from '@/lib/parser';
import type { SlotTemplate } from './slotSchemas';
import { TREK_ID } from './trek';
import type { WaitingParty } from './waitlist';

export const MAX_SLOTS_PER_DATE = 12;
export const MAX_CLOSURE_DAYS = 120;

export interface Slot {
  id: string;
  trekId: string;
  date: string;
  startTime: string;
  startsAt: number;
  /** As the pattern or the administrator set it. After a cut it can be less than `booked`. */
  quota: number;
  booked: number;
  /** Includes the capacity that is kept for offers to the waiting list. */
  held: number;
  /** Free capacity that is not on sale, because another slot of the date is over its quota. */
  withheld: number;
  /** In order of joining. */
  waitlist: WaitingParty[];
  /** When the next offer lapses or the list ends. Null while the list is empty. */
  waitlistDueAt: number | null;
  status: 'open' | 'closed';
  /** Set if this slot alone was closed. The closure of a whole date is in the schedule. */
  closure: Closure | null;
  /** True when an administrator set this slot individually. The daily pattern then skips it. */
  isCustom: boolean;
  /** True once the slot has left the daily pattern. It keeps its bookings, and a quota only if `isCustom`. */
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

export const parseSlot = createParser<Slot>(
  { id: 'string', startsAt: 'number', quota: 'number', booked: 'number', held: 'number' },
  (stored) => ({
    // Format 1 gives a retired slot a quota, and sells none of it.
    withheld: stored.isRetired ? stored.quota : 0,
    waitlist: [],
    waitlistDueAt: null,
    closure: null,
  }),
);

export function getSlotDate(slotId: string): string {
  return `${slotId.slice(0, 4)}-${slotId.slice(4, 6)}-${slotId.slice(6, 8)}`;
}

export function getSlotTime(slotId: string): string {
  return `${slotId.slice(-4, -2)}:${slotId.slice(-2)}`;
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
    withheld: 0,
    waitlist: [],
    waitlistDueAt: null,
    closure: null,
    status,
    isCustom: false,
    isRetired: false,
    minHoldExpiresAt: null,
  };
}

export function getRemainingCount(slot: Slot): number {
  return Math.max(0, slot.quota - slot.booked - slot.held - slot.withheld);
}

export function isSlotUnused(slot: Slot): boolean {
  return slot.booked + slot.held + slot.waitlist.length === 0 && !slot.closure;
}

/** True if `slots` would have at most a fifth of their quota left after `addedCount` more passengers. */
export function isShortOfCapacity(slots: readonly Slot[], addedCount = 0): boolean {
  return sumBy(slots, getRemainingCount) - addedCount <= sumBy(slots, (slot) => slot.quota) / 5;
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
