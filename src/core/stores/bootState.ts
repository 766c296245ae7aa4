import { hydrateBookings } from './bookingStore';
import { useClockStore } from './clockStore';
import { useSessionStore } from './sessionStore';

let hydration: Promise<void> | undefined;

async function readBootState(): Promise<void> {
  await Promise.all([useSessionStore.hydrate(), useClockStore.hydrate()]);
  await hydrateBookings(useSessionStore.getState().session?.userId);
}

/** Reads, once, the state that is needed to draw a stored ticket. */
export function hydrateBootState(): Promise<void> {
  hydration ??= readBootState();
  return hydration;
}
