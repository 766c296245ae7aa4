import { create } from 'zustand';

interface ConnectivityState {
  hasNetwork: boolean;
  /** Whether Firestore has a working connection. Null until the first attempt ends. */
  isServerReachable: boolean | null;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerReachable: null,
}));

export function isOffline({ hasNetwork, isServerReachable }: ConnectivityState): boolean {
  return !hasNetwork || isServerReachable === false;
}
