import { AppError } from '@/domain/common/errors';
import { assertSlotBookable, removeWaitingParty, type Slot } from '@/domain/trail';
import type { Booking } from './booking';

export interface CapacityChange {
  slotId: string;
  heldDelta: number;
  bookedDelta: number;
  holdExpiresAt: number;
  isAllowedWhenClosed: boolean;
  /** The offer whose kept capacity this change uses. */
  offerId: string | null;
}

/** Returns how much `booking` contributes to the counters of the slot `slotId`. */
function getCapacityUsage(booking: Booking | null, slotId: string): { held: number; booked: number } {
  if (booking?.pendingMove?.slotId === slotId) return { held: booking.count, booked: 0 };
  if (booking?.slotId !== slotId) return { held: 0, booked: 0 };
  const isBooked = booking.confirmedAt !== null && booking.cancelledAt === null;
  return {
    held: booking.status === 'pending_payment' ? booking.count : 0,
    booked: isBooked ? booking.count : 0,
  };
}

/** Derives the counter changes from a booking update, so counters cannot diverge from bookings. */
export function listCapacityChanges(previous: Booking | null, next: Booking): CapacityChange[] {
  const slotIds = new Set(
    [previous?.slotId, previous?.pendingMove?.slotId, next.slotId, next.pendingMove?.slotId].filter(
      (slotId) => slotId !== undefined,
    ),
  );
  return [...slotIds]
    .map((slotId) => {
      const previousUsage = getCapacityUsage(previous, slotId);
      const nextUsage = getCapacityUsage(next, slotId);
      return {
        slotId,
        heldDelta: nextUsage.held - previousUsage.held,
        bookedDelta: nextUsage.booked - previousUsage.booked,
        holdExpiresAt: next.pendingMove?.expiresAt ?? next.holdExpiresAt,
        offerId: previous ? null : next.offerId,
        isAllowedWhenClosed:
          previousUsage.booked + nextUsage.booked + nextUsage.held === 0 || next.closureNoticeId !== null,
      };
    })
    .filter((change) => change.heldDelta !== 0 || change.bookedDelta !== 0);
}

/** Returns `storedSlot` with `change` applied. Throws an AppError if the slot cannot accept it. */
export function applyCapacityChange(storedSlot: Slot, change: CapacityChange, now: number): Slot {
  const slot = change.offerId ? removeWaitingParty(storedSlot, change.offerId) : storedSlot;
  if (slot.status === 'closed' && !change.isAllowedWhenClosed) throw new AppError('slot_closed');
  const addedCount = change.heldDelta + change.bookedDelta;
  if (addedCount > 0) assertSlotBookable(slot, addedCount, now);

  const held = slot.held + change.heldDelta;
  let minHoldExpiresAt = held === 0 ? null : slot.minHoldExpiresAt;
  if (change.heldDelta > 0) minHoldExpiresAt = Math.min(minHoldExpiresAt ?? Infinity, change.holdExpiresAt);
  return { ...slot, held, booked: slot.booked + change.bookedDelta, minHoldExpiresAt };
}
