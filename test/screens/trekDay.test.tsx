import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { isTaskRegisteredAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import { storeBooking } from '@/core/booking/bookingStore';
import { signOut } from '@/core/flows/signOut';
import { GATE_MARK_OUTBOX } from '@/core/gate/gateStore';
import { upsertRosterEntries } from '@/core/gate/rosterStore';
import { raiseSos } from '@/core/sos/sosStore';
import { getEndOfDay, MINUTE_MS } from '@/domain/common/time';
import { toRosterEntry } from '@/domain/gate/roster';
import { openSmsDraft } from '@/lib/device/links';
import { enqueueItem } from '@/lib/outbox/outboxStore';
import { createBooking, createMark, NOW, TODAY_SLOT } from '../support/builders';
import { listCalls } from './support/fakeCallables';
import { collections } from './support/fakeFirestore';
import { expectText, fillField, setOnline, tap } from './support/interactions';
import { advanceTimers, renderApp, startRuntime } from './support/renderApp';
import { ACTIVE_BOOKING } from './support/sampleState';

const TREK_PATH = `/ticket/${ACTIVE_BOOKING.id}/trek`;
const SOS_LABEL = 'SOS. Hold for 3 seconds';

describe('SOS', () => {
  test.each([
    [2900, 0],
    [3000, 1],
  ])('a hold of %i ms sends %i requests', async (durationMs, expected) => {
    await renderApp(TREK_PATH);
    const button = screen.getByLabelText(SOS_LABEL);
    fireEvent(button, 'pressIn');
    await advanceTimers(durationMs);
    fireEvent(button, 'pressOut');
    await advanceTimers(1000);
    expect(listCalls('raiseSos')).toHaveLength(expected);
  });

  test('a screen reader can send it without holding', async () => {
    await renderApp(TREK_PATH);
    fireEvent(screen.getByLabelText(SOS_LABEL), 'accessibilityAction');
    fireEvent.press(screen.getByLabelText('Send SOS'));
    await advanceTimers();
    expect(screen.getByText('Help requested')).toBeOnTheScreen();
  });

  test('a background position update sends a queued SOS while no screen is mounted', async () => {
    const { reportPosition } = await startRuntime();
    await raiseSos(ACTIVE_BOOKING.id);
    const position = { lat: 10.09, lon: 77.2, accuracyM: 5, at: NOW + 20 * MINUTE_MS };
    await reportPosition(position);
    expect(listCalls('raiseSos')).toMatchObject([{ position: { lat: 10.09 } }]);
  });

  test.each([
    [999, 0],
    [1000, 1],
  ])('a position accurate to %i m shows %i warnings', async (accuracy, expected) => {
    await renderApp(TREK_PATH);
    const [, onLocation] = jest.mocked(Location.watchPositionAsync).mock.lastCall;
    act(() => onLocation({ coords: { latitude: 10.09, longitude: 77.2, accuracy }, timestamp: NOW }));
    expect(screen.queryAllByText('Your position is only approximate')).toHaveLength(expected);
  });

  test('is shown to the gate on the On trail list', async () => {
    collections.roster = { entry: toRosterEntry({ ...ACTIVE_BOOKING, openSosIds: ['sos-1'] }) };
    await renderApp('/gate/on-trail', 'gate');
    expect(screen.getByText('This group has sent an SOS.')).toBeOnTheScreen();
  });

  test("shows the administrator the group's exit", async () => {
    collections.roster[ACTIVE_BOOKING.id] = toRosterEntry({
      ...ACTIVE_BOOKING,
      status: 'exited',
      exitedAt: NOW,
    });
    await renderApp('/admin/sos/sos-1', 'admin');
    expect(screen.getByText('The gate marked their exit on 10 Jan, 5:00 AM.')).toBeOnTheScreen();
  });

  test('that is unsent is shown on the Ticket', async () => {
    await renderApp(`/ticket/${ACTIVE_BOOKING.id}`);
    await setOnline(false);
    await act(() => raiseSos(ACTIVE_BOOKING.id));
    expect(screen.getByText('Your SOS has not reached the control room.')).toBeOnTheScreen();
  });

  test("the SMS draft uses the platform's separator", async () => {
    await openSmsDraft('+919000000000', 'Help & water');
    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        android: 'sms:+919000000000?body=Help%20%26%20water',
        ios: 'sms:+919000000000&body=Help%20%26%20water',
      }),
    );
  });
});

