import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { Fault } from './system';

export function selectChannelStatuses(): QuerySpec<'channelStatuses'> {
  return { collection: 'channelStatuses' };
}

export function selectJobRuns(): QuerySpec<'jobRuns'> {
  return { collection: 'jobRuns' };
}

export function selectFaults(): QuerySpec<'faults', keyof Fault> {
  return { collection: 'faults', orderBy: ['createdAt', 'desc'], limit: PAGE_SIZE };
}
