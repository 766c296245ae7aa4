import { AUDIT_ACTION_LABELS, type AuditEntry } from '@/domain/account';
import {
  type Booking,
  calculateFullRefund,
  hasUsableTicket,
  listEffectiveMarks,
  listMarkedIds,
  listPartyMembers,
  truncateIdNumbers,
} from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { pickFields } from '@/domain/common/objects';
import { formatPeople } from '@/domain/common/text';
import type { BookingFile } from '@/domain/office';
import { selectBookingRefunds } from '@/domain/payment';
import { recordAudit } from '../account';
import { sendTicket } from '../booking';
import { assertUnrestricted, cancelWithRefund } from '../change';
import type { Handler } from '../runtime/handler';
import { selectBookingAuditEntries, selectBookingMessages } from './queries';

const MESSAGE_FIELDS = [
  'id',
  'channel',
  'recipient',
  'subject',
  'status',
  'failure',
  'bookingId',
  'noticeId',
  'createdAt',
] as const;

function listHistory(booking: Booking, auditEntries: readonly AuditEntry[]): BookingFile['history'] {
  const { confirmedAt, cancelledAt } = booking;
  return [
    ...(confirmedAt ? [{ at: confirmedAt, text: `Booked for ${formatPeople(booking.initialCount)}` }] : []),
    ...booking.changeLog,
    ...(cancelledAt
      ? [{ at: cancelledAt, text: booking.closureNoticeId ? 'Cancelled by a closure' : 'Cancelled' }]
      : []),
    ...listEffectiveMarks(booking.gateMarks).map((mark) => ({
      at: mark.markedAt,
      text: `${mark.kind === 'entry' ? 'Entry' : 'Exit'} of ${formatPeople(listMarkedIds(mark, listPartyMembers(booking)).length)}`,
    })),
    ...auditEntries.map(({ createdAt, action, actorContact, subject }) => ({
      at: createdAt,
      text: `${AUDIT_ACTION_LABELS[action]} (${actorContact})${subject.slice(formatBookingId(booking.id).length)}`,
    })),
  ].sort((first, second) => first.at - second.at);
}

export const readBooking: Handler<'readBooking'> = async ({ database }, { bookingId }) => {
  const booking = await database.get('bookings', bookingId);
  const [refunds, messages, auditEntries] = await Promise.all([
    database.list(selectBookingRefunds(booking.userId, bookingId)),
    database.list(selectBookingMessages(bookingId)),
    database.list(selectBookingAuditEntries(bookingId)),
  ]);
  return {
    details: {
      ...booking,
      ...truncateIdNumbers(booking),
      emergencyContact: null,
      qrPayload: '',
      invitationCodes: {},
    },
    refunds,
    messages: messages.map((message) => pickFields(message, MESSAGE_FIELDS)),
    history: listHistory(booking, auditEntries),
  };
};

export const resendTicket: Handler<'resendTicket'> = (context, { bookingId }, caller) =>
  context.database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (!hasUsableTicket(booking)) assertUnrestricted('not_confirmed');
    unit.guard('bookings', bookingId);
    await sendTicket(context, unit, booking, 'Your ticket');
    recordAudit(unit, caller, 'ticket_resent', formatBookingId(bookingId));
  });

/** Refunds in full at any time before entry, and after the date of a ticket that was not used. */
export const cancelForOffice: Handler<'cancelForOffice'> = (context, { bookingId, reason }, caller) =>
  context.database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (booking.status === 'cancelled') return;
    if (booking.status !== 'confirmed') assertUnrestricted('not_confirmed');
    await cancelWithRefund(
      context,
      unit,
      booking,
      calculateFullRefund(booking),
      `The trail office's reason: ${reason}`,
    );
    recordAudit(unit, caller, 'booking_cancelled', `${formatBookingId(bookingId)}: ${reason}`);
  });
