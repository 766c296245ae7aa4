import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import type { RouteProps } from '@/components/RouteProps';
import { COLORS } from '@/constants/colors';
import { putDraftPassenger, resizeHold, useDraftStore } from '@/core/booking';
import { useLiveCapacityError } from '@/core/trail';
import { formatCount, formatList } from '@/domain/common/text';
import {
  findPartyProblems,
  listPassengersWithSharedId,
  MAX_PARTY_SIZE,
  type Passenger,
} from '@/domain/party';
import { describePartyProblem, SavedPassengerPicker } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';
import { AlreadyBookedBanners } from '../components/AlreadyBookedBanners';
import { BookingStepScreen } from '../components/BookingStepScreen';
import { DraftPassengerCard } from '../components/DraftPassengerCard';
import { SavedGroupButton } from '../components/SavedGroupButton';

export function PassengersScreen({ navigation }: RouteProps) {
  const passengers = useDraftStore((state) => state.passengers);
  const hold = useDraftStore((state) => state.hold);
  const heldCount = hold?.count ?? 0;
  const addition = useAction((passenger: Passenger) => putDraftPassenger(passenger));
  const resizing = useAction(resizeHold);
  const [problem] = findPartyProblems(passengers, heldCount);
  const missingCount = heldCount - passengers.length;
  const emptyPositions = Array.from(
    { length: Math.max(0, missingCount) },
    (_, index) => passengers.length + index + 1,
  );
  const sharedIdNames = listPassengersWithSharedId(passengers).map(({ name }) => name);
  const error = useLiveCapacityError(
    addition.error ?? resizing.error,
    hold?.slotId,
    Math.max(1, -missingCount),
  );
  const openForm = () => navigation.navigate('PassengerForm');

  const footer = (
    <>
      <ErrorBanner error={error} />
      {problem && (
        <AppText variant="caption" isCentered isScaleLimited>
          {missingCount > 0
            ? `Add ${formatCount(missingCount, 'passenger')} to continue`
            : describePartyProblem(problem)}
        </AppText>
      )}
      {missingCount < 0 ? (
        <Button
          label={`Hold ${passengers.length} places`}
          isLoading={resizing.isPending}
          onPress={() => resizing.run(passengers.length)}
        />
      ) : (
        <Button
          label="Continue"
          isDisabled={problem !== undefined}
          isLoading={addition.isPending || resizing.isPending}
          onPress={() => navigation.navigate('Vehicle')}
        />
      )}
    </>
  );

  return (
    <BookingStepScreen step="Passengers" footer={footer}>
      <SavedGroupButton missingCount={missingCount} />
      {passengers.length < MAX_PARTY_SIZE && <SavedPassengerPicker party={passengers} selection={addition} />}
      {passengers.map((passenger) => (
        <DraftPassengerCard key={passenger.id} passenger={passenger} />
      ))}
      <AlreadyBookedBanners />
      {sharedIdNames.length > 0 && (
        <Banner
          tone="warning"
          message={`The IDs of ${formatList(sharedIdNames)} look the same. Each person must show their own at the gate.`}
        />
      )}
      {emptyPositions.map((position) => (
        <Card key={position}>
          <ListRow
            icon="account-plus-outline"
            title={`Add passenger ${position}`}
            description="Name, age and ID"
            onPress={openForm}
            trailing={
              heldCount > 1 && (
                <IconButton
                  icon="close"
                  color={COLORS.textSecondary}
                  label={`Release place ${position}`}
                  onPress={() => resizing.run(heldCount - 1)}
                />
              )
            }
          />
        </Card>
      ))}
      {missingCount <= 0 && passengers.length < MAX_PARTY_SIZE && (
        <Button label="Add another passenger" icon="plus" variant="outlined" onPress={openForm} />
      )}
    </BookingStepScreen>
  );
}
