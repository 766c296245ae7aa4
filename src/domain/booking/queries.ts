import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { Booking } from './booking';

export function selectBookingsFrom(userId: string, startsAt: number): QuerySpec<'bookings', keyof Booking> {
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

export function selectBookingsBefore(userId: string, startsAt: number): QuerySpec<'bookings', keyof Booking> {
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
