import { getUserContact } from '@/domain/account';
import { calculateFare } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { getFileExpiry } from '@/domain/common/retention';
import { CURRENT_FORM_ID } from '@/domain/declaration';
import { findPartyProblems, getPartyKey, type Passenger, requiresIdDocument } from '@/domain/party';
import { TREK_ID } from '@/domain/trail';
import { getActiveUser } from '../account';
import { assertHoldActive, getOwnBooking, updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import { recordDeclarations } from '../declaration';
import { findOpenOrder, insertOrder, toPaymentOrder } from '../payment';
import type { Handler } from '../runtime/handler';

/** Checks the passenger's ID file where one is required, and drops the reference where none is. */
async function resolveIdDocument(unit: UnitOfWork, passenger: Passenger, userId: string): Promise<Passenger> {
  if (!requiresIdDocument(passenger)) return { ...passenger, idDocumentId: null };
  const document = passenger.idDocumentId ? await unit.find('idDocuments', passenger.idDocumentId) : null;
  if (document?.userId !== userId || document.uploadedAt === null) {
    throw new AppError('id_document_missing', { itemId: passenger.id });
  }
  // The write also makes a concurrent purge, which has not seen this booking, start again.
  if (document.purgeAt !== null)
    unit.merge('idDocuments', document.id, { purgeAt: Math.max(document.purgeAt, getFileExpiry(unit.now)) });
  return passenger;
}

/** Validates and prices the party, stores it with its declarations, and opens the payment order. */
export const createOrder: Handler<'createOrder'> = (context, input, { userId }) =>
  context.database.runAtomic(async (unit) => {
    const [booking, user, trek, form] = await Promise.all([
      getOwnBooking(unit, input.bookingId, userId),
      getActiveUser(unit, userId),
      unit.get('treks', TREK_ID),
      unit.get('declarationForms', CURRENT_FORM_ID),
    ]);

    assertHoldActive(booking, unit.now);

    const [slot, openOrder, passengers] = await Promise.all([
      unit.get('slots', booking.slotId),
      findOpenOrder(unit, booking),
      Promise.all(input.passengers.map((passenger) => resolveIdDocument(unit, passenger, userId))),
    ]);
    if (slot.status === 'closed') throw new AppError('slot_closed');
    const [problem] = findPartyProblems(passengers, booking.count);
    if (problem) throw new AppError('party_invalid', { reason: problem.code });
    const { declarationIds, signerName } = recordDeclarations(
      unit,
      booking,
      passengers,
      form,
      input.declarations,
    );
    const fare = calculateFare(trek, passengers);
    if (fare.amount !== input.expectedAmount) throw new AppError('fare_changed', { amount: fare.amount });

    const isReusable =
      openOrder?.amount === fare.amount && getPartyKey(booking.passengers) === getPartyKey(passengers);
    const order = isReusable ? openOrder : await insertOrder(context, unit, booking, fare.amount, null);
    const updatedBooking = updateBooking(unit, booking, {
      ...fare,
      trekName: trek.name,
      passengers,
      passengerIds: passengers.map((passenger) => passenger.id),
      idDocumentIds: passengers.flatMap((passenger) => passenger.idDocumentId ?? []),
      vehicle: input.vehicle,
      vehicleId: input.vehicle?.id ?? null,
      leadName: user.displayName || signerName,
      leadContact: getUserContact(user),
      emergencyContact: input.emergencyContact,
      controlRoomPhone: context.getSetting('CONTROL_ROOM_PHONE'),
      formVersion: form.version,
      declarationIds,
      openOrderId: order.id,
    });
    return { booking: updatedBooking, order: toPaymentOrder(context, order, updatedBooking, trek) };
  });
