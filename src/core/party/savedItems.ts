import { useProfileStore } from '@/core/account';
import { sendOperation } from '@/core/server';
import { MINUTE_MS } from '@/domain/common/time';
import {
  formatRegistration,
  type Passenger,
  resolveSavedItem,
  SAVED_PASSENGER_RULES,
  SAVED_VEHICLE_RULES,
  type SavedCollection,
  type SavedItemRules,
  type Vehicle,
} from '@/domain/party';
import {
  enqueueItem,
  listPendingPayloads,
  type OutboxKind,
  usePendingPayloads,
} from '@/lib/outbox/outboxStore';

type SavedItemChange =
  | { collection: 'passengers'; id: string; item: Passenger | null }
  | { collection: 'vehicles'; id: string; item: Vehicle | null };

/** A null `item` is a deletion. */
export const SAVED_ITEM_OUTBOX: OutboxKind<SavedItemChange> = {
  name: 'savedItem',
  owner: 'account',
  maxBackoffMs: 5 * MINUTE_MS,
  send([{ collection, id, item }]) {
    if (!item) return sendOperation('deleteSavedItem', { collection, id });
    return 'regNumber' in item
      ? sendOperation('saveVehicle', { vehicle: item })
      : sendOperation('savePassenger', { passenger: item });
  },
  describe({ item }) {
    if (!item) return 'A removal from your profile';
    return 'regNumber' in item
      ? `The vehicle ${formatRegistration(item.regNumber)}`
      : `The passenger ${item.name}`;
  },
};

/** Applies unsent `changes` to the server's list. */
function applyChanges<Item extends { id: string }>(
  rules: SavedItemRules<Item>,
  items: readonly Item[],
  changes: readonly SavedItemChange[],
): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const { id, item } of changes.filter(({ collection }) => collection === rules.collection)) {
    if (item) itemsById.set(id, item as unknown as Item);
    else itemsById.delete(id);
  }
  return [...itemsById.values()].sort((first, second) =>
    rules.getName(first) < rules.getName(second) ? -1 : 1,
  );
}

export function listSavedPassengers(): Passenger[] {
  return applyChanges(
    SAVED_PASSENGER_RULES,
    useProfileStore.getState().passengers,
    listPendingPayloads(SAVED_ITEM_OUTBOX),
  );
}

function listSavedVehicles(): Vehicle[] {
  return applyChanges(
    SAVED_VEHICLE_RULES,
    useProfileStore.getState().vehicles,
    listPendingPayloads(SAVED_ITEM_OUTBOX),
  );
}

export function useSavedItems(): { passengers: Passenger[]; vehicles: Vehicle[] } {
  const { passengers, vehicles } = useProfileStore();
  const changes = usePendingPayloads(SAVED_ITEM_OUTBOX);
  return {
    passengers: applyChanges(SAVED_PASSENGER_RULES, passengers, changes),
    vehicles: applyChanges(SAVED_VEHICLE_RULES, vehicles, changes),
  };
}

async function queueChange(change: SavedItemChange): Promise<void> {
  await enqueueItem(SAVED_ITEM_OUTBOX, `${change.collection}/${change.id}`, change);
}

export async function savePassenger(passenger: Passenger): Promise<void> {
  const item = resolveSavedItem(SAVED_PASSENGER_RULES, listSavedPassengers(), passenger);
  await queueChange({ collection: 'passengers', id: item.id, item });
}

export async function saveVehicle(vehicle: Vehicle): Promise<void> {
  const item = resolveSavedItem(SAVED_VEHICLE_RULES, listSavedVehicles(), vehicle);
  await queueChange({ collection: 'vehicles', id: item.id, item });
}

export function deleteSavedItem(collection: SavedCollection, id: string): Promise<void> {
  return queueChange({ collection, id, item: null });
}
