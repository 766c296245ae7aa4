import { type Booking, calculateFullRefund } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { sumBy } from '@/domain/common/objects';
import {
  countDates,
  formatDateRange,
  formatShortDate,
  formatTime,
  listDates,
  toStartRange,
  toTrailDate,
} from '@/domain/common/time';
import type { Notice } from '@/domain/notice';
import { type Schedule, selectSlots, type Slot } from '@/domain/trail';
import { recordAudit } from '../account';
import { selectBookingsStarting } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import { insertNotice, reviseNotice } from '../notice';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { enqueueTask } from '../tasks/outbox';
import { readSchedule, updateSchedule } from '../trail';
import { processClosureTask } from './closureProcessing';

/** Returns the notice fields that describe `closedDates`, or null if the list is empty. */
function describeClosedDates(
  closedDates: string[],
): Pick<Notice, 'title' | 'startsAt' | 'endsAt' | 'closedDates'> | null {
  const firstDate = closedDates[0];
  const lastDate = closedDates.at(-1);
  if (!firstDate || !lastDate) return null;
  const range = formatDateRange(firstDate, lastDate);
  const hasGaps = countDates(firstDate, lastDate) > closedDates.length;
  const { from, until } = toStartRange(firstDate, lastDate);
  return {
    title: `Trail closed${hasGaps ? ' on some dates' : ''}: ${range}`,
    startsAt: from,
    endsAt: until,
    closedDates,
  };
}

export function publishClosure(
  context: ServerContext,
  unit: UnitOfWork,
  id: string,
  reason: string,
  scope: Pick<Notice, 'title' | 'startsAt' | 'endsAt' | 'closedDates' | 'closedSlotStartsAt'>,
): void {
  const firstStep = scope.closedDates.includes(toTrailDate(unit.now))
    ? 'If you are already on the trail, turn back now.'
    : 'Do not travel to the trail.';
  const audience = scope.closedSlotStartsAt
    ? `This is only for the ${formatTime(scope.closedSlotStartsAt)} slot.\n`
    : '';
  insertNotice(context, unit, {
    ...scope,
    id,
    lastRequestId: id,
    type: 'closure',
    severity: 'critical',
    body: reason,
    advice: `${audience}${firstStep}\nEvery booking that is closed is owed a full refund. You need not ask for it.`,
    sighting: null,
  });
}

function listOpenDates({ closuresByDate }: Schedule, firstDate: string, lastDate: string): string[] {
  return listDates(firstDate, countDates(firstDate, lastDate)).filter((date) => !closuresByDate[date]);
}

async function setSlotStatus(unit: UnitOfWork, firstDate: string, lastDate: string, status: Slot['status']) {
  for (const slot of await unit.list(selectSlots(firstDate, lastDate))) {
    if (slot.closure) continue;
    // Without a precondition, so that a closure is not delayed by concurrent holds on the slot.
    unit.mergeUnconditionally('slots', slot.id, { status });
  }
}

function countPassengers(bookings: readonly Booking[]): number {
  return bookings.reduce((total, { count }) => total + count, 0);
}

export const previewClosure: Handler<'previewClosure'> = async (
  { database },
  { firstDate, lastDate, slotId },
) => {
  if (listOpenDates(await readSchedule(database), firstDate, lastDate).length === 0)
    throw new AppError('date_already_closed');
  const slot = slotId && (await database.get('slots', slotId));
  const range = slot ? { from: slot.startsAt, until: slot.startsAt + 1 } : toStartRange(firstDate, lastDate);
  const [confirmed, entered] = await Promise.all([
    database.listAll(selectBookingsStarting('confirmed', range)),
    database.listAll(selectBookingsStarting('entered', range)),
  ]);
  const bookings = [...confirmed, ...entered];
  return {
    bookingCount: bookings.length,
    passengerCount: countPassengers(bookings),
    onTrailCount: sumBy(entered, ({ onTrailIds }) => onTrailIds.length),
    refundAmount: sumBy(bookings, calculateFullRefund),
  };
};

/** Stops sales and publishes the notice in one commit. The `processClosure` tasks then refund. */
export const closeDates: Handler<'closeDates'> = (
  context,
  { requestId, firstDate, lastDate, reason },
  caller,
) =>
  context.database.runAtomic(async (unit) => {
    const [schedule, existingNotice] = await Promise.all([
      readSchedule(unit),
      unit.find('notices', requestId),
    ]);
    if (existingNotice) return;
    const today = toTrailDate(unit.now);
    if (firstDate < today)
      throw new AppError('invalid_input', { field: 'firstDate', reason: 'That date has passed' });

    const dates = listOpenDates(schedule, firstDate, lastDate);
    const description = describeClosedDates(dates);
    if (!description) throw new AppError('date_already_closed');

    await setSlotStatus(unit, firstDate, lastDate, 'closed');
    const closuresByDate = { ...schedule.closuresByDate };
    for (const date of dates) {
      closuresByDate[date] = { reason, noticeId: requestId, closedAt: unit.now, isProcessed: false };
      enqueueTask(unit, processClosureTask, { date });
    }
    updateSchedule(unit, schedule, { closuresByDate });

    publishClosure(context, unit, requestId, reason, description);
    recordAudit(unit, caller, 'dates_closed', description.title);
  });

export const reopenDate: Handler<'reopenDate'> = (context, { date }, caller) =>
  context.database.runAtomic(async (unit) => {
    const schedule = await readSchedule(unit);
    const { [date]: closure, ...closuresByDate } = schedule.closuresByDate;
    if (!closure) return;
    // Reopening earlier would leave some bookings cancelled and others valid.
    if (!closure.isProcessed) throw new AppError('closure_in_progress');

    await setSlotStatus(unit, date, date, 'open');
    updateSchedule(unit, schedule, { closuresByDate });

    const notice = await unit.get('notices', closure.noticeId);
    const description = describeClosedDates(notice.closedDates.filter((closedDate) => closedDate !== date));
    const hasEditedTitle = notice.title !== describeClosedDates(notice.closedDates)?.title;
    if (description && hasEditedTitle) description.title = notice.title;
    reviseNotice(context, unit, notice, description ?? { closedDates: [], endsAt: unit.now }, false);
    recordAudit(unit, caller, 'date_reopened', formatShortDate(date));
  });
