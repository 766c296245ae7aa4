import { useProfileStore, useSessionStore } from '@/core/account';
import { type AppNotification, isMuted, isUnread } from '@/domain/alert';
import { DAY_MS } from '@/domain/common/time';
import { getNow, toDeviceTime, toServerTime } from '@/lib/device/clockStore';
import { createPermissionStore } from '@/lib/device/permissionStore';
import { logError } from '@/lib/logger';
import { createParser } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';
import type { Disposer } from '@/lib/worker';
import { useAlertStore } from './alertStore';
import { deviceNotifications } from './deviceNotifications';

const MAX_HANDLED_ID_COUNT = 400;
const MAX_NOTIFICATION_AGE_MS = 3 * DAY_MS;
// iOS keeps only the 64 soonest scheduled notifications.
const MAX_SCHEDULED_COUNT = 60;

interface NotificationState {
  /** IDs that were shown, or that the system has scheduled. */
  handledIds: string[];
  /** The device time of the first launch or the latest sign-in. Older items appear only in the feed. */
  baselineAt: number | null;
}

const useNotificationStore = createPersistedStore<NotificationState>({
  name: 'notifications',
  owner: 'device',
  initialState: { handledIds: [], baselineAt: null },
  parse: createParser<NotificationState>({ handledIds: 'array', baselineAt: 'number' }),
});

export const useNotificationPermission = createPermissionStore(() => deviceNotifications);

/** Keeps a first launch or a sign-in from announcing everything that was published before it. */
export function startNotificationBaseline(): Disposer {
  const resetBaseline = () => void useNotificationStore.update({ baselineAt: Date.now() });
  if (useNotificationStore.getState().baselineAt === null) resetBaseline();
  return useSessionStore.subscribe(
    (state, previous) => state.session?.userId !== previous.session?.userId && resetBaseline(),
  );
}

function markHandled(ids: readonly string[]): Promise<boolean> {
  const handledIds = [...new Set([...useNotificationStore.getState().handledIds, ...ids])];
  return useNotificationStore.update({ handledIds: handledIds.slice(-MAX_HANDLED_ID_COUNT) });
}

function isEnabled(notification: AppNotification): boolean {
  return !isMuted(notification, useProfileStore.getState().preferences.mutedCategories);
}

async function presentNotification(notification: AppNotification): Promise<void> {
  const { handledIds, baselineAt } = useNotificationStore.getState();
  const minCreatedAt = Math.max(toServerTime(baselineAt ?? Date.now()), getNow() - MAX_NOTIFICATION_AGE_MS);
  if (handledIds.includes(notification.id) || notification.createdAt < minCreatedAt) return;
  await markHandled([notification.id]);
  const shouldShow = isEnabled(notification) && isUnread(notification, useAlertStore.getState().readMarks);
  if (shouldShow && (await deviceNotifications.getPermission()) === 'granted')
    await deviceNotifications.show(notification);
}

/** Shows each notification at most once, whether it arrives by push, listener or background refresh. */
export async function presentNotifications(notifications: readonly AppNotification[]): Promise<void> {
  await Promise.all(
    notifications.map((notification) =>
      presentNotification(notification).catch((error: unknown) => logError('notification_failed', error)),
    ),
  );
}

/** Has the system show each future notification at its `createdAt`, and cancels all others. */
export async function scheduleNotifications(notifications: readonly AppNotification[]): Promise<void> {
  const isGranted = (await deviceNotifications.getPermission()) === 'granted';
  const pendingNotifications = notifications
    .filter((notification) => isGranted && notification.createdAt > getNow() && isEnabled(notification))
    .sort((first, second) => first.createdAt - second.createdAt)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map((notification) => ({ ...notification, createdAt: toDeviceTime(notification.createdAt) }));
  const scheduledIds = await deviceNotifications.replaceScheduled(pendingNotifications);
  if (scheduledIds.length > 0) await markHandled(scheduledIds);
}
