import type { DeviceLocation, DevicePosition } from './contracts';

export function toPosition({ coords, timestamp }: GeolocationPosition): DevicePosition {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    at: Math.round(timestamp),
  };
}

export const deviceLocation: DeviceLocation = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  // Browsers prompt on the first position request. The timeout starts once the user has answered.
  requestPermission: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        { timeout: 1000, maximumAge: Infinity },
      );
    }),

  async watchPosition(onPosition) {
    const watchId = navigator.geolocation.watchPosition(
      (position) => onPosition(toPosition(position)),
      null,
      {
        enableHighAccuracy: true,
      },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
