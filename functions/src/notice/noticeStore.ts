import { NOTICES_TOPIC } from '@/domain/alert';
import {
  createNoticeNotification,
  isUrgent,
  listChangedFields,
  type Notice,
  type NoticeContent,
} from '@/domain/notice';
import { enqueuePush } from '../alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { enqueueTask } from '../tasks/outbox';
import { distributeNoticeTask } from './distribution';

function saveRevision(context: ServerContext, unit: UnitOfWork, notice: Notice): Notice {
  const revisionId = `${notice.id}.${notice.revision}`;
  unit.set('notices', notice.id, notice);
  unit.set('noticeRevisions', revisionId, notice);
  if (notice.notifiedRevision === notice.revision)
    enqueuePush(context, unit, NOTICES_TOPIC, createNoticeNotification(notice));
  if (isUrgent(notice) || notice.revision > 1) enqueueTask(unit, distributeNoticeTask, { revisionId });
  return notice;
}

export function insertNotice(
  context: ServerContext,
  unit: UnitOfWork,
  fields: NoticeContent & Pick<Notice, 'id' | 'closedDates' | 'closedSlotStartsAt' | 'lastRequestId'>,
): Notice {
  const notice: Notice = {
    ...fields,
    revision: 1,
    notifiedRevision: 1,
    notifiedAt: unit.now,
    changedFields: [],
    earlierSightings: [],
    isAllClear: false,
    publishedAt: unit.now,
    updatedAt: unit.now,
  };
  return saveRevision(context, unit, notice);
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
  return saveRevision(context, unit, notice);
}
