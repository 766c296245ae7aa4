import { createPrivateKey, sign } from 'node:crypto';
import type { Booking } from '@/core/models/booking';
import { formatBookingId } from '@/core/models/bookingId';
import { formatRupees } from '@/core/models/money';
import { createBookingNotification } from '@/core/models/notification';
import { formatPeople } from '@/core/models/text';
import { encodeTicket, type TicketClaims } from '@/core/models/ticketSignature';
import { formatDateTime, formatFullDateTime } from '@/core/models/time';
import { formatVehicle } from '@/core/models/vehicle';
import type { ServerContext } from '../context';
import type { UnitOfWork } from '../database/UnitOfWork';
import { enqueueMessage, notifyUser } from '../messages/messageTasks';
import type { Message } from '../messages/sendMessage';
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

function createTicketMessage(booking: Booking, title: string): Message {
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
      template: 'ticket',
      values: { bookingId, people: formatPeople(booking.count), startsAt: formatDateTime(booking.startsAt) },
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
  enqueueMessage(unit, ticket.leadContact, createTicketMessage(ticket, title));
  return ticket;
}
