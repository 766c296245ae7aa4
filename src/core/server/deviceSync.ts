import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { refreshPermissions } from '@/lib/device/permissionStore';
import { reconnectFirestore } from '@/lib/firebase/documents';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import { callOperation } from './operations';

/** Emits when the app returns to the foreground. */
export const foregroundEvents = {
  subscribe(listener: () => void): Disposer {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};

function handleNetworkState({ isConnected }: NetworkState): void {
  const hasNetwork = isConnected !== false;
  if (hasNetwork === useConnectivityStore.getState().hasNetwork) return;
  useConnectivityStore.setState({ hasNetwork });
  if (hasNetwork) void reconnectFirestore();
}

async function synchronizeClock(): Promise<void> {
  const { hasNetwork, isServerReachable } = useConnectivityStore.getState();
  if (hasNetwork && isServerReachable) await callOperation('getServerTime', {});
}

/** Tracks the network, the permissions and the offset to the server's clock. */
export function startDeviceSync(): Disposer {
  void getNetworkStateAsync().then(handleNetworkState);
  const networkSubscription = addNetworkStateListener(handleNetworkState);
  return combineDisposers([
    () => networkSubscription.remove(),
    startWorker(refreshPermissions, [foregroundEvents]),
    startWorker(synchronizeClock, [foregroundEvents, useConnectivityStore]),
  ]);
}
