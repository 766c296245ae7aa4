import { useState } from 'react';
import type { RouteProps } from '@/components/RouteProps';
import { deleteSavedItem, savePassenger, useSavedItems } from '@/core/party';
import { PassengerForm } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';
import { DeleteSavedItemButton } from '../components/DeleteSavedItemButton';

export function SavedPassengerScreen({ route }: RouteProps<{ passengerId: string } | undefined>) {
  const savedPassengers = useSavedItems().passengers;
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
