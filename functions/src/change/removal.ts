import {
  findCancelRestriction,
  findPartyRestriction,
  getPartyFields,
  quoteRemoval,
  withoutPassengers,
} from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { getOwnBooking, issueTicket } from '../booking';
import { addRevisions, createAdultRevisions, getDeclarations } from '../declaration';
import { refundBooking } from '../payment';
import type { Handler } from '../runtime/handler';
import { assertUnrestricted } from './restrictions';

export const removePassengers: Handler<'removePassengers'> = (context, input, { userId }) =>
  context.database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, input.bookingId, userId);
    const passengers = withoutPassengers(booking, input.passengerIds);
    if (passengers.length === booking.passengers.length) return { booking };
    assertUnrestricted(findCancelRestriction(booking, unit.now) ?? findPartyRestriction(passengers));
    const { fare, refundAmount } = quoteRemoval(booking, input.passengerIds, unit.now);
    if (refundAmount < input.expectedRefund) throw new AppError('refund_changed', { amount: refundAmount });

    const declarations = await getDeclarations(unit, booking);
    const revisions = createAdultRevisions(passengers, declarations, input.responsibleAdults);
    const changes = {
      ...getPartyFields(passengers),
      ...fare,
      ...(await addRevisions(unit, passengers, declarations, revisions)),
      ...refundBooking(context, unit, booking, refundAmount, 'removal'),
    };
    return { booking: await issueTicket(context, unit, booking, 'Booking changed', changes) };
  });
