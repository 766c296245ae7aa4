import type { AppCollections, QuerySpec } from './collections';

type AppQuery<Name extends keyof AppCollections> = QuerySpec<Name, keyof AppCollections[Name] & string>;

export const PAGE_SIZE = 20;
export const MAX_SAVED_ITEMS = 100;
/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_VALUES = 30;

export function selectSlots(firstDate: string, lastDate: string): AppQuery<'slots'> {
  return {
    collection: 'slots',
    filters: [
      ['date', '>=', firstDate],
      ['date', '<=', lastDate],
    ],
  };
}

export function selectBookingsFrom(userId: string, startsAt: number): AppQuery<'bookings'> {
  return {
    collection: 'bookings',
    filters: [
      ['userId', '==', userId],
      ['isDiscarded', '==', false],
      ['startsAt', '>=', startsAt],
    ],
    orderBy: ['startsAt', 'desc'],
  };
}

export function selectBookingsBefore(userId: string, startsAt: number): AppQuery<'bookings'> {
  return {
    collection: 'bookings',
    filters: [
      ['userId', '==', userId],
      ['isDiscarded', '==', false],
      ['startsAt', '<', startsAt],
    ],
    orderBy: ['startsAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function selectSavedPassengers(userId: string): AppQuery<'passengers'> {
  return { collection: 'passengers', filters: [['userId', '==', userId]], limit: MAX_SAVED_ITEMS };
}

export function selectSavedVehicles(userId: string): AppQuery<'vehicles'> {
  return { collection: 'vehicles', filters: [['userId', '==', userId]], limit: MAX_SAVED_ITEMS };
}

export function selectBookingRefunds(userId: string, bookingId: string): AppQuery<'refunds'> {
  return {
    collection: 'refunds',
    filters: [
      ['userId', '==', userId],
      ['bookingId', '==', bookingId],
    ],
  };
}

export function selectRefundsByStatus(status: 'pending' | 'failed'): AppQuery<'refunds'> {
  return {
    collection: 'refunds',
    filters: [['status', '==', status]],
    orderBy: ['createdAt', 'asc'],
    limit: PAGE_SIZE,
  };
}

export function selectBookingDeclarations(userId: string, bookingId: string): AppQuery<'declarations'> {
  return {
    collection: 'declarations',
    filters: [
      ['userId', '==', userId],
      ['bookingId', '==', bookingId],
    ],
  };
}

export function selectCurrentNotices(now: number): AppQuery<'notices'> {
  return { collection: 'notices', filters: [['endsAt', '>', now]] };
}

export function selectEndedNotices(now: number): AppQuery<'notices'> {
  return {
    collection: 'notices',
    filters: [['endsAt', '<=', now]],
    orderBy: ['endsAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function selectLatestNotices(): AppQuery<'notices'> {
  return { collection: 'notices', orderBy: ['notifiedAt', 'desc'], limit: PAGE_SIZE };
}

export function selectNoticeRevisions(noticeId: string): AppQuery<'noticeRevisions'> {
  return { collection: 'noticeRevisions', filters: [['id', '==', noticeId]] };
}

export function selectLatestAlerts(userId: string): AppQuery<'alerts'> {
  return {
    collection: 'alerts',
    filters: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function selectOwnAcknowledgements(
  userId: string,
  noticeIds: readonly string[],
): AppQuery<'acknowledgements'> {
  return {
    collection: 'acknowledgements',
    filters: [
      ['userId', '==', userId],
      ['noticeId', 'in', noticeIds.slice(0, MAX_IN_VALUES)],
    ],
  };
}

export function selectRosterForDates(dates: readonly string[]): AppQuery<'roster'> {
  return { collection: 'roster', filters: [['ticketDates', 'array-contains-any', dates]] };
}

export function selectRosterOnTrail(): AppQuery<'roster'> {
  return { collection: 'roster', filters: [['status', '==', 'entered']] };
}

export function selectOverdueRoster(): AppQuery<'roster'> {
  return {
    collection: 'roster',
    filters: [
      ['status', '==', 'entered'],
      ['overdueAt', '>', 0],
    ],
  };
}

export function selectBookingSosEvents(userId: string, bookingId: string): AppQuery<'sosEvents'> {
  return {
    collection: 'sosEvents',
    filters: [
      ['userId', '==', userId],
      ['bookingId', '==', bookingId],
    ],
  };
}

export function selectUnresolvedSosEvents(): AppQuery<'sosEvents'> {
  return { collection: 'sosEvents', filters: [['status', 'in', ['open', 'acknowledged']]] };
}

export function selectResolvedSosEvents(): AppQuery<'sosEvents'> {
  return {
    collection: 'sosEvents',
    filters: [['status', '==', 'resolved']],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function selectLatestPings(bookingId: string): AppQuery<'pings'> {
  return {
    collection: 'pings',
    filters: [['bookingId', '==', bookingId]],
    orderBy: ['at', 'desc'],
    limit: 12,
  };
}

export function selectStaff(): AppQuery<'users'> {
  return { collection: 'users', filters: [['role', 'in', ['gate', 'admin']]] };
}

export function selectAuditLog(): AppQuery<'auditLog'> {
  return { collection: 'auditLog', orderBy: ['createdAt', 'desc'], limit: PAGE_SIZE };
}
