import { randomUUID } from 'expo-crypto';
import { listSavedPassengers, savePassenger } from '@/core/party';
import { callOperation } from '@/core/server';
import { type Booking, isPaid } from '@/domain/booking';
import { hasErrorCode } from '@/domain/common/errors';
import { DAY_MS } from '@/domain/common/time';
import { EMPTY_DECLARATION_DRAFT } from '@/domain/declaration';
import { getIdentityKey, getPartyKey, type Passenger } from '@/domain/party';
import { getNow } from '@/lib/device/clockStore';
import { runDetached } from '@/lib/logger';
import { listBookings, useBookingStore } from './bookingStore';
import { clearDraft, useDraftStore } from './draftStore';

export function findDraftBooking(): Booking | undefined {
  return useBookingStore.getState().bookingsById[useDraftStore.getState().hold?.bookingId ?? ''];
}

/** Makes `booking` the draft's hold. The rest of the draft is kept, or taken from the booking if it is empty. */
async function adoptHold(booking: Booking): Promise<void> {
  const { hold: previousHold, declarations, passengers } = useDraftStore.getState();
  const { id: bookingId, slotId, count, startsAt, holdExpiresAt: expiresAt, vehicle } = booking;
  // Health answers from an abandoned attempt may be out of date.
  const isAbandoned = previousHold !== null && getNow() - previousHold.expiresAt > DAY_MS;
  await useDraftStore.update({
    hold: { bookingId, slotId, count, startsAt, expiresAt },
    declarations: isAbandoned ? EMPTY_DECLARATION_DRAFT : declarations,
    ...(!previousHold &&
      passengers.length === 0 && { passengers: booking.passengers, ...(vehicle && { vehicle }) }),
  });
}

/** Recovers a live hold that the draft lacks: its reply was lost, or it was made before a sign-out or on another device. */
export async function recoverHold(): Promise<void> {
  const { hold } = useDraftStore.getState();
  const booking = listBookings().find(
    ({ status, holdExpiresAt }) =>
      status === 'pending_payment' && holdExpiresAt > Math.max(getNow(), hold?.expiresAt ?? 0),
  );
  if (booking) await adoptHold(booking);
}

/** Holds `count` on `slotId`, replacing any earlier hold. The same slot keeps its booking and its order. */
export async function holdSlot(slotId: string, count: number): Promise<void> {
  const previous = findDraftBooking();
  const isRenewable =
    previous?.slotId === slotId && !isPaid(previous) && !previous.isDiscarded && !previous.closureNoticeId;
  const { booking } = isRenewable
    ? await callOperation('renewHold', { bookingId: previous.id, count })
    : await callOperation('createHold', { requestId: randomUUID(), slotId, count });
  await adoptHold(booking);
  if (!isPaid(booking) && booking.count !== count) await resizeHold(count);
}

export async function releaseHold(bookingId: string): Promise<void> {
  await callOperation('releaseHold', { bookingId });
  if (useDraftStore.getState().hold?.bookingId === bookingId) clearDraft();
}

/** Resizes the hold and voids its open order. An expired hold is resized in the draft only. */
export async function resizeHold(count: number): Promise<void> {
  const { hold } = useDraftStore.getState();
  const outdatedOrderId = findDraftBooking()?.openOrderId ?? null;
  if (!hold || (count === hold.count && outdatedOrderId === null)) return;
  try {
    await callOperation('updateHold', { bookingId: hold.bookingId, count, outdatedOrderId });
  } catch (error) {
    if (!hasErrorCode(error, 'hold_expired')) throw error;
  }
  await useDraftStore.update({
    hold: {
      ...hold,
      count,
      expiresAt: Math.min(hold.expiresAt, findDraftBooking()?.holdExpiresAt ?? Infinity),
    },
  });
}

/** Voids the open order, so that a late payment cannot confirm health answers that have since changed. */
export function voidDraftOrder(): void {
  const { hold } = useDraftStore.getState();
  // After a failure the order stays open, so the next change tries again.
  if (hold) runDetached('order_void_failed', resizeHold(hold.count));
}

/** Adds `passenger`, or puts them at the index of `replacedId`. The hold grows if it is too small. */
export async function putDraftPassenger(passenger: Passenger, replacedId = passenger.id): Promise<void> {
  const getUpdatedPassengers = () => {
    const { passengers } = useDraftStore.getState();
    if (!passengers.some(({ id }) => id === replacedId)) return [...passengers, passenger];
    return passengers.map((existing) => (existing.id === replacedId ? passenger : existing));
  };
  const { hold, passengers } = useDraftStore.getState();
  if (hold && getPartyKey(getUpdatedPassengers()) !== getPartyKey(passengers)) {
    await resizeHold(Math.max(hold.count, getUpdatedPassengers().length));
  }
  // Computed again, because an upload may have changed another passenger during the request.
  await useDraftStore.update({ passengers: getUpdatedPassengers() });
}

/** Removes a passenger and shrinks the hold. Removing the only person releases it. */
export async function removeDraftPassenger(passengerId: string): Promise<void> {
  const { hold, passengers } = useDraftStore.getState();
  if (!hold) return;
  const count = passengers.length > hold.count ? hold.count : hold.count - 1;
  if (count === 0) return releaseHold(hold.bookingId);
  await resizeHold(count);
  await useDraftStore.update({
    passengers: useDraftStore.getState().passengers.filter(({ id }) => id !== passengerId),
  });
}

/** Sets a draft passenger's ID file, and the same saved passenger's. */
export function setDraftIdDocument(passengerId: string, idDocumentId: string | null): void {
  const passengers = useDraftStore
    .getState()
    .passengers.map((passenger) =>
      passenger.id === passengerId ? { ...passenger, idDocumentId } : passenger,
    );
  void useDraftStore.update({ passengers });

  const passenger = passengers.find(({ id }) => id === passengerId);
  const savedPassenger = listSavedPassengers().find(({ id }) => id === passengerId);
  if (passenger && savedPassenger && getIdentityKey(passenger) === getIdentityKey(savedPassenger)) {
    runDetached('passenger_save_failed', savePassenger(passenger));
  }
}

/** Records that the server ended the hold early, for example because another device replaced it. */
export function expireDraftHold(): void {
  const { hold } = useDraftStore.getState();
  if (hold) void useDraftStore.update({ hold: { ...hold, expiresAt: Math.min(hold.expiresAt, getNow()) } });
}
