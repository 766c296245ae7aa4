import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormScreen } from '@/components/FormScreen';
import type { RouteProps } from '@/components/RouteProps';
import { useProfileStore } from '@/core/account';
import { deleteSavedItem, saveVehicle } from '@/core/party';
import { formatRegistration, type Vehicle, vehicleSchema } from '@/domain/party';
import { VehicleFields } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';
import { DeleteSavedItemButton } from '../components/DeleteSavedItemButton';

export function SavedVehicleScreen({ route }: RouteProps<{ vehicleId: string } | undefined>) {
  const savedVehicle = useProfileStore((state) =>
    state.vehicles.find(({ id }) => id === route.params?.vehicleId),
  );
  const [initialVehicle] = useState<Vehicle>(
    () => savedVehicle ?? { id: randomUUID(), regNumber: '', type: 'car' },
  );
  const [vehicle, setVehicle] = useState(initialVehicle);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useAction(saveVehicle);
  const deletion = useAction(() => deleteSavedItem('vehicles', vehicle.id));
  const isExisting = initialVehicle.regNumber !== '';

  function submitForm(): void {
    setIsSubmitted(true);
    const result = vehicleSchema.safeParse(vehicle);
    if (result.success) saving.run(result.data);
  }

  return (
    <FormScreen
      title={isExisting ? 'Edit vehicle' : 'New vehicle'}
      submitLabel="Save vehicle"
      onSubmit={submitForm}
      isDirty={vehicle !== initialVehicle}
      status={{ ...saving, isSuccess: saving.isSuccess || deletion.isSuccess }}
    >
      <VehicleFields
        value={vehicle}
        onChange={(fields) => setVehicle({ ...vehicle, ...fields })}
        shouldShowError={isSubmitted}
      />
      {isExisting && (
        <DeleteSavedItemButton itemName={formatRegistration(initialVehicle.regNumber)} deletion={deletion} />
      )}
    </FormScreen>
  );
}
