import { isDeepStrictEqual } from 'node:util';
import { getRescueContact } from '@/domain/account';
import { createBookingNotification } from '@/domain/alert';
import { type Booking, canEditDetails, isPaid } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { pickFields } from '@/domain/common/objects';
import { formatList } from '@/domain/common/text';
import { formatShortDate } from '@/domain/common/time';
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
import { notifyUser } from '../alert';
import { getOwnBooking, toMemberView, updateBooking } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import {
  addRevisions,
  createAdultRevisions,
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

/** Only the account that made a passenger's latest declaration can revise it. */
export const updateHealthAnswers: Handler<'updateHealthAnswers'> = (context, input, { userId }) =>
  context.database.runAtomic(async (unit) => {
    const { passengerId, answers, rescuerNote } = input;
    const booking = await unit.get('bookings', input.bookingId);
    if (booking.userId !== userId && booking.companionUserIds[passengerId] !== userId)
      throw new AppError('not_found', { field: 'bookings' });
    if (!canEditDetails(booking, unit.now)) throw new AppError('declarations_locked');
    await consumeRateLimit(context.database, unit, RATE_LIMITS.healthUpdates, userId);

    const declarations = await getDeclarations(unit, booking);
    const [latest] = listRevisions(declarations, passengerId);
    if (!latest || !booking.passengerIds.includes(passengerId))
      throw new AppError('not_found', { field: 'passengerId' });
    if (latest.userId !== userId) throw new AppError('declarations_locked', { reason: 'self_declared' });
    const problem = findAnswerProblem(getQuestions(await getForms(unit, [latest]), latest), answers);
    if (problem) throw new AppError('declarations_invalid', { reason: problem });
    if (isDeepStrictEqual(latest.answers, answers) && latest.rescuerNote === rescuerNote)
      return { booking: toMemberView(booking, userId) };
    if (latest.revision !== input.baseRevision) throw new AppError('answers_changed');

    const fields = await addRevisions(unit, booking.passengers, declarations, [
      { ...latest, answers, rescuerNote, revision: latest.revision + 1 },
    ]);
    return { booking: toMemberView(saveDeclarationChanges(context, unit, booking, fields, userId), userId) };
  });

/** Saves `changes`, and tells the organiser if a companion's answers have changed who is cleared. */
export function saveDeclarationChanges(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  changes: Partial<Booking>,
  callerId: string,
): Booking {
  const updated = updateBooking(unit, booking, changes);
  if (
    callerId === booking.userId ||
    isDeepStrictEqual(booking.notClearedPassengerIds, updated.notClearedPassengerIds)
  )
    return updated;
  const names = updated.passengers
    .filter(({ id }) => updated.notClearedPassengerIds.includes(id))
    .map(({ name }) => name);
  const notification = createBookingNotification(booking.id, {
    id: `clearance-${booking.id}-v${updated.version}`,
    title: names.length > 0 ? `Not cleared: ${formatList(names)}` : 'Everyone is cleared again',
    body: `Open your ticket for ${formatShortDate(booking.date)}.`,
    createdAt: unit.now,
  });
  notifyUser(
    context,
    unit,
    booking.userId,
    { ...notification, canBeMuted: false },
    `clearance-${booking.id}`,
  );
  return updated;
}

export const setResponsibleAdults: Handler<'setResponsibleAdults'> = ({ database }, input, { userId }) =>
  database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, input.bookingId, userId);
    const changedAdults = Object.entries(input.responsibleAdults).filter(
      ([minorId, adult]) => booking.responsibleAdultIds[minorId] !== adult.passengerId,
    );
    if (changedAdults.length === 0) return { booking };
    if (!canEditDetails(booking, unit.now)) throw new AppError('declarations_locked');
    if (changedAdults.some(([, adult]) => booking.notClearedPassengerIds.includes(adult.passengerId)))
      throw new AppError('declarations_invalid', { reason: 'responsible_adult_missing' });
    await consumeRateLimit(database, unit, RATE_LIMITS.healthUpdates, userId);

    const declarations = await getDeclarations(unit, booking);
    const revisions = createAdultRevisions(
      booking.passengers,
      declarations,
      Object.fromEntries(changedAdults),
    );
    return {
      booking: updateBooking(
        unit,
        booking,
        await addRevisions(unit, booking.passengers, declarations, revisions),
      ),
    };
  });

/** The only route by which staff read health answers. The audit entry commits before they are returned. */
export const readDeclarations: Handler<'readDeclarations'> = ({ database }, { bookingId }, caller) =>
  database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (!isPaid(booking)) throw new AppError('not_found', { field: 'bookings' });
    const declarations = listCurrentDeclarations(await getDeclarations(unit, booking), booking.passengers);
    const companionContacts: Record<string, string> = {};
    for (const [passengerId, userId] of Object.entries(booking.companionUserIds)) {
      const user = await unit.find('users', userId);
      if (user) companionContacts[passengerId] = getRescueContact(user);
    }
    recordAudit(unit, caller, 'declarations_read', formatBookingId(bookingId));
    return {
      companionContacts,
      privatePassengerIds: [],
      forms: await getForms(unit, declarations),
      declarations,
      ...pickFields(booking, ['emergencyContact', 'notClearedPassengerIds']),
    };
  });
