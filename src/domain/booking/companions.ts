import { pickFields } from '@/domain/common/objects';
import { getEndOfDay } from '@/domain/common/time';
import type { Passenger } from '@/domain/party';
import { isMinor } from '@/domain/party/boot';
import { type Booking, hasUsableTicket } from './booking';
import { createPendingBooking } from './bookingFormat';

export const INVITATION_CODE_LENGTH = 10;

export const INVITATION_REFUSALS = {
  invalid:
    'This code does not work. It may be mistyped, used, withdrawn, or for a trek that is over. Ask the organiser for a new one.',
  already_member: 'You are already on this booking. This invitation is for someone else to open.',
  not_invitable: 'This person cannot be invited.',
};
export type InvitationRefusal = keyof typeof INVITATION_REFUSALS;

export function formatInvitationCode(code: string): string {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}

export function isOrganiser(booking: Booking): boolean {
  return booking.ownPassengerId === null;
}

/** Returns the passenger whose invitation `userId` accepted. */
export function findCompanion(
  { passengers, companionUserIds }: Booking,
  userId: string,
): Passenger | undefined {
  return passengers.find(({ id }) => companionUserIds[id] === userId);
}

export function areInvitationsOpen(booking: Booking, now: number): boolean {
  return hasUsableTicket(booking) && now < getEndOfDay(booking.startsAt);
}

/** A person's own blocking answer must not be overwritten by inviting someone else in their name. */
export function isInvitable(booking: Booking, passenger: Passenger): boolean {
  const { id } = passenger;
  const isSelfBlocked = booking.selfDeclaredIds.includes(id) && booking.notClearedPassengerIds.includes(id);
  return !isMinor(passenger) && id !== booking.signerId && !booking.companionUserIds[id] && !isSelfBlocked;
}

const SHARED_FIELDS = [
  'status',
  'qrPayload',
  'ticketDates',
  'vehicle',
  'operatorName',
  'controlRoomPhone',
  'closureNoticeId',
  'cancelledAt',
  'enteredAt',
  'admittedIds',
  'onTrailIds',
  'exitedAt',
] as const;

function toNameOnly({ id, name }: Passenger): Passenger {
  return {
    id,
    name,
    age: 0,
    gender: 'other',
    nationality: '',
    idType: 'passport',
    idNumber: '',
    idDocumentId: null,
  };
}

/**
 * Returns the copy of `booking` that `userId` may read. It has only the listed fields, so a new one is private
 * by default. For someone who has left, it has no ticket, and replaces the copy on their phone.
 */
export function toCompanionTrip(booking: Booking, userId: string): Booking {
  const trip: Booking = {
    ...createPendingBooking(
      booking.id,
      userId,
      { ...booking, id: booking.slotId },
      booking.count,
      booking.createdAt,
    ),
    ...pickFields(booking, ['version', 'trekName', 'leadName', 'confirmedAt']),
  };
  const companion = findCompanion(booking, userId);
  if (!companion)
    return { ...trip, status: 'expired', confirmedAt: null, isDiscarded: true, ownPassengerId: '' };
  return {
    ...trip,
    ...pickFields(booking, SHARED_FIELDS),
    ownPassengerId: companion.id,
    passengerIds: booking.passengerIds,
    passengers: booking.passengers.map((passenger) =>
      passenger === companion
        ? { ...companion, idNumber: companion.idNumber.slice(-4), idDocumentId: null }
        : toNameOnly(passenger),
    ),
    notClearedPassengerIds: booking.notClearedPassengerIds.filter((id) => id === companion.id),
    declarationIds: booking.declarationIds,
  };
}
