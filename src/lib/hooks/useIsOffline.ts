import { isOffline, useConnectivityStore } from '../device/connectivityStore';

export function useIsOffline(): boolean {
  return useConnectivityStore(isOffline);
}
