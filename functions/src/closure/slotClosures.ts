import { AppError } from '@/domain/common/errors';
import {
  formatDateTime,
  formatShortDate,
  formatTime,
  getEndOfDay,
  toEpochMs,
  toTrailDate,
} from '@/domain/common/time';
import { recordAudit } from '../account';
import { reviseNotice } from '../notice';
import type { Handler } from '../runtime/handler';
import { enqueueTask } from '../tasks/outbox';
import { readSchedule, updateSchedule } from '../trail';
import { processClosureTask } from './closureProcessing';
import { publishClosure } from './closures';

export const closeSlot: Handler<'closeSlot'> = (context, { requestId, slotId, reason }, caller) =>
  context.database.runAtomic(async (unit) => {
    const [schedule, existingNotice, { date, startsAt, status }] = await Promise.all([
      readSchedule(unit),
      unit.find('notices', requestId),
      unit.get('slots', slotId),
    ]);
    if (existingNotice) return;
    if (date < toTrailDate(unit.now))
      throw new AppError('invalid_input', { field: 'slotId', reason: 'That date has passed' });
    if (status === 'closed') throw new AppError('date_already_closed');

    unit.mergeUnconditionally('slots', slotId, {
      status: 'closed',
      closure: { reason, noticeId: requestId, closedAt: unit.now, isProcessed: false },
    });
    updateSchedule(unit, schedule);
    enqueueTask(unit, processClosureTask, { date, slotId });
    const title = `${formatTime(startsAt)} slot closed: ${formatShortDate(date)}`;
    publishClosure(context, unit, requestId, reason, {
      title,
      startsAt: toEpochMs(date),
      endsAt: getEndOfDay(startsAt),
      closedDates: [date],
      closedSlotStartsAt: startsAt,
    });
    recordAudit(unit, caller, 'slot_closed', formatDateTime(startsAt));
  });

export const reopenSlot: Handler<'reopenSlot'> = (context, { slotId }, caller) =>
  context.database.runAtomic(async (unit) => {
    const [schedule, { closure, date, startsAt }] = await Promise.all([
      readSchedule(unit),
      unit.get('slots', slotId),
    ]);
    if (!closure) return;
    if (!closure.isProcessed) throw new AppError('closure_in_progress');

    unit.merge('slots', slotId, { closure: null, status: schedule.closuresByDate[date] ? 'closed' : 'open' });
    updateSchedule(unit, schedule);
    reviseNotice(
      context,
      unit,
      await unit.get('notices', closure.noticeId),
      { closedDates: [], endsAt: unit.now },
      false,
    );
    recordAudit(unit, caller, 'slot_reopened', formatDateTime(startsAt));
  });
