import { create } from 'zustand';
import type { PermissionState } from './contracts';
import { deviceLocation } from './location';

interface PermissionSource {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

/** The state is null until `refresh` has read it. `getSource` keeps the native module from loading earlier. */
export function createPermissionStore(getSource: () => PermissionSource) {
  const useStore = create<PermissionState | null>(() => null);
  return Object.assign(useStore, {
    async refresh(): Promise<void> {
      useStore.setState(await getSource().getPermission(), true);
    },
    /** Resolves with whether the permission is granted. */
    async request(): Promise<boolean> {
      if (useStore.getState() !== 'granted') useStore.setState(await getSource().requestPermission(), true);
      return useStore.getState() === 'granted';
    },
  });
}

export const useLocationPermission = createPermissionStore(() => deviceLocation);
