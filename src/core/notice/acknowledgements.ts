import { getUserId, useSessionStore } from '@/core/account';
import { addReadMarks } from '@/core/alert';
import { subscribeToQuery, writeDocument } from '@/core/server';
import { MINUTE_MS } from '@/domain/common/time';
import {
  type Acknowledgement,
  createNoticeNotification,
  type Notice,
  selectOwnAcknowledgements,
} from '@/domain/notice';
import { enqueueItem, type OutboxKind } from '@/lib/outbox/outboxStore';
import { createParser } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';
import type { Disposer } from '@/lib/worker';

interface AcknowledgementState {
  revisionsByNotice: Record<string, number>;
}

export const useAcknowledgementStore = createPersistedStore<AcknowledgementState>({
  name: 'acknowledgements',
  owner: 'account',
  initialState: { revisionsByNotice: {} },
  parse: createParser<AcknowledgementState>({ revisionsByNotice: 'object' }),
});

export const ACKNOWLEDGEMENT_OUTBOX: OutboxKind<Pick<Acknowledgement, 'noticeId' | 'revision'>> = {
  name: 'acknowledgement',
  owner: 'account',
  maxBackoffMs: MINUTE_MS,
  send([{ noticeId, revision }]) {
    const userId = getUserId();
    const id = `${userId}.${noticeId}`;
    return writeDocument('acknowledgements', id, { id, userId, noticeId, revision });
  },
  describe: () => 'Your acknowledgement of a notice',
};

/** Returns false if that revision or a newer one is already stored. */
function storeRevision(noticeId: string, revision: number): boolean {
  const { revisionsByNotice } = useAcknowledgementStore.getState();
  if ((revisionsByNotice[noticeId] ?? 0) >= revision) return false;
  void useAcknowledgementStore.update({ revisionsByNotice: { ...revisionsByNotice, [noticeId]: revision } });
  return true;
}

export function acknowledgeNotice(notice: Notice): void {
  const { id: noticeId, notifiedRevision: revision } = notice;
  addReadMarks({ readIds: [createNoticeNotification(notice).id] });
  if (storeRevision(noticeId, revision) && useSessionStore.getState().session)
    void enqueueItem(ACKNOWLEDGEMENT_OUTBOX, noticeId, { noticeId, revision });
}

/** Receives acknowledgements of `noticeIds` that the user made on another device. */
export function startAcknowledgementSync(userId: string, noticeIds: readonly string[]): Disposer {
  return subscribeToQuery(selectOwnAcknowledgements(userId, noticeIds), (acknowledgements) => {
    for (const { noticeId, revision } of acknowledgements) storeRevision(noticeId, revision);
  });
}
