import { AppError } from '@/domain/common/errors';
import {
  FUTURE_SIGHTING_MESSAGE,
  isFutureSighting,
  listChangedFields,
  type Notice,
  requiresNotification,
} from '@/domain/notice';
import { recordAudit } from '../account';
import type { Handler } from '../runtime/handler';
import { insertNotice, reviseNotice } from './noticeStore';
import { resolveReport } from './reports';

const FIELDS_FIXED_BY_CLOSURE: Notice['changedFields'] = ['type', 'startsAt', 'endsAt'];

function assertEditable(notice: Notice, baseRevision: number, now: number): void {
  if (notice.revision !== baseRevision) throw new AppError('edit_conflict');
  if (notice.endsAt <= now) throw new AppError('notice_ended');
}

export const saveNotice: Handler<'saveNotice'> = (context, input, caller) =>
  context.database.runAtomic(async (unit) => {
    const { noticeId, requestId: lastRequestId, content } = input;
    const previous = await unit.find('notices', noticeId);
    if (previous?.lastRequestId === lastRequestId) return previous;
    if (content.endsAt <= unit.now) {
      throw new AppError('invalid_input', {
        field: 'content.endsAt',
        reason: 'The end must be in the future',
      });
    }
    if (content.sighting && isFutureSighting(content.sighting, unit.now)) {
      throw new AppError('invalid_input', {
        field: 'content.sighting.seenAt',
        reason: FUTURE_SIGHTING_MESSAGE,
      });
    }
    recordAudit(unit, caller, previous ? 'notice_edited' : 'notice_published', content.title);

    if (!previous) {
      if (input.baseRevision !== 0) throw new AppError('not_found', { field: 'notices' });
      if (input.reportId)
        resolveReport(context, unit, caller, await unit.get('sightingReports', input.reportId), {
          status: 'published',
          noticeId,
        });
      return insertNotice(context, unit, { ...content, id: noticeId, closedDates: [], lastRequestId });
    }
    assertEditable(previous, input.baseRevision, unit.now);
    const changesClosure = listChangedFields(previous, content).some((field) =>
      FIELDS_FIXED_BY_CLOSURE.includes(field),
    );
    if (previous.closedDates.length > 0 && changesClosure) throw new AppError('notice_has_closed_dates');

    return reviseNotice(
      context,
      unit,
      previous,
      { ...content, lastRequestId },
      input.shouldNotify || requiresNotification(previous, content),
    );
  });

export const endNotice: Handler<'endNotice'> = (context, input, caller) =>
  context.database.runAtomic(async (unit) => {
    const notice = await unit.get('notices', input.noticeId);
    if (notice.lastRequestId === input.requestId) return notice;
    assertEditable(notice, input.baseRevision, unit.now);
    if (notice.closedDates.length > 0) throw new AppError('notice_has_closed_dates');

    recordAudit(unit, caller, 'notice_ended', notice.title);
    const changes = {
      endsAt: unit.now,
      isAllClear: input.shouldSendAllClear,
      lastRequestId: input.requestId,
    };
    return reviseNotice(context, unit, notice, changes, input.shouldSendAllClear);
  });
