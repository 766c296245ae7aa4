import { isDeepStrictEqual } from 'node:util';
import { type Booking, getTripStatus, isPaid } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import {
  type Declaration,
  type DeclarationForm,
  type DeclarationSubmission,
  findAnswerProblem,
  findDeclarationProblems,
  findStatement,
  listNotClearedPassengers,
  listRevisions,
} from '@/domain/declaration';
import { isMinor, type Passenger } from '@/domain/party';
import { recordAudit } from '../account';
import { getOwnBooking, updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';

function insertDeclaration(unit: UnitOfWork, fields: Omit<Declaration, 'id' | 'acceptedAt'>): string {
  const id = unit.createId();
  unit.set('declarations', id, { ...fields, id, acceptedAt: unit.now });
  return id;
}

function getDeclarations(unit: UnitOfWork, booking: Booking): Promise<Declaration[]> {
  return Promise.all(booking.declarationIds.map((id) => unit.get('declarations', id)));
}

/** Validates `submission` and stores it, replacing any earlier submission for the unpaid `booking`. */
export function recordDeclarations(
  unit: UnitOfWork,
  booking: Booking,
  passengers: readonly Passenger[],
  form: DeclarationForm,
  submission: DeclarationSubmission,
): { declarationIds: string[]; signerName: string } {
  if (submission.formVersion !== form.version) throw new AppError('form_outdated');
  const [problem] = findDeclarationProblems(form, passengers, submission);
  if (problem || !submission.signerId) throw new AppError('declarations_invalid', { reason: problem?.code });

  const getName = (passengerId: string) => passengers.find(({ id }) => id === passengerId)?.name ?? '';
  const signer = { passengerId: submission.signerId, name: getName(submission.signerId) };
  for (const id of booking.declarationIds) unit.delete('declarations', id);

  const declarationIds = passengers.flatMap((passenger) => {
    const statement = findStatement(submission, passenger);
    if (!statement) return [];
    const adult = isMinor(passenger) ? statement.responsibleAdult : null;
    return insertDeclaration(unit, {
      bookingId: booking.id,
      userId: booking.userId,
      passengerId: passenger.id,
      passengerName: passenger.name,
      revision: 1,
      answers: statement.answers,
      rescuerNote: statement.rescuerNote,
      formVersion: form.version,
      formHash: form.hash,
      signer,
      responsibleAdult: adult && { ...adult, name: getName(adult.passengerId) },
      waiverAccepted: true,
      erasedAt: null,
    });
  });
  return { declarationIds, signerName: signer.name };
}

export const updateHealthAnswers: Handler<'updateHealthAnswers'> = ({ database }, input, { userId }) =>
  database.runAtomic(async (unit) => {
    const { passengerId, answers, rescuerNote } = input;
    const booking = await getOwnBooking(unit, input.bookingId, userId);
    if (getTripStatus(booking, unit.now) !== 'confirmed') throw new AppError('declarations_locked');

    const [form, declarations] = await Promise.all([
      unit.get('declarationForms', String(booking.formVersion)),
      getDeclarations(unit, booking),
      consumeRateLimit(database, unit, RATE_LIMITS.healthUpdates, userId),
    ]);
    const [latest] = listRevisions(declarations, passengerId);
    if (!latest) throw new AppError('not_found', { field: 'passengerId' });
    const problem = findAnswerProblem(form.questions, answers);
    if (problem) throw new AppError('declarations_invalid', { reason: problem });
    if (isDeepStrictEqual(latest.answers, answers) && latest.rescuerNote === rescuerNote) return { booking };

    const updated = { ...latest, answers, rescuerNote, revision: latest.revision + 1 };
    const notCleared = listNotClearedPassengers(form.questions, booking.passengers, [
      ...declarations,
      updated,
    ]);
    return {
      booking: updateBooking(unit, booking, {
        declarationIds: [...booking.declarationIds, insertDeclaration(unit, updated)],
        notClearedPassengerIds: notCleared.map(({ id }) => id),
      }),
    };
  });

/** The only route by which staff read health answers. The audit entry commits before they are returned. */
export const readDeclarations: Handler<'readDeclarations'> = ({ database }, { bookingId }, caller) =>
  database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (!isPaid(booking)) throw new AppError('not_found', { field: 'bookings' });
    const [form, declarations] = await Promise.all([
      unit.get('declarationForms', String(booking.formVersion)),
      getDeclarations(unit, booking),
    ]);
    recordAudit(unit, caller, 'declarations_read', formatBookingId(bookingId));
    return { form, declarations, emergencyContact: booking.emergencyContact };
  });
