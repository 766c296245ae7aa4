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
  MAX_SLOTS_PER_DATE,
  type Schedule,
  selectSlots,
  type Slot,
  TREK_ID,
} from '@/domain/trail';
import { recordAudit } from '../account';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { readSchedule, updateSchedule } from './scheduleStore';

async function assertTrekExists(unit: UnitOfWork): Promise<void> {
  if (!(await unit.find('treks', TREK_ID))) throw new AppError('trek_missing');
}

function listWindowSlots(unit: UnitOfWork): Promise<Slot[]> {
  const today = toTrailDate(unit.now);
  return unit.list(selectSlots(today, addDays(today, BOOKING_WINDOW_DAYS - 1)));
}

function createMissingSlots(schedule: Schedule, existingSlots: readonly Slot[], now: number): Slot[] {
  const existingIds = new Set(existingSlots.map((slot) => slot.id));
  return listBookingDates(now)
    .flatMap((date) =>
      schedule.pattern.map((template) =>
        createSlot(date, template, schedule.closuresByDate[date] ? 'closed' : 'open'),
      ),
    )
    .filter((slot) => !existingIds.has(slot.id) && slot.startsAt > now);
}

/** Opens the dates that have entered the booking window, and drops the closures of past dates. */
export function extendBookingWindow({ database }: ServerContext): Promise<void> {
  return database.runAtomic(async (unit) => {
    const schedule = await readSchedule(unit);
    if (schedule.pattern.length === 0) return;
    for (const slot of createMissingSlots(schedule, await listWindowSlots(unit), unit.now))
      unit.set('slots', slot.id, slot);
    const closures = Object.entries(schedule.closuresByDate).filter(
      ([date, closure]) => date >= toTrailDate(unit.now) || !closure.isProcessed,
    );
    updateSchedule(unit, schedule, { closuresByDate: Object.fromEntries(closures) });
  });
}

export const saveTrek: Handler<'saveTrek'> = ({ database }, trek, caller) =>
  database.runAtomic((unit) => {
    unit.set('treks', TREK_ID, trek);
    recordAudit(unit, caller, 'trek_saved', trek.name);
  });

export const saveDailyPattern: Handler<'saveDailyPattern'> = ({ database }, { pattern }, caller) =>
  database.runAtomic(async (unit) => {
    const [schedule] = await Promise.all([readSchedule(unit), assertTrekExists(unit)]);
    const slots = await listWindowSlots(unit);
    // New slots come first, so that they absorb the bookings of the slots that they replace.
    const allSlots = [...createMissingSlots({ ...schedule, pattern }, slots, unit.now), ...slots];
    const updatedSlots = listBookingDates(unit.now).flatMap((date) => {
      const dateSlots = allSlots.filter((slot) => slot.date === date);
      return applyPattern(dateSlots, pattern, unit.now);
    });
    for (const slot of updatedSlots) {
      const stored = slots.find(({ id }) => id === slot.id);
      if (stored?.quota !== slot.quota || stored.isRetired !== slot.isRetired)
        unit.set('slots', slot.id, slot);
    }
    updateSchedule(unit, schedule, { pattern });
    recordAudit(
      unit,
      caller,
      'pattern_saved',
      pattern.map(({ startTime, quota }) => `${startTime} × ${quota}`).join(', '),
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

    const activeSlots = (await unit.list(selectSlots(date, date))).filter(({ quota }) => quota > 0);
    const existing = activeSlots.find(({ id }) => id === slot.id);
    if (existing?.isCustom && existing.quota === slot.quota) return;
    if (existing) throw new AppError('slot_exists');
    if (activeSlots.length >= MAX_SLOTS_PER_DATE) {
      throw new AppError('invalid_input', {
        field: 'date',
        reason: `A date has at most ${MAX_SLOTS_PER_DATE} slots`,
      });
    }
    unit.set('slots', slot.id, slot);
    updateSchedule(unit, schedule);
    recordAudit(unit, caller, 'slot_added', `${formatDateTime(slot.startsAt)}: ${slot.quota}`);
  });

export const setQuota: Handler<'setQuota'> = ({ database }, { slotId, quota }, caller) =>
  database.runAtomic(async (unit) => {
    const slot = await unit.get('slots', slotId);
    if (quota < slot.booked + slot.held)
      throw new AppError('quota_below_usage', { count: slot.booked + slot.held });
    unit.merge('slots', slotId, { quota, isCustom: true, isRetired: false });
    recordAudit(unit, caller, 'quota_set', `${formatDateTime(slot.startsAt)}: ${slot.quota} to ${quota}`);
  });
