import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { LocationPing, SosEvent } from './sos';

export function selectBookingSosEvents(
  userId: string,
  bookingId: string,
): QuerySpec<'sosEvents', keyof SosEvent> {
  return {
    collection: 'sosEvents',
    filters: [
      ['userId', '==', userId],
      ['bookingId', '==', bookingId],
    ],
  };
}

export function selectUnresolvedSosEvents(): QuerySpec<'sosEvents', keyof SosEvent> {
  return { collection: 'sosEvents', filters: [['status', 'in', ['open', 'acknowledged']]] };
}

export function selectResolvedSosEvents(): QuerySpec<'sosEvents', keyof SosEvent> {
  return {
    collection: 'sosEvents',
    filters: [['status', '==', 'resolved']],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function selectLatestPings(bookingId: string): QuerySpec<'pings', keyof LocationPing> {
  return {
    collection: 'pings',
    filters: [['bookingId', '==', bookingId]],
    orderBy: ['at', 'desc'],
    limit: 500,
  };
}

export function selectOwnSosEvents(
  userId: string,
  requestedFrom: number,
): QuerySpec<'sosEvents', keyof SosEvent> {
  return {
    collection: 'sosEvents',
    filters: [
      ['userId', '==', userId],
      ['requestedAt', '>=', requestedFrom],
    ],
    orderBy: ['requestedAt', 'asc'],
  };
}
