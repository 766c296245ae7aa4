import { createNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { deviceNotifications } from '@/core/alert/deviceNotifications';
import { isPaid } from '@/domain/booking/booking';
import { useBookingStore } from '@/core/booking/bookingStore';
import { clearDraft, useDraftStore } from '@/core/booking/draftStore';
import { createSubjectAction } from '@/features/alert/createSubjectAction';
import { createTicketState } from './parentRoutes';
import type { StackParamList } from './routes';

const BOOKING_ROUTES = ['Book', 'Passengers', 'Vehicle', 'Declarations', 'Review'];

export const navigationRef = createNavigationContainerRef<StackParamList>();

/** Navigation that follows from events outside any screen: a notification tap or a confirmed payment. */
export function useNavigationEffects(isReady: boolean): void {
  const draftBookingId = useDraftStore((state) => state.hold?.bookingId);
  const paidBookingId = useBookingStore(({ bookingsById }) => {
    const booking = draftBookingId ? bookingsById[draftBookingId] : undefined;
    return booking && isPaid(booking) ? booking.id : null;
  });

  useEffect(() => {
    if (!isReady || !paidBookingId) return;
    if (BOOKING_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? '')) {
      navigationRef.resetRoot(createTicketState(paidBookingId));
    }
    clearDraft();
  }, [isReady, paidBookingId]);

  useEffect(() => {
    if (!isReady) return undefined;
    return deviceNotifications.addTapListener((subject) =>
      navigationRef.dispatch(createSubjectAction(subject)),
    );
  }, [isReady]);
}
