import { AppError } from '@/domain/common/errors';
import {
  type Passenger,
  resolveSavedItem,
  SAVED_PASSENGER_RULES,
  SAVED_VEHICLE_RULES,
  type SavedItemRules,
  selectSavedPassengers,
  selectSavedVehicles,
  type Vehicle,
} from '@/domain/party';
import { getActiveUser, getUserLockId } from '../account';
import { acquireLock } from '../database/locks';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';

/** Returns `item` under the ID to store it with, after checking it against the user's other items. */
async function prepareSavedItem<Item extends { id: string }>(
  unit: UnitOfWork,
  userId: string,
  rules: SavedItemRules<Item>,
  listSavedItems: () => Promise<Item[]>,
  item: Item,
): Promise<Item> {
  await getActiveUser(unit, userId);
  await acquireLock(unit, getUserLockId(userId));
  const [savedItems, existing] = await Promise.all([listSavedItems(), unit.find(rules.collection, item.id)]);
  if (existing && existing.userId !== userId) throw new AppError('forbidden');
  return resolveSavedItem(rules, savedItems, item);
}

export const savePassenger: Handler<'savePassenger'> = ({ database }, input, { userId }) =>
  database.runAtomic(async (unit) => {
    const listSavedItems = () => unit.list(selectSavedPassengers(userId));
    const passenger = await prepareSavedItem<Passenger>(
      unit,
      userId,
      SAVED_PASSENGER_RULES,
      listSavedItems,
      input.passenger,
    );
    unit.set('passengers', passenger.id, { ...passenger, userId, saved: true });
  });

export const saveVehicle: Handler<'saveVehicle'> = ({ database }, input, { userId }) =>
  database.runAtomic(async (unit) => {
    const listSavedItems = () => unit.list(selectSavedVehicles(userId));
    const vehicle = await prepareSavedItem<Vehicle>(
      unit,
      userId,
      SAVED_VEHICLE_RULES,
      listSavedItems,
      input.vehicle,
    );
    unit.set('vehicles', vehicle.id, { ...vehicle, userId });
  });

export const deleteSavedItem: Handler<'deleteSavedItem'> = ({ database }, { collection, id }, { userId }) =>
  database.runAtomic(async (unit) => {
    const item = await unit.find(collection, id);
    if (item?.userId === userId) unit.delete(collection, id);
  });
