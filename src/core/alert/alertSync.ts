import { useProfileStore } from '@/core/account/profileStore';
import { useBookingStore } from '@/core/booking/bookingStore';
import { getEnvironment } from '@/core/server/environment';
import type { Role } from '@/domain/account/user';
import {
  getRoleTopic,
  getUserTopic,
  mergeReadMarks,
  NOTICES_TOPIC,
  notificationSchema,
  type PersonalAlert,
  type ReadMarks,
} from '@/domain/alert/notification';
import { SECOND_MS } from '@/domain/common/time';
import { selectLatestAlerts, selectOwnAcknowledgements } from '@/domain/contract/queries';
import { useClockStore } from '@/lib/device/clockStore';
import { assertOnline, useConnectivityStore } from '@/lib/device/connectivityStore';
import { usePermissionStore } from '@/lib/device/permissionStore';
import { subscribeToDocument, subscribeToQuery, writeDocument } from '@/lib/firebase/documents';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import { storeAcknowledgement, useAlertStore } from './alertStore';
import { presentNotification, scheduleReminders } from './notificationStore';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

function storePersonalAlerts(personalAlerts: PersonalAlert[]): void {
  void useAlertStore.update({ personalAlerts });
  void Promise.allSettled(personalAlerts.map(presentNotification));
}

function storeServerReadMarks(serverMarks: ReadMarks | null): void {
  if (serverMarks)
    void useAlertStore.update({ readMarks: mergeReadMarks(serverMarks, useAlertStore.getState().readMarks) });
}

async function sendUnsentMarks(userId: string): Promise<void> {
  assertOnline();
  const { acknowledgementsByNotice, readMarks, hasUnsentReadMarks } = useAlertStore.getState();
  const unsentEntries = Object.entries(acknowledgementsByNotice).filter(([, { isSent }]) => !isSent);
  await Promise.allSettled(
    unsentEntries.map(async ([noticeId, { revision }]) => {
      const id = `${userId}.${noticeId}`;
      await writeDocument('acknowledgements', id, { id, userId, noticeId, revision });
      storeAcknowledgement(noticeId, revision, true);
    }),
  );
  if (!hasUnsentReadMarks) return;
  await writeDocument('readMarks', userId, readMarks);
  const isUnchanged = JSON.stringify(useAlertStore.getState().readMarks) === JSON.stringify(readMarks);
  if (isUnchanged) await useAlertStore.update({ hasUnsentReadMarks: false });
}

export function startAlertSync(userId: string): Disposer {
  return combineDisposers([
    subscribeToQuery(selectLatestAlerts(userId), storePersonalAlerts),
    subscribeToDocument('readMarks', userId, storeServerReadMarks),
    startWorker(() => sendUnsentMarks(userId), [useAlertStore, useConnectivityStore], RETRY_INTERVAL_MS),
  ]);
}

/** Receives acknowledgements of `noticeIds` that the user made on another device. */
export function startAcknowledgementSync(userId: string, noticeIds: readonly string[]): Disposer {
  return subscribeToQuery(selectOwnAcknowledgements(userId, noticeIds), (acknowledgements) => {
    for (const { noticeId, revision } of acknowledgements) storeAcknowledgement(noticeId, revision, true);
  });
}

export function startReminderSync(): Disposer {
  return startWorker(scheduleReminders, [
    useBookingStore,
    useProfileStore,
    usePermissionStore,
    useClockStore,
  ]);
}

export function startPushSync(userId: string | null, role: Role): Disposer | undefined {
  const { pushChannel } = getEnvironment();
  if (!pushChannel) return undefined;
  const topics = userId ? [NOTICES_TOPIC, getUserTopic(userId), getRoleTopic(role)] : [NOTICES_TOPIC];
  return combineDisposers([
    startWorker(() => pushChannel.register(topics), [useConnectivityStore, usePermissionStore]),
    pushChannel.onMessage((payload) => {
      const notification = notificationSchema.safeParse(payload).data;
      if (notification) void Promise.allSettled([presentNotification(notification)]);
    }),
  ]);
}
