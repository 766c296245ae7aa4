import { useSessionStore } from '@/core/account';
import { storeBooking } from '@/core/booking';
import { upsertRosterEntries } from '@/core/gate';
import type { OutputDocuments } from '@/domain/contract';

/** The one place where the output of an operation reaches the stores. Callers store nothing themselves. */
export async function storeOutputDocuments({ booking, rosterEntries }: OutputDocuments): Promise<void> {
  if (booking) await storeBooking(booking);
  if (rosterEntries && useSessionStore.getState().session?.role === 'gate')
    await upsertRosterEntries(rosterEntries);
}
