import { z } from 'zod';
import { useProfileStore } from '@/core/account/profileStore';
import { listBookings } from '@/core/booking/bookingStore';
import { type AppNotification, isMuted, isUnread } from '@/domain/alert/notification';
import { listReminders } from '@/domain/booking/reminders';
import { DAY_MS } from '@/domain/common/time';
import { getNow, toDeviceTime, toServerTime } from '@/lib/device/clockStore';
import { createPersistedStore } from '@/lib/storage/persistence';
import { useAlertStore } from './alertStore';
import { deviceNotifications } from './deviceNotifications';

const MAX_HANDLED_ID_COUNT = 400;
const MAX_NOTIFICATION_AGE_MS = 3 * DAY_MS;
// iOS keeps only the 64 soonest scheduled notifications.
const MAX_SCHEDULED_COUNT = 60;

const notificationStateSchema = z.object({
  /** IDs that were shown, or that the system has scheduled. */
  handledIds: z.array(z.string()),
  /** The device time of the first launch or the latest sign-in. Older items appear only in the feed. */
  baselineAt: z.number().nullable(),
});

export const useNotificationStore = createPersistedStore<z.infer<typeof notificationStateSchema>>(
  'notifications',
  { handledIds: [], baselineAt: null },
  (data) => notificationStateSchema.safeParse(data).data,
);

function markHandled(ids: readonly string[]): Promise<boolean> {
  const handledIds = [...new Set([...useNotificationStore.getState().handledIds, ...ids])];
  return useNotificationStore.update({ handledIds: handledIds.slice(-MAX_HANDLED_ID_COUNT) });
}

function isEnabled(notification: AppNotification): boolean {
  return !isMuted(notification, useProfileStore.getState().preferences.mutedCategories);
}

/** Shows `notification` at most once, whether it arrives by push, listener or background check. */
export async function presentNotification(notification: AppNotification): Promise<void> {
  const { handledIds, baselineAt } = useNotificationStore.getState();
  const minCreatedAt = Math.max(toServerTime(baselineAt ?? Date.now()), getNow() - MAX_NOTIFICATION_AGE_MS);
  if (handledIds.includes(notification.id) || notification.createdAt < minCreatedAt) return;
  await markHandled([notification.id]);

  const shouldShow = isEnabled(notification) && isUnread(notification, useAlertStore.getState().readMarks);
  if (shouldShow && (await deviceNotifications.getPermission()) === 'granted')
    await deviceNotifications.show(notification);
}

/** Returns the reminders to schedule, soonest first, with `createdAt` in device time. */
function listPendingReminders(): AppNotification[] {
  return listBookings()
    .flatMap(listReminders)
    .filter((reminder) => reminder.createdAt > getNow() && isEnabled(reminder))
    .sort((first, second) => first.createdAt - second.createdAt)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map((reminder) => ({ ...reminder, createdAt: toDeviceTime(reminder.createdAt) }));
}

export async function scheduleReminders(): Promise<void> {
  const isGranted = (await deviceNotifications.getPermission()) === 'granted';
  const scheduledIds = await deviceNotifications.replaceScheduled(isGranted ? listPendingReminders() : []);
  if (scheduledIds.length > 0) await markHandled(scheduledIds);
}
