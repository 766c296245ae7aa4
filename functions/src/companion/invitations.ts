import { randomBytes } from 'node:crypto';
import {
  areInvitationsOpen,
  findCompanion,
  INVITATION_CODE_LENGTH,
  type InvitationRefusal,
  isInvitable,
  toCompanionTrip,
} from '@/domain/booking';
import { encodeReadableCode } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { omitKey, pickFields } from '@/domain/common/objects';
import { getFileExpiry } from '@/domain/common/retention';
import { CURRENT_FORM_ID, findAnswerProblem, listRevisions } from '@/domain/declaration';
import { TREK_ID } from '@/domain/trail';
import { getActiveUser } from '../account';
import { enqueueMessage } from '../alert';
import {
  createTicketMessage,
  getOwnBooking,
  getTicketTopic,
  SYNC_BOOKING_NOTICES,
  updateBooking,
} from '../booking';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';
import { addRevisions, createFirstRevision, getDeclarations, saveDeclarationChanges } from '../declaration';
import type { Caller, Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { enqueueTask } from '../tasks/outbox';

/** Finds the booking of a code, which is its ID. The code is valid only while the booking lists it. */
interface Invitation {
  id: string;
  bookingId: string;
  passengerId: string;
  expiresAt: number;
}

declare module '../database/collections' {
  interface ServerCollections {
    invitations: Invitation;
  }
}

function createRefusal(reason: InvitationRefusal): AppError {
  return new AppError('invitation_refused', { reason });
}

export const createInvitation: Handler<'createInvitation'> = (
  { database },
  { bookingId, passengerId },
  { userId },
) =>
  database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, bookingId, userId);
    const passenger = booking.passengers.find(({ id }) => id === passengerId);
    if (!passenger || !isInvitable(booking, passenger) || !areInvitationsOpen(booking, unit.now))
      throw createRefusal('not_invitable');
    if (booking.invitationCodes[passengerId]) return { booking };

    await consumeRateLimit(database, unit, RATE_LIMITS.bookingEdits, userId);
    const code = encodeReadableCode(randomBytes(INVITATION_CODE_LENGTH));
    unit.set('invitations', code, {
      id: code,
      bookingId,
      passengerId,
      expiresAt: getFileExpiry(booking.startsAt),
    });
    return {
      booking: updateBooking(unit, booking, {
        invitationCodes: { ...booking.invitationCodes, [passengerId]: code },
      }),
    };
  });

export const withdrawInvitation: Handler<'withdrawInvitation'> = (
  { database },
  { bookingId, passengerId },
  { userId },
) =>
  database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, bookingId, userId);
    if (!booking.invitationCodes[passengerId]) return { booking };
    return {
      booking: updateBooking(unit, booking, {
        invitationCodes: omitKey(booking.invitationCodes, passengerId),
      }),
    };
  });

/** Has its own commit, so that a wrong code counts too. */
function countAttempt(database: Database, { mailboxId, ipAddress }: Caller): Promise<unknown> {
  return database.runAtomic((unit) =>
    Promise.all([
      consumeRateLimit(database, unit, RATE_LIMITS.invitationReads, mailboxId),
      consumeRateLimit(database, unit, RATE_LIMITS.invitationReadsPerAddress, ipAddress),
    ]),
  );
}

/** Throws unless `userId` can accept the invitation, or already has. */
async function openInvitation(unit: UnitOfWork, code: string, userId: string) {
  const invitation = await unit.find('invitations', code);
  const booking = invitation && (await unit.get('bookings', invitation.bookingId));
  const passenger = booking?.passengers.find(({ id }) => id === invitation?.passengerId);
  if (!booking || !passenger) throw createRefusal('invalid');
  if (booking.companionUserIds[passenger.id] === userId) return { booking, passenger, isAccepted: true };
  if (booking.invitationCodes[passenger.id] !== code || !areInvitationsOpen(booking, unit.now))
    throw createRefusal('invalid');
  if (booking.userId === userId || findCompanion(booking, userId)) throw createRefusal('already_member');
  return { booking, passenger, isAccepted: false };
}

export const readInvitation: Handler<'readInvitation'> = async ({ database }, { code }, caller) => {
  await countAttempt(database, caller);
  const { booking, passenger, isAccepted } = await database.runAtomic((unit) =>
    openInvitation(unit, code, caller.userId),
  );
  return {
    ...pickFields(booking, ['trekName', 'startsAt', 'leadName']),
    bookingId: booking.id,
    passengerName: passenger.name,
    isAccepted,
  };
};

export const acceptInvitation: Handler<'acceptInvitation'> = async (context, input, caller) => {
  const { userId, contact } = caller;
  const { answers, rescuerNote, emergencyContact } = input;
  await countAttempt(context.database, caller);
  return context.database.runAtomic(async (unit) => {
    const { booking, passenger, isAccepted } = await openInvitation(unit, input.code, userId);
    if (isAccepted) return { booking: toCompanionTrip(booking, userId) };
    const [form, trek, declarations] = await Promise.all([
      unit.get('declarationForms', CURRENT_FORM_ID),
      unit.find('treks', TREK_ID),
      getDeclarations(unit, booking),
      getActiveUser(unit, userId),
    ]);
    if (input.formVersion !== form.version) throw new AppError('form_outdated');
    const problem = findAnswerProblem(form.questions, answers);
    if (problem) throw new AppError('declarations_invalid', { reason: problem });

    const { id: passengerId, name } = passenger;
    const revision = {
      ...createFirstRevision(
        booking,
        form,
        { passengerId, answers, rescuerNote, responsibleAdult: null },
        { passengerId, name },
      ),
      revision: listRevisions(declarations, passengerId).length + 1,
      userId,
      emergencyContact,
      isSelfDeclared: true,
    };
    const changes = {
      ...(await addRevisions(unit, booking.passengers, declarations, [revision])),
      invitationCodes: omitKey(booking.invitationCodes, passengerId),
      companionUserIds: { ...booking.companionUserIds, [passengerId]: userId },
    };
    const updated = saveDeclarationChanges(context, unit, booking, changes, userId);
    enqueueMessage(unit, contact, createTicketMessage(updated, trek, 'Your ticket', false), {
      topic: getTicketTopic(booking.id, userId),
      bookingId: booking.id,
    });
    enqueueTask(unit, SYNC_BOOKING_NOTICES, { bookingId: booking.id });
    return { booking: toCompanionTrip(updated, userId) };
  });
};
