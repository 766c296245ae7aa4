import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { PersonalAlert } from './notification';

export function selectLatestAlerts(userId: string): QuerySpec<'alerts', keyof PersonalAlert> {
  return {
    collection: 'alerts',
    filters: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}
