import { create } from 'zustand';
import { type Booking, isPaid, STATUS_TRANSITIONS } from '@/domain/booking/booking';
import { getUserKeyPrefix, persistEntry } from '@/lib/storage/persistence';
import { readEntries, removeEntry } from '@/lib/storage/storage';

interface BookingState {
  userId: string | undefined;
  bookingsById: Record<string, Booking>;
  saveStatusById: Record<string, 'saving' | 'saved' | 'failed'>;
  hasServerResult: boolean;
}

export const useBookingStore = create<BookingState>(() => ({
  userId: undefined,
  bookingsById: {},
  saveStatusById: {},
  hasServerResult: false,
}));

// One entry per booking, so that damage to one entry cannot affect another ticket.
function getBookingKey(userId: string | undefined, bookingId = ''): string {
  return `${getUserKeyPrefix(userId)}bookings/${bookingId}`;
}

// Validated without a schema library, because this module loads before the first render.
function parseBooking(data: unknown): Booking | undefined {
  const booking = data as Booking;
  const isValid =
    booking.status in STATUS_TRANSITIONS &&
    [booking.id, booking.trekName, booking.date, booking.qrPayload].every(
      (value) => typeof value === 'string',
    ) &&
    [booking.version, booking.startsAt, booking.count, booking.amount].every(Number.isFinite) &&
    [
      booking.passengers,
      booking.fareLines,
      booking.payments,
      booking.declarationIds,
      booking.notClearedPassengerIds,
    ].every(Array.isArray);
  return isValid ? booking : undefined;
}

export function listBookings(): Booking[] {
  return Object.values(useBookingStore.getState().bookingsById);
}

export async function hydrateBookings(userId: string | undefined): Promise<void> {
  const bookings = userId ? await readEntries(getBookingKey(userId), parseBooking) : [];
  useBookingStore.setState({
    userId,
    bookingsById: Object.fromEntries(bookings.map((booking) => [booking.id, booking])),
    saveStatusById: Object.fromEntries(bookings.map((booking) => [booking.id, 'saved'])),
    hasServerResult: false,
  });
}

/** Shows and saves a booking from the server, unless the same or a newer version is already saved. */
export async function storeBooking(booking: Booking): Promise<void> {
  const { userId, bookingsById, saveStatusById } = useBookingStore.getState();
  const knownVersion = bookingsById[booking.id]?.version ?? 0;
  const isUnchanged = knownVersion === booking.version && saveStatusById[booking.id] !== 'failed';
  if (booking.userId !== userId || knownVersion > booking.version || isUnchanged) return;

  useBookingStore.setState({
    bookingsById: { ...bookingsById, [booking.id]: booking },
    saveStatusById: { ...saveStatusById, [booking.id]: 'saving' },
  });
  const isSaved = await persistEntry(getBookingKey(userId, booking.id), booking);
  useBookingStore.setState((state) =>
    state.bookingsById[booking.id] === booking
      ? { saveStatusById: { ...state.saveStatusById, [booking.id]: isSaved ? 'saved' : 'failed' } }
      : state,
  );
}

/** Applies the server's list of current bookings. A paid booking is kept even if the list lacks it. */
export function applyServerBookings(bookings: readonly Booking[]): void {
  for (const booking of bookings) void storeBooking(booking);

  const { userId } = useBookingStore.getState();
  const serverIds = new Set(bookings.map((booking) => booking.id));
  const bookingsById: Record<string, Booking> = {};
  for (const booking of listBookings()) {
    if (isPaid(booking) || serverIds.has(booking.id)) bookingsById[booking.id] = booking;
    else void removeEntry(getBookingKey(userId, booking.id));
  }
  useBookingStore.setState({ bookingsById, hasServerResult: true });
}
