import { type Booking, isPaid } from '@/domain/booking';
import { getFileExpiry, getHealthExpiry } from '@/domain/common/retention';
import { DAY_MS } from '@/domain/common/time';
import { selectBookingsWithIdDocument, updateBooking } from '../booking';
import { awaitAll, deleteMatches, processEach } from '../database/batchProcessing';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';
import { deleteIdFile, type IdDocument } from '../party';
import type { ServerContext } from '../runtime/context';
import { selectBookingPings } from '../sos';
import {
  EXPIRING_COLLECTIONS,
  selectBookingsToPurge,
  selectExpiredDocuments,
  selectIdDocumentsToPurge,
  selectPassengerWithIdDocument,
} from './queries';

function purgeDeclarations(unit: UnitOfWork, booking: Booking): Partial<Booking> {
  if (!isPaid(booking)) {
    for (const id of booking.declarationIds) unit.delete('declarations', id);
    return { purgeAt: null, declarationIds: [], passengers: [], emergencyContact: null };
  }
  if (unit.now < getHealthExpiry(booking.startsAt)) return { purgeAt: getHealthExpiry(booking.startsAt) };

  // The record of who accepted which waiver is kept.
  for (const id of booking.declarationIds) {
    unit.merge('declarations', id, { answers: {}, rescuerNote: '', erasedAt: unit.now });
  }
  return { purgeAt: null, notClearedPassengerIds: [], emergencyContact: null };
}

function purgeBooking(database: Database, bookingId: string): Promise<void> {
  return database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (booking.hasSos) {
      updateBooking(unit, booking, { purgeAt: null });
      return;
    }
    await deleteMatches(database, selectBookingPings(bookingId));
    updateBooking(unit, booking, purgeDeclarations(unit, booking));
    if (booking.status !== 'entered') unit.delete('roster', bookingId);
  });
}

function purgeIdFile(database: Database, document: IdDocument): Promise<void> {
  return database.runAtomic(async (unit) => {
    const [bookings, savedPassengers] = await Promise.all([
      unit.list(selectBookingsWithIdDocument(document.id)),
      unit.list(selectPassengerWithIdDocument(document.userId, document.id)),
    ]);
    const retainUntil = Math.max(
      savedPassengers.length > 0 ? unit.now + 7 * DAY_MS : 0,
      ...bookings.map((booking) => getFileExpiry(booking.startsAt)),
    );
    if (bookings.some((booking) => booking.hasSos)) unit.merge('idDocuments', document.id, { purgeAt: null });
    else if (retainUntil > unit.now) unit.merge('idDocuments', document.id, { purgeAt: retainUntil });
    else deleteIdFile(unit, document);
  });
}

export async function purgeExpiredData({ database, clock }: ServerContext): Promise<void> {
  const now = clock.getTime();
  await awaitAll([
    processEach(database, selectBookingsToPurge(now), (booking) => purgeBooking(database, booking.id)),
    processEach(database, selectIdDocumentsToPurge(now), (document) => purgeIdFile(database, document)),
    ...EXPIRING_COLLECTIONS.map((collection) =>
      deleteMatches(database, selectExpiredDocuments(collection, now)),
    ),
  ]);
}
