import type { ServerQuery } from '../database/collections';
import { selectDue } from '../database/dueQuery';

export function selectMessagesAwaitingReport(now: number): ServerQuery<'messages'> {
  return selectDue('messages', 'reportDueAt', now);
}

export function selectNoticeMessages(noticeId: string): ServerQuery<'messages'> {
  return { collection: 'messages', filters: [['noticeId', '==', noticeId]] };
}
