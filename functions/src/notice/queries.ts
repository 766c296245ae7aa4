import type { ServerQuery } from '../database/collections';
import type { NoticeDelivery } from './documents';

export function selectAcknowledgements(noticeId: string, revision: number): ServerQuery<'acknowledgements'> {
  return {
    collection: 'acknowledgements',
    filters: [
      ['noticeId', '==', noticeId],
      ['revision', '==', revision],
    ],
  };
}

export function selectDeliveries(
  noticeId: string,
  revision: number,
  status: NoticeDelivery['status'],
): ServerQuery<'noticeDeliveries'> {
  return {
    collection: 'noticeDeliveries',
    filters: [
      ['noticeId', '==', noticeId],
      ['revision', '==', revision],
      ['status', '==', status],
    ],
  };
}
