import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { useCameraPermissions } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { createRuntime } from '@/app/createRuntime';
import { restoreSession, switchSession, useAuthStore } from '@/core/account/sessionStore';
import { usePaymentProgress } from '@/core/payment/paymentStore';
import { razorpaySheet } from '@/core/payment/razorpaySheet';
import { usePositionStore } from '@/core/sos/locationStore';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { subscribeToAuthUser } from '@/lib/firebase/auth';
import { getStorageAccountId } from '@/lib/storage/persistence';
import { DEV_PUBLIC_KEY } from '../../../dev/constants';
import { NOW } from '../../support/builders';
import { InProcessPushChannel } from '../../support/InProcessPushChannel';
import { operationHandlers, serverState } from './fakeCallables';
import { collections, connection } from './fakeFirestore';
import { createCollections, createOperationHandlers } from './sampleState';

const GRANTED = { granted: true, canAskAgain: true, status: 'granted' };
const SUBSCRIPTION = { remove() {} };

/** Lets pending promises, effects and timers run. */
export function advanceTimers(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function replaceContents(target, contents) {
  for (const key of Object.keys(target)) delete target[key];
  Object.assign(target, contents);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  AppState.currentState = 'active';
  await AsyncStorage.clear();
  replaceContents(collections, createCollections());
  replaceContents(operationHandlers, createOperationHandlers());
  connection.isOnline = true;
  serverState.isUpdateRequired = false;
  jest.mocked(registerTaskAsync).mockResolvedValue();
  jest.mocked(useCameraPermissions).mockReturnValue([GRANTED, jest.fn(), jest.fn()]);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(GRANTED);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(Location.watchPositionAsync).mockResolvedValue(SUBSCRIPTION);
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(GRANTED);
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mockImplementation(async ({ identifier }) => identifier);
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mockReturnValue(SUBSCRIPTION);
});

/** Starts the app from what AsyncStorage holds. With a `role`, it then signs in as that role. */
export async function startRuntime(role: string | null = 'trekker') {
  const pushChannel = new InProcessPushChannel();
  for (const store of [useAuthStore, useConnectivityStore, usePaymentProgress, usePositionStore])
    store.setState(store.getInitialState());
  await restoreSession();
  const runtime = await createRuntime({
    ticketPublicKeys: [DEV_PUBLIC_KEY],
    mapTiles: null,
    paymentSheet: razorpaySheet,
    pushChannel,
  });
  if (role && role !== 'guest')
    await switchSession({
      userId: role === 'trekker' ? 'user-1' : 'staff-1',
      contact: 'asha@example.com',
      role,
    });
  jest.mocked(subscribeToAuthUser).mockImplementation((onChange) => {
    onChange(getStorageAccountId());
    return () => {};
  });
  return { ...runtime, pushChannel };
}

/** Renders the whole app as if it had been opened by a link to `urlPath`. */
export async function renderApp(urlPath: string, role: string | null = 'trekker') {
  const runtime = await startRuntime(role);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`sholapass:/${urlPath}`);
  render(<runtime.MainApp launch={{ ticket: undefined, hasLink: true }} />);
  // The link, the first frame, and the content that is deferred until after it.
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) await advanceTimers();
  return runtime;
}

export function restartApp(urlPath: string) {
  screen.unmount();
  return renderApp(urlPath, null);
}
