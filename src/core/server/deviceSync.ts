import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { backgroundTasks } from '@/lib/device/backgroundTasks';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { foregroundEvents } from '@/lib/device/foregroundEvents';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { reconnectFirestore } from '@/lib/firebase/firestore';
import { runDetached } from '@/lib/logger';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';

function handleNetworkState({ isConnected }: NetworkState): void {
  const hasNetwork = isConnected !== false;
  if (hasNetwork === useConnectivityStore.getState().hasNetwork) return;
  useConnectivityStore.setState({ hasNetwork });
  if (hasNetwork) runDetached('reconnection_failed', reconnectFirestore());
}

/** Tracks the network and the location permission, and registers the background refresh. */
export function startDeviceSync(): Disposer {
  void getNetworkStateAsync().then(handleNetworkState);
  const networkSubscription = addNetworkStateListener(handleNetworkState);
  return combineDisposers([
    () => networkSubscription.remove(),
    startWorker(useLocationPermission.refresh, [foregroundEvents]),
    startWorker(backgroundTasks.scheduleRefresh, []),
  ]);
}
