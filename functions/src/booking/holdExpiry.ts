import { getRemainingCount, type Slot } from '@/domain/trail';
import { processEach } from '../database/batchProcessing';
import type { ServerQuery } from '../database/collections';
import type { Database } from '../database/Database';
import type { ServerContext } from '../runtime/context';
import { updateBooking } from './bookingStore';
import { selectExpiredHolds, selectExpiredSlotHolds } from './queries';

function expireMatchingHolds(database: Database, spec: ServerQuery<'holds'>): Promise<void> {
  return processEach(database, spec, (hold) =>
    database.runAtomic(async (unit) => {
      const booking = await unit.get('bookings', hold.bookingId);
      if (booking.status === 'pending_payment') updateBooking(unit, booking, { status: 'expired' });
    }),
  );
}

export function expireHolds({ database, clock }: ServerContext): Promise<void> {
  return expireMatchingHolds(database, selectExpiredHolds(clock.getTime()));
}

/** Frees the expired holds of `slot` if it lacks room for `count`. Returns the slot's current state. */
export async function reclaimCapacity(
  { database, clock }: ServerContext,
  slot: Slot,
  count: number,
): Promise<Slot> {
  const now = clock.getTime();
  if (getRemainingCount(slot) >= count || (slot.minHoldExpiresAt ?? Infinity) > now) return slot;
  await expireMatchingHolds(database, selectExpiredSlotHolds(slot.id, now));
  return database.get('slots', slot.id);
}
