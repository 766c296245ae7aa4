import { type Booking, getDayContact } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { isEmail } from '@/domain/common/contact';
import type { Position } from '@/domain/common/fields';
import { formatPeople } from '@/domain/common/text';
import { formatAge, formatDateTime, MINUTE_MS } from '@/domain/common/time';
import { describePassengersOnTrail, toRosterEntry } from '@/domain/gate';
import { findExitAfter, formatPosition, getSosPosition, type SosEvent } from '@/domain/sos';
import { type Message, type SmsContent, toSmsPhone, toSmsPosition, toSmsTime } from '../alert';

export const ALARM_INTERVAL_MS = 5 * MINUTE_MS;
export const ALARM_REPEAT_NOTE = 'This alert repeats every 5 minutes until it is acknowledged in Shola Pass.';

function createSosSms(event: SosEvent, exitedAt: number | null, now: number): SmsContent {
  const position = getSosPosition(event);
  const values = {
    bookingId: event.bookingId,
    count: String(event.count),
    phone: toSmsPhone(event.leadContact),
    minutes: String(Math.floor((now - event.requestedAt) / MINUTE_MS)),
  };
  if (event.safeAt !== null)
    return { template: 'sosSafe', values: { ...values, time: toSmsTime(event.safeAt) } };
  if (exitedAt !== null)
    return { template: 'sosAfterExit', values: { ...values, time: toSmsTime(exitedAt) } };
  return position
    ? { template: 'sosLocated', values: { ...values, ...toSmsPosition(position) } }
    : { template: 'sosUnlocated', values };
}

function describePosition(label: string, position: Position | null): string {
  return `${label}: ${position ? `${formatPosition(position)}, taken ${formatDateTime(position.at)}` : 'unknown'}`;
}

export function createSosMessage(event: SosEvent, booking: Booking, now: number): Message {
  const { firstPosition, requestedAt, safeAt } = event;
  const exitedAt = findExitAfter(booking, requestedAt);
  let qualifier = exitedAt === null ? '' : ', group has exited';
  if (safeAt !== null) qualifier = ', now says safe';
  return {
    subject: `SOS${qualifier}: booking ${formatBookingId(event.bookingId)}`,
    paragraphs: [
      safeAt === null
        ? ''
        : `They said on ${formatDateTime(safeAt)} IST that they are safe now. Confirm that, then resolve the SOS in Shola Pass.`,
      `${event.leadName}, in a group of ${formatPeople(event.count)}, asked for help ${formatAge(requestedAt, now)}, on ${formatDateTime(requestedAt)} IST.`,
      exitedAt === null ? '' : `The gate marked their exit after that, on ${formatDateTime(exitedAt)}.`,
      firstPosition && firstPosition.at !== event.locatedAt
        ? describePosition('First position', firstPosition)
        : '',
      describePosition('Position', getSosPosition(event)),
      `From: ${event.leadName}, ${event.leadContact}`,
      `Group: ${describePassengersOnTrail(toRosterEntry(booking))}`,
      event.status === 'open' && safeAt === null ? ALARM_REPEAT_NOTE : '',
    ],
    // If the sender has no number, the organiser's is the best one to call.
    sms: createSosSms(
      isEmail(event.leadContact) ? { ...event, leadContact: getDayContact(booking) } : event,
      exitedAt,
      now,
    ),
  };
}
