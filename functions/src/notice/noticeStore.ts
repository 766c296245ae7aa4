import { NOTICES_TOPIC } from '@/domain/alert';
import {
  createNoticeNotification,
  isPeriodExtended,
  isUrgent,
  listChangedFields,
  type Notice,
  type NoticeContent,
  type NoticeScope,
} from '@/domain/notice';
import { enqueuePush } from '../alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { enqueueTask } from '../tasks/outbox';
import { distributeNoticeTask } from './distribution';

function toScope({ id, startsAt, endsAt, closedDates }: Notice): NoticeScope {
  return { id, startsAt, endsAt, closedDates };
}

function saveRevision(
  context: ServerContext,
  unit: UnitOfWork,
  notice: Notice,
  previous: Notice | null,
): Notice {
  const revisionId = `${notice.id}.${notice.revision}`;
  unit.set('notices', notice.id, notice);
  unit.set('noticeRevisions', revisionId, notice);

  const distributeTo = (revisions: Notice[]) => {
    const scopes = revisions.filter(isUrgent).map(toScope);
    if (scopes.length > 0)
      enqueueTask(unit, distributeNoticeTask, { revisionId, scopes, audienceAt: unit.now });
  };
  if (notice.notifiedRevision === notice.revision) {
    enqueuePush(context, unit, NOTICES_TOPIC, createNoticeNotification(notice));
    // The audience of the previous revision is included, so it learns of a shorter period or an all-clear.
    distributeTo(previous ? [notice, previous] : [notice]);
  } else if (previous && isPeriodExtended(previous, notice)) {
    // Reaches only the bookings that have no delivery for `notifiedRevision` yet.
    distributeTo([notice]);
  }
  return notice;
}

export function insertNotice(
  context: ServerContext,
  unit: UnitOfWork,
  fields: NoticeContent & Pick<Notice, 'id' | 'closedDates' | 'lastRequestId'>,
): Notice {
  const notice: Notice = {
    ...fields,
    revision: 1,
    notifiedRevision: 1,
    notifiedAt: unit.now,
    changedFields: [],
    isAllClear: false,
    publishedAt: unit.now,
    updatedAt: unit.now,
  };
  return saveRevision(context, unit, notice, null);
}

export function reviseNotice(
  context: ServerContext,
  unit: UnitOfWork,
  previous: Notice,
  changes: Partial<Notice>,
  shouldNotify: boolean,
): Notice {
  const revision = previous.revision + 1;
  const notice: Notice = {
    ...previous,
    ...changes,
    ...(shouldNotify && { notifiedRevision: revision, notifiedAt: unit.now }),
    revision,
    changedFields: listChangedFields(previous, { ...previous, ...changes }),
    updatedAt: unit.now,
  };
  return saveRevision(context, unit, notice, previous);
}
