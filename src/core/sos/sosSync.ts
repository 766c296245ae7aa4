import { useProfileStore } from '@/core/account';
import { useBookingStore } from '@/core/booking';
import { backgroundTasks } from '@/lib/device/backgroundTasks';
import type { DevicePosition } from '@/lib/device/contracts';
import { foregroundEvents } from '@/lib/device/foregroundEvents';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { type Disposer, startWorker } from '@/lib/worker';
import {
  findSharedBooking,
  queuePingIfDue,
  storePosition,
  usePositionStore,
  useSharingStore,
} from './locationStore';
import { hasUnsentSos, refineSosPositions, useSosStore } from './sosStore';

export function startSosSync(): Disposer {
  return usePositionStore.subscribe(({ position }) => position && refineSosPositions(position));
}

/** Position updates keep the app running in the background, so an unsent SOS needs them for its retries. */
function needsPositionUpdates(): boolean {
  return findSharedBooking() !== undefined || hasUnsentSos();
}

/** Queues a background position update for whatever needs it. */
export async function queuePosition(devicePosition: DevicePosition): Promise<void> {
  if (!needsPositionUpdates()) return backgroundTasks.stopPositionUpdates();
  const position = storePosition(devicePosition);
  const booking = findSharedBooking();
  refineSosPositions(position);
  if (booking) await queuePingIfDue(booking, position);
}

export function startLocationSharing(): Disposer {
  // Undefined at launch, because updates from the previous run may still be registered.
  let isSharing: boolean | undefined;

  async function applySharingState(): Promise<void> {
    const permission = useLocationPermission.getState();
    const shouldShare = permission === 'granted' && needsPositionUpdates();
    if (permission === null || shouldShare === isSharing) return;
    try {
      await (shouldShare ? backgroundTasks.startPositionUpdates() : backgroundTasks.stopPositionUpdates());
      isSharing = shouldShare;
    } finally {
      usePositionStore.setState({ hasSharingFailed: shouldShare && !isSharing });
    }
  }
  // Android starts a foreground service only while the app is visible, so a failed start is retried then.
  return startWorker(applySharingState, [
    useBookingStore,
    useSharingStore,
    useSosStore,
    useProfileStore,
    useLocationPermission,
    foregroundEvents,
  ]);
}
