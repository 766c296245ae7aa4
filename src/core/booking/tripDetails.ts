import { sendOperation } from '@/core/server';
import { formatBookingId } from '@/domain/common/bookingId';
import { MINUTE_MS } from '@/domain/common/time';
import type { ParsedInput } from '@/domain/contract';
import { enqueueItem, listPendingPayloads, type OutboxKind } from '@/lib/outbox/outboxStore';
import { useBookingStore } from './bookingStore';
import { findDraftBooking } from './holdActions';

type TripDetails = ParsedInput<'updateTripDetails'>;

export const TRIP_DETAILS_OUTBOX: OutboxKind<TripDetails> = {
  name: 'tripDetails',
  owner: 'account',
  maxBackoffMs: MINUTE_MS,
  send([details]) {
    const { bookingId, emergencyContact = null } = details;
    const isCompanion = Boolean(useBookingStore.getState().bookingsById[bookingId]?.ownPassengerId);
    return isCompanion
      ? sendOperation('setEmergencyContact', { bookingId, emergencyContact })
      : sendOperation('updateTripDetails', details);
  },
  describe: ({ bookingId }) => `A change to booking ${formatBookingId(bookingId)}`,
};

export async function queueTripDetails(details: TripDetails): Promise<void> {
  const unsentDetails = listPendingPayloads(TRIP_DETAILS_OUTBOX).find(
    ({ bookingId }) => bookingId === details.bookingId,
  );
  await enqueueItem(TRIP_DETAILS_OUTBOX, details.bookingId, { ...unsentDetails, ...details });
}

/** Updates the draft's booking if it has an order, because an earlier payment can still confirm it. */
export function pushDraftDetails(details: Omit<TripDetails, 'bookingId'>): void {
  const booking = findDraftBooking();
  if (booking?.openOrderId) void queueTripDetails({ ...details, bookingId: booking.id });
}
