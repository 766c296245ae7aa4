import { useEffect } from 'react';
import { useAuthenticatedUserId } from '@/core/account';
import { getHistoryCutoff, storeBooking, useBookings, useBookingStore } from '@/core/booking';
import { PAYMENT_OUTBOX } from '@/core/payment';
import { usePagedQuery } from '@/core/server';
import { type Booking, isPaid, isUpcoming, selectBookingsBefore } from '@/domain/booking';
import { DAY_MS, toTrailDate } from '@/domain/common/time';
import { usePendingPayloads } from '@/lib/outbox/outboxStore';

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
  const checkedIds = usePendingPayloads(PAYMENT_OUTBOX).map(({ bookingId }) => bookingId);
  const latestCreatedAt = Math.max(now - DAY_MS, ...storedBookings.map(({ createdAt }) => createdAt));
  const isOpen = (booking: Booking) => isUpcoming(booking, now) || checkedIds.includes(booking.id);
  // Of the holds that lapsed with no money involved, only the account's latest booking is listed, for a day.
  const isListed = (booking: Booking) =>
    isPaid(booking) ||
    booking.refunds.length > 0 ||
    (!booking.isDiscarded && booking.createdAt === latestCreatedAt);
  const trips = [...bookingsById.values()]
    .filter((booking) => (filter === 'upcoming' ? isOpen(booking) : !isOpen(booking) && isListed(booking)))
    .sort((first, second) => direction * (first.startsAt - second.startsAt));
  return { trips, history };
}
