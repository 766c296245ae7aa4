import { useEffect } from 'react';
import { useAuthenticatedUserId } from '@/core/account';
import { getHistoryCutoff, storeBooking, useBookings, useBookingStore } from '@/core/booking';
import { usePagedQuery } from '@/core/server';
import { isUpcoming, selectBookingsBefore } from '@/domain/booking';
import { toTrailDate } from '@/domain/common/time';

export type TripFilter = 'upcoming' | 'past';

/** Combines the stored bookings with pages of older ones, which load only while Past is shown. */
export function useTrips(filter: TripFilter, now: number) {
  const userId = useAuthenticatedUserId();
  const storedBookings = useBookings();
  const history = usePagedQuery(
    userId && filter === 'past' ? selectBookingsBefore(userId, getHistoryCutoff(toTrailDate(now))) : null,
  );

  // A stored booking may have changed after it left the live query.
  useEffect(() => {
    const { bookingsById } = useBookingStore.getState();
    for (const booking of history.data ?? []) {
      if (booking.id in bookingsById) void storeBooking(booking);
    }
  }, [history.data]);

  const bookingsById = new Map(
    [...(history.data ?? []), ...storedBookings].map((booking) => [booking.id, booking]),
  );
  const direction = filter === 'upcoming' ? 1 : -1;
  const trips = [...bookingsById.values()]
    .filter((booking) => !booking.isDiscarded && isUpcoming(booking, now) === (filter === 'upcoming'))
    .sort((first, second) => direction * (first.startsAt - second.startsAt));
  return { trips, history };
}
