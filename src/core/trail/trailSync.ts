import { callOperation, subscribeToDocument } from '@/core/server';
import { MINUTE_MS } from '@/domain/common/time';
import { type Trek, TREK_ID } from '@/domain/trail';
import { getNow } from '@/lib/device/clockStore';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { foregroundEvents } from '@/lib/device/foregroundEvents';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import { useTrailStore } from './trailStore';

function setServerReachable(isServerReachable: boolean): void {
  if (useConnectivityStore.getState().isServerReachable !== isServerReachable)
    useConnectivityStore.setState({ isServerReachable });
}

function storeTrek(trek: Trek | null): void {
  void useTrailStore.update({ trek, updatedAt: getNow() });
  setServerReachable(true);
}

/** An idle listener is indistinguishable from a hanging one, so the age of its data needs a round trip. */
async function confirmConnection(): Promise<void> {
  const isConnected = () => {
    const { hasNetwork, isServerReachable } = useConnectivityStore.getState();
    return hasNetwork && isServerReachable;
  };
  if (!isConnected()) return;
  // The response also sets the offset to the server's clock.
  await callOperation('getServerTime', {});
  if (isConnected()) await useTrailStore.update({ updatedAt: getNow() });
}

export function startTrailSync(): Disposer {
  return combineDisposers([
    subscribeToDocument('treks', TREK_ID, storeTrek, () => setServerReachable(false)),
    subscribeToDocument('weather', TREK_ID, (weather) => useTrailStore.update({ weather })),
    startWorker(confirmConnection, [foregroundEvents, useConnectivityStore], 2 * MINUTE_MS),
  ]);
}
