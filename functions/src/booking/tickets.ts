import { createPrivateKey, sign } from 'node:crypto';
import { createBookingNotification } from '@/domain/alert';
import { type Booking, encodeTicket, type TicketClaims } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatRupees } from '@/domain/common/money';
import { formatPeople } from '@/domain/common/text';
import { formatFullDateTime } from '@/domain/common/time';
import { formatVehicle } from '@/domain/party';
import { enqueueMessage, type Message, notifyUser, toSmsDate, toSmsTime } from '../alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { updateBooking } from './bookingStore';

// The PKCS #8 header of a raw Ed25519 private key (RFC 8410).
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export function signTicket(claims: TicketClaims, signingKey: string): string {
  const key = createPrivateKey({
    key: Buffer.concat([PKCS8_PREFIX, Buffer.from(signingKey, 'base64url')]),
    format: 'der',
    type: 'pkcs8',
  });
  return encodeTicket(claims, (message) => sign(null, message, key));
}

export function getTicketTopic(bookingId: string): string {
  return `ticket-${bookingId}`;
}

export function createTicketMessage(booking: Booking, title: string): Message {
  const bookingId = formatBookingId(booking.id);
  return {
    subject: `${title}: ${booking.trekName}, ${bookingId}`,
    paragraphs: [
      `${booking.trekName}, ${formatFullDateTime(booking.startsAt)} IST`,
      `Booking ID: ${bookingId}`,
      `Passengers:\n${booking.passengers.map((passenger) => passenger.name).join('\n')}`,
      `Vehicle: ${formatVehicle(booking.vehicle)}`,
      `Paid: ${formatRupees(booking.amount)}`,
      `Show this QR code and everyone's ID at the gate. Control room: ${booking.controlRoomPhone}.`,
    ],
    qrPayload: booking.qrPayload,
    sms: {
      template: 'ticketIssued',
      values: {
        bookingId: booking.id,
        count: String(booking.count),
        date: toSmsDate(booking.startsAt),
        time: toSmsTime(booking.startsAt),
      },
    },
  };
}

/** Applies `changes`, signs the ticket for the resulting slot, and sends it to the lead booker. */
export function issueTicket(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  changes: Partial<Booking>,
) {
  const { id: bookingId, date, slotId, count } = { ...booking, ...changes };
  const ticket = updateBooking(unit, booking, {
    ...changes,
    qrPayload: signTicket({ bookingId, date, slotId, count }, context.getSetting('TICKET_SIGNING_KEY')),
    ticketDates: [...new Set([...booking.ticketDates, date])],
  });

  const title = ticket.rescheduleCount > 0 ? 'Booking rescheduled' : 'Booking confirmed';
  const notification = createBookingNotification(bookingId, {
    id: `ticket-${bookingId}-${ticket.rescheduleCount}`,
    title,
    body: `${formatPeople(count)}, ${formatFullDateTime(ticket.startsAt)}.`,
    createdAt: unit.now,
  });
  notifyUser(context, unit, ticket.userId, notification);
  enqueueMessage(unit, ticket.leadContact, createTicketMessage(ticket, title), {
    topic: getTicketTopic(bookingId),
    bookingId,
  });
  return ticket;
}
