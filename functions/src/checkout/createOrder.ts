import { getUserContact } from '@/domain/account';
import { calculateFare, getPartyFields } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { CURRENT_FORM_ID } from '@/domain/declaration';
import { findPartyProblems, getPartyKey } from '@/domain/party';
import { TREK_ID } from '@/domain/trail';
import { getActiveUser } from '../account';
import { assertHoldActive, getOwnBooking, updateBooking } from '../booking';
import { recordDeclarations } from '../declaration';
import { resolveIdDocument } from '../party';
import { findOpenOrder, insertOrder, toPaymentOrder } from '../payment';
import type { Handler } from '../runtime/handler';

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
      context.database.get('slots', booking.slotId),
      findOpenOrder(unit, booking),
      Promise.all(input.passengers.map((passenger) => resolveIdDocument(unit, passenger, userId))),
    ]);
    if (slot.status === 'closed') throw new AppError('slot_closed');
    const [problem] = findPartyProblems(passengers, booking.count);
    if (problem) throw new AppError('party_invalid', { reason: problem.code });
    const declarationFields = recordDeclarations(unit, booking, passengers, form, input.declarations);
    const fare = calculateFare(trek, passengers);
    if (fare.amount !== input.expectedAmount) throw new AppError('fare_changed', { amount: fare.amount });

    const isReusable =
      openOrder?.amount === fare.amount && getPartyKey(booking.passengers) === getPartyKey(passengers);
    const order = isReusable ? openOrder : await insertOrder(context, unit, booking, fare.amount, null);
    const updatedBooking = updateBooking(unit, booking, {
      ...fare,
      trekName: trek.name,
      operatorName: trek.operatorName,
      ...getPartyFields(passengers),
      ...declarationFields,
      vehicle: input.vehicle,
      vehicleId: input.vehicle?.id ?? null,
      leadName:
        user.displayName || (passengers.find(({ id }) => id === input.declarations.signerId)?.name ?? ''),
      leadPhone: input.leadPhone,
      leadContact: getUserContact(user),
      emergencyContact: input.emergencyContact,
      controlRoomPhone: context.getSetting('CONTROL_ROOM_PHONE'),
      formVersion: form.version,
      openOrderId: order.id,
    });
    return { booking: updatedBooking, order: toPaymentOrder(context, order, updatedBooking, trek) };
  });
