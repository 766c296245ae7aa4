import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAuthenticatedUserId, useNeedsSignIn } from '@/core/account';
import { useLiveDocument } from '@/core/server';
import type { Booking } from '@/domain/booking';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import type { ServerData } from '@/lib/serverData';
import { storeBooking, useBookingStore } from './bookingStore';
import { useDraftStore } from './draftStore';

export function useBookings(): Booking[] {
  return useBookingStore(useShallow((state) => Object.values(state.bookingsById)));
}

/** Returns the stored booking immediately. One that is not stored is requested from the server. */
export function useBooking(bookingId: string): ServerData<Booking> {
  const storedBooking = useBookingStore((state) => state.bookingsById[bookingId]);
  const userId = useAuthenticatedUserId();
  const needsSignIn = useNeedsSignIn();
  const { data, error } = useLiveDocument('bookings', userId && !storedBooking ? bookingId : null);

  useEffect(() => {
    if (data) void storeBooking(data);
  }, [data]);

  if (storedBooking) return { data: storedBooking, error: null };
  if (needsSignIn) return { data: undefined, error: new AppError('unauthenticated') };
  return { data: undefined, error: hasErrorCode(error, 'forbidden') ? new AppError('not_found') : error };
}

/** False once the draft's hold has run out, or the server has ended it. */
export function useIsDraftHeld(now: number): boolean {
  const hold = useDraftStore((state) => state.hold);
  return useBookingStore(
    ({ bookingsById }) =>
      hold !== null && hold.expiresAt > now && bookingsById[hold.bookingId]?.status !== 'expired',
  );
}
