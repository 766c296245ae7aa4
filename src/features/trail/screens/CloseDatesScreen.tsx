import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { DateField } from '@/components/DateFields';
import { FormScreen } from '@/components/FormScreen';
import { Card, DetailRow } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { ConfirmSheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { COLORS } from '@/constants/colors';
import { callOperation, useOperation } from '@/core/server';
import { dateSchema } from '@/domain/common/fields';
import { formatRupees } from '@/domain/common/money';
import { formatDateRange, formatDateTime, toEpochMs, toTrailDate } from '@/domain/common/time';
import { closureReasonSchema, getSlotDate, getSlotTime } from '@/domain/trail';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';

export function CloseDatesScreen({ route }: RouteProps<{ date?: string; slotId?: string } | undefined>) {
  const slotId = route.params?.slotId;
  const today = toTrailDate(useNow());
  const initialDate = dateSchema.safeParse(slotId ? getSlotDate(slotId) : route.params?.date).data ?? today;
  const [range, setRange] = useState({ firstDate: initialDate, lastDate: initialDate });
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [requestId, setRequestId] = useState('');
  const preview = useOperation('previewClosure', () => setRequestId(randomUUID()));
  const closing = useAction(() =>
    slotId
      ? callOperation('closeSlot', { slotId, reason, requestId })
      : callOperation('closeDates', { ...range, reason, requestId }),
  );
  const subject = slotId
    ? formatDateTime(toEpochMs(initialDate, getSlotTime(slotId)))
    : formatDateRange(range.firstDate, range.lastDate);
  const reasonError = closureReasonSchema.safeParse(reason).error?.issues[0]?.message;

  function submitForm(): void {
    setIsSubmitted(true);
    if (!reasonError) preview.run({ ...range, slotId });
  }

  return (
    <FormScreen
      title={slotId ? `Close ${subject}` : 'Close dates'}
      submitLabel="Preview closure"
      onSubmit={submitForm}
      isDirty={reason !== ''}
      status={{ ...preview, isSuccess: closing.isSuccess }}
    >
      <AppText color={COLORS.textSecondary}>
        Closing stops sales, publishes one closure notice, and refunds every booking in full.
      </AppText>
      {!slotId && (
        <>
          <DateField
            label="First closed date"
            minDate={today}
            value={range.firstDate}
            onChange={(firstDate) =>
              setRange({ firstDate, lastDate: firstDate > range.lastDate ? firstDate : range.lastDate })
            }
          />
          <DateField
            label="Last closed date"
            minDate={range.firstDate}
            value={range.lastDate}
            onChange={(lastDate) => setRange({ ...range, lastDate })}
          />
        </>
      )}
      <TextField
        label="Reason"
        hint="Trekkers see this."
        multiline
        value={reason}
        onChangeText={setReason}
        errorMessage={isSubmitted ? reasonError : undefined}
      />
      {preview.result && (
        <ConfirmSheet
          title={`Close ${subject}?`}
          message="Cancelled bookings do not come back if you reopen."
          confirmLabel="Close and refund"
          cancelLabel="Keep the trail open"
          status={closing}
          onConfirm={closing.run}
          onClose={preview.reset}
        >
          <Card>
            <DetailRow label="Bookings" value={String(preview.result.bookingCount)} />
            <DetailRow label="People" value={String(preview.result.passengerCount)} />
            <DetailRow label="Of whom on the trail" value={String(preview.result.onTrailCount)} />
            <DetailRow label="To refund" value={formatRupees(preview.result.refundAmount)} />
          </Card>
        </ConfirmSheet>
      )}
    </FormScreen>
  );
}
