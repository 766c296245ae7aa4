import { create } from 'zustand';
import { useProfileStore } from '@/core/account';
import { listBookings } from '@/core/booking';
import { sendOperation } from '@/core/server';
import type { Booking } from '@/domain/booking';
import type { Position } from '@/domain/common/fields';
import { MINUTE_MS } from '@/domain/common/time';
import { MAX_PINGS_PER_REQUEST, PING_INTERVAL_MS } from '@/domain/sos';
import { getNow, toServerTime } from '@/lib/device/clockStore';
import { deviceLocation } from '@/lib/device/location';
import { enqueueItem, type OutboxKind } from '@/lib/outbox/outboxStore';
import { createParser } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';

// Position updates do not arrive exactly on the interval.
const PING_TOLERANCE_MS = 15_000;

interface SharingState {
  isEnabledByBooking: Record<string, boolean>;
  lastPingAt: number;
}

export const useSharingStore = createPersistedStore<SharingState>({
  name: 'locationSharing',
  owner: 'account',
  initialState: { isEnabledByBooking: {}, lastPingAt: 0 },
  parse: createParser<SharingState>({ isEnabledByBooking: 'object', lastPingAt: 'number' }),
});

/** The latest position, with `at` in server time, and whether background updates failed to start. */
export const usePositionStore = create<{ position: Position | null; hasSharingFailed: boolean }>(() => ({
  position: null,
  hasSharingFailed: false,
}));

export function storePosition(devicePosition: Position): Position {
  // A time in the future would outrank every later position.
  const position = { ...devicePosition, at: Math.min(toServerTime(devicePosition.at), getNow()) };
  usePositionStore.setState({ position });
  return position;
}

/** Updates `usePositionStore` until the returned function is called. */
export function trackPosition(): () => void {
  // Rejects if location services are off. The position then stays unknown, which the screen shows.
  const subscription = deviceLocation.watchPosition(storePosition).catch(() => null);
  return () => void subscription.then((stopWatching) => stopWatching?.());
}

/** Returns the entered bookings for which location sharing is on. */
export function listSharedBookings(): Booking[] {
  const { isEnabledByBooking } = useSharingStore.getState();
  const { shareLocationDefault } = useProfileStore.getState().preferences;
  return listBookings().filter(
    ({ id, status, ownPassengerId, onTrailIds }) =>
      status === 'entered' &&
      (!ownPassengerId || onTrailIds.includes(ownPassengerId)) &&
      (isEnabledByBooking[id] ?? shareLocationDefault),
  );
}

export const PING_OUTBOX: OutboxKind<{ bookingId: string; position: Position }> = {
  name: 'ping',
  owner: 'account',
  maxBackoffMs: MINUTE_MS,
  maxBatchSize: MAX_PINGS_PER_REQUEST,
  async send(pings) {
    for (const bookingId of new Set(pings.map((ping) => ping.bookingId))) {
      const positions = pings.filter((ping) => ping.bookingId === bookingId).map((ping) => ping.position);
      await sendOperation('recordPings', { bookingId, positions });
    }
  },
};

/** Queues a ping for each shared booking, unless they were queued within PING_INTERVAL_MS. */
export async function queuePingsIfDue(position: Position): Promise<void> {
  const bookings = listSharedBookings();
  const isDue =
    Math.abs(position.at - useSharingStore.getState().lastPingAt) >= PING_INTERVAL_MS - PING_TOLERANCE_MS;
  if (bookings.length === 0 || !isDue) return;
  await useSharingStore.update({ lastPingAt: position.at });
  await Promise.all(
    bookings.map(({ id }) => enqueueItem(PING_OUTBOX, `${id}.${position.at}`, { bookingId: id, position })),
  );
}
