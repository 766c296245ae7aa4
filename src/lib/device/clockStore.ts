import { createParser } from '../parser';
import { createPersistedStore } from '../storage/persistence';

// Smaller differences are network jitter.
const MIN_CORRECTION_MS = 1000;

export const useClockStore = createPersistedStore({
  name: 'clock',
  owner: 'device',
  initialState: { offsetMs: 0 },
  parse: createParser<{ offsetMs: number }>({ offsetMs: 'number' }),
});

export function toServerTime(deviceTime: number): number {
  return deviceTime + useClockStore.getState().offsetMs;
}

export function toDeviceTime(serverTime: number): number {
  return serverTime - useClockStore.getState().offsetMs;
}

/** The server's time, estimated from the last known offset. */
export function getNow(): number {
  return toServerTime(Date.now());
}

export function recordServerTime(serverTime: number): void {
  if (Math.abs(serverTime - getNow()) >= MIN_CORRECTION_MS)
    void useClockStore.update({ offsetMs: serverTime - Date.now() });
}
