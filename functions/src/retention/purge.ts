import { getFileExpiry } from '@/domain/common/retention';
import { DAY_MS } from '@/domain/common/time';
import { selectBookingsWithIdDocument } from '../booking';
import { awaitAll, deleteMatches, processEach } from '../database/batchProcessing';
import type { Database } from '../database/Database';
import { deleteIdFile, type IdDocument } from '../party';
import type { ServerContext } from '../runtime/context';
import { purgeBooking } from './bookingPurge';
import {
  EXPIRING_COLLECTIONS,
  selectBookingsToPurge,
  selectExpiredDocuments,
  selectIdDocumentsToPurge,
  selectOldAlerts,
  selectOldGateMarks,
  selectPassengerWithIdDocument,
} from './queries';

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
    deleteMatches(database, selectOldAlerts(now)),
    deleteMatches(database, selectOldGateMarks(now)),
    ...EXPIRING_COLLECTIONS.map((collection) =>
      deleteMatches(database, selectExpiredDocuments(collection, now)),
    ),
  ]);
}
