import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { DataView } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { Card } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ReasonSheet } from '@/components/ReasonSheet';
import { Screen } from '@/components/Screen';
import { useLiveQuery, useOperation } from '@/core/server';
import { formatBookingId } from '@/domain/common/bookingId';
import { PAGE_SIZE } from '@/domain/common/query';
import { formatDateTime } from '@/domain/common/time';
import { OPERATIONS } from '@/domain/contract';
import { type Refund, REFUND_REASON_LABELS, selectRefundsByStatus } from '@/domain/payment';
import { RefundHeading } from './RefundList';

const STATUS_OPTIONS = toOptions({ failed: 'Failed', pending: 'Pending' });

function RefundCard({ refund }: { refund: Refund }) {
  const navigation = useNavigation();
  const retry = useOperation('retryRefund');
  const marking = useOperation('markRefundPaid');
  const [isMarking, setIsMarking] = useState(false);
  return (
    <Card gap="sm">
      <RefundHeading refund={refund} />
      <ListRow
        icon="account-outline"
        title={refund.payer ?? 'Open the booking'}
        description={`${formatBookingId(refund.bookingId)} · ${REFUND_REASON_LABELS[refund.reason]}`}
        onPress={() => navigation.navigate('BookingFile', { bookingId: refund.bookingId })}
      />
      {refund.failureReason ? (
        <Banner tone="warning" title="Why it failed" message={refund.failureReason} />
      ) : null}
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
        <ReasonSheet
          title="Mark this refund as paid?"
          message="Do this only after you have returned the money yourself. A refund from Razorpay's dashboard is counted without this."
          confirmLabel="Mark as paid"
          fieldLabel="How was it paid? The trekker sees this."
          schema={OPERATIONS.markRefundPaid.input.shape.method}
          status={marking}
          onConfirm={(method) => marking.run({ refundId: refund.id, method })}
          onClose={() => setIsMarking(false)}
        />
      )}
    </Card>
  );
}

export function RefundsScreen() {
  const [status, setStatus] = useState<'failed' | 'pending'>('failed');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const refunds = useLiveQuery({ ...selectRefundsByStatus(status), limit });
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
              message="A refund that may still pass is retried for about a day. One that cannot is listed as failed at once."
            />
          ) : (
            data.map((refund) => <RefundCard key={refund.id} refund={refund} />)
          )
        }
      </DataView>
      {refunds.data?.length === limit && (
        <Button label="Show more" variant="outlined" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Screen>
  );
}
