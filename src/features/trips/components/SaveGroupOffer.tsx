import { Banner, ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { savePassenger, useSavedItems } from '@/core/party';
import type { Booking } from '@/domain/booking';
import { isSamePerson } from '@/domain/party';
import { useAction } from '@/lib/hooks/useAction';

export function SaveGroupOffer({ booking }: { booking: Booking }) {
  const savedPassengers = useSavedItems().passengers;
  const unsavedPassengers = booking.passengers.filter(
    (passenger) =>
      !savedPassengers.some((saved) => saved.id === passenger.id || isSamePerson(saved, passenger)),
  );
  const saving = useAction(async () => {
    for (const passenger of unsavedPassengers) await savePassenger(passenger);
  });
  if (saving.isSuccess) return <Banner tone="success" message="Saved to your profile for next time." />;
  if (unsavedPassengers.length === 0) return null;
  return (
    <Card>
      <ListRow
        icon="account-multiple-plus-outline"
        title={booking.count > 1 ? 'Save this group' : 'Save this passenger'}
        description="Book next time without typing"
        onPress={saving.run}
      />
      <ErrorBanner error={saving.error} />
    </Card>
  );
}
