import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Card, DashedRule } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ConfirmSheet } from '@/components/Sheet';
import { COLORS } from '@/constants/colors';
import { removeDraftPassenger, setDraftIdDocument, useDraftStore } from '@/core/booking';
import { useIdUpload } from '@/core/party';
import { type Passenger, requiresIdDocument } from '@/domain/party';
import { describePassenger, IdUploadRow } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';

function RemovePassengerSheet({ passenger, onClose }: { passenger: Passenger; onClose: () => void }) {
  const navigation = useNavigation();
  const isOnlyPerson = useDraftStore(({ hold, passengers }) => hold?.count === 1 && passengers.length === 1);
  const removal = useAction(() => removeDraftPassenger(passenger.id));

  function openReplacementForm(): void {
    onClose();
    navigation.navigate('PassengerForm', { replacedId: passenger.id });
  }

  return (
    <ConfirmSheet
      title={`Remove ${passenger.name}?`}
      message={
        isOnlyPerson
          ? 'Nobody else is on this booking, so it ends and the place is released.'
          : 'Their place is released, and the fare goes down.'
      }
      confirmLabel="Remove and release the place"
      cancelLabel="Keep them"
      status={removal}
      onConfirm={removal.run}
      onClose={onClose}
    >
      <Button label="Give the place to someone else" variant="outlined" onPress={openReplacementForm} />
    </ConfirmSheet>
  );
}

export function DraftPassengerCard({ passenger }: { passenger: Passenger }) {
  const navigation = useNavigation();
  const [isRemoving, setIsRemoving] = useState(false);
  const upload = useIdUpload(passenger.id, (documentId) => setDraftIdDocument(passenger.id, documentId));
  return (
    <Card role="group" aria-label={passenger.name}>
      <ListRow
        icon="account-edit-outline"
        title={passenger.name}
        description={describePassenger(passenger)}
        onPress={() => navigation.navigate('PassengerForm', { passengerId: passenger.id })}
        trailing={
          <IconButton
            icon="close"
            color={COLORS.textSecondary}
            label={`Remove ${passenger.name}`}
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {requiresIdDocument(passenger) && (
        <>
          <DashedRule />
          <IdUploadRow ownerName={passenger.name} documentId={passenger.idDocumentId} upload={upload} />
        </>
      )}
      {isRemoving && <RemovePassengerSheet passenger={passenger} onClose={() => setIsRemoving(false)} />}
    </Card>
  );
}
