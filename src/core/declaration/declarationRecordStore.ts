import { listBookings, useBooking, useBookingStore } from '@/core/booking';
import { fetchDocument, fetchDocuments, useRequest } from '@/core/server';
import { type Booking, isPaid, isUpcoming } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { getHealthExpiry } from '@/domain/common/retention';
import { type Declaration, type DeclarationForm, selectBookingDeclarations } from '@/domain/declaration';
import { getNow } from '@/lib/device/clockStore';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { createParser } from '@/lib/parser';
import { discardEntry, getKeyPrefix, getStorageAccountId, persistEntry } from '@/lib/storage/persistence';
import { readEntry } from '@/lib/storage/storage';
import { type Disposer, startWorker } from '@/lib/worker';

export interface DeclarationRecord {
  form: DeclarationForm;
  declarations: Declaration[];
}

const parseRecord = createParser<DeclarationRecord>({ form: 'object', declarations: 'array' });

// Separate from the booking's entry, so that a ticket never contains health answers.
function getRecordKey(booking: Booking): string {
  return `${getKeyPrefix('account')}declarations/${booking.id}`;
}

/** Returns the stored record if it is current. Otherwise downloads and stores it. */
async function loadDeclarationRecord(booking: Booking): Promise<DeclarationRecord> {
  const stored = readEntry(getRecordKey(booking), parseRecord);
  if (stored?.declarations.length === booking.declarationIds.length) return stored;

  const [form, documents] = await Promise.all([
    fetchDocument('declarationForms', String(booking.formVersion)),
    fetchDocuments(selectBookingDeclarations(booking.userId, booking.id)),
  ]);
  if (!form) throw new AppError('not_found', { field: 'declarationForms' });
  const declarations = booking.declarationIds.flatMap((id) =>
    documents.filter((document) => document.id === id),
  );
  // The user may have signed out during the download.
  if (getStorageAccountId() === booking.userId)
    await persistEntry(getRecordKey(booking), { form, declarations });
  return { form, declarations };
}

export function useDeclarationRecord(bookingId: string) {
  const { data: booking, error: bookingError } = useBooking(bookingId);
  const record = useRequest(
    booking ? booking.declarationIds.join() : null,
    async () => booking && loadDeclarationRecord(booking),
  );
  return { booking, record: { ...record, error: bookingError ?? record.error } };
}

async function storeUpcomingRecords(): Promise<void> {
  const tickets = listBookings().filter((booking) => isPaid(booking) && isUpcoming(booking, getNow()));
  await Promise.all(tickets.map(loadDeclarationRecord));
}

export function startDeclarationSync(): Disposer {
  for (const booking of listBookings()) {
    if (getHealthExpiry(booking.startsAt) <= getNow()) void discardEntry(getRecordKey(booking));
  }
  return startWorker(storeUpcomingRecords, [useBookingStore, useConnectivityStore]);
}
