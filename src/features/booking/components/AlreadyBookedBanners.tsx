import { Banner } from '@/components/Banner';
import { useBookings, useDraftStore } from '@/core/booking';
import { hasUsableTicket } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatList } from '@/domain/common/text';
import { formatTime, toTrailDate } from '@/domain/common/time';
import { getIdentityKey } from '@/domain/party';

/** Warns about each of the account's tickets that has a draft passenger on the held date. */
export function AlreadyBookedBanners() {
  const { hold, passengers } = useDraftStore();
  const bookings = useBookings();
  if (!hold) return null;

  const identityKeys = passengers.map(getIdentityKey);
  return bookings
    .filter((booking) => booking.id !== hold.bookingId && hasUsableTicket(booking))
    .filter(({ date }) => date === toTrailDate(hold.startsAt))
    .map(({ id, startsAt, passengers: bookedPassengers }) => {
      const names = bookedPassengers
        .filter((passenger) => identityKeys.includes(getIdentityKey(passenger)))
        .map(({ name }) => name);
      return (
        names.length > 0 && (
          <Banner
            key={id}
            tone="warning"
            title="Already booked on this date"
            message={`Your ${formatTime(startsAt)} ticket, ${formatBookingId(id)}, includes ${formatList(names)}.`}
          />
        )
      );
    });
}
