import {
  type Booking,
  type BookingPayment,
  type Fare,
  findCancelRestriction,
  findPartyRestriction,
  findReplacementRestriction,
  getPartyFields,
  quoteReplacement,
  withPassenger,
} from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { getEndOfDay } from '@/domain/common/time';
import type { ParsedInput } from '@/domain/contract';
import { CURRENT_FORM_ID, findPassengerProblem, findStatement } from '@/domain/declaration';
import { isIdTypeAllowed, listAdults } from '@/domain/party';
import { TREK_ID } from '@/domain/trail';
import { getOwnBooking, issueTicket, updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import { addRevisions, createAdultRevisions, createFirstRevision, getDeclarations } from '../declaration';
import { resolveIdDocument } from '../party';
import { findOrInsertChangeOrder, type Order, toPaymentOrder } from '../payment';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { assertUnrestricted } from './restrictions';

type Replacement = ParsedInput<'replacePassenger'>;

/** A replacement that waits for its fare difference. Its ID is the order's. It holds health answers. */
interface PendingReplacement {
  id: string;
  replacement: Replacement;
  fare: Fare;
  expiresAt: number;
}

declare module '../database/collections' {
  interface ServerCollections {
    pendingReplacements: PendingReplacement;
  }
}

/** Checks `replacement` as of `effectiveTime`, and returns what `applyReplacement` stores. */
async function prepareReplacement(
  unit: UnitOfWork,
  booking: Booking,
  replacement: Replacement,
  effectiveTime: number,
) {
  const { replacedId, statement } = replacement;
  assertUnrestricted(findCancelRestriction(booking, effectiveTime));
  const [form, declarations, passenger] = await Promise.all([
    unit.get('declarationForms', String(replacement.formVersion)),
    getDeclarations(unit, booking),
    resolveIdDocument(unit, replacement.passenger, booking.userId),
  ]);
  const signer = declarations[0]?.signer;
  const isIdUsed = declarations.some(({ passengerId }) => passengerId === passenger.id);
  if (!signer || isIdUsed || !booking.passengerIds.includes(replacedId) || !isIdTypeAllowed(passenger))
    throw new AppError('party_invalid');
  const passengers = withPassenger(booking, replacedId, passenger);
  assertUnrestricted(
    findReplacementRestriction({ ...booking, signerId: signer.passengerId }, replacedId, effectiveTime) ??
      findPartyRestriction(passengers),
  );

  const adultIds = listAdults(passengers).map(({ id }) => id);
  const problem = findPassengerProblem(
    form,
    passenger,
    findStatement({ statements: [statement] }, passenger),
    adultIds,
  );
  if (problem) throw new AppError('declarations_invalid', { reason: problem });
  const revisions = [
    createFirstRevision({ ...booking, passengers }, form, statement, signer),
    ...createAdultRevisions(passengers, declarations, replacement.responsibleAdults),
  ];
  return { passengers, declarations, revisions };
}

async function applyReplacement(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  { passengers, declarations, revisions }: Awaited<ReturnType<typeof prepareReplacement>>,
  changes: Partial<Booking>,
): Promise<Booking> {
  return issueTicket(context, unit, booking, 'Booking changed', {
    ...changes,
    ...getPartyFields(passengers),
    ...(await addRevisions(unit, passengers, declarations, revisions)),
    replacementCount: booking.replacementCount + 1,
  });
}

/** Applies the replacement that `order` pays for. Any other change of the party has voided that order. */
export async function applyPaidReplacement(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  order: Order,
  payments: BookingPayment[],
): Promise<void> {
  const { replacement, fare } = await unit.get('pendingReplacements', order.id);
  unit.delete('pendingReplacements', order.id);
  await applyReplacement(
    context,
    unit,
    booking,
    await prepareReplacement(unit, booking, replacement, order.createdAt),
    { ...fare, payments },
  );
}

export const replacePassenger: Handler<'replacePassenger'> = (context, replacement, { userId }) =>
  context.database.runAtomic(async (unit) => {
    const [booking, trek, form] = await Promise.all([
      getOwnBooking(unit, replacement.bookingId, userId),
      unit.get('treks', TREK_ID),
      unit.get('declarationForms', CURRENT_FORM_ID),
    ]);
    if (
      booking.passengerIds.includes(replacement.passenger.id) &&
      !booking.passengerIds.includes(replacement.replacedId)
    )
      return { booking, order: null };
    if (replacement.formVersion !== form.version) throw new AppError('form_outdated');
    const prepared = await prepareReplacement(unit, booking, replacement, unit.now);
    const { fare, amountDue } = quoteReplacement(
      booking,
      replacement.replacedId,
      replacement.passenger,
      trek,
    );
    if (amountDue !== replacement.expectedAmount) throw new AppError('fare_changed', { amount: amountDue });
    if (amountDue === 0)
      return { booking: await applyReplacement(context, unit, booking, prepared, fare), order: null };

    const order = await findOrInsertChangeOrder(context, unit, booking, amountDue, null);
    unit.set('pendingReplacements', order.id, {
      id: order.id,
      replacement,
      fare,
      expiresAt: getEndOfDay(booking.startsAt),
    });
    return {
      booking: updateBooking(unit, booking, { openOrderId: order.id, pendingMove: null }),
      order: toPaymentOrder(context, order, booking, trek),
    };
  });
