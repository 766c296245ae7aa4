import { AppText } from '@/components/AppText';
import { Card, Column, Row } from '@/components/Layout';
import { StatusChip, type StatusStyle } from '@/components/StatusChip';
import { useAuthenticatedUserId } from '@/core/account';
import { useLiveQuery } from '@/core/server';
import { type Booking, getRefundedAmount } from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import { type Refund, REFUND_REASON_LABELS, selectBookingRefunds } from '@/domain/payment';

const REFUND_STATUSES: Record<Refund['status'], StatusStyle & { advice: string }> = {
  pending: {
    label: 'In progress',
    tone: 'info',
    icon: 'progress-clock',
    advice: 'It goes back to the account you paid from.',
  },
  done: {
    label: 'Refunded',
    tone: 'success',
    icon: 'check-circle-outline',
    advice: 'Banks usually show it in 5 to 7 working days.',
  },
  failed: {
    label: 'Failed',
    tone: 'danger',
    icon: 'alert-circle-outline',
    advice: 'The trail office can see this and send it again.',
  },
};

export function RefundHeading({ refund }: { refund: Refund }) {
  return (
    <Row isSpread canWrap>
      <AppText variant="subheading">Refund of {formatRupees(refund.amount)}</AppText>
      <StatusChip {...REFUND_STATUSES[refund.status]} />
    </Row>
  );
}

export function RefundList({ booking }: { booking: Booking }) {
  const userId = useAuthenticatedUserId();
  const { data: refunds = [] } = useLiveQuery(userId ? selectBookingRefunds(userId, booking.id) : null);
  const refundedAmount = getRefundedAmount(booking.payments);
  if (refunds.length === 0 && refundedAmount === 0) return null;

  return (
    <Card>
      {refunds.length === 0 && (
        <AppText>
          A refund of {formatRupees(refundedAmount)} was started. Its progress shows here when you are online.
        </AppText>
      )}
      {refunds.map((refund) => (
        <Column key={refund.id} gap="xs">
          <RefundHeading refund={refund} />
          <AppText variant="caption">
            {REFUND_REASON_LABELS[refund.reason]}. {REFUND_STATUSES[refund.status].advice}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}
