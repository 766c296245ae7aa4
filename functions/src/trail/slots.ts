import { isDeepStrictEqual } from 'node:util';
import { AppError } from '@/domain/common/errors';
import {
  addDays,
  BOOKING_WINDOW_DAYS,
  formatDateTime,
  listBookingDates,
  toTrailDate,
} from '@/domain/common/time';
import {
  applyPattern,
  assertSlotBookable,
  createSlot,
  getSlotDate,
  isSlotUnused,
  MAX_SLOTS_PER_DATE,
  type Schedule,
  selectSlots,
  type SlotTemplate,
  TREK_ID,
} from '@/domain/trail';
import { recordAudit } from '../account';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { listDateSlots, saveDateSlots } from './capacityLedger';
import { readSchedule, updateSchedule } from './scheduleStore';

async function assertTrekExists(unit: UnitOfWork): Promise<void> {
  if (!(await unit.find('treks', TREK_ID))) throw new AppError('trek_missing');
}

async function applyPatternToWindow(
  unit: UnitOfWork,
  schedule: Schedule,
  pattern: SlotTemplate[],
): Promise<void> {
  const today = toTrailDate(unit.now);
  const windowSlots = await unit.list(selectSlots(today, addDays(today, BOOKING_WINDOW_DAYS - 1)));
  for (const date of listBookingDates(unit.now)) {
    const storedSlots = windowSlots.filter((slot) => slot.date === date);
    const slots = applyPattern(date, storedSlots, schedule, pattern);
    if (!isDeepStrictEqual(slots, storedSlots)) saveDateSlots(unit, storedSlots, slots);
  }
}

/** Opens the dates that have entered the booking window, and drops the closures of past dates. */
export function extendBookingWindow({ database }: ServerContext): Promise<void> {
  return database.runAtomic(async (unit) => {
    const schedule = await readSchedule(unit);
    if (schedule.pattern.length === 0) return;
    await applyPatternToWindow(unit, schedule, schedule.pattern);
    const closures = Object.entries(schedule.closuresByDate).filter(
      ([date, closure]) => date >= toTrailDate(unit.now) || !closure.isProcessed,
    );
    updateSchedule(unit, schedule, { closuresByDate: Object.fromEntries(closures) });
  });
}

function formatPattern(pattern: readonly SlotTemplate[]): string {
  return pattern.map(({ startTime, quota }) => `${startTime} × ${quota}`).join(', ') || '(empty)';
}

export const saveDailyPattern: Handler<'saveDailyPattern'> = (
  { database },
  { pattern, basePattern },
  caller,
) =>
  database.runAtomic(async (unit) => {
    const [schedule] = await Promise.all([readSchedule(unit), assertTrekExists(unit)]);
    if (formatPattern(schedule.pattern) === formatPattern(pattern)) return;
    if (formatPattern(schedule.pattern) !== formatPattern(basePattern)) throw new AppError('edit_conflict');
    await applyPatternToWindow(unit, schedule, pattern);
    updateSchedule(unit, schedule, { pattern });
    recordAudit(
      unit,
      caller,
      'pattern_saved',
      `${formatPattern(schedule.pattern)} → ${formatPattern(pattern)}`,
    );
  });

export const addSlot: Handler<'addSlot'> = ({ database }, { date, ...template }, caller) =>
  database.runAtomic(async (unit) => {
    const [schedule] = await Promise.all([readSchedule(unit), assertTrekExists(unit)]);
    const slot = {
      ...createSlot(date, template, schedule.closuresByDate[date] ? 'closed' : 'open'),
      isCustom: true,
    };
    assertSlotBookable(slot, 0, unit.now);

    const slots = await listDateSlots(unit, date);
    const activeSlots = slots.filter((stored) => stored.quota > 0 || !isSlotUnused(stored));
    const existing = activeSlots.find(({ id }) => id === slot.id);
    if (existing?.isCustom && existing.quota === slot.quota) return;
    if (existing) throw new AppError('slot_exists');
    if (activeSlots.length >= MAX_SLOTS_PER_DATE) {
      throw new AppError('invalid_input', {
        field: 'date',
        reason: `A date has at most ${MAX_SLOTS_PER_DATE} slots`,
      });
    }
    saveDateSlots(unit, slots, [...slots.filter(({ id }) => id !== slot.id), slot]);
    updateSchedule(unit, schedule);
    recordAudit(unit, caller, 'slot_added', `${formatDateTime(slot.startsAt)}: ${slot.quota}`);
  });

export const setQuota: Handler<'setQuota'> = ({ database }, { slotId, quota }, caller) =>
  database.runAtomic(async (unit) => {
    const slots = await listDateSlots(unit, getSlotDate(slotId));
    const slot = slots.find(({ id }) => id === slotId);
    if (!slot) throw new AppError('not_found', { field: 'slots' });
    if (quota < slot.booked + slot.held)
      throw new AppError('quota_below_usage', { count: slot.booked + slot.held });
    saveDateSlots(
      unit,
      slots,
      slots.map((stored) =>
        stored === slot
          ? { ...slot, quota, isCustom: true, isRetired: slot.isRetired && slot.isCustom }
          : stored,
      ),
    );
    recordAudit(unit, caller, 'quota_set', `${formatDateTime(slot.startsAt)}: ${slot.quota} to ${quota}`);
  });

export const resetSlot: Handler<'resetSlot'> = ({ database }, { slotId }, caller) =>
  database.runAtomic(async (unit) => {
    const [schedule, slots] = await Promise.all([
      readSchedule(unit),
      listDateSlots(unit, getSlotDate(slotId)),
    ]);
    const slot = slots.find(({ id }) => id === slotId);
    if (!slot) return;
    const isInPattern = schedule.pattern.some(({ startTime }) => startTime === slot.startTime);
    if (!isInPattern && !isSlotUnused(slot)) throw new AppError('slot_in_use');
    const resetSlots = slots.map((stored) => (stored === slot ? { ...slot, isCustom: false } : stored));
    saveDateSlots(unit, slots, applyPattern(slot.date, resetSlots, schedule, schedule.pattern));
    updateSchedule(unit, schedule);
    recordAudit(unit, caller, isInPattern ? 'quota_reset' : 'slot_deleted', formatDateTime(slot.startsAt));
  });
