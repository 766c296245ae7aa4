import * as Location from 'expo-location';
import type { DeviceLocation, DevicePosition } from './contracts';
import { toPermissionState } from './permissions';

const MAX_LAST_KNOWN_AGE_MS = 3_600_000;

export function toPosition({ coords, timestamp }: Location.LocationObject): DevicePosition {
  // iOS reports a negative accuracy when it is unknown, and a fractional timestamp.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lon: coords.longitude, accuracyM, at: Math.round(timestamp) };
}

export const deviceLocation: DeviceLocation = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    (await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied',

  async watchPosition(onPosition) {
    // Without a network, the first GPS fix can take minutes.
    const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS });
    if (lastKnown) onPosition(toPosition(lastKnown));

    const startWatching = (mayShowUserSettingsDialog: boolean) =>
      Location.watchPositionAsync(
        {
          accuracy: Location.Accuracy.High,
          timeInterval: 5000,
          distanceInterval: 0,
          mayShowUserSettingsDialog,
        },
        (location) => onPosition(toPosition(location)),
      );
    // Android rejects when the user declines its accuracy dialog, although GPS alone would work.
    const subscription = await startWatching(true).catch(() => startWatching(false));
    return () => subscription.remove();
  },
};
