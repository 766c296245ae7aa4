import { ActivityIndicator } from 'react-native';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { COLORS } from '@/constants/colors';
import { abandonPayment, type PendingPayment, usePaymentProgress } from '@/core/payment';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatRupees } from '@/domain/common/money';
import { OfflineBanner } from '@/features/shell';
import { useAction } from '@/lib/hooks/useAction';

function describePendingPayment({ amount, bookingId }: PendingPayment): string {
  return `We are waiting for your bank to confirm ${amount ? formatRupees(amount) : 'the payment'} for booking ${formatBookingId(bookingId)}. If money has left your account, do not pay again: it goes to this booking or is refunded in full, even if you close the app.`;
}

/** A receipt proves that a payment was made, so there is then nothing to abandon. */
function AbandonPaymentButton({ payment }: { payment: PendingPayment }) {
  const abandonment = useAction(() => abandonPayment(payment));
  if (payment.receipt) return null;
  return (
    <Column>
      <ErrorBanner error={abandonment.error} />
      <Button
        label="I did not pay, try again"
        variant="outlined"
        isCompact
        isLoading={abandonment.isPending}
        onPress={abandonment.run}
      />
    </Column>
  );
}

export function CheckingPayment({ payment }: { payment: PendingPayment }) {
  return (
    <>
      <OfflineBanner message="We will check again as soon as you are connected." />
      <EmptyState
        icon="bank-outline"
        tone="info"
        title="Checking payment"
        message={describePendingPayment(payment)}
      >
        <ActivityIndicator color={COLORS.primary} aria-label="Waiting for the bank" />
        <AbandonPaymentButton payment={payment} />
      </EmptyState>
    </>
  );
}

export function CheckingPaymentBanner({ payment }: { payment: PendingPayment }) {
  return (
    <Banner tone="info" icon="bank-outline" message={describePendingPayment(payment)}>
      <AbandonPaymentButton payment={payment} />
    </Banner>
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
