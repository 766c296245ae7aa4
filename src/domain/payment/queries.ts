import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { Refund } from './payment';

export function selectBookingRefunds(userId: string, bookingId: string): QuerySpec<'refunds', keyof Refund> {
  return {
    collection: 'refunds',
    filters: [
      ['userId', '==', userId],
      ['bookingId', '==', bookingId],
    ],
  };
}

export function selectRefundsByStatus(status: 'pending' | 'failed'): QuerySpec<'refunds', keyof Refund> {
  return {
    collection: 'refunds',
    filters: [['status', '==', status]],
    orderBy: ['createdAt', 'asc'],
    limit: PAGE_SIZE,
  };
}

export function selectPaymentRefunds(paymentId: string): QuerySpec<'refunds', keyof Refund> {
  return { collection: 'refunds', filters: [['paymentId', '==', paymentId]] };
}
