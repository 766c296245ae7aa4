import type { StatusStyle } from '@/components/StatusChip';
import { usePendingPayment } from '@/core/payment';
import {
  type Booking,
  describeHeadcount,
  getTripStatus,
  isOrganiser,
  isPaid,
  type TripStatus,
} from '@/domain/booking';

export const TRIP_STATUS_STYLES: Record<TripStatus, StatusStyle> = {
  pending_payment: { label: 'Awaiting payment', tone: 'warning', icon: 'timer-outline' },
  confirmed: { label: 'Confirmed', tone: 'success', icon: 'check-circle-outline' },
  entered: { label: 'Entered', tone: 'info', icon: 'hiking' },
  exited: { label: 'Completed', tone: 'success', icon: 'flag-checkered' },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: 'close-circle-outline' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'timer-off-outline' },
  not_used: { label: 'Not used', tone: 'neutral', icon: 'minus-circle-outline' },
};

/** An unpaid booking is neither awaiting payment nor expired while its payment is being checked. */
export function useTripStatusStyle(booking: Booking, now: number): StatusStyle {
  const isChecking = usePendingPayment(booking.id) !== undefined && !isPaid(booking);
  if (isChecking) return { label: 'Checking payment', tone: 'info', icon: 'bank-outline' };
  const status = getTripStatus(booking, now);
  if (status === 'entered' && booking.onTrailIds.length < booking.count)
    return { ...TRIP_STATUS_STYLES.entered, label: `Entered: ${describeHeadcount(booking)}` };
  const notClearedCount = booking.notClearedPassengerIds.length;
  if (status !== 'confirmed' || notClearedCount === 0) return TRIP_STATUS_STYLES[status];
  return {
    label: isOrganiser(booking)
      ? `Confirmed, ${notClearedCount} of ${booking.count} not cleared`
      : 'You are not cleared',
    tone: 'warning',
    icon: 'alert-outline',
  };
}
