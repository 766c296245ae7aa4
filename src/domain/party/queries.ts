import type { QuerySpec } from '@/domain/common/query';
import type { SavedPassenger, SavedVehicle } from './savedItems';

export const MAX_SAVED_ITEMS = 100;

export function selectSavedPassengers(userId: string): QuerySpec<'passengers', keyof SavedPassenger> {
  return { collection: 'passengers', filters: [['userId', '==', userId]], limit: MAX_SAVED_ITEMS };
}

export function selectSavedVehicles(userId: string): QuerySpec<'vehicles', keyof SavedVehicle> {
  return { collection: 'vehicles', filters: [['userId', '==', userId]], limit: MAX_SAVED_ITEMS };
}
