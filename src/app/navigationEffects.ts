import { createNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { deviceNotifications } from '@/core/alert';
import { clearDraft, useBookingStore, useDraftStore } from '@/core/booking';
import { isPaid } from '@/domain/booking';
import { createSubjectAction } from '@/features/alert';
import { createTicketState } from './linking';
import type { StackParamList } from './routes';

const BOOKING_ROUTES = ['Book', 'Passengers', 'Vehicle', 'Declarations', 'Review'];

export const navigationRef = createNavigationContainerRef<StackParamList>();

/** Navigation that follows from events outside any screen: a notification tap or a confirmed payment. */
export function useNavigationEffects(): void {
  const draftBookingId = useDraftStore((state) => state.hold?.bookingId);
  const paidBookingId = useBookingStore(({ bookingsById }) => {
    const booking = draftBookingId ? bookingsById[draftBookingId] : undefined;
    return booking && isPaid(booking) ? booking.id : null;
  });

  useEffect(() => {
    if (!paidBookingId) return;
    if (BOOKING_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? '')) {
      navigationRef.resetRoot(createTicketState(paidBookingId));
    }
    clearDraft();
  }, [paidBookingId]);

  useEffect(
    () =>
      deviceNotifications.addTapListener((subject) => navigationRef.dispatch(createSubjectAction(subject))),
    [],
  );
}
