import type { ServerQuery } from '../database/collections';
import { BATCH_SIZE } from '../database/dueQuery';

export function selectAcknowledgements(noticeId: string, revision: number): ServerQuery<'acknowledgements'> {
  return {
    collection: 'acknowledgements',
    filters: [
      ['noticeId', '==', noticeId],
      ['revision', '==', revision],
    ],
  };
}

export function selectDeliveries(noticeId: string): ServerQuery<'noticeDeliveries'> {
  return { collection: 'noticeDeliveries', filters: [['noticeId', '==', noticeId]], limit: BATCH_SIZE };
}
