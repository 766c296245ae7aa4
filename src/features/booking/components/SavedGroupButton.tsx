import { ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { putDraftPassenger, useBookings, useDraftStore } from '@/core/booking';
import type { Booking } from '@/domain/booking';
import { formatList } from '@/domain/common/text';
import { isSamePerson, type Passenger } from '@/domain/party';
import { useSavedCandidates } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';

/** Returns the latest party that fills `count` exactly, or else all of `candidates` if they fit. */
function findSavedGroup(candidates: Passenger[], bookings: readonly Booking[], count: number): Passenger[] {
  const earlierParty = [...bookings]
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(({ passengers }) =>
      candidates.filter((saved) => passengers.some((passenger) => isSamePerson(passenger, saved))),
    )
    .find((party) => party.length === count);
  return earlierParty ?? (candidates.length <= count ? candidates : []);
}

export function SavedGroupButton({ missingCount }: { missingCount: number }) {
  const candidates = useSavedCandidates(useDraftStore((state) => state.passengers));
  const group = findSavedGroup(candidates, useBookings(), missingCount);
  const addition = useAction(async () => {
    for (const passenger of group) await putDraftPassenger(passenger);
  });
  if (group.length < 2) return null;
  return (
    <Card>
      <ListRow
        icon="account-multiple-plus-outline"
        title={`Add your group of ${group.length}`}
        description={formatList(group.map(({ name }) => name))}
        onPress={addition.run}
      />
      <ErrorBanner error={addition.error} />
    </Card>
  );
}
