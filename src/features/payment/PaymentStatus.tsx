import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { COLORS } from '@/constants/colors';
import { usePaymentProgress } from '@/core/payment';
import { OfflineBanner } from '@/features/shell';

export function CheckingPayment() {
  return (
    <>
      <OfflineBanner message="We will check again as soon as you are connected." />
      <EmptyState
        icon="bank-outline"
        tone="info"
        title="Checking payment"
        message="We are waiting for your bank. Please do not pay again. If money has left your account, you will get your ticket or a full refund, even if you close the app."
      >
        <ActivityIndicator color={COLORS.primary} aria-label="Waiting for the bank" />
      </EmptyState>
    </>
  );
}

/** Explains a payment for `bookingId` that did not produce a ticket. */
export function PaymentResultBanner({ bookingId }: { bookingId: string }) {
  const outcome = usePaymentProgress(({ lastResult }) =>
    lastResult?.bookingId === bookingId ? lastResult.outcome : null,
  );
  if (outcome === 'unpaid')
    return <Banner tone="danger" message="No payment was received. You can try again." />;
  if (outcome === 'refunded')
    return (
      <Banner
        tone="warning"
        message="Your payment could not be used for these places, and is being refunded in full."
      />
    );
  return null;
}
