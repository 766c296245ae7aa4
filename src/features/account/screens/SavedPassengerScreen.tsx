import { useState } from 'react';
import type { StackScreenProps } from '@/app/routes';
import { useAction } from '@/lib/hooks/useAction';
import { deleteSavedItem, savePassenger, useProfileStore } from '@/core/account/profileStore';
import { PassengerForm } from '@/features/party/PassengerForm';
import { DeleteSavedItemButton } from '../components/DeleteSavedItemButton';

export function SavedPassengerScreen({ route }: StackScreenProps<'SavedPassenger'>) {
  const savedPassengers = useProfileStore((state) => state.passengers);
  const [passenger] = useState(savedPassengers.find(({ id }) => id === route.params?.passengerId));
  const saving = useAction(savePassenger);
  const deletion = useAction(async () => passenger && deleteSavedItem('passengers', passenger.id));
  return (
    <PassengerForm
      title={passenger ? 'Edit passenger' : 'New passenger'}
      submitLabel="Save passenger"
      initialValues={passenger}
      submission={{ ...saving, isSuccess: saving.isSuccess || deletion.isSuccess }}
    >
      {passenger && <DeleteSavedItemButton itemName={passenger.name} deletion={deletion} />}
    </PassengerForm>
  );
}
