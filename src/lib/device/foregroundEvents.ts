import { AppState } from 'react-native';
import type { Disposer } from '../worker';

/** Emits when the app returns to the foreground. */
export const foregroundEvents = {
  subscribe(listener: () => void): Disposer {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
