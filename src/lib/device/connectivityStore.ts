import { create } from 'zustand';
import { AppError } from '@/domain/common/errors';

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

/** Firestore queues an offline write in memory only, where a restart would lose it. */
export function assertOnline(): void {
  if (isOffline(useConnectivityStore.getState())) throw new AppError('unreachable');
}
