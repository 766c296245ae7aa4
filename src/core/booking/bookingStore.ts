import { create } from 'zustand';
import type { Booking } from '@/domain/booking';
import { isOrganiser, isPaid, parseBooking } from '@/domain/booking/boot';
import {
  discardEntry,
  getKeyPrefix,
  getStorageAccountId,
  persistEntry,
  registerStore,
} from '@/lib/storage/persistence';
import { readEntries } from '@/lib/storage/storage';

interface BookingState {
  bookingsById: Record<string, Booking>;
  saveStatusById: Record<string, 'saving' | 'saved' | 'failed'>;
  hasServerResult: boolean;
}

export const useBookingStore = create<BookingState>(() => ({
  bookingsById: {},
  saveStatusById: {},
  hasServerResult: false,
}));

// One entry per booking, so that damage to one entry cannot affect another ticket.
function getBookingKey(bookingId: string): string {
  return `${getKeyPrefix('account')}bookings/${bookingId}`;
}

export function listBookings(): Booking[] {
  return Object.values(useBookingStore.getState().bookingsById);
}

registerStore('account', () => {
  const bookings = readEntries(getBookingKey(''), parseBooking);
  useBookingStore.setState({
    bookingsById: Object.fromEntries(bookings.map((booking) => [booking.id, booking])),
    saveStatusById: Object.fromEntries(bookings.map((booking) => [booking.id, 'saved'])),
    hasServerResult: false,
  });
});

/** Shows and saves a booking from the server, unless the same or a newer version is already saved. */
export async function storeBooking(booking: Booking): Promise<void> {
  const { bookingsById, saveStatusById } = useBookingStore.getState();
  const knownVersion = bookingsById[booking.id]?.version ?? 0;
  const isUnchanged = knownVersion === booking.version && saveStatusById[booking.id] !== 'failed';
  if (booking.userId !== getStorageAccountId() || knownVersion > booking.version || isUnchanged) return;

  useBookingStore.setState({
    bookingsById: { ...bookingsById, [booking.id]: booking },
    saveStatusById: { ...saveStatusById, [booking.id]: 'saving' },
  });
  const isSaved = await persistEntry(getBookingKey(booking.id), booking);
  useBookingStore.setState((state) =>
    state.bookingsById[booking.id] === booking
      ? { saveStatusById: { ...state.saveStatusById, [booking.id]: isSaved ? 'saved' : 'failed' } }
      : state,
  );
}

/** Applies the server's list of current bookings. A paid booking is kept even if the list lacks it. */
export function applyServerBookings(bookings: readonly Booking[]): void {
  for (const booking of bookings) void storeBooking(booking);

  const serverIds = new Set(bookings.map((booking) => booking.id));
  const bookingsById: Record<string, Booking> = {};
  for (const booking of listBookings()) {
    if (isPaid(booking) || !isOrganiser(booking) || serverIds.has(booking.id))
      bookingsById[booking.id] = booking;
    else void discardEntry(getBookingKey(booking.id));
  }
  useBookingStore.setState({ bookingsById, hasServerResult: true });
}
