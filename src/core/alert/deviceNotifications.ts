import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { type AppNotification, parseSubject, SEVERITIES, type Severity } from '@/domain/alert';
import { toPermissionState } from '@/lib/device/permissions';
import type { DeviceNotifications } from './deviceContract';

const CHANNELS: Record<Severity, Notifications.NotificationChannelInput> = {
  info: { name: 'Updates and reminders', importance: Notifications.AndroidImportance.DEFAULT },
  warning: { name: 'Warnings', importance: Notifications.AndroidImportance.HIGH },
  critical: { name: 'Critical notices', importance: Notifications.AndroidImportance.MAX },
};

// Without a handler, a notification that arrives while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    SEVERITIES.map((severity) => Notifications.setNotificationChannelAsync(severity, CHANNELS[severity])),
  );
}

function scheduleNotification(
  { id, title, body, subject, severity }: AppNotification,
  trigger: Notifications.NotificationTriggerInput,
) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { ...subject },
      sound: true,
      // iOS lets only time-sensitive notifications through a Focus.
      interruptionLevel: severity === 'critical' ? 'timeSensitive' : 'active',
    },
    trigger,
  });
}

export const deviceNotifications: DeviceNotifications = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 and later shows the prompt only once a channel exists.
    await createChannels();
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },

  async show(notification) {
    await createChannels();
    await scheduleNotification(
      notification,
      Platform.OS === 'android' ? { channelId: notification.severity } : null,
    );
  },

  async replaceScheduled(notifications) {
    await createChannels();
    await Notifications.cancelAllScheduledNotificationsAsync();
    return Promise.all(
      notifications.map((notification) =>
        scheduleNotification(notification, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.createdAt,
          channelId: notification.severity,
        }),
      ),
    );
  },

  addTapListener(onTap) {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      const subject = parseSubject(response?.notification.request.content.data);
      if (!subject) return;
      Notifications.clearLastNotificationResponse();
      onTap(subject);
    };
    // The tap that launched the app happened before this listener existed.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
