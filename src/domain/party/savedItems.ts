import { AppError } from '@/domain/common/errors';
import { isSamePerson } from './passenger';
import type { Passenger } from './passengerSchema';
import { MAX_SAVED_ITEMS } from './queries';
import { formatRegistration } from './vehicle';
import type { Vehicle } from './vehicleSchema';

export type SavedPassenger = Passenger & { userId: string; saved: true };
export type SavedVehicle = Vehicle & { userId: string };
export type SavedCollection = 'passengers' | 'vehicles';

export interface SavedItemRules<Item> {
  collection: SavedCollection;
  isSame(first: Item, second: Item): boolean;
  getName(item: Item): string;
}

export const SAVED_PASSENGER_RULES: SavedItemRules<Passenger> = {
  collection: 'passengers',
  isSame: isSamePerson,
  getName: (passenger) => passenger.name,
};

export const SAVED_VEHICLE_RULES: SavedItemRules<Vehicle> = {
  collection: 'vehicles',
  isSame: (first, second) => first.regNumber === second.regNumber,
  getName: (vehicle) => formatRegistration(vehicle.regNumber),
};

/**
 * Returns `item` with the ID to save it under: a new item that is already in `savedItems` updates that one.
 * Throws if an edit would make it a duplicate of another item, or if the list is full.
 */
export function resolveSavedItem<Item extends { id: string }>(
  rules: SavedItemRules<Item>,
  savedItems: readonly Item[],
  item: Item,
): Item {
  const isEdit = savedItems.some(({ id }) => id === item.id);
  const duplicate = savedItems.find((saved) => saved.id !== item.id && rules.isSame(saved, item));
  if (duplicate && isEdit) throw new AppError('already_saved', { reason: rules.getName(duplicate) });
  if (!duplicate && !isEdit && savedItems.length >= MAX_SAVED_ITEMS) {
    throw new AppError('invalid_input', {
      reason: `You can save at most ${MAX_SAVED_ITEMS} ${rules.collection}`,
    });
  }
  return { ...item, id: duplicate?.id ?? item.id };
}
