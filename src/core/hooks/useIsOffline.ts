import { isOffline, useConnectivityStore } from '../stores/connectivityStore';

export function useIsOffline(): boolean {
  return useConnectivityStore(isOffline);
}
