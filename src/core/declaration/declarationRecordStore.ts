import { listBookings, useBooking, useBookingStore } from '@/core/booking';
import { fetchDocument, fetchDocuments, useRequest } from '@/core/server';
import { type Booking, isPaid, isUpcoming } from '@/domain/booking';
import { getHealthExpiry } from '@/domain/common/retention';
import {
  type DeclarationForm,
  type DeclarationRecord,
  listCurrentDeclarations,
  selectBookingDeclarations,
} from '@/domain/declaration';
import { getNow } from '@/lib/device/clockStore';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { createParser } from '@/lib/parser';
import { discardEntry, getKeyPrefix, getStorageAccountId, persistEntry } from '@/lib/storage/persistence';
import { readEntry } from '@/lib/storage/storage';
import { type Disposer, startWorker } from '@/lib/worker';

type StoredRecord = Pick<DeclarationRecord, 'forms' | 'declarations'>;

// Format 1 has one `form`.
const parseRecord = createParser<StoredRecord & { form?: DeclarationForm; declarationIds: string[] }>(
  { declarations: 'array' },
  (stored) => ({
    forms: stored.form ? [stored.form] : [],
    declarationIds: stored.declarations.map(({ id }) => id),
  }),
);

// Separate from the booking's entry, so that a ticket never contains health answers.
function getRecordKey(booking: Booking): string {
  return `${getKeyPrefix('account')}declarations/${booking.id}`;
}

/** Returns the stored record if it is current. Otherwise downloads and stores it. */
async function loadDeclarationRecord(booking: Booking): Promise<StoredRecord> {
  const stored = readEntry(getRecordKey(booking), parseRecord);
  const { declarationIds } = booking;
  if (stored?.declarationIds.join() === declarationIds.join()) return stored;

  const documents = await fetchDocuments(selectBookingDeclarations(booking.userId, booking.id));
  const declarations = booking.declarationIds.flatMap((id) =>
    documents.filter((document) => document.id === id),
  );
  const versions = new Set(declarations.map(({ formVersion }) => String(formVersion)));
  const forms = (
    await Promise.all([...versions].map((version) => fetchDocument('declarationForms', version)))
  ).filter((form) => form !== null);
  // The user may have signed out during the download.
  if (getStorageAccountId() === booking.userId)
    await persistEntry(getRecordKey(booking), { forms, declarations, declarationIds });
  return { forms, declarations };
}

export function useDeclarationRecord(bookingId: string) {
  const { data: booking, error: bookingError } = useBooking(bookingId);
  const record = useRequest(
    booking ? booking.declarationIds.join() : null,
    async () => booking && loadDeclarationRecord(booking),
  );
  const data = booking &&
    record.data && {
      ...record.data,
      declarations: listCurrentDeclarations(record.data.declarations, booking.passengers),
      notClearedPassengerIds: booking.notClearedPassengerIds,
      privatePassengerIds: booking.selfDeclaredIds,
    };
  return { booking, record: { ...record, data, error: bookingError ?? record.error } };
}

async function storeUpcomingRecords(): Promise<void> {
  const tickets = listBookings().filter((booking) => isPaid(booking) && isUpcoming(booking, getNow()));
  await Promise.all(tickets.map(loadDeclarationRecord));
}

export function startDeclarationSync(): Disposer {
  for (const booking of listBookings()) {
    if (booking.isDiscarded || getHealthExpiry(booking.startsAt) <= getNow())
      void discardEntry(getRecordKey(booking));
  }
  return startWorker(storeUpcomingRecords, [useBookingStore, useConnectivityStore]);
}
