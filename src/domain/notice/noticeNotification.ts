import type { AppNotification } from '@/domain/alert';
import { formatSighting, isUrgent, type Notice } from './notice';

function summarizeNotice({ isAllClear, sighting, body, advice }: Notice): string {
  if (isAllClear) return 'This notice no longer applies.';
  return sighting ? `${formatSighting(sighting)} ${body || advice}` : body || advice;
}

export function createNoticeNotification(notice: Notice): AppNotification {
  return {
    id: `notice-${notice.id}-${notice.notifiedRevision}`,
    category: notice.type,
    severity: notice.isAllClear ? 'info' : notice.severity,
    canBeMuted: !isUrgent(notice),
    title: notice.isAllClear ? `All clear: ${notice.title}` : notice.title,
    body: summarizeNotice(notice),
    subject: { kind: 'notice', id: notice.id },
    createdAt: notice.notifiedAt,
  };
}
