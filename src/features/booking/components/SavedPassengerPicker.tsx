import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import type { Action } from '@/lib/hooks/useAction';
import type { Passenger } from '@/domain/party/passenger';
import { useDraftStore } from '@/core/booking/draftStore';
import { useProfileStore } from '@/core/account/profileStore';

export function SavedPassengerPicker({ selection }: { selection: Action<[Passenger]> }) {
  const draftPassengers = useDraftStore((state) => state.passengers);
  const candidates = useProfileStore((state) => state.passengers).filter(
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
