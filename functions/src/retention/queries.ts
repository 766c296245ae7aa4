import type { ServerQuery } from '../database/collections';
import { BATCH_SIZE, selectDue } from '../database/dueQuery';

export function selectPassengerWithIdDocument(userId: string, documentId: string): ServerQuery<'passengers'> {
  return {
    collection: 'passengers',
    filters: [
      ['userId', '==', userId],
      ['idDocumentId', '==', documentId],
    ],
    limit: 1,
  };
}

export function selectBookingsToPurge(now: number): ServerQuery<'bookings'> {
  return selectDue('bookings', 'purgeAt', now);
}

export function selectIdDocumentsToPurge(now: number): ServerQuery<'idDocuments'> {
  return selectDue('idDocuments', 'purgeAt', now);
}

/** The collections whose documents are deleted at their `expiresAt`. */
export const EXPIRING_COLLECTIONS = [
  'signInCodes',
  'rateLimits',
  'holdUsages',
  'faults',
  'messages',
  'noticeDeliveries',
  'sosWithdrawals',
  'pendingReplacements',
] as const;
type ExpiringCollection = (typeof EXPIRING_COLLECTIONS)[number];

export function selectExpiredDocuments(
  collection: ExpiringCollection,
  now: number,
): ServerQuery<ExpiringCollection> {
  return selectDue(collection, 'expiresAt', now);
}

export type OwnedCollection = 'passengers' | 'vehicles' | 'alerts' | 'acknowledgements' | 'idDocuments';

export function selectOwnedDocuments<Name extends OwnedCollection>(
  collection: Name,
  userId: string,
): ServerQuery<Name> {
  return { collection, filters: [['userId', '==', userId]], limit: BATCH_SIZE };
}

export function selectUnfinishedRefund(userId: string): ServerQuery<'refunds'> {
  return {
    collection: 'refunds',
    filters: [
      ['userId', '==', userId],
      ['status', 'in', ['pending', 'failed']],
    ],
    limit: 1,
  };
}
