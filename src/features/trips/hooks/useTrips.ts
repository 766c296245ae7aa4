import { useEffect } from 'react';
import { useBookings } from '@/core/booking/useBookings';
import { usePagedQuery } from '@/core/server/useServerData';
import { useAuthenticatedUserId } from '@/core/account/useSession';
import { isUpcoming } from '@/domain/booking/booking';
import { selectBookingsBefore } from '@/domain/contract/queries';
import { toTrailDate } from '@/domain/common/time';
import { storeBooking, useBookingStore } from '@/core/booking/bookingStore';
import { getHistoryCutoff } from '@/core/booking/bookingSync';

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
