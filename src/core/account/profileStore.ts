import { z } from 'zod';
import { DEFAULT_PREFERENCES, type Preferences, preferencesSchema } from '@/domain/account/user';
import { AppError } from '@/domain/common/errors';
import { MAX_SAVED_ITEMS } from '@/domain/contract/queries';
import { type Passenger, passengerSchema } from '@/domain/party/passenger';
import { type Vehicle, vehicleSchema } from '@/domain/party/vehicle';
import { assertOnline } from '@/lib/device/connectivityStore';
import { deleteDocument, writeDocument } from '@/lib/firebase/documents';
import { createPersistedStore } from '@/lib/storage/persistence';
import { getUserId } from './sessionStore';

const profileStateSchema = z.object({
  preferences: preferencesSchema,
  passengers: z.array(passengerSchema),
  vehicles: z.array(vehicleSchema),
});

export const useProfileStore = createPersistedStore<z.infer<typeof profileStateSchema>>(
  'profile',
  { preferences: DEFAULT_PREFERENCES, passengers: [], vehicles: [] },
  (data) => profileStateSchema.safeParse(data).data,
);

type SavedCollection = 'passengers' | 'vehicles';

function assertCanSave(collection: SavedCollection, id: string): void {
  assertOnline();
  const items = useProfileStore.getState()[collection];
  if (items.length >= MAX_SAVED_ITEMS && !items.some((item) => item.id === id)) {
    throw new AppError('invalid_input', { reason: `You can save at most ${MAX_SAVED_ITEMS} ${collection}` });
  }
}

export async function savePreferences(changes: Partial<Preferences>): Promise<void> {
  assertOnline();
  await writeDocument('users', getUserId(), changes);
}

export async function savePassenger(passenger: Passenger): Promise<void> {
  assertCanSave('passengers', passenger.id);
  await writeDocument('passengers', passenger.id, { ...passenger, userId: getUserId(), saved: true });
}

/** Saving a registration that is already saved updates that vehicle. */
export async function saveVehicle(vehicle: Vehicle): Promise<void> {
  const { id } =
    useProfileStore.getState().vehicles.find(({ regNumber }) => regNumber === vehicle.regNumber) ?? vehicle;
  assertCanSave('vehicles', id);
  await writeDocument('vehicles', id, { ...vehicle, id, userId: getUserId() });
}

export async function deleteSavedItem(collection: SavedCollection, id: string): Promise<void> {
  assertOnline();
  await deleteDocument(collection, id);
}
