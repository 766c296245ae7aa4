import { z } from 'zod';
import { getUserId } from '@/core/account/sessionStore';
import type { Booking } from '@/domain/booking/booking';
import { AppError } from '@/domain/common/errors';
import { getHealthExpiry } from '@/domain/common/retention';
import { selectBookingDeclarations } from '@/domain/contract/queries';
import { declarationSchema } from '@/domain/declaration/declaration';
import { declarationFormSchema } from '@/domain/declaration/declarationForm';
import { getNow } from '@/lib/device/clockStore';
import { fetchDocument, fetchPage } from '@/lib/firebase/documents';
import { getUserKeyPrefix, persistEntry } from '@/lib/storage/persistence';
import { readEntry, removeEntry } from '@/lib/storage/storage';

const recordSchema = z.object({ form: declarationFormSchema, declarations: z.array(declarationSchema) });
export type DeclarationRecord = z.infer<typeof recordSchema>;

// Separate from the booking's entry, so that a ticket never contains health answers.
function getRecordKey(booking: Booking): string {
  return `${getUserKeyPrefix(booking.userId)}declarations/${booking.id}`;
}

/** Returns the stored record if it is current. Otherwise downloads and stores it. */
export async function loadDeclarationRecord(booking: Booking): Promise<DeclarationRecord> {
  const stored = await readEntry(getRecordKey(booking), (data) => recordSchema.safeParse(data).data);
  if (stored?.declarations.length === booking.declarationIds.length) return stored;

  const [form, { documents }] = await Promise.all([
    fetchDocument('declarationForms', String(booking.formVersion)),
    fetchPage(selectBookingDeclarations(booking.userId, booking.id)),
  ]);
  if (!form) throw new AppError('not_found', { field: 'declarationForms' });
  const declarations = booking.declarationIds.flatMap((id) =>
    documents.filter((document) => document.id === id),
  );
  // The user may have signed out during the download.
  if (getUserId() === booking.userId) await persistEntry(getRecordKey(booking), { form, declarations });
  return { form, declarations };
}

export async function removeExpiredRecords(bookings: readonly Booking[]): Promise<void> {
  const expiredBookings = bookings.filter((booking) => getHealthExpiry(booking.startsAt) <= getNow());
  await Promise.all(expiredBookings.map((booking) => removeEntry(getRecordKey(booking))));
}
