import type { Booking } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatShortDate, toTrailDate } from '@/domain/common/time';
import {
  appliesToday,
  formatNoticePeriod,
  formatSighting,
  getDatedTitle,
  isUrgent,
  type Notice,
} from '@/domain/notice';
import type { Species } from '@/domain/trail';
import { type Message, type SmsContent, toSmsDate } from '../alert';

export const SMS_SPECIES_NAMES: Record<Species, string> = {
  elephant: 'elephants',
  gaur: 'gaur',
  slothBear: 'bear',
  wildDog: 'dholes',
  leopard: 'leopard',
  tahr: 'tahr',
  sambar: 'sambar',
  other: 'wildlife',
};

const TODAY_TEMPLATES = {
  closure: 'closureToday',
  wildlife: 'wildlifeToday',
  weather: 'weatherToday',
  safety: 'safetyToday',
  notice: 'safetyToday',
} as const;

/** An offline gate may not have reported an entry, so every booking for today may be on the trail. */
function concernsToday(notice: Notice, booking: Booking, now: number): boolean {
  return appliesToday(notice, now) && (booking.status === 'entered' || booking.date === toTrailDate(now));
}

function selectTemplate(notice: Notice, isToday: boolean): SmsContent['template'] {
  if (!isUrgent(notice)) return 'noticeLowered';
  if (notice.closedDates.length > 0) return isToday ? 'closedTurnBack' : 'closedDate';
  return isToday ? TODAY_TEMPLATES[notice.type] : 'noticeAhead';
}

function createSmsValues({ type, sighting }: Notice, booking: Booking, epochMs: number) {
  return {
    bookingId: booking.id,
    date: toSmsDate(epochMs),
    subject: type === 'notice' ? 'trail' : type,
    species: SMS_SPECIES_NAMES[sighting?.species ?? 'other'],
  };
}

function describeBooking({ id, date }: Booking): string {
  return `your booking ${formatBookingId(id)} for ${formatShortDate(date)}`;
}

export function createInstructionMessage(notice: Notice, booking: Booking, now: number): Message {
  const isToday = concernsToday(notice, booking, now);
  const mustTurnBack = isToday && notice.type === 'closure' && notice.startsAt <= now;
  const isInForce = isToday && (notice.type !== 'closure' || mustTurnBack);
  return {
    subject: getDatedTitle(notice, now),
    paragraphs: [
      mustTurnBack ? 'If you are already on the trail, turn back now.' : '',
      isUrgent(notice) ? '' : 'This notice is no longer critical.',
      `When it applies: ${formatNoticePeriod(notice)}`,
      notice.sighting ? formatSighting(notice.sighting) : '',
      notice.body,
      notice.advice && `What to do:\n${notice.advice}`,
      `This concerns ${describeBooking(booking)}.`,
    ],
    sms: {
      template: selectTemplate(notice, isInForce),
      values: createSmsValues(notice, booking, isToday ? now : booking.startsAt),
    },
  };
}

export function createLiftedMessage(notice: Notice, booking: Booking): Message {
  return {
    subject: `${notice.isAllClear ? 'All clear' : 'No longer applies to your trek'}: ${notice.title}`,
    paragraphs: [
      `This notice no longer applies to ${describeBooking(booking)}.`,
      booking.status === 'cancelled'
        ? 'The booking stays cancelled, and its refund stands. You can book again in the app.'
        : 'Any other notices are in the app.',
    ],
    sms: { template: 'noticeLifted', values: createSmsValues(notice, booking, booking.startsAt) },
  };
}
