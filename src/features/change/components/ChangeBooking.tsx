import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, DetailRow, Row, Section } from '@/components/Layout';
import { ConfirmSheet } from '@/components/Sheet';
import { useOperation } from '@/core/server';
import {
  type Booking,
  calculateRefund,
  findCancelRestriction,
  findRescheduleRestriction,
  getRefundPercent,
  RESTRICTION_MESSAGES,
  toPaidAmount,
} from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import { formatPeople } from '@/domain/common/text';
import { useIsOffline } from '@/lib/hooks/useIsOffline';

function CancelSheet({ booking, now, onClose }: { booking: Booking; now: number; onClose: () => void }) {
  const cancellation = useOperation('cancelBooking');
  const expectedRefund = calculateRefund(booking, now);
  return (
    <ConfirmSheet
      title="Cancel this booking?"
      message="The ticket stops working for everyone on it. This cannot be undone."
      confirmLabel={`Cancel and refund ${formatRupees(expectedRefund)}`}
      cancelLabel="Keep booking"
      status={cancellation}
      onConfirm={() => cancellation.run({ bookingId: booking.id, expectedRefund })}
      onClose={onClose}
    >
      <Card>
        <DetailRow
          label={`Paid for ${formatPeople(booking.count)}`}
          value={formatRupees(toPaidAmount(booking.payments, booking.amount))}
        />
        <DetailRow
          label={`${getRefundPercent(booking.startsAt, now)}% refund`}
          value={formatRupees(expectedRefund)}
        />
      </Card>
    </ConfirmSheet>
  );
}

export function ChangeBooking({ booking, now }: { booking: Booking; now: number }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isCancelling, setIsCancelling] = useState(false);
  const canCancel = findCancelRestriction(booking, now) === null;
  const restriction = findRescheduleRestriction(booking, now);

  return (
    <Section title="Change of plans">
      {restriction && <Banner tone="neutral" message={RESTRICTION_MESSAGES[restriction]} />}
      {canCancel && isOffline && (
        <Banner tone="neutral" icon="wifi-off" message="Connect to change or cancel this booking." />
      )}
      {canCancel && booking.count > 1 && (
        <Button
          label="Remove passengers"
          icon="account-minus-outline"
          variant="outlined"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('RemovePassengers', { bookingId: booking.id })}
        />
      )}
      {canCancel && (
        <Row canWrap gap="md">
          <Button
            label="Cancel"
            variant="outlined"
            isDestructive
            isDisabled={isOffline}
            onPress={() => setIsCancelling(true)}
          />
          {!restriction && (
            <Button
              label="Reschedule"
              variant="outlined"
              isDisabled={isOffline}
              onPress={() => navigation.navigate('Reschedule', { bookingId: booking.id })}
            />
          )}
        </Row>
      )}
      {canCancel && isCancelling && (
        <CancelSheet booking={booking} now={now} onClose={() => setIsCancelling(false)} />
      )}
    </Section>
  );
}