describe('location sharing', () => {
  const toggleSharing = async () => fireEvent.press(screen.getByLabelText('Share my location'));

  async function startSharing() {
    const runtime = await renderApp(TREK_PATH);
    await act(toggleSharing);
    await advanceTimers();
    return runtime;
  }

  test('does not start while the toggle is off', async () => {
    await renderApp(TREK_PATH);
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('starts background updates with a foreground service', async () => {
    await startSharing();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      'share-position',
      expect.objectContaining({ foregroundService: expect.any(Object) }),
    );
  });

  test('reports that it could not start while location services are off', async () => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);
    await startSharing();
    expect(screen.getByText(/Sharing could not start/)).toBeOnTheScreen();
  });

  test('sends one ping every five minutes', async () => {
    const { reportPosition } = await startSharing();
    for (let minute = 0; minute <= 11; minute++) {
      jest.setSystemTime(NOW + minute * MINUTE_MS);
      await act(() => reportPosition({ lat: 10.09, lon: 77.2, accuracyM: 5, at: Date.now() }));
    }
    expect(listCalls('recordPings').map(({ positions }) => (positions[0].at - NOW) / MINUTE_MS)).toEqual([
      0, 5, 10,
    ]);
  });

  test.each([
    ['toggle-off', toggleSharing],
    ['exit', () => storeBooking({ ...ACTIVE_BOOKING, version: 4, status: 'exited' })],
    ['sign-out', signOut],
  ])('stops at %s', async (_description, performAction) => {
    await startSharing();
    jest.mocked(isTaskRegisteredAsync).mockResolvedValueOnce(true);
    await act(performAction);
    await advanceTimers();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the gate', () => {
  test('vibrates with an error for a code that is not a ticket', async () => {
    await renderApp('/gate/scan', 'gate');
    fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data: 'https://example.com' });
    await advanceTimers();
    expect(screen.getByText('Not a ticket')).toBeOnTheScreen();
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
  });

  test.each([
    [1000, 0],
    [4000, 1],
  ])('after %i ms out of view, the same code gives %i verdicts', async (absenceMs, expected) => {
    const showCode = () =>
      fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data: 'code' });
    await renderApp('/gate/scan', 'gate');
    showCode();
    await advanceTimers();
    await tap('Scan next');
    fireEvent(screen.UNSAFE_getByType('CameraView'), 'cameraReady');
    await advanceTimers(absenceMs);
    showCode();
    await advanceTimers();
    expect(screen.queryAllByText('Not a ticket')).toHaveLength(expected);
  });

  test('turns the torch on', async () => {
    await renderApp('/gate/scan', 'gate');
    fireEvent.press(screen.getByLabelText('Turn torch on'));
    expect(screen.UNSAFE_getByType('CameraView').props.enableTorch).toBe(true);
  });

  test('links to the settings when the camera is denied', async () => {
    jest
      .mocked(useCameraPermissions)
      .mockReturnValue([{ granted: false, status: 'denied' }, jest.fn(), jest.fn()]);
    await renderApp('/gate/scan', 'gate');
    fireEvent.press(screen.getByLabelText('Open settings'));
    expect(openSettings).toHaveBeenCalled();
  });

  test('keeps unsent marks through a sign-out and a restart', async () => {
    const marks = [createMark('exit', ACTIVE_BOOKING, NOW)];
    await startRuntime('gate');
    await enqueueItem(GATE_MARK_OUTBOX, marks[0].id, marks[0]);
    await signOut();
    await renderApp('/gate/scan', 'gate');
    expect(listCalls('syncGateMarks')).toMatchObject([{ marks }]);
  });
});

describe('an open verdict', () => {
  const ENTRY = toRosterEntry(createBooking({}, TODAY_SLOT));

  async function lookUpValidTicket() {
    collections.roster = { entry: ENTRY };
    await renderApp('/gate/scan', 'gate');
    fireEvent.changeText(screen.getByLabelText('Booking ID'), ENTRY.id);
    fireEvent.press(screen.getByLabelText('Look up'));
    await advanceTimers();
    expect(screen.getByText('Valid ticket')).toBeOnTheScreen();
  }

  test('follows a cancellation', async () => {
    await lookUpValidTicket();
    await act(() => upsertRosterEntries([{ ...ENTRY, status: 'cancelled', version: ENTRY.version + 1 }]));
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success'], ['error']]);
  });

  test('expires at midnight', async () => {
    await lookUpValidTicket();
    jest.setSystemTime(getEndOfDay(NOW));
    await advanceTimers(1000);
    expect(screen.getByText('Wrong date')).toBeOnTheScreen();
  });
});

test('an exit verdict counts only those who entered', async () => {
  const entry = toRosterEntry(createBooking({}, TODAY_SLOT));
  collections.roster = { entry };
  await renderApp('/gate/scan', 'gate');
  await setOnline(false);
  fillField('Booking ID', entry.id);
  await tap('Look up');
  await tap(/^Ravi Menon/);
  await tap('Mark entry');
  await tap('Exit');
  fillField('Booking ID', entry.id);
  await tap('Look up');
  expectText('Count 1 person.');
});
