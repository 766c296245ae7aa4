import { presentNotifications } from '@/core/alert';
import { fetchDocuments, subscribeToQuery } from '@/core/server';
import { toEpochMs } from '@/domain/common/time';
import {
  createNoticeNotification,
  type Notice,
  selectCurrentNotices,
  selectLatestNotices,
} from '@/domain/notice';
import { getNow } from '@/lib/device/clockStore';
import { combineDisposers, type Disposer } from '@/lib/worker';
import { useNoticeStore } from './noticeStore';

function storeCurrentNotices(notices: Notice[]): Promise<boolean> {
  return useNoticeStore.update({ notices, hasServerResult: true });
}

async function storeLatestNotices(latestNotices: Notice[]): Promise<void> {
  await useNoticeStore.update({ latestNotices });
  const relevantNotices = latestNotices.filter((notice) => notice.endsAt > getNow() || notice.isAllClear);
  await presentNotifications(relevantNotices.map(createNoticeNotification));
}

/** Stores and announces notices without a listener. */
export async function refreshNotices(): Promise<void> {
  await Promise.all([
    fetchDocuments(selectCurrentNotices(getNow())).then(storeCurrentNotices),
    fetchDocuments(selectLatestNotices()).then(storeLatestNotices),
  ]);
}

export function startNoticeSync(today: string): Disposer {
  return combineDisposers([
    subscribeToQuery(selectCurrentNotices(toEpochMs(today)), storeCurrentNotices),
    subscribeToQuery(selectLatestNotices(), storeLatestNotices),
  ]);
}
