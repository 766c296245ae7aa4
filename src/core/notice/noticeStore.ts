import { type Notice, parseNotice } from '@/domain/notice';
import { parseItems } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';

interface NoticeState {
  /** Active and coming notices, and those that ended today. */
  notices: Notice[];
  /** The first page of the Alerts feed, which includes ended notices. */
  latestNotices: Notice[];
  hasServerResult: boolean;
}

export const useNoticeStore = createPersistedStore<NoticeState>({
  name: 'notices',
  owner: 'device',
  initialState: { notices: [], latestNotices: [], hasServerResult: false },
  parse: ({ notices, latestNotices }) => ({
    notices: parseItems(notices, parseNotice),
    latestNotices: parseItems(latestNotices, parseNotice),
    hasServerResult: true,
  }),
});
