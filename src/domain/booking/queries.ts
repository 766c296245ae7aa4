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

/** Includes the trips that the user has left, so that their stored tickets are replaced. */
export function selectCompanionTrips(userId: string): QuerySpec<'companionTrips', keyof Booking> {
  return {
    collection: 'companionTrips',
    filters: [['userId', '==', userId]],
    orderBy: ['startsAt', 'desc'],
    limit: PAGE_SIZE,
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
