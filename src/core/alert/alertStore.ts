import { getUserId, useSessionStore } from '@/core/account';
import { writeDocument } from '@/core/server';
import {
  type AppNotification,
  mergeReadMarks,
  parseNotification,
  parseReadMarks,
  type ReadMarks,
} from '@/domain/alert';
import { MINUTE_MS } from '@/domain/common/time';
import { enqueueItem, type OutboxKind } from '@/lib/outbox/outboxStore';
import { parseItems } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';

interface AlertState {
  personalAlerts: AppNotification[];
  readMarks: ReadMarks;
}

const NO_READ_MARKS: ReadMarks = { allReadAt: 0, readIds: [] };

export const useAlertStore = createPersistedStore<AlertState>({
  name: 'alerts',
  owner: 'account',
  initialState: { personalAlerts: [], readMarks: NO_READ_MARKS },
  parse: ({ personalAlerts, readMarks }) => ({
    personalAlerts: parseItems(personalAlerts, parseNotification),
    readMarks: parseReadMarks(readMarks) ?? NO_READ_MARKS,
  }),
});

export const READ_MARKS_OUTBOX: OutboxKind<ReadMarks> = {
  name: 'readMarks',
  owner: 'account',
  maxBackoffMs: 5 * MINUTE_MS,
  // The store has any marks that another device made since these were queued.
  send: ([readMarks]) =>
    writeDocument('readMarks', getUserId(), mergeReadMarks(useAlertStore.getState().readMarks, readMarks)),
};

export function addReadMarks(marks: Partial<ReadMarks>): void {
  const { readMarks } = useAlertStore.getState();
  const mergedMarks = mergeReadMarks(readMarks, { ...NO_READ_MARKS, ...marks });
  if (JSON.stringify(mergedMarks) === JSON.stringify(readMarks)) return;
  void useAlertStore.update({ readMarks: mergedMarks });
  if (useSessionStore.getState().session) void enqueueItem(READ_MARKS_OUTBOX, 'all', mergedMarks);
}
