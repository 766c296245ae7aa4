import { randomUUID } from 'expo-crypto';
import { listSavedPassengers, savePassenger } from '@/core/party';
import { callOperation } from '@/core/server';
import { hasErrorCode } from '@/domain/common/errors';
import { DAY_MS } from '@/domain/common/time';
import { EMPTY_DECLARATION_DRAFT } from '@/domain/declaration';
import { getIdentityKey, getPartyKey, type Passenger } from '@/domain/party';
import { getNow } from '@/lib/device/clockStore';
import { runDetached } from '@/lib/logger';
import { clearDraft, useDraftStore } from './draftStore';

/** Holds `count` on `slotId`, replacing any earlier hold. The rest of the draft is kept. */
export async function holdSlot(slotId: string, count: number): Promise<void> {
  const { booking } = await callOperation('createHold', { requestId: randomUUID(), slotId, count });
  const { hold: previousHold, declarations } = useDraftStore.getState();
  // Health answers from an abandoned attempt may be out of date.
  const isAbandoned = previousHold !== null && getNow() - previousHold.expiresAt > DAY_MS;
  await useDraftStore.update({
    hold: {
      bookingId: booking.id,
      slotId,
      count,
      startsAt: booking.startsAt,
      expiresAt: booking.holdExpiresAt,
    },
    declarations: isAbandoned ? EMPTY_DECLARATION_DRAFT : declarations,
    orderId: null,
  });
}

export async function releaseHold(bookingId: string): Promise<void> {
  await callOperation('releaseHold', { bookingId });
  if (useDraftStore.getState().hold?.bookingId === bookingId) clearDraft();
}

/** Resizes the hold and voids its open order. An expired hold is resized in the draft only. */
export async function resizeHold(count: number): Promise<void> {
  const { hold, orderId } = useDraftStore.getState();
  if (!hold || (count === hold.count && orderId === null)) return;
  try {
    await callOperation('updateHold', { bookingId: hold.bookingId, count, outdatedOrderId: orderId });
  } catch (error) {
    if (!hasErrorCode(error, 'hold_expired')) throw error;
  }
  await useDraftStore.update({ hold: { ...hold, count }, orderId: null });
}

/** Voids the open order, so that a late payment cannot confirm health answers that have since changed. */
export function voidDraftOrder(): void {
  const { hold } = useDraftStore.getState();
  // After a failure `orderId` stays set, so the next change tries again.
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
