import { MAX_CODE_LENGTH } from '@/domain/account';
import { AppError } from '@/domain/common/errors';
import type { Sms } from '../adapters/ports';
import { fitsOneSegment } from '../adapters/smsSegments';
import type { SettingReader } from '../common/settings';

/** Each variable's DLT type and longest value. Spaces and punctuation belong in the fixed text. */
export const SMS_VARIABLES = {
  code: { type: 'numeric', maxLength: MAX_CODE_LENGTH },
  bookingId: { type: 'alphanumeric', maxLength: 8 },
  count: { type: 'numeric', maxLength: 2 },
  date: { type: 'alphanumeric', maxLength: 5 },
  time: { type: 'numeric', maxLength: 4 },
  untilDate: { type: 'alphanumeric', maxLength: 5 },
  untilTime: { type: 'numeric', maxLength: 4 },
  rupees: { type: 'numeric', maxLength: 7 },
  paise: { type: 'numeric', maxLength: 2 },
  species: { type: 'alphanumeric', maxLength: 9 },
  subject: { type: 'alphanumeric', maxLength: 8 },
  phone: { type: 'alphanumeric', maxLength: 15 },
  latDegrees: { type: 'numeric', maxLength: 2 },
  latFraction: { type: 'alphanumeric', maxLength: 6 },
  lonDegrees: { type: 'numeric', maxLength: 3 },
  lonFraction: { type: 'alphanumeric', maxLength: 6 },
  fixTime: { type: 'numeric', maxLength: 4 },
  minutes: { type: 'numeric', maxLength: 6 },
} as const;

const POSITION = '{latDegrees}.{latFraction} {lonDegrees}.{lonFraction}';

/** The instruction comes first, and no text is a person's own, so none is ever cut. */
export const SMS_TEXTS = {
  signInCode: '{code} is your Shola Pass code. It lasts 10 minutes. Do not share it.',
  ticketIssued:
    'Report at {time} hrs on {date}. Booking {bookingId} is confirmed for a party of {count}. Your ticket is in the Shola Pass app.',
  waitlistOffer:
    'Book in the Shola Pass app by {untilTime} hrs on {untilDate}. Places for your party of {count} are kept for {time} hrs on {date}.',
  waitlistEnded:
    'You are no longer on the waiting list for {time} hrs on {date}. Details are in the Shola Pass app.',
  waitlistClosed:
    'The slot at {time} hrs on {date} is closed, so its waiting list has ended. Nothing was charged. Shola Pass',
  bookingCancelled:
    'Booking {bookingId} for {date} is cancelled. A refund of Rs {rupees}.{paise} has been started. Shola Pass',
  tripEnded:
    'Do not travel. You no longer have a place on booking {bookingId} for {date}. Details are in the Shola Pass app.',
  refundStarted: 'A refund of Rs {rupees}.{paise} for booking {bookingId} has been started. Shola Pass',
  refundSent:
    'Your refund of Rs {rupees}.{paise} for booking {bookingId} has been paid. Details are in the Shola Pass app.',
  refundFailed:
    'Your refund of Rs {rupees}.{paise} for booking {bookingId} failed. The trail office has been told, and will send it again or contact you. Shola Pass',
  refundNeedsAction:
    'Open Refunds in Shola Pass. A refund of Rs {rupees}.{paise} for booking {bookingId} has failed.',
  closedTurnBack:
    'Turn back now if you are on the trail. Your trek today is closed. Booking {bookingId} is cancelled with a full refund. Shola Pass',
  closedDate:
    'Do not travel. Your trek on {date} is closed. Booking {bookingId} is cancelled with a full refund. Shola Pass',
  closureToday:
    'Turn back now if you are on the trail. A closure notice applies today, {date}. Details are in the Shola Pass app.',
  wildlifeToday:
    'Stay with your guide and keep far from animals. Critical warning for today, {date}: {species} reported. Details are in the Shola Pass app.',
  weatherToday:
    'Stay with your guide and be ready to go down. Critical weather warning for today, {date}. Details are in the Shola Pass app.',
  safetyToday:
    'Ask your guide or trail staff before you go on. Critical safety warning for today, {date}. Details are in the Shola Pass app.',
  noticeAhead:
    'Read the Shola Pass app before you travel. An urgent {subject} notice applies to your trek on {date}.',
  noticeLowered:
    'Read the new advice in the Shola Pass app. The {subject} notice for your trek on {date} is no longer critical.',
  noticeLifted:
    'The {subject} notice that we sent no longer applies to booking {bookingId}. Any other notices are in the Shola Pass app.',
  sightingReported:
    'Review a report in Shola Pass: {species} seen at {time} hrs on {date}. Nothing is public until you publish it.',
  sosLocated: `SOS: help a party of {count} at ${POSITION} (fix {fixTime} hrs). Asked {minutes} min ago. Booking {bookingId}, phone {phone}. Shola Pass`,
  sosUnlocated:
    'SOS: help a party of {count}, position unknown. Asked {minutes} min ago. Booking {bookingId}, phone {phone}. Shola Pass',
  sosAfterExit:
    'Check an SOS asked {minutes} min ago. The gate has since marked booking {bookingId} as exited, at {time} hrs. Phone {phone}. Shola Pass',
  sosSafe:
    'Confirm and resolve the SOS of booking {bookingId}. They said at {time} hrs that they are safe now. Phone {phone}. Shola Pass',
  overdueLocated: `Find an overdue party of {count}, last at ${POSITION} (fix {fixTime} hrs). In at {time} hrs. Booking {bookingId}, phone {phone}. Shola Pass`,
  overdueUnlocated:
    'Find an overdue party of {count}, position unknown. In at {time} hrs on {date}. Booking {bookingId}, phone {phone}. Shola Pass',
  overdueEnded:
    'Stop looking for booking {bookingId}. Nobody in that overdue party is still on the trail. Shola Pass',
  testAlert: 'No action is needed. This is a test of the control room alert, sent at {time} hrs. Shola Pass',
};

export interface SmsContent {
  template: keyof typeof SMS_TEXTS;
  values: Partial<Record<keyof typeof SMS_VARIABLES, string>>;
}

function fillTemplate(text: string, values: Record<string, string>): string {
  return text.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

/** True if `text` uses only the variables of `template`, and fits one segment with their longest values. */
export function isValidSmsText(template: SmsContent['template'], text: string): boolean {
  const longestValues = Object.entries(SMS_VARIABLES)
    .filter(([name]) => SMS_TEXTS[template].includes(`{${name}}`))
    .map(([name, { maxLength }]) => [name, '0'.repeat(maxLength)]);
  const longestText = fillTemplate(text, Object.fromEntries(longestValues));
  return !longestText.includes('{') && fitsOneSegment(longestText);
}

/** Applies the operator's registered wording from SMS_TEMPLATES. A wording that would be cut is refused. */
export function renderSms(
  getSetting: SettingReader,
  { template, values }: SmsContent,
): Pick<Sms, 'text' | 'metadata'> {
  const { text = SMS_TEXTS[template], metadata = {} } = getSetting('SMS_TEMPLATES')[template] ?? {};
  if (!isValidSmsText(template, text))
    throw new AppError('not_configured', { field: `SMS_TEMPLATES.${template}`, reason: 'invalid' });
  return { metadata, text: fillTemplate(text, values) };
}
