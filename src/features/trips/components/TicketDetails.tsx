import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Column, DashedRule, Row, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { type Step, Stepper } from '@/components/Stepper';
import type { Booking, BookingStatus } from '@/domain/booking';
import { formatDateTime } from '@/domain/common/time';
import { formatVehicle } from '@/domain/party';
import { NotClearedChip } from '@/features/declaration';
import { PassengerRow } from '@/features/party';
import { FareSummary } from '@/features/payment';

const TRACKER_STEPS: (Step & { status: BookingStatus })[] = [
  { status: 'pending_payment', label: 'Booked', icon: 'credit-card-outline' },
  { status: 'confirmed', label: 'Ticket ready', icon: 'ticket-confirmation-outline' },
  { status: 'entered', label: 'On the trail', icon: 'hiking' },
  { status: 'exited', label: 'Back safe', icon: 'flag-checkered' },
];

/** `onShowChanges` is given while the booking can still be cancelled or moved. */
export function TicketDetails({ booking, onShowChanges }: { booking: Booking; onShowChanges?: () => void }) {
  const navigation = useNavigation();
  const trackerIndex = TRACKER_STEPS.findIndex(({ status }) => status === booking.status);
  const paymentIds = booking.payments.map(({ id }) => id).join(', ');
  return (
    <>
      {trackerIndex >= 0 && (
        <Card>
          <Stepper steps={TRACKER_STEPS} currentIndex={trackerIndex} />
        </Card>
      )}
      <Section title="Passengers">
        <Card>
          {booking.passengers.map((passenger) => (
            <Column key={passenger.id} gap="xs">
              <PassengerRow passenger={passenger} />
              {booking.notClearedPassengerIds.includes(passenger.id) && (
                <Row canWrap isSpread>
                  <Column>
                    <NotClearedChip />
                  </Column>
                  {onShowChanges ? (
                    <Button label="Cancel or reschedule" variant="text" isCompact onPress={onShowChanges} />
                  ) : (
                    <AppText variant="caption">They will not be admitted.</AppText>
                  )}
                </Row>
              )}
            </Column>
          ))}
          <DashedRule />
          <ListRow icon="car-outline" title={formatVehicle(booking.vehicle)} />
          <ListRow
            icon="clipboard-pulse-outline"
            title="Declarations"
            description="Health answers and waiver"
            onPress={() => navigation.navigate('DeclarationRecord', { bookingId: booking.id })}
          />
        </Card>
      </Section>
      <Section title="Receipt">
        <Card>
          <FareSummary fare={booking} totalLabel="Paid" />
          <AppText variant="caption" selectable>
            {formatDateTime(booking.confirmedAt ?? booking.createdAt)} · {paymentIds}
          </AppText>
        </Card>
      </Section>
    </>
  );
}
