import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { reconnectFirestore } from '../repositories/documents';
import { useConnectivityStore } from '../stores/connectivityStore';
import { callOperation } from '../stores/operations';
import { refreshPermissions } from '../stores/permissionStore';
import { combineDisposers, startWorker, type Disposer } from './worker';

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
