import { create } from 'zustand';
import { deviceNotifications } from '@/core/alert/deviceNotifications';
import type { PermissionState } from './contracts';
import { deviceLocation } from './location';

const SOURCES = { notifications: deviceNotifications, location: deviceLocation };
type PermissionName = keyof typeof SOURCES;

/** A value is null until it has been read from the system. */
export const usePermissionStore = create<Record<PermissionName, PermissionState | null>>(() => ({
  notifications: null,
  location: null,
}));

export async function refreshPermissions(): Promise<void> {
  const [notifications, location] = await Promise.all([
    deviceNotifications.getPermission(),
    deviceLocation.getPermission(),
  ]);
  usePermissionStore.setState({ notifications, location });
}

export async function requestPermission(name: PermissionName): Promise<boolean> {
  if (usePermissionStore.getState()[name] === 'granted') return true;
  const state = await SOURCES[name].requestPermission();
  usePermissionStore.setState({ [name]: state });
  return state === 'granted';
}
