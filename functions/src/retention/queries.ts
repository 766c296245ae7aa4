import { MESSAGE_RETENTION_DAYS } from '@/domain/common/retention';
import { DAY_MS } from '@/domain/common/time';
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
  'invitations',
  'gateDevices',
  'sightingReports',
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

export type OwnedCollection =
  | 'passengers'
  | 'vehicles'
  | 'alerts'
  | 'acknowledgements'
  | 'idDocuments'
  | 'bookings'
  | 'companionTrips'
  | 'declarations';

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

export function selectBookingOrders(bookingId: string): ServerQuery<'orders'> {
  return { collection: 'orders', filters: [['bookingId', '==', bookingId]] };
}

export function selectBookingCompanionTrips(bookingId: string): ServerQuery<'companionTrips'> {
  return { collection: 'companionTrips', filters: [['id', '==', bookingId]] };
}

export function selectOldAlerts(now: number): ServerQuery<'alerts'> {
  return selectDue('alerts', 'createdAt', now - MESSAGE_RETENTION_DAYS * DAY_MS);
}

export function selectOldGateMarks(now: number): ServerQuery<'gateMarks'> {
  return selectDue('gateMarks', 'receivedAt', now - MESSAGE_RETENTION_DAYS * DAY_MS);
}
