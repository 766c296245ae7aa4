import { useSessionStore } from '@/core/account/sessionStore';
import { hydrateBookings } from '@/core/booking/bookingStore';
import { useClockStore } from '@/lib/device/clockStore';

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
