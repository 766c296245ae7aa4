import { backgroundTasks } from '../device/backgroundTasks';
import { SECOND_MS } from '../models/time';
import { useBookingStore } from '../stores/bookingStore';
import { useConnectivityStore } from '../stores/connectivityStore';
import { findSharedBooking, usePositionStore, useSharingStore } from '../stores/locationStore';
import { usePermissionStore } from '../stores/permissionStore';
import { useProfileStore } from '../stores/profileStore';
import { refineSosPositions, sendQueuedSos, useSosStore } from '../stores/sosStore';
import { foregroundEvents } from './deviceSync';
import { combineStops, startWorker, type Stop } from './worker';

const SOS_RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** Retries regardless of the network flag, which can be wrong in either direction. */
export function startSosSync(): Stop {
  return combineStops([
    startWorker(sendQueuedSos, [useSosStore, useConnectivityStore], SOS_RETRY_INTERVAL_MS),
    usePositionStore.subscribe(({ position }) => position && refineSosPositions(position)),
  ]);
}

export function startLocationSharing(): Stop {
  // Undefined at launch, because updates from the previous run may still be registered.
  let isSharing: boolean | undefined;

  async function applySharingState(): Promise<void> {
    const permission = usePermissionStore.getState().location;
    const shouldShare = permission === 'granted' && findSharedBooking() !== undefined;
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
    useProfileStore,
    usePermissionStore,
    foregroundEvents,
  ]);
}
