import { MAX_IN_VALUES, PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { Acknowledgement, Notice } from './notice';
import type { SightingReport } from './sighting';

export function selectCurrentNotices(now: number): QuerySpec<'notices', keyof Notice> {
  return { collection: 'notices', filters: [['endsAt', '>', now]] };
}

export function selectEndedNotices(now: number): QuerySpec<'notices', keyof Notice> {
  return {
    collection: 'notices',
    filters: [['endsAt', '<=', now]],
    orderBy: ['endsAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function selectLatestNotices(): QuerySpec<'notices', keyof Notice> {
  return { collection: 'notices', orderBy: ['notifiedAt', 'desc'], limit: PAGE_SIZE };
}

export function selectNoticeRevisions(noticeId: string): QuerySpec<'noticeRevisions', keyof Notice> {
  return { collection: 'noticeRevisions', filters: [['id', '==', noticeId]] };
}

export function selectOwnAcknowledgements(
  userId: string,
  noticeIds: readonly string[],
): QuerySpec<'acknowledgements', keyof Acknowledgement> {
  return {
    collection: 'acknowledgements',
    filters: [
      ['userId', '==', userId],
      ['noticeId', 'in', noticeIds.slice(0, MAX_IN_VALUES)],
    ],
  };
}

export function selectPendingReports(): QuerySpec<'sightingReports', keyof SightingReport> {
  return { collection: 'sightingReports', filters: [['status', '==', 'pending']] };
}

export function selectOwnReports(userId: string): QuerySpec<'sightingReports', keyof SightingReport> {
  return {
    collection: 'sightingReports',
    filters: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: 5,
  };
}
