import { AppText } from '@/components/AppText';
import { Card, Column, Row } from '@/components/Layout';
import { StatusChip, type StatusStyle } from '@/components/StatusChip';
import { formatRupees } from '@/domain/common/money';
import { describeRefund, type Refund, REFUND_REASON_LABELS, type RefundSummary } from '@/domain/payment';

const REFUND_STYLES: Record<Refund['status'], Omit<StatusStyle, 'label'>> = {
  pending: { tone: 'info', icon: 'progress-clock' },
  done: { tone: 'success', icon: 'check-circle-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function RefundHeading({ refund }: { refund: RefundSummary }) {
  return (
    <Row isSpread canWrap>
      <AppText variant="subheading">Refund of {formatRupees(refund.amount)}</AppText>
      <StatusChip {...REFUND_STYLES[refund.status]} label={describeRefund(refund).label} />
    </Row>
  );
}

export function RefundList({ refunds }: { refunds: readonly RefundSummary[] }) {
  if (refunds.length === 0) return null;
  return (
    <Card>
      {refunds.map((refund) => (
        <Column key={refund.id} gap="xs">
          <RefundHeading refund={refund} />
          <AppText variant="caption">
            {REFUND_REASON_LABELS[refund.reason]}. {describeRefund(refund).advice}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}
