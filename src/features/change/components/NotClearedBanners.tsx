import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import {
  type Booking,
  findCancelRestriction,
  findReplacementRestriction,
  isOrganiser,
} from '@/domain/booking';
import { listAdults, type Passenger } from '@/domain/party';

function NotClearedBanner({
  booking,
  passenger,
  now,
}: {
  booking: Booking;
  passenger: Passenger;
  now: number;
}) {
  const navigation = useNavigation();
  const { id: bookingId, notClearedPassengerIds } = booking;
  const params = { bookingId, passengerId: passenger.id };
  if (!isOrganiser(booking))
    return (
      <Banner
        tone="danger"
        title="You are not cleared"
        message="You will not be admitted. The organiser sees that, but not why."
      />
    );

  const isAdultNotCleared = notClearedPassengerIds.includes(booking.responsibleAdultIds[passenger.id] ?? '');
  const hasClearedAdult = listAdults(booking.passengers).some(
    ({ id }) => !notClearedPassengerIds.includes(id),
  );
  return (
    <Banner
      tone="danger"
      title={`${passenger.name} is not cleared`}
      message={
        isAdultNotCleared
          ? 'They will not be admitted without a cleared adult who is responsible for them.'
          : 'They will not be admitted.'
      }
    >
      {isAdultNotCleared && hasClearedAdult && (
        <Button
          label="Name another adult"
          isCompact
          onPress={() => navigation.navigate('ResponsibleAdult', { bookingId })}
        />
      )}
      {booking.count > 1 && !findCancelRestriction(booking, now) && (
        <Button
          label="Remove"
          accessibleLabel={`Remove ${passenger.name}`}
          variant="outlined"
          isCompact
          onPress={() => navigation.navigate('RemovePassengers', params)}
        />
      )}
      {!findReplacementRestriction(booking, passenger.id, now) && (
        <Button
          label="Replace"
          accessibleLabel={`Replace ${passenger.name}`}
          variant="outlined"
          isCompact
          onPress={() => navigation.navigate('ReplacePassenger', params)}
        />
      )}
    </Banner>
  );
}

export function NotClearedBanners({ booking, now }: { booking: Booking; now: number }) {
  return booking.passengers
    .filter(({ id }) => booking.notClearedPassengerIds.includes(id))
    .map((passenger) => (
      <NotClearedBanner key={passenger.id} booking={booking} passenger={passenger} now={now} />
    ));
}
