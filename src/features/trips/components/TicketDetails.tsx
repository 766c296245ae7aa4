import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Card, Column, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { type Step, Stepper } from '@/components/Stepper';
import { useTrailStore } from '@/core/trail';
import {
  type Booking,
  type BookingStatus,
  canEditDetails,
  isOrganiser,
  listReceiptRows,
} from '@/domain/booking';
import { formatContact, isEmail } from '@/domain/common/contact';
import { formatVehicle } from '@/domain/party';
import { CompanionDetails } from '@/features/companion';
import { describeEmergencyContact } from '@/features/party';
import { FareSummary } from '@/features/payment';
import { TicketPassengers } from './TicketPassengers';

const TRACKER_STEPS: (Step & { status: BookingStatus })[] = [
  { status: 'pending_payment', label: 'Booked', icon: 'credit-card-outline' },
  { status: 'confirmed', label: 'Ticket ready', icon: 'ticket-confirmation-outline' },
  { status: 'entered', label: 'On the trail', icon: 'hiking' },
  { status: 'exited', label: 'Back safe', icon: 'flag-checkered' },
];

function Receipt({ booking }: { booking: Booking }) {
  const trek = useTrailStore((state) => state.trek);
  return (
    <Section title="Receipt">
      <Card>
        <FareSummary fare={booking} totalLabel="Fare" />
        {listReceiptRows(booking, trek).map(([label, value], index) => (
          <Column key={index} gap="none">
            <AppText variant="caption" selectable>
              {label}
            </AppText>
            <AppText variant="label">{value}</AppText>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

function OrganiserDetails({ booking, now }: { booking: Booking; now: number }) {
  const navigation = useNavigation();
  const openDetails = canEditDetails(booking, now)
    ? () => navigation.navigate('TripDetails', { bookingId: booking.id })
    : undefined;
  return (
    <Card>
      <ListRow
        icon="car-outline"
        title="Vehicle"
        description={formatVehicle(booking.vehicle)}
        onPress={openDetails}
      />
      <ListRow
        icon="phone-alert-outline"
        title="Emergency contact"
        description={describeEmergencyContact(booking.emergencyContact)}
        onPress={openDetails}
      />
      {isEmail(booking.leadContact) && (
        <ListRow
          icon="cellphone"
          title="Mobile number for the day"
          description={booking.leadPhone ? formatContact(booking.leadPhone) : 'None given'}
          onPress={openDetails}
        />
      )}
    </Card>
  );
}

export function TicketDetails({ booking, now }: { booking: Booking; now: number }) {
  const trackerIndex = TRACKER_STEPS.findIndex(({ status }) => status === booking.status);
  return (
    <>
      <TicketPassengers booking={booking} now={now} />
      {isOrganiser(booking) ? (
        <OrganiserDetails booking={booking} now={now} />
      ) : (
        <CompanionDetails booking={booking} now={now} />
      )}
      {trackerIndex >= 0 && (
        <Card>
          <Stepper steps={TRACKER_STEPS} currentIndex={trackerIndex} />
        </Card>
      )}
      {isOrganiser(booking) && <Receipt booking={booking} />}
    </>
  );
}
