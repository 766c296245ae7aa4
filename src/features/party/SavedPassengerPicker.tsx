import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { useSavedItems } from '@/core/party';
import { isSamePerson, type Passenger } from '@/domain/party';
import type { Action } from '@/lib/hooks/useAction';

export function useSavedCandidates(party: readonly Passenger[]): Passenger[] {
  return useSavedItems().passengers.filter(
    (saved) => !party.some((member) => member.id === saved.id || isSamePerson(member, saved)),
  );
}

interface SavedPassengerPickerProps {
  /** The people who are not offered. */
  party: readonly Passenger[];
  selection: Action<[Passenger]>;
}

export function SavedPassengerPicker({ party, selection }: SavedPassengerPickerProps) {
  const candidates = useSavedCandidates(party);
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
