import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { storeBooking } from '@/core/booking/bookingStore';
import { listReminders } from '@/domain/booking/reminders';
import { HOUR_MS, toEpochMs } from '@/domain/common/time';
import { createNoticeNotification } from '@/domain/notice/noticeNotification';
import { backgroundTasks } from '@/lib/device/backgroundTasks';
import { createNotice, NOW } from '../support/builders';
import { collections } from './support/fakeFirestore';
import { advanceTimers, renderApp, startRuntime } from './support/renderApp';
import { BOOKING } from './support/sampleState';

const NEW_NOTICE = createNotice({
  id: 'new-notice',
  notifiedAt: NOW + 1000,
  severity: 'critical',
  title: 'Wildfire',
});

function listRequests() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([request]) => request);
}

test('the permission is not requested at launch', async () => {
  await renderApp('/');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("the background task announces a new notice on its severity's channel", async () => {
  const runtime = await startRuntime();
  backgroundTasks.define(async () => runtime);
  collections.notices.added = NEW_NOTICE;
  const [, runTask] = jest.mocked(defineTask).mock.calls.find(([name]) => name === 'check-notices');
  await runTask({});
  expect(listRequests().filter(({ trigger }) => !trigger?.date)).toMatchObject([
    { content: { title: 'Wildfire' }, trigger: Platform.OS === 'android' ? { channelId: 'critical' } : null },
  ]);
});

test('a revision that arrives by push and by background check is shown once', async () => {
  const { pushChannel, refreshData } = await renderApp('/');
  jest.clearAllMocks();
  collections.notices.added = NEW_NOTICE;
  await act(() =>
    Promise.all([pushChannel.send('notices', createNoticeNotification(NEW_NOTICE)), refreshData()]),
  );
  await advanceTimers();
  expect(listRequests().filter(({ trigger }) => !trigger?.date)).toHaveLength(1);
});

test('a tapped notification opens its subject', async () => {
  await renderApp('/');
  const [handleResponse] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;
  act(() =>
    handleResponse({ notification: { request: { content: { data: { kind: 'booking', id: BOOKING.id } } } } }),
  );
  expect(screen.getByText('K7M4-9XRT')).toBeOnTheScreen();
});

describe('reminders', () => {
  test('are scheduled on the device', async () => {
    await renderApp('/');
    expect(
      listRequests()
        .slice(-2)
        .map(({ trigger }) => trigger.date),
    ).toEqual([toEpochMs('2030-01-14', '18:00'), BOOKING.startsAt - HOUR_MS]);
  });

  test('are not shown again when the server pushes them', async () => {
    const { pushChannel } = await renderApp('/');
    jest.clearAllMocks();
    await pushChannel.send('user-user-1', listReminders(BOOKING)[0]);
    await advanceTimers();
    expect(listRequests()).toEqual([]);
  });

  test('are removed when the booking is cancelled', async () => {
    await renderApp('/');
    jest.clearAllMocks();
    await act(() => storeBooking({ ...BOOKING, version: 4, status: 'cancelled' }));
    await advanceTimers();
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(listRequests()).toEqual([]);
  });
});
