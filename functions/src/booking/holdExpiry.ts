import { getRemainingCount, getSlotDate, settleSlots, type Slot } from '@/domain/trail';
import { processEach } from '../database/batchProcessing';
import type { ServerQuery } from '../database/collections';
import type { Database } from '../database/Database';
import type { ServerContext } from '../runtime/context';
import { getSlot, listDateSlots } from '../trail';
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

/** Returns the slots of the date of `slotId`, after freeing what has expired if that slot lacks room for `count`. */
export async function reclaimCapacity(
  { database, clock }: ServerContext,
  slotId: string,
  count: number,
): Promise<Slot[]> {
  const now = clock.getTime();
  const date = getSlotDate(slotId);
  const slots = await listDateSlots(database, date);
  const expiredSlots = slots.filter(({ minHoldExpiresAt }) => (minHoldExpiresAt ?? Infinity) <= now);
  if (getRemainingCount(getSlot(slots, slotId)) >= count || expiredSlots.length === 0)
    return settleSlots(slots, now);
  for (const { id } of expiredSlots) await expireMatchingHolds(database, selectExpiredSlotHolds(id, now));
  return settleSlots(await listDateSlots(database, date), now);
}
