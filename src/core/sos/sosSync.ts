import { useProfileStore } from '@/core/account/profileStore';
import { useBookingStore } from '@/core/booking/bookingStore';
import { foregroundEvents } from '@/core/server/deviceSync';
import { SECOND_MS } from '@/domain/common/time';
import type { Position } from '@/domain/sos/sos';
import { backgroundTasks } from '@/lib/device/backgroundTasks';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { usePermissionStore } from '@/lib/device/permissionStore';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import {
  findSharedBooking,
  sendPingIfDue,
  storePosition,
  usePositionStore,
  useSharingStore,
} from './locationStore';
import { hasUnsentSos, refineSosPositions, sendQueuedSos, useSosStore } from './sosStore';

const SOS_RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** Retries regardless of the network flag, which can be wrong in either direction. */
export function startSosSync(): Disposer {
  return combineDisposers([
    startWorker(sendQueuedSos, [useSosStore, useConnectivityStore], SOS_RETRY_INTERVAL_MS),
    usePositionStore.subscribe(({ position }) => position && refineSosPositions(position)),
  ]);
}

/** Position updates keep the app running in the background, so an unsent SOS needs them for its retries. */
function needsPositionUpdates(): boolean {
  return findSharedBooking() !== undefined || hasUnsentSos();
}

/** The background task for a position update. */
export async function reportPosition(devicePosition: Position): Promise<void> {
  if (!needsPositionUpdates()) return backgroundTasks.stopPositionUpdates();
  const position = storePosition(devicePosition);
  const booking = findSharedBooking();
  refineSosPositions(position);
  await Promise.allSettled([sendQueuedSos(), booking && sendPingIfDue(booking, position)]);
}

export function startLocationSharing(): Disposer {
  // Undefined at launch, because updates from the previous run may still be registered.
  let isSharing: boolean | undefined;

  async function applySharingState(): Promise<void> {
    const permission = usePermissionStore.getState().location;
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
    usePermissionStore,
    foregroundEvents,
  ]);
}
