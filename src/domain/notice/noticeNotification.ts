import type { AppNotification } from '@/domain/alert';
import { formatNoticePeriod, formatSighting, getDatedTitle, isUrgent, type Notice } from './notice';

function summarizeNotice(notice: Notice): string {
  const { isAllClear, sighting, body, advice } = notice;
  if (isAllClear) return 'This notice no longer applies.';
  const period = `Applies: ${formatNoticePeriod(notice)}.`;
  // The advice of a notice that has not begun would read as an order for now.
  if (notice.startsAt > notice.notifiedAt) return `${period} ${body}`.trim();
  return [sighting && formatSighting(sighting), body || advice, period].filter(Boolean).join('\n');
}

export function createNoticeNotification(notice: Notice): AppNotification {
  return {
    id: `notice-${notice.id}-${notice.notifiedRevision}`,
    category: notice.type,
    severity: notice.isAllClear ? 'info' : notice.severity,
    canBeMuted: !isUrgent(notice),
    title: notice.isAllClear ? `All clear: ${notice.title}` : getDatedTitle(notice, notice.notifiedAt),
    body: summarizeNotice(notice),
    subject: { kind: 'notice', id: notice.id },
    createdAt: notice.notifiedAt,
  };
}
