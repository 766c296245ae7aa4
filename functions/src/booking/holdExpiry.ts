import { getRemainingCount, type Slot } from '@/domain/trail';
import { processEach } from '../database/batchProcessing';
import type { ServerQuery } from '../database/collections';
import type { Database } from '../database/Database';
import type { ServerContext } from '../runtime/context';
import { updateBooking } from './bookingStore';
import { selectExpiredHolds, selectExpiredSlotHolds } from './queries';

/** Frees the capacity of the booking's hold if that has expired. */
export function expireHold(database: Database, bookingId: string): Promise<void> {
  return database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (booking.status === 'pending_payment' && booking.holdExpiresAt <= unit.now)
      updateBooking(unit, booking, { status: 'expired' });
    if (booking.pendingMove && booking.pendingMove.expiresAt <= unit.now)
      updateBooking(unit, booking, { pendingMove: null });
  });
}

function expireMatchingHolds(database: Database, spec: ServerQuery<'holds'>): Promise<void> {
  return processEach(database, spec, ({ bookingId }) => expireHold(database, bookingId));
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
