import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/FormScreen';
import { Card, DetailRow } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { Checkbox } from '@/components/Toggles';
import { useOperation } from '@/core/server';
import {
  type Booking,
  findCancelRestriction,
  findPartyRestriction,
  getRefundPercent,
  quoteRemoval,
  withoutPassengers,
} from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import { formatPeople } from '@/domain/common/text';
import { useNow } from '@/lib/hooks/useNow';
import { BookingLoader } from '../components/BookingLoader';
import { NewAdultCards, useNewAdults } from '../components/NewAdultCards';
import { useChangeBlocker } from '../useChangeBlocker';

const TITLE = 'Remove passengers';

function RemovalForm({ booking, initialId }: { booking: Booking; initialId?: string }) {
  const now = useNow();
  const [selectedIds, setSelectedIds] = useState(initialId ? [initialId] : []);
  const removal = useOperation('removePassengers');
  const passengerIds = selectedIds.filter((id) => booking.passengerIds.includes(id));
  const remainingPassengers = withoutPassengers(booking, passengerIds);
  const newAdults = useNewAdults(booking, remainingPassengers);
  const { paidAmount, refundAmount } = quoteRemoval(booking, passengerIds, now);
  const blocker = useChangeBlocker(
    findCancelRestriction(booking, now) ?? findPartyRestriction(remainingPassengers),
    newAdults.problem,
  );

  return (
    <FormScreen
      title={TITLE}
      submitLabel={passengerIds.length > 0 ? `Remove and refund ${formatRupees(refundAmount)}` : 'Remove'}
      onSubmit={() =>
        removal.run({
          bookingId: booking.id,
          passengerIds,
          responsibleAdults: newAdults.responsibleAdults,
          expectedRefund: refundAmount,
        })
      }
      isDirty={false}
      disabledReason={passengerIds.length > 0 ? blocker : 'Choose who is not coming.'}
      status={removal}
    >
      <Card gap="xs">
        <AppText variant="subheading">Who is not coming?</AppText>
        {booking.passengers.map(({ id, name }) => (
          <Checkbox
            key={id}
            label={name}
            value={passengerIds.includes(id)}
            onChange={(isChecked) =>
              setSelectedIds(isChecked ? [...passengerIds, id] : passengerIds.filter((other) => other !== id))
            }
          />
        ))}
      </Card>
      {passengerIds.length > 0 && remainingPassengers.length > 0 && (
        <>
          <NewAdultCards newAdults={newAdults} />
          <Card gap="sm">
            <DetailRow
              label={`Paid for ${formatPeople(passengerIds.length)}`}
              value={formatRupees(paidAmount)}
            />
            <DetailRow
              label={`${getRefundPercent(booking.startsAt, now)}% refund`}
              value={formatRupees(refundAmount)}
            />
            <DetailRow label="New ticket" value={formatPeople(remainingPassengers.length)} />
            <AppText variant="caption">The places go back on sale. This cannot be undone.</AppText>
          </Card>
        </>
      )}
    </FormScreen>
  );
}

export function RemovePassengersScreen({ route }: RouteProps<{ bookingId: string; passengerId?: string }>) {
  const { bookingId, passengerId } = route.params;
  return (
    <BookingLoader title={TITLE} bookingId={bookingId}>
      {(booking) => <RemovalForm booking={booking} initialId={passengerId} />}
    </BookingLoader>
  );
}
