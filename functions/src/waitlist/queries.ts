import type { ServerQuery } from '../database/collections';
import { selectDue } from '../database/dueQuery';

export function selectMailboxEntries(mailboxId: string): ServerQuery<'waitlistEntries'> {
  return { collection: 'waitlistEntries', filters: [['mailboxId', '==', mailboxId]] };
}

export function selectDueWaitlists(now: number): ServerQuery<'slots'> {
  return selectDue('slots', 'waitlistDueAt', now);
}
