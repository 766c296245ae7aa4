import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { ROUTES } from '@/app/routes';
import { savePreferences } from '@/core/account/profileStore';
import { storeBooking } from '@/core/booking/bookingStore';
import { DAY_MS, getEndOfDay, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { createBooking, markBooking, NOW, TODAY_SLOT } from '../support/builders';
import { listCalls, operationHandlers } from './support/fakeCallables';
import { collections, readQuery, reconnectFirestore } from './support/fakeFirestore';
import { expectNoText, expectText, publishCollections, setOnline, tap } from './support/interactions';
import { advanceTimers, renderApp, startRuntime } from './support/renderApp';
import { ACTIVE_BOOKING, BOOKING, createSosEvent } from './support/sampleState';

const TREK_PATH = `/ticket/${ACTIVE_BOOKING.id}/trek`;

async function sendSos() {
  await tap('Cannot hold the button?');
  await tap('Send SOS');
}

async function moveTo(longitude, timestamp = Date.now()) {
  const [, onLocation] = jest.mocked(Location.watchPositionAsync).mock.lastCall;
  act(() => onLocation({ coords: { latitude: 10.09, longitude, accuracy: 5 }, timestamp }));
  await advanceTimers();
}

function markExit() {
  jest.setSystemTime(Date.now() + HOUR_MS);
  collections.bookings.activeBooking = markBooking({ ...ACTIVE_BOOKING, version: 9 }, 'exit', Date.now());
  return publishCollections();
}

test('"We are safe now" replaces an unsent SOS with its withdrawal', async () => {
  await renderApp(TREK_PATH);
  await setOnline(false);
  await sendSos();
  await tap('We are safe now');
  await tap('Yes, we are safe');
  expectText('SOS withdrawn');
  await setOnline(true);
  expect(listCalls('raiseSos')).toMatchObject([{ safeAt: expect.any(Number) }]);
});

describe('an SOS that leaves hours late', () => {
  async function sendLate() {
    await renderApp(TREK_PATH);
    await moveTo(77.2);
    await setOnline(false);
    await sendSos();
    jest.setSystemTime(NOW + 5 * HOUR_MS);
    await moveTo(77.05);
    await setOnline(true);
  }

  test('keeps its first position', async () => {
    await sendLate();
    expect(listCalls('raiseSos')).toMatchObject([{ firstPosition: { lon: 77.2 }, position: { lon: 77.05 } }]);
  });

  test('tells the trekker with a time-sensitive notification', async () => {
    await sendLate();
    const contents = jest
      .mocked(Notifications.scheduleNotificationAsync)
      .mock.calls.map(([{ content }]) => content);
    expect(contents).toContainEqual(
      expect.objectContaining({
        title: 'Your SOS has now reached the control room',
        interruptionLevel: 'timeSensitive',
      }),
    );
  });
});

test('SOS is offered after an exit until the day ends', async () => {
  await renderApp(TREK_PATH);
  await markExit();
  expectText('Hold 3 seconds');
  jest.setSystemTime(getEndOfDay(NOW));
  await advanceTimers(5000);
  expectText('Welcome back');
});

test('an open SOS stays in view after the day has ended', async () => {
  await renderApp(TREK_PATH);
  await sendSos();
  await markExit();
  jest.setSystemTime(NOW + 3 * DAY_MS);
  await advanceTimers(5000);
  expectText('Help requested');
});

test('an open SOS stops sending positions when the group exits', async () => {
  await renderApp(TREK_PATH);
  await sendSos();
  expectText('This SOS sends your position');
  await markExit();
  await moveTo(77.05);
  expect(listCalls('raiseSos')).toHaveLength(1);
  expectNoText('This SOS sends your position');
});

test('a position that is stamped an hour ahead does not outrank later ones', async () => {
  await renderApp(TREK_PATH);
  await moveTo(77.2, NOW + HOUR_MS);
  await sendSos();
  jest.setSystemTime(NOW + 2 * MINUTE_MS);
  await moveTo(77.19);
  expect(listCalls('raiseSos').at(-1).position.lon).toBe(77.19);
});

test('a slow reply does not undo an acknowledgement', async () => {
  let sendReply;
  operationHandlers.raiseSos = () => new Promise((resolve) => (sendReply = resolve));
  await renderApp(TREK_PATH);
  await sendSos();
  const [request] = listCalls('raiseSos');
  collections.sosEvents.own = createSosEvent(request, { status: 'acknowledged', version: 2 });
  await publishCollections();
  await act(async () => sendReply({ sosEvent: createSosEvent(request) }));
  expectText('Acknowledged');
});

test('a position that the server lacks keeps the warning and the SMS draft', async () => {
  await renderApp(TREK_PATH);
  await sendSos();
  await setOnline(false);
  await moveTo(77.2);
  expectText('The control room does not have your position yet');
  expectText('Send SOS by SMS');
});

test('before the entry arrives, the sharing switch says when it starts', async () => {
  collections.bookings = { booking: createBooking({}, TODAY_SLOT) };
  await renderApp(`/ticket/${BOOKING.id}/trek`);
  expectText("Sharing starts when the gate's record of your entry");
});

test('an account with two groups on the trail shares for both', async () => {
  collections.bookings.second = { ...ACTIVE_BOOKING, id: 'CDEFHJKM' };
  const { reportPosition } = await renderApp('/');
  await act(() => savePreferences({ shareLocationDefault: true }));
  await act(() => reportPosition({ lat: 10.09, lon: 77.2, accuracyM: 5, at: NOW }));
  expect(listCalls('recordPings').map(({ bookingId }) => bookingId)).toEqual([ACTIVE_BOOKING.id, 'CDEFHJKM']);
});

test('the full-screen back swipe is off on the SOS screen', () => {
  expect(ROUTES.ActiveTrek.options.fullScreenGestureEnabled).toBe(false);
});

test('a failing safety channel shows on the SOS tab', async () => {
  collections.channelStatuses = { sms: { id: 'sms', failure: { since: NOW, description: 'timeout' } } };
  await renderApp('/admin/sos', 'admin');
  expectText('SMS is failing');
});

test('an event appears in an open Resolved list when it is resolved', async () => {
  await renderApp('/admin/sos', 'admin');
  await tap('Resolved events');
  collections.sosEvents['sos-1'] = { ...collections.sosEvents['sos-1'], status: 'resolved' };
  await publishCollections();
  expect(screen.getByLabelText('SOS from Asha Nair, resolved')).toBeOnTheScreen();
});

test('two open events have distinct pins', async () => {
  collections.sosEvents['sos-2'] = { ...collections.sosEvents['sos-1'], id: 'sos-2', lon: 77.201 };
  await renderApp('/admin/sos', 'admin');
  expect(screen.getByLabelText(/^Route map:/)).toHaveAccessibleName(/SOS 1: .*SOS 2: /);
});

describe("the map of an SOS's page", () => {
  function openWithLastPing(coordinates) {
    const { bookingId, userId } = collections.sosEvents['sos-1'];
    collections.pings = {
      ping: { id: 'ping', bookingId, userId, name: 'Ravi', accuracyM: 9, at: NOW, ...coordinates },
    };
    return renderApp('/admin/sos/sos-1', 'admin');
  }

  test('has a marker for a last position away from the SOS', async () => {
    await openWithLastPing({ lat: 10.091, lon: 77.201 });
    expect(screen.getByLabelText(/^Route map:/)).toHaveAccessibleName(/Ravi, just now/);
  });

  test("has no second marker at the SOS's own position", async () => {
    const { lat, lon } = collections.sosEvents['sos-1'];
    await openWithLastPing({ lat, lon });
    expect(screen.getByLabelText(/^Route map:/)).not.toHaveAccessibleName(/Ravi/);
  });
});

describe('the background task', () => {
  test('reconnects Firestore before it reads', async () => {
    await (await startRuntime()).refreshData();
    expect(reconnectFirestore.mock.invocationCallOrder[0]).toBeLessThan(
      readQuery.mock.invocationCallOrder[0],
    );
  });

  test('removes the reminders of a cancelled trek', async () => {
    const { refreshData } = await startRuntime();
    await storeBooking(BOOKING);
    collections.bookings.booking = { ...BOOKING, version: 9, status: 'cancelled' };
    await refreshData();
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
