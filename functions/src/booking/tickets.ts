import { createPrivateKey, sign } from 'node:crypto';
import { createBookingNotification } from '@/domain/alert';
import {
  type Booking,
  encodeTicket,
  findCompanion,
  listReceiptRows,
  type TicketClaims,
} from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { formatDate, formatFullDateTime } from '@/domain/common/time';
import { formatVehicle } from '@/domain/party';
import { getReportingTime, listBriefingItems, type Trek, TREK_ID } from '@/domain/trail';
import { enqueueMessage, type Message, notifyUser, toSmsDate, toSmsTime } from '../alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { updateBooking } from './bookingStore';
import { getTicketTopic, listRecipients, notifyRecipients } from './recipients';

// The PKCS #8 header of a raw Ed25519 private key (RFC 8410).
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export function parseSigningKey(signingKey: string) {
  return createPrivateKey({
    key: Buffer.concat([PKCS8_PREFIX, Buffer.from(signingKey, 'base64url')]),
    format: 'der',
    type: 'pkcs8',
  });
}

export function signTicket(claims: TicketClaims, signingKey: string): string {
  return encodeTicket(claims, (message) => sign(null, message, parseSigningKey(signingKey)));
}

export function createTicketMessage(
  booking: Booking,
  trek: Trek | null,
  title: string,
  isPayer: boolean,
): Message {
  const reportAt = getReportingTime(trek, booking.startsAt);
  return {
    subject: `${title}: ${booking.trekName}, ${formatBookingId(booking.id)}`,
    paragraphs: [
      `${booking.trekName}, ${formatFullDateTime(booking.startsAt)} IST`,
      `Booking ID: ${formatBookingId(booking.id)}`,
      ...listBriefingItems(trek, booking.startsAt).map(({ label, text }) => `${label}: ${text}`),
      `Passengers:\n${booking.passengers.map((passenger) => passenger.name).join('\n')}`,
      `Vehicle: ${formatVehicle(booking.vehicle)}`,
      isPayer
        ? listReceiptRows(booking, trek)
            .map((row) => row.join(': '))
            .join('\n')
        : '',
      `Show this QR code and everyone's ID at the gate. Control room: ${booking.controlRoomPhone}.`,
    ],
    qrPayload: booking.qrPayload,
    sms: {
      template: 'ticketIssued',
      values: {
        bookingId: booking.id,
        count: String(booking.count),
        date: toSmsDate(reportAt),
        time: toSmsTime(reportAt),
      },
    },
  };
}

export async function sendTicket(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  title: string,
): Promise<void> {
  const trek = await unit.find('treks', TREK_ID);
  const notification = createBookingNotification(booking.id, {
    id: `ticket-${booking.id}-v${booking.version}`,
    title,
    body: `${formatPeople(booking.count)}, ${formatFullDateTime(booking.startsAt)}.`,
    createdAt: unit.now,
  });
  await notifyRecipients(context, unit, booking, notification, (isPayer) =>
    createTicketMessage(booking, trek, title, isPayer),
  );
}

async function notifyDepartedCompanions(
  context: ServerContext,
  unit: UnitOfWork,
  previous: Booking,
  booking: Booking,
): Promise<void> {
  const { id: bookingId, startsAt } = previous;
  const title = 'You are no longer on a booking';
  const body = `${booking.leadName} has taken you off booking ${formatBookingId(bookingId)} for ${formatDate(previous.date)}. Do not travel to the trail.`;
  for (const { userId, contact } of await listRecipients(unit, previous)) {
    if (userId === booking.userId || findCompanion(booking, userId)) continue;
    notifyUser(
      context,
      unit,
      userId,
      createBookingNotification(bookingId, {
        id: `departed-${bookingId}-v${booking.version}`,
        title,
        body,
        createdAt: unit.now,
      }),
    );
    const sms = { template: 'tripEnded', values: { bookingId, date: toSmsDate(startsAt) } } as const;
    enqueueMessage(
      unit,
      contact,
      { subject: title, paragraphs: [body], sms },
      { topic: getTicketTopic(bookingId, userId), bookingId },
    );
  }
}

/** Applies `changes`, signs the ticket for the resulting slot and count, and sends it under `title`. */
export async function issueTicket(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  title: string,
  changes: Partial<Booking>,
): Promise<Booking> {
  const { id: bookingId, date, slotId, count } = { ...booking, ...changes };
  const ticket = updateBooking(unit, booking, {
    ...changes,
    openOrderId: null,
    qrPayload: signTicket({ bookingId, date, slotId, count }, context.getSetting('TICKET_SIGNING_KEY')),
    ticketDates: [...new Set([...booking.ticketDates, date])],
  });
  await Promise.all([
    sendTicket(context, unit, ticket, title),
    notifyDepartedCompanions(context, unit, booking, ticket),
  ]);
  return ticket;
}
