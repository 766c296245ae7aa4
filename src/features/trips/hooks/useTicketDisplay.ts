import { useFocusEffect } from '@react-navigation/native';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

const KEEP_AWAKE_TAG = 'ticket';

/** Returns a function that restores the previous brightness. */
async function maximizeBrightness(): Promise<() => Promise<void>> {
  // Android overrides only this activity's brightness. iOS changes the system value, so that is read first.
  const previousBrightness = Platform.OS === 'android' ? null : await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  return previousBrightness === null
    ? Brightness.restoreSystemBrightnessAsync
    : () => Brightness.setBrightnessAsync(previousBrightness);
}

async function keepScreenAwake(): Promise<() => Promise<void>> {
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return () => deactivateKeepAwake(KEEP_AWAKE_TAG);
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Keeps the screen bright and awake while a QR code is shown, where the platform allows it. */
export function useTicketDisplay(isQrVisible: boolean): void {
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  useFocusEffect(
    useCallback(() => {
      if (!isQrVisible || !isAppActive) return undefined;
      const activations = [maximizeBrightness(), keepScreenAwake()].map((activation) =>
        activation.catch(() => null),
      );
      return () =>
        void Promise.allSettled(activations.map((activation) => activation.then((restore) => restore?.())));
    }, [isQrVisible, isAppActive]),
  );
}
