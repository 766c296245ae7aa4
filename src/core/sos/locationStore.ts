import { z } from 'zod';
import { create } from 'zustand';
import { useProfileStore } from '@/core/account/profileStore';
import { listBookings } from '@/core/booking/bookingStore';
import type { Booking } from '@/domain/booking/booking';
import { hasErrorCode } from '@/domain/common/errors';
import { PING_INTERVAL_MS, type Position } from '@/domain/sos/sos';
import { backgroundTasks } from '@/lib/device/backgroundTasks';
import { toServerTime } from '@/lib/device/clockStore';
import { deviceLocation } from '@/lib/device/location';
import { writeDocument } from '@/lib/firebase/documents';
import { createPersistedStore } from '@/lib/storage/persistence';

// Position updates do not arrive exactly on the interval.
const PING_TOLERANCE_MS = 15_000;

const sharingStateSchema = z.object({
  isEnabledByBooking: z.record(z.string(), z.boolean()),
  lastPingAt: z.number(),
});

export const useSharingStore = createPersistedStore<z.infer<typeof sharingStateSchema>>(
  'locationSharing',
  { isEnabledByBooking: {}, lastPingAt: 0 },
  (data) => sharingStateSchema.safeParse(data).data,
);

/** The latest position, with `at` in server time, and whether background updates failed to start. */
export const usePositionStore = create<{ position: Position | null; hasSharingFailed: boolean }>(() => ({
  position: null,
  hasSharingFailed: false,
}));

export function storePosition(devicePosition: Position): Position {
  const position = { ...devicePosition, at: toServerTime(devicePosition.at) };
  usePositionStore.setState({ position });
  return position;
}

/** Updates `usePositionStore` until the returned function is called. */
export function trackPosition(): () => void {
  // Rejects if location services are off. The position then stays unknown, which the screen shows.
  const subscription = deviceLocation.watchPosition(storePosition).catch(() => null);
  return () => void subscription.then((stopWatching) => stopWatching?.());
}

/** Returns the entered booking for which location sharing is on. */
export function findSharedBooking(): Booking | undefined {
  const { isEnabledByBooking } = useSharingStore.getState();
  const { shareLocationDefault } = useProfileStore.getState().preferences;
  return listBookings().find(
    ({ id, status }) => status === 'entered' && (isEnabledByBooking[id] ?? shareLocationDefault),
  );
}

/** Sends a ping for `booking` unless one was sent within PING_INTERVAL_MS. */
export async function sendPingIfDue(booking: Booking, position: Position): Promise<void> {
  if (Math.abs(position.at - useSharingStore.getState().lastPingAt) < PING_INTERVAL_MS - PING_TOLERANCE_MS)
    return;

  await useSharingStore.update({ lastPingAt: position.at });
  const id = `${booking.id}.${position.at}`;
  try {
    await writeDocument('pings', id, { ...position, id, bookingId: booking.id, userId: booking.userId });
  } catch (error) {
    // The rules refuse a ping after exit. After a timeout, Firestore still sends it when signal returns.
    if (hasErrorCode(error, 'forbidden')) await backgroundTasks.stopPositionUpdates();
  }
}
