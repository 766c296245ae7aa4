import type { Sms } from '../adapters/ports';
import type { SettingReader } from '../common/settings';

/** The SMS_TEMPLATES setting overrides these with the operator's DLT-registered texts. */
const DEFAULT_TEXTS = {
  signInCode: '{code} is your Shola Pass code. It lasts 10 minutes. Do not share it.',
  ticket:
    'Shola Pass: booking {bookingId} is confirmed for {people} on {startsAt}. Your ticket is in the app.',
  refund: 'Shola Pass: a refund of {amount} for booking {bookingId} has been started.',
  notice: 'Shola Pass: {title}. {period}. Open the app to see what to do.',
  sighting: 'Shola Pass: {title}. Sighting: {species}, {location}, {seenAt}. Open the app to see what to do.',
  turnBack: 'Shola Pass: {title}. If you are already on the trail, turn back now.',
  allClear: 'Shola Pass: all clear. {title} no longer applies.',
  sos: 'Shola Pass SOS: booking {bookingId}, {people}, contact {contact}, position {position} as of {locatedAt}.',
  overdue:
    'Shola Pass: booking {bookingId}, {people}, entered {enteredAt} and is overdue. Contact {contact}.',
};

export interface SmsContent {
  template: keyof typeof DEFAULT_TEXTS;
  values: Record<string, string>;
}

// Operators block a message in which a DLT template variable is longer than this.
const MAX_VALUE_LENGTH = 30;

function truncateValue(value: string): string {
  const characters = [...value];
  return characters.length > MAX_VALUE_LENGTH
    ? `${characters.slice(0, MAX_VALUE_LENGTH - 2).join('')}..`
    : value;
}

export function renderSms(getSetting: SettingReader, to: string, { template, values }: SmsContent): Sms {
  const { text = DEFAULT_TEXTS[template], metadata = {} } = getSetting('SMS_TEMPLATES')[template] ?? {};
  return {
    to,
    metadata,
    text: text.replace(/\{(\w+)\}/g, (placeholder, name: string) =>
      truncateValue(values[name] ?? placeholder),
    ),
  };
}
