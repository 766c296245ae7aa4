import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import { type MessageRecord, UNREACHED_STATUSES } from './message';
import type { PersonalAlert } from './notification';

export function selectLatestAlerts(userId: string): QuerySpec<'alerts', keyof PersonalAlert> {
  return {
    collection: 'alerts',
    filters: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function selectUnreachedMessages(): QuerySpec<'messages', keyof MessageRecord> {
  return {
    collection: 'messages',
    filters: [['status', 'in', UNREACHED_STATUSES]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}
