import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { DataView } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { Card } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { useLiveQuery, useOperation } from '@/core/server';
import { formatBookingId } from '@/domain/common/bookingId';
import { PAGE_SIZE } from '@/domain/common/query';
import { formatDateTime } from '@/domain/common/time';
import { type Refund, REFUND_REASON_LABELS, selectRefundsByStatus } from '@/domain/payment';
import { RefundHeading } from './RefundList';

const STATUS_OPTIONS = toOptions({ failed: 'Failed', pending: 'Pending' });

function RefundCard({ refund }: { refund: Refund }) {
  const retry = useOperation('retryRefund');
  const marking = useOperation('markRefundPaid');
  const [isMarking, setIsMarking] = useState(false);
  return (
    <Card gap="sm">
      <RefundHeading refund={refund} />
      <AppText>
        {formatBookingId(refund.bookingId)} · {REFUND_REASON_LABELS[refund.reason]}
      </AppText>
      <AppText variant="caption" selectable>
        Started {formatDateTime(refund.createdAt)} · {refund.paymentId}
      </AppText>
      <ErrorBanner error={retry.error} />
      <Button
        label={retry.isSuccess ? 'Retried. Retry again' : 'Retry now'}
        variant="outlined"
        isCompact
        isLoading={retry.isPending}
        onPress={() => retry.run({ refundId: refund.id })}
      />
      {refund.status === 'failed' && (
        <Button label="Paid another way" variant="text" isCompact onPress={() => setIsMarking(true)} />
      )}
      {isMarking && (
        <ConfirmSheet
          title="Mark this refund as paid?"
          message="Do this only after you have returned the money yourself. The trekker then sees it as refunded."
          confirmLabel="Mark as paid"
          cancelLabel="Leave it as failed"
          status={marking}
          onConfirm={() => marking.run({ refundId: refund.id })}
          onClose={() => setIsMarking(false)}
        />
      )}
    </Card>
  );
}

export function RefundsScreen() {
  const [status, setStatus] = useState<'failed' | 'pending'>('failed');
  const refunds = useLiveQuery(selectRefundsByStatus(status));
  return (
    <Screen
      title="Refunds"
      pinnedContent={
        <ChoiceGroup
          label="Refunds to show"
          isLabelHidden
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <DataView source={refunds}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon="cash-check"
              title={`No ${status} refunds`}
              message="A refund is retried for about a day before it is listed as failed."
            />
          ) : (
            data.map((refund) => <RefundCard key={refund.id} refund={refund} />)
          )
        }
      </DataView>
      {refunds.data?.length === PAGE_SIZE && (
        <AppText variant="caption">These are the oldest {PAGE_SIZE}. More appear as they are done.</AppText>
      )}
    </Screen>
  );
}
