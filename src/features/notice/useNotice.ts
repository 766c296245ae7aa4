import { useNoticeStore } from '@/core/notice';
import { useLiveDocument } from '@/core/server';
import type { Notice } from '@/domain/notice';
import type { ServerData } from '@/lib/serverData';

/** Returns the stored notice immediately. An older one is requested from the server. */
export function useNotice(noticeId: string | undefined): ServerData<Notice | null> {
  const storedNotice = useNoticeStore(({ notices, latestNotices }) =>
    [...notices, ...latestNotices].find(({ id }) => id === noticeId),
  );
  const source = useLiveDocument('notices', storedNotice || !noticeId ? null : noticeId);
  return storedNotice ? { data: storedNotice, error: null } : source;
}
