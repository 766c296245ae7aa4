import { writeDocument } from '@/core/server';
import { DEFAULT_PREFERENCES, parsePreferences, type Preferences } from '@/domain/account';
import { MINUTE_MS } from '@/domain/common/time';
import { parsePassenger, parseVehicle, type Passenger, type Vehicle } from '@/domain/party';
import { enqueueItem, listPendingPayloads, type OutboxKind } from '@/lib/outbox/outboxStore';
import { parseItems } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';
import { getUserId } from './sessionStore';

interface ProfileState {
  preferences: Preferences;
  passengers: Passenger[];
  vehicles: Vehicle[];
}

export const useProfileStore = createPersistedStore<ProfileState>({
  name: 'profile',
  owner: 'account',
  initialState: { preferences: DEFAULT_PREFERENCES, passengers: [], vehicles: [] },
  parse: ({ preferences, passengers, vehicles }) => ({
    preferences: parsePreferences(preferences) ?? DEFAULT_PREFERENCES,
    passengers: parseItems(passengers, parsePassenger),
    vehicles: parseItems(vehicles, parseVehicle),
  }),
});

export const PREFERENCES_OUTBOX: OutboxKind<Partial<Preferences>> = {
  name: 'preferences',
  owner: 'account',
  maxBackoffMs: 5 * MINUTE_MS,
  send: ([changes]) => writeDocument('users', getUserId(), changes),
  describe: () => 'A change to your profile',
};

/** Stores the server's preferences, with this phone's unsent changes on top. */
export function storePreferences({
  displayName,
  shareLocationDefault,
  emergencyContact,
  mobileNumber = null,
  mutedCategories,
}: Preferences): void {
  const [unsentChanges] = listPendingPayloads(PREFERENCES_OUTBOX);
  void useProfileStore.update({
    preferences: {
      displayName,
      shareLocationDefault,
      emergencyContact,
      mobileNumber,
      mutedCategories,
      ...unsentChanges,
    },
  });
}

export async function savePreferences(changes: Partial<Preferences>): Promise<void> {
  const [unsentChanges] = listPendingPayloads(PREFERENCES_OUTBOX);
  const saving = enqueueItem(PREFERENCES_OUTBOX, 'all', { ...unsentChanges, ...changes });
  storePreferences(useProfileStore.getState().preferences);
  await saving;
}
