import type { BookingStatus } from '@/domain/booking';
import type { ServerQuery } from '../database/collections';
import { BATCH_SIZE, selectDue } from '../database/dueQuery';

export function selectExpiredHolds(now: number): ServerQuery<'holds'> {
  return {
    collection: 'holds',
    filters: [['expiresAt', '<=', now]],
    orderBy: ['expiresAt', 'asc'],
    limit: BATCH_SIZE,
  };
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
    limit: BATCH_SIZE,
  };
}

export function selectEnteredBookings(): ServerQuery<'bookings'> {
  return { collection: 'bookings', filters: [['status', '==', 'entered']], limit: BATCH_SIZE };
}

export function selectBookingsClosedBy(noticeId: string): ServerQuery<'bookings'> {
  return { collection: 'bookings', filters: [['closureNoticeId', '==', noticeId]], limit: BATCH_SIZE };
}

export function selectBookingsWithIdDocument(documentId: string): ServerQuery<'bookings'> {
  return { collection: 'bookings', filters: [['idDocumentIds', 'array-contains', documentId]] };
}

export function selectDueReminders(now: number): ServerQuery<'bookings'> {
  return selectDue('bookings', 'nextReminderAt', now);
}
