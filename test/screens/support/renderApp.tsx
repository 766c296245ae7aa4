import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { useCameraPermissions } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { createRuntime } from '@/app/createRuntime';
import { razorpaySheet } from '@/core/payment/razorpaySheet';
import { toRosterEntry } from '@/domain/gate/roster';
import { subscribeToAuthUser } from '@/lib/firebase/auth';
import { invokeCallable } from '@/lib/firebase/callables';
import { switchSession } from '@/core/flows/accountActions';
import { DEV_PUBLIC_KEY } from '../../../dev/constants';
import { NEGATIVE_ANSWERS } from '../../../dev/sample/party';
import { SAMPLE_PATTERN, SAMPLE_TREK } from '../../../dev/sample/trek';
import { createBooking, createNotice, FORM, FUTURE_SLOT, NOW, TODAY_SLOT } from '../../support/builders';
import { InProcessPushChannel } from '../../support/InProcessPushChannel';
import { collections } from './fakeDocuments';

export const BOOKING = createBooking({ declarationIds: ['declaration-1'] });
export const ACTIVE_BOOKING = createBooking(
  { id: 'ACDEFHJK', status: 'entered', enteredAt: NOW },
  TODAY_SLOT,
);
export const NOTICE = createNotice({
  type: 'wildlife',
  notifiedAt: NOW - 1,
  sighting: { species: 'gaur', seenAt: NOW, locationName: 'Summit', coordinates: { lat: 10.09, lon: 77.2 } },
});
const GRANTED = { granted: true, canAskAgain: true, status: 'granted' };
const SUBSCRIPTION = { remove() {} };

function createCollections() {
  const declaration = {
    id: 'declaration-1',
    bookingId: BOOKING.id,
    userId: 'user-1',
    passengerId: 'passenger-0',
    passengerName: 'Asha Nair',
    revision: 1,
    answers: NEGATIVE_ANSWERS,
    rescuerNote: '',
    signer: { name: 'Asha Nair' },
    acceptedAt: NOW,
    erasedAt: null,
  };
  const sosEvent = {
    ...ACTIVE_BOOKING,
    id: 'sos-1',
    userId: 'other',
    bookingId: 'ACDEFHJK',
    status: 'open',
    lat: 10.09,
    lon: 77.2,
    accuracyM: 9,
    locatedAt: NOW,
    requestedAt: NOW,
  };
  return {
    treks: { main: SAMPLE_TREK },
    schedules: { main: { pattern: SAMPLE_PATTERN, closuresByDate: {} } },
    slots: { today: TODAY_SLOT, future: FUTURE_SLOT },
    bookings: { booking: BOOKING, activeBooking: ACTIVE_BOOKING },
    roster: { entry: toRosterEntry(ACTIVE_BOOKING) },
    notices: { notice: NOTICE },
    alerts: {
      alert: {
        id: 'a',
        userId: 'user-1',
        category: 'booking',
        title: 'Booking confirmed',
        subject: { kind: 'booking' },
        createdAt: NOW - 1,
      },
    },
    declarationForms: { 1: FORM, current: FORM },
    declarations: { declaration },
    sosEvents: { 'sos-1': sosEvent },
    users: { gate: { id: 'gate', role: 'gate', email: 'gate@example.com' } },
    auditLog: { entry: { id: 'entry', action: 'notice_published', createdAt: NOW } },
  };
}

/** Lets pending promises, effects and timers run. */
export function advanceTimers(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  AppState.currentState = 'active';
  await AsyncStorage.clear();
  Object.assign(collections, createCollections());
  jest.mocked(invokeCallable).mockImplementation(async () => ({
    output: { status: 'open', bookingCount: 1, unacknowledged: [] },
    serverTime: Date.now(),
  }));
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

export async function startRuntime(role = 'trekker') {
  const pushChannel = new InProcessPushChannel();
  const session =
    role === 'guest'
      ? null
      : { userId: role === 'trekker' ? 'user-1' : 'staff-1', contact: 'asha@example.com', role };
  jest.mocked(subscribeToAuthUser).mockImplementation((onChange) => {
    onChange(session?.userId ?? null);
    return () => {};
  });
  const runtime = await createRuntime({
    functionsUrl: '',
    ticketPublicKeys: [DEV_PUBLIC_KEY],
    mapTiles: null,
    paymentSheet: razorpaySheet,
    pushChannel,
  });
  await switchSession(null);
  await switchSession(session);
  return { ...runtime, pushChannel };
}

/** Renders the whole app as if it had been opened by a link to `urlPath`. */
export async function renderApp(urlPath: string, role = 'trekker') {
  const runtime = await startRuntime(role);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`sholapass:/${urlPath}`);
  render(<runtime.MainApp launch={{ ticket: undefined }} />);
  await advanceTimers();
  await advanceTimers();
  return runtime;
}
