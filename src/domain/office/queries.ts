import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { BookingSummary } from './office';

type SummaryQuery = QuerySpec<'bookingSummaries', keyof BookingSummary>;

export function selectSlotSummaries(slotId: string): SummaryQuery {
  return {
    collection: 'bookingSummaries',
    filters: [['slotId', '==', slotId]],
    orderBy: ['leadName', 'asc'],
    limit: PAGE_SIZE,
  };
}

export function selectMatchingSummaries(term: string): SummaryQuery {
  return {
    collection: 'bookingSummaries',
    filters: [['searchTerms', 'array-contains', term]],
    orderBy: ['startsAt', 'desc'],
    limit: PAGE_SIZE,
  };
}
