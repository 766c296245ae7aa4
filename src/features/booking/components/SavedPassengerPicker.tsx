import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { useDraftStore } from '@/core/booking';
import { useSavedItems } from '@/core/party';
import type { Passenger } from '@/domain/party';
import type { Action } from '@/lib/hooks/useAction';

export function SavedPassengerPicker({ selection }: { selection: Action<[Passenger]> }) {
  const draftPassengers = useDraftStore((state) => state.passengers);
  const candidates = useSavedItems().passengers.filter(
    (saved) => !draftPassengers.some(({ id }) => id === saved.id),
  );
  if (candidates.length === 0) return null;
  return (
    <Column gap="sm">
      <AppText variant="label">Saved passengers</AppText>
      <Row canWrap>
        {candidates.map((passenger) => (
          <Button
            key={passenger.id}
            label={passenger.name}
            accessibleLabel={`Add ${passenger.name}`}
            icon="plus"
            variant="outlined"
            isCompact
            isDisabled={selection.isPending}
            onPress={() => selection.run(passenger)}
          />
        ))}
      </Row>
    </Column>
  );
}
