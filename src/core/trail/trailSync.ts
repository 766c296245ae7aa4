import { presentNotification } from '@/core/alert/notificationStore';
import { sendQueuedSos } from '@/core/sos/sosStore';
import { createNoticeNotification } from '@/domain/alert/notification';
import { toEpochMs } from '@/domain/common/time';
import { selectCurrentNotices, selectLatestNotices } from '@/domain/contract/queries';
import type { Notice } from '@/domain/notice/notice';
import { type Trek, TREK_ID } from '@/domain/trail/trek';
import { backgroundTasks } from '@/lib/device/backgroundTasks';
import { getNow } from '@/lib/device/clockStore';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { fetchPage, subscribeToDocument, subscribeToQuery } from '@/lib/firebase/documents';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import { useTrailStore } from './trailStore';

function setServerReachable(isServerReachable: boolean): void {
  if (useConnectivityStore.getState().isServerReachable !== isServerReachable)
    useConnectivityStore.setState({ isServerReachable });
}

function storeTrek(trek: Trek | null): void {
  void useTrailStore.update({ trek });
  setServerReachable(true);
}

function storeCurrentNotices(notices: Notice[]): Promise<boolean> {
  return useTrailStore.update({ notices, updatedAt: getNow() });
}

async function storeLatestNotices(latestNotices: Notice[]): Promise<void> {
  await useTrailStore.update({ latestNotices });
  const relevantNotices = latestNotices.filter((notice) => notice.endsAt > getNow() || notice.isAllClear);
  await Promise.allSettled(relevantNotices.map(createNoticeNotification).map(presentNotification));
}

/** The background task: stores and announces notices without a listener. */
export async function checkNotices(): Promise<void> {
  // The system runs this task only with a network, which is also a chance to send a queued SOS.
  await Promise.allSettled([sendQueuedSos()]);
  const [current, latest] = await Promise.all([
    fetchPage(selectCurrentNotices(getNow())),
    fetchPage(selectLatestNotices()),
  ]);
  await Promise.all([storeCurrentNotices(current.documents), storeLatestNotices(latest.documents)]);
}

export function startCurrentNoticeSync(today: string): Disposer {
  return subscribeToQuery(selectCurrentNotices(toEpochMs(today)), storeCurrentNotices);
}

export function startTrailSync(): Disposer {
  return combineDisposers([
    subscribeToDocument('treks', TREK_ID, storeTrek, () => setServerReachable(false)),
    subscribeToDocument('weather', TREK_ID, (weather) => useTrailStore.update({ weather })),
    subscribeToQuery(selectLatestNotices(), storeLatestNotices),
    startWorker(backgroundTasks.scheduleNoticeCheck, []),
  ]);
}
