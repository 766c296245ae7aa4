import { type ServerData, useLiveDocument } from '@/core/server/useServerData';
import type { Notice } from '@/domain/notice/notice';
import { useTrailStore } from '@/core/trail/trailStore';

/** Returns the stored notice immediately. An older one is requested from the server. */
export function useNotice(noticeId: string | undefined): ServerData<Notice | null> {
  const storedNotice = useTrailStore(({ notices, latestNotices }) =>
    [...notices, ...latestNotices].find(({ id }) => id === noticeId),
  );
  const source = useLiveDocument('notices', storedNotice || !noticeId ? null : noticeId);
  return storedNotice ? { data: storedNotice, error: null } : source;
}
