import { useProfileStore } from '@/core/account';
import { useBookingStore } from '@/core/booking';
import { subscribeToQuery } from '@/core/server';
import { DAY_MS } from '@/domain/common/time';
import { selectOwnSosEvents } from '@/domain/sos';
import { backgroundTasks } from '@/lib/device/backgroundTasks';
import { getNow } from '@/lib/device/clockStore';
import type { DevicePosition } from '@/lib/device/contracts';
import { foregroundEvents } from '@/lib/device/foregroundEvents';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { type Disposer, startWorker } from '@/lib/worker';
import {
  listSharedBookings,
  queuePingsIfDue,
  storePosition,
  usePositionStore,
  useSharingStore,
} from './locationStore';
import {
  hasUnsentSos,
  listSosSendingPositions,
  refineSosPositions,
  storeSosEvent,
  useSosStore,
} from './sosStore';

export function startSosSync(userId: string): Disposer {
  const unresolvedTimes = Object.values(useSosStore.getState().sosByBooking)
    .filter(({ status }) => status !== 'resolved')
    .map(({ request }) => request.requestedAt - DAY_MS);
  const requestedFrom = Math.min(getNow() - 7 * DAY_MS, ...unresolvedTimes);
  return subscribeToQuery(selectOwnSosEvents(userId, requestedFrom), (events) =>
    events.forEach(storeSosEvent),
  );
}

/** Position updates keep the app running in the background, so an unsent SOS needs them for its retries. */
function needsPositionUpdates(): boolean {
  return listSharedBookings().length > 0 || listSosSendingPositions().length > 0 || hasUnsentSos();
}

/** Queues a background position update for whatever needs it. */
export async function queuePosition(devicePosition: DevicePosition): Promise<void> {
  if (!needsPositionUpdates()) return backgroundTasks.stopPositionUpdates();
  const position = storePosition(devicePosition);

  refineSosPositions(position);
  await queuePingsIfDue(position);
}

export function startSosRefinement(): Disposer {
  return usePositionStore.subscribe(({ position }) => position && refineSosPositions(position));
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
