import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { DataView } from '@/components/DataView';
import { Card, Column, DetailRow, Row, Section } from '@/components/Layout';
import { ReasonSheet } from '@/components/ReasonSheet';
import type { BookingRouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { StatusChip } from '@/components/StatusChip';
import { useOperation, useOperationQuery } from '@/core/server';
import { type Booking, calculateFullRefund, getTripStatus, hasUsableTicket, isPaid } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatRupees } from '@/domain/common/money';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime, formatFullDateTime } from '@/domain/common/time';
import { OPERATIONS } from '@/domain/contract';
import { toRosterEntry } from '@/domain/gate';
import type { BookingFile } from '@/domain/office';
import { formatVehicle } from '@/domain/party';
import { REFUND_REASON_LABELS } from '@/domain/payment';
import { DeclarationRecordView } from '@/features/declaration';
import { GroupLink, RosterPassengerRow } from '@/features/gate';
import { RefundHeading } from '@/features/payment';
import { MessageRow } from '@/features/system';
import { TRIP_STATUS_STYLES } from '@/features/trips';
import { useNow } from '@/lib/hooks/useNow';

function LoggedDeclarations({ bookingId }: { bookingId: string }) {
  const reading = useOperation('readDeclarations');
  if (reading.result) return <DeclarationRecordView record={reading.result} />;
  return (
    <>
      <ErrorBanner error={reading.error} />
      <Button
        label="Read declarations"
        icon="shield-lock-outline"
        variant="outlined"
        isLoading={reading.isPending}
        onPress={() => reading.run({ bookingId })}
      />
      <AppText variant="caption" isCentered>
        Each read of declarations or an ID file is logged under your name.
      </AppText>
    </>
  );
}

function BookingActions({ booking, onChanged }: { booking: Booking; onChanged: () => void }) {
  const bookingId = booking.id;
  const [isCancelling, setIsCancelling] = useState(false);
  const resending = useOperation('resendTicket', onChanged);
  const cancellation = useOperation('cancelForOffice', onChanged);
  const refundText = formatRupees(calculateFullRefund(booking));
  return (
    <>
      <ErrorBanner error={resending.error} />
      {resending.isSuccess && <Banner tone="success" message="The ticket is being sent again." />}
      <Row canWrap gap="md">
        {booking.status === 'confirmed' && (
          <Button label="Cancel" variant="outlined" isDestructive onPress={() => setIsCancelling(true)} />
        )}
        <Button
          label="Resend ticket"
          isLoading={resending.isPending}
          onPress={() => resending.run({ bookingId })}
        />
      </Row>
      {isCancelling && (
        <ReasonSheet
          title="Cancel this booking?"
          message="The ticket stops working, and its places go back on sale. This cannot be undone."
          fieldLabel="Reason. It is logged, and the trekker sees it."
          confirmLabel={`Cancel and refund ${refundText}`}
          schema={OPERATIONS.cancelForOffice.input.shape.reason}
          status={cancellation}
          onConfirm={(reason) => cancellation.run({ bookingId, reason })}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

function BookingFileView({ file: { details: booking, refunds, messages, history } }: { file: BookingFile }) {
  const entry = toRosterEntry(booking);
  return (
    <>
      <Card gap="sm">
        <StatusChip {...TRIP_STATUS_STYLES[getTripStatus(booking, useNow())]} />
        <AppText variant="heading">{booking.leadName}</AppText>
        <AppText variant="caption">
          {formatFullDateTime(booking.startsAt)} · {formatVehicle(booking.vehicle)}
        </AppText>
        <ContactButton contact={booking.leadContact} />
        {booking.leadPhone ? <ContactButton contact={booking.leadPhone} /> : null}
      </Card>
      <Section title={formatPeople(booking.count)}>
        <Card>
          {entry.passengers.map((passenger) => (
            <RosterPassengerRow key={passenger.id} entry={entry} passenger={passenger} />
          ))}
          {booking.status === 'entered' && <GroupLink bookingId={booking.id} />}
        </Card>
        {isPaid(booking) && <LoggedDeclarations bookingId={booking.id} />}
      </Section>
      <Section title="Money">
        <Card>
          {booking.payments.map(({ id, amount }) => (
            <DetailRow key={id} label={`Paid, ${id}`} value={formatRupees(amount)} />
          ))}
          {refunds.map((refund) => (
            <Column key={refund.id} gap="xs">
              <RefundHeading refund={refund} />
              <AppText variant="caption" selectable>
                {[
                  REFUND_REASON_LABELS[refund.reason],
                  refund.paymentId,
                  refund.processorRefundId,
                  refund.manualMethod,
                  refund.status === 'failed' && refund.failureReason,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </Column>
          ))}
        </Card>
      </Section>
      <Section title="Messages">
        {messages.length === 0 && <AppText variant="caption">None is on record.</AppText>}
        {messages.map((message) => (
          <MessageRow key={message.id} message={message} />
        ))}
      </Section>
      <Section title="History">
        {history.map(({ at, text }, index) => (
          <Column key={index} gap="none">
            <AppText variant="caption">{formatDateTime(at)}</AppText>
            <AppText>{text}</AppText>
          </Column>
        ))}
      </Section>
    </>
  );
}

export function BookingFileScreen({ route }: BookingRouteProps) {
  const { bookingId } = route.params;
  const file = useOperationQuery('readBooking', { bookingId });
  const booking = file.data?.details;
  return (
    <Screen
      title={`Booking ${formatBookingId(bookingId)}`}
      footer={
        booking && hasUsableTicket(booking) && <BookingActions booking={booking} onChanged={file.refetch} />
      }
    >
      <DataView source={file}>{(data) => <BookingFileView key={bookingId} file={data} />}</DataView>
    </Screen>
  );
}
