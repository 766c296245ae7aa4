import { fetchDocuments, getEnvironment, subscribeToDocument, subscribeToQuery } from '@/core/server';
import type { Role } from '@/domain/account';
import {
  getRoleTopic,
  getUserTopic,
  mergeReadMarks,
  NOTICES_TOPIC,
  parseNotification,
  type PersonalAlert,
  type ReadMarks,
  selectLatestAlerts,
} from '@/domain/alert';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { foregroundEvents } from '@/lib/device/foregroundEvents';
import { parseItems } from '@/lib/parser';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import { useAlertStore } from './alertStore';
import { presentNotifications, useNotificationPermission } from './notificationStore';

async function storePersonalAlerts(personalAlerts: PersonalAlert[]): Promise<void> {
  await Promise.all([useAlertStore.update({ personalAlerts }), presentNotifications(personalAlerts)]);
}

function storeServerReadMarks(serverMarks: ReadMarks | null): void {
  if (serverMarks)
    void useAlertStore.update({ readMarks: mergeReadMarks(serverMarks, useAlertStore.getState().readMarks) });
}

/** Stores and announces the user's alerts without a listener. */
export async function refreshAlerts(userId: string): Promise<void> {
  await storePersonalAlerts(await fetchDocuments(selectLatestAlerts(userId)));
}

export function startAlertSync(userId: string): Disposer {
  return combineDisposers([
    subscribeToQuery(selectLatestAlerts(userId), storePersonalAlerts),
    subscribeToDocument('readMarks', userId, storeServerReadMarks),
  ]);
}

export function startPushSync(userId: string | null, role: Role): Disposer {
  const { pushChannel } = getEnvironment();
  const topics = userId ? [NOTICES_TOPIC, getUserTopic(userId), getRoleTopic(role)] : [NOTICES_TOPIC];
  return combineDisposers([
    startWorker(useNotificationPermission.refresh, [foregroundEvents]),
    startWorker(async () => pushChannel?.register(topics), [useConnectivityStore, useNotificationPermission]),
    pushChannel?.onMessage((payload) => void presentNotifications(parseItems([payload], parseNotification))),
  ]);
}
