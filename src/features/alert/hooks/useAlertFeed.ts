import { useState } from 'react';
import { useAuthenticatedUserId } from '@/core/account';
import { useAlertStore } from '@/core/alert';
import { useNoticeStore } from '@/core/notice';
import { usePagedQuery } from '@/core/server';
import { isUnread, mergeNotifications, selectLatestAlerts } from '@/domain/alert';
import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import { createNoticeNotification, selectLatestNotices } from '@/domain/notice';

export function useUnreadCount(): number {
  const latestNotices = useNoticeStore((state) => state.latestNotices);
  const { personalAlerts, readMarks } = useAlertStore();
  return [...latestNotices.map(createNoticeNotification), ...personalAlerts].filter((item) =>
    isUnread(item, readMarks),
  ).length;
}

export type AlertFilter = 'all' | 'unread' | 'notice' | 'booking';

/** Returns the stored first page of `spec`, and further pages on request. */
function useFeedSource<Name extends 'notices' | 'alerts', Item>(
  spec: QuerySpec<Name> | null,
  storedItems: Item[],
) {
  const [isPaging, setIsPaging] = useState(false);
  const pages = usePagedQuery(spec && isPaging ? { ...spec, limit: 2 * PAGE_SIZE } : null);
  return {
    ...pages,
    items: pages.data ?? storedItems,
    hasNextPage: pages.data ? pages.hasNextPage : spec !== null && storedItems.length >= PAGE_SIZE,
    fetchNextPage: isPaging ? pages.fetchNextPage : () => setIsPaging(true),
  };
}

/** Merges the notices and personal alerts that `filter` selects, newest first and without gaps. */
export function useAlertFeed(filter: AlertFilter) {
  const userId = useAuthenticatedUserId();
  const { personalAlerts, readMarks } = useAlertStore();
  const notices = useFeedSource(
    selectLatestNotices(),
    useNoticeStore((state) => state.latestNotices),
  );
  const alerts = useFeedSource(userId ? selectLatestAlerts(userId) : null, personalAlerts);
  const sources = [
    ...(filter === 'booking' ? [] : [{ ...notices, items: notices.items.map(createNoticeNotification) }]),
    ...(filter === 'notice' ? [] : [alerts]),
  ];
  const unfinishedSources = sources.filter((source) => source.hasNextPage);
  // An item older than this may have unloaded items of the other source above it.
  const completeFrom = Math.max(0, ...unfinishedSources.map(({ items }) => items.at(-1)?.createdAt ?? 0));
  const loadedItems = mergeNotifications(sources.flatMap((source) => source.items));
  return {
    items: loadedItems.filter((item) =>
      filter === 'unread' ? isUnread(item, readMarks) : item.createdAt >= completeFrom,
    ),
    noticesById: new Map(notices.items.map((notice) => [notice.id, notice])),
    pager: {
      hasNextPage: filter === 'unread' ? completeFrom > readMarks.allReadAt : unfinishedSources.length > 0,
      isFetching: sources.some((source) => source.isFetching),
      error: sources.find((source) => source.error)?.error ?? null,
      fetchNextPage: () => unfinishedSources.forEach((source) => source.fetchNextPage()),
    },
  };
}
