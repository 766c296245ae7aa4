import { isDeepStrictEqual } from 'node:util';
import { type Booking, getTripStatus, isPaid } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { pickFields } from '@/domain/common/objects';
import {
  type DeclarationForm,
  type DeclarationSubmission,
  findAnswerProblem,
  findDeclarationProblems,
  findStatement,
  getQuestions,
  listCurrentDeclarations,
  listRevisions,
} from '@/domain/declaration';
import type { Passenger } from '@/domain/party';
import { recordAudit } from '../account';
import { getOwnBooking, updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import {
  addRevisions,
  createFirstRevision,
  getDeclarationFields,
  getDeclarations,
  getForms,
  insertDeclaration,
} from './declarationStore';

/** Validates `submission` and stores it, replacing any earlier submission for the unpaid `booking`. */
export function recordDeclarations(
  unit: UnitOfWork,
  booking: Booking,
  passengers: readonly Passenger[],
  form: DeclarationForm,
  submission: DeclarationSubmission,
): Partial<Booking> {
  if (submission.formVersion !== form.version) throw new AppError('form_outdated');
  const [problem] = findDeclarationProblems(form, passengers, submission);
  const signer = passengers.find(({ id }) => id === submission.signerId);
  if (problem || !signer) throw new AppError('declarations_invalid', { reason: problem?.code });

  for (const id of booking.declarationIds) unit.delete('declarations', id);
  const declarations = passengers
    .flatMap((passenger) => findStatement(submission, passenger) ?? [])
    .map((statement) =>
      createFirstRevision({ ...booking, passengers: [...passengers] }, form, statement, {
        passengerId: signer.id,
        name: signer.name,
      }),
    )
    .map((revision) => insertDeclaration(unit, revision));
  return getDeclarationFields(passengers, declarations, [form]);
}

export const updateHealthAnswers: Handler<'updateHealthAnswers'> = ({ database }, input, { userId }) =>
  database.runAtomic(async (unit) => {
    const { passengerId, answers, rescuerNote } = input;
    const booking = await getOwnBooking(unit, input.bookingId, userId);
    if (getTripStatus(booking, unit.now) !== 'confirmed') throw new AppError('declarations_locked');

    await consumeRateLimit(database, unit, RATE_LIMITS.healthUpdates, userId);
    const declarations = await getDeclarations(unit, booking);
    const [latest] = listRevisions(declarations, passengerId);
    if (!latest) throw new AppError('not_found', { field: 'passengerId' });
    const problem = findAnswerProblem(getQuestions(await getForms(unit, [latest]), latest), answers);
    if (problem) throw new AppError('declarations_invalid', { reason: problem });
    if (isDeepStrictEqual(latest.answers, answers) && latest.rescuerNote === rescuerNote) return { booking };

    const updated = { ...latest, answers, rescuerNote, revision: latest.revision + 1 };
    return {
      booking: updateBooking(
        unit,
        booking,
        await addRevisions(unit, booking.passengers, declarations, [updated]),
      ),
    };
  });

/** The only route by which staff read health answers. The audit entry commits before they are returned. */
export const readDeclarations: Handler<'readDeclarations'> = ({ database }, { bookingId }, caller) =>
  database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (!isPaid(booking)) throw new AppError('not_found', { field: 'bookings' });
    const declarations = listCurrentDeclarations(await getDeclarations(unit, booking), booking.passengers);
    recordAudit(unit, caller, 'declarations_read', formatBookingId(bookingId));
    return {
      forms: await getForms(unit, declarations),
      declarations,
      ...pickFields(booking, ['emergencyContact', 'notClearedPassengerIds']),
    };
  });
