import { formatBookingId } from '@/domain/common/bookingId';
import type { ServerQuery } from '../database/collections';
import { BATCH_SIZE } from '../database/dueQuery';

interface TimeRange {
  from: number;
  until: number;
}

export function selectCollectedPayments({ from, until }: TimeRange): ServerQuery<'payments'> {
  return {
    collection: 'payments',
    filters: [
      ['settledAt', '>=', from],
      ['settledAt', '<', until],
    ],
    sumField: 'amount',
  };
}

export function selectPaidOutRefunds({ from, until }: TimeRange): ServerQuery<'refunds'> {
  return {
    collection: 'refunds',
    filters: [
      ['paidOutAt', '>=', from],
      ['paidOutAt', '<', until],
    ],
    sumField: 'amount',
  };
}

export function selectBookingMessages(bookingId: string): ServerQuery<'messages'> {
  return {
    collection: 'messages',
    filters: [['bookingId', '==', bookingId]],
    orderBy: ['createdAt', 'desc'],
    limit: BATCH_SIZE,
  };
}

/** The subject of every entry about a booking starts with its ID. */
export function selectBookingAuditEntries(bookingId: string): ServerQuery<'auditLog'> {
  const prefix = formatBookingId(bookingId);
  return {
    collection: 'auditLog',
    filters: [
      ['subject', '>=', prefix],
      ['subject', '<', `${prefix}~`],
    ],
    limit: BATCH_SIZE,
  };
}
