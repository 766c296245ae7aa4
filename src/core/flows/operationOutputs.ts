import { useSessionStore } from '@/core/account';
import { storeBooking } from '@/core/booking';
import { upsertRosterEntries } from '@/core/gate';
import { storeSosEvent } from '@/core/sos';
import type { OutputDocuments } from '@/domain/contract';

/** The one place where the output of an operation reaches the stores. Callers store nothing themselves. */
export async function storeOutputDocuments({
  booking,
  rosterEntries,
  sosEvent,
}: OutputDocuments): Promise<void> {
  if (sosEvent) storeSosEvent(sosEvent);
  if (booking) await storeBooking(booking);
  if (rosterEntries && useSessionStore.getState().session?.role === 'gate')
    await upsertRosterEntries(rosterEntries);
}
