import { useState } from 'react';
import { usePagedQuery } from '@/core/server/useServerData';
import { useAuthenticatedUserId } from '@/core/account/useSession';
import { createNoticeNotification, isUnread, mergeNotifications } from '@/domain/alert/notification';
import { PAGE_SIZE, selectLatestAlerts, selectLatestNotices } from '@/domain/contract/queries';
import { useAlertStore } from '@/core/alert/alertStore';
import { useTrailStore } from '@/core/trail/trailStore';

export function useUnreadCount(): number {
  const latestNotices = useTrailStore((state) => state.latestNotices);
  const { personalAlerts, readMarks } = useAlertStore();
  return [...latestNotices.map(createNoticeNotification), ...personalAlerts].filter((item) =>
    isUnread(item, readMarks),
  ).length;
}

/**
 * Merges notices and personal alerts. The first page is stored and live. Both sources are paged together,
 * so the newest `pageCount` × PAGE_SIZE merged items have no gaps.
 */
export function useAlertFeed() {
  const userId = useAuthenticatedUserId();
  const latestNotices = useTrailStore((state) => state.latestNotices);
  const personalAlerts = useAlertStore((state) => state.personalAlerts);
  const [pageCount, setPageCount] = useState(1);
  // The first request repeats the PAGE_SIZE live items, so `limit` must be larger to return older ones.
  const limit = 2 * PAGE_SIZE;
  const olderNotices = usePagedQuery(pageCount > 1 ? { ...selectLatestNotices(), limit } : null);
  const olderAlerts = usePagedQuery(
    pageCount > 1 && userId ? { ...selectLatestAlerts(userId), limit } : null,
  );
  const sources = [olderNotices, olderAlerts];

  const noticesById = new Map(
    [...(olderNotices.data ?? []), ...latestNotices].map((notice) => [notice.id, notice]),
  );
  const loadedItems = mergeNotifications([
    ...[...noticesById.values()].map(createNoticeNotification),
    ...(olderAlerts.data ?? []),
    ...personalAlerts,
  ]);
  const error = olderNotices.error ?? olderAlerts.error;
  const isFetching = sources.some((source) => source.isFetching);

  function fetchNextPage(): void {
    if (!error) setPageCount(pageCount + 1);
    for (const source of sources) {
      const needsItems = source.hasNextPage && (source.data?.length ?? 0) < (pageCount + 1) * PAGE_SIZE;
      if (error ? source.isError : needsItems) void source.fetchNextPage();
    }
  }

  const hasNextPage = isFetching || error !== null || loadedItems.length >= pageCount * PAGE_SIZE;
  return {
    items: loadedItems.slice(0, pageCount * PAGE_SIZE),
    noticesById,
    pager: { hasNextPage, isFetching, error, fetchNextPage },
  };
}
