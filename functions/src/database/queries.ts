import type { BookingStatus } from '@/domain/booking/booking';
import type { QuerySpec } from '@/domain/contract/collections';
import type { TaskQueue } from '../tasks/outbox';
import type { NoticeDelivery, ServerQuery } from './collections';

const PAGE_SIZE = 100;

export function selectExpiredHolds(now: number): ServerQuery<'holds'> {
  return {
    collection: 'holds',
    filters: [['expiresAt', '<=', now]],
    orderBy: ['expiresAt', 'asc'],
    limit: PAGE_SIZE,
  };
}

export function selectSlotHolds(slotId: string): ServerQuery<'holds'> {
  return { collection: 'holds', filters: [['slotId', '==', slotId]] };
}

export function selectExpiredSlotHolds(slotId: string, now: number): ServerQuery<'holds'> {
  return {
    ...selectExpiredHolds(now),
    filters: [
      ['slotId', '==', slotId],
      ['expiresAt', '<=', now],
    ],
  };
}

export function selectNewerBooking(userId: string, createdAt: number): ServerQuery<'bookings'> {
  return {
    collection: 'bookings',
    filters: [
      ['userId', '==', userId],
      ['createdAt', '>', createdAt],
    ],
    limit: 1,
  };
}

export function selectUserBookings(userId: string, statuses: BookingStatus[]): ServerQuery<'bookings'> {
  return {
    collection: 'bookings',
    filters: [
      ['userId', '==', userId],
      ['status', 'in', statuses],
    ],
  };
}

export function selectBookingsStarting(
  status: BookingStatus,
  range: { from: number; until: number },
): ServerQuery<'bookings'> {
  return {
    collection: 'bookings',
    filters: [
      ['status', '==', status],
      ['startsAt', '>=', range.from],
      ['startsAt', '<', range.until],
    ],
    orderBy: ['startsAt', 'asc'],
    limit: PAGE_SIZE,
  };
}

export function selectEnteredBookings(): ServerQuery<'bookings'> {
  return { collection: 'bookings', filters: [['status', '==', 'entered']], limit: PAGE_SIZE };
}

export function selectBookingsClosedBy(noticeId: string): ServerQuery<'bookings'> {
  return { collection: 'bookings', filters: [['closureNoticeId', '==', noticeId]], limit: PAGE_SIZE };
}

export function selectNewlyOverdueBookings(enteredBefore: number): ServerQuery<'bookings'> {
  return {
    collection: 'bookings',
    filters: [
      ['status', '==', 'entered'],
      ['overdueAt', '==', null],
      ['enteredAt', '<=', enteredBefore],
    ],
    orderBy: ['enteredAt', 'asc'],
    limit: PAGE_SIZE,
  };
}

export function selectBookingsWithIdDocument(documentId: string): ServerQuery<'bookings'> {
  return { collection: 'bookings', filters: [['idDocumentIds', 'array-contains', documentId]] };
}

export function selectPassengerWithIdDocument(userId: string, documentId: string): ServerQuery<'passengers'> {
  return {
    collection: 'passengers',
    filters: [
      ['userId', '==', userId],
      ['idDocumentId', '==', documentId],
    ],
    limit: 1,
  };
}

function selectDue<Name extends string, Field extends string>(collection: Name, field: Field, now: number) {
  const spec: QuerySpec<Name, Field> = {
    collection,
    filters: [[field, '<=', now]],
    orderBy: [field, 'asc'],
    limit: PAGE_SIZE,
  };
  return spec;
}

export function selectDueReminders(now: number): ServerQuery<'bookings'> {
  return selectDue('bookings', 'nextReminderAt', now);
}

export function selectBookingsToPurge(now: number): ServerQuery<'bookings'> {
  return selectDue('bookings', 'purgeAt', now);
}

export function selectIdDocumentsToPurge(now: number): ServerQuery<'idDocuments'> {
  return selectDue('idDocuments', 'purgeAt', now);
}

export function selectOrdersToReconcile(now: number): ServerQuery<'orders'> {
  // A page is processed concurrently, and the processor limits the request rate.
  return { ...selectDue('orders', 'nextCheckAt', now), limit: 10 };
}

export function selectDueTasks(queue: TaskQueue, now: number): ServerQuery<TaskQueue> {
  return selectDue(queue, 'runAt', now);
}

export function selectSosEventsToRepeat(now: number): ServerQuery<'sosEvents'> {
  return selectDue('sosEvents', 'nextAlertAt', now);
}

export type ExpiringCollection = 'signInCodes' | 'rateLimits';

export function selectExpiredDocuments(
  collection: ExpiringCollection,
  now: number,
): ServerQuery<ExpiringCollection> {
  return selectDue(collection, 'expiresAt', now);
}

export type OwnedCollection = 'passengers' | 'vehicles' | 'alerts' | 'acknowledgements' | 'idDocuments';

export function selectOwnedDocuments<Name extends OwnedCollection>(
  collection: Name,
  userId: string,
): ServerQuery<Name> {
  return { collection, filters: [['userId', '==', userId]], limit: PAGE_SIZE };
}

export function selectUnfinishedRefund(userId: string): ServerQuery<'refunds'> {
  return {
    collection: 'refunds',
    filters: [
      ['userId', '==', userId],
      ['status', 'in', ['pending', 'failed']],
    ],
    limit: 1,
  };
}

export function selectAdministrators(): ServerQuery<'users'> {
  return { collection: 'users', filters: [['role', '==', 'admin']] };
}

export function selectBookingPings(bookingId: string): ServerQuery<'pings'> {
  return { collection: 'pings', filters: [['bookingId', '==', bookingId]], limit: PAGE_SIZE };
}

export function selectAcknowledgements(noticeId: string, revision: number): ServerQuery<'acknowledgements'> {
  return {
    collection: 'acknowledgements',
    filters: [
      ['noticeId', '==', noticeId],
      ['revision', '==', revision],
    ],
  };
}

export function selectDeliveries(
  noticeId: string,
  revision: number,
  status: NoticeDelivery['status'],
): ServerQuery<'noticeDeliveries'> {
  return {
    collection: 'noticeDeliveries',
    filters: [
      ['noticeId', '==', noticeId],
      ['revision', '==', revision],
      ['status', '==', status],
    ],
  };
}

export { selectSlots } from '@/domain/contract/queries';
