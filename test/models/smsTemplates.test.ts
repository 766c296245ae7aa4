import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEVERITIES } from '@/domain/alert/severity';
import { NOTICE_TYPE_LABELS } from '@/domain/notice/notice';
import { isValidSmsText, renderSms, SMS_TEXTS, SMS_VARIABLES } from '../../functions/src/alert/smsTemplates';
import { createSettingReader } from '../../functions/src/common/settings';
import { createInstructionMessage, createLiftedMessage } from '../../functions/src/notice/noticeMessages';
import { createSosMessage } from '../../functions/src/sos/sosMessage';
import {
  createBooking,
  createNotice,
  FUTURE_SLOT,
  MOBILE_NUMBER,
  NOW,
  PROPERTY_OPTIONS,
  TODAY,
  TODAY_SLOT,
} from '../support/builders';

const TYPE_PATTERNS = { numeric: /^\d+$/, alphanumeric: /^[A-Za-z0-9]+$/ };

function expectTypedValues({ template, values }) {
  for (const [, name] of SMS_TEXTS[template].matchAll(/\{(\w+)\}/g)) {
    expect(values[name], `${template}.${name}`).toMatch(TYPE_PATTERNS[SMS_VARIABLES[name].type]);
    expect(values[name].length).toBeLessThanOrEqual(SMS_VARIABLES[name].maxLength);
  }
}

test.each(Object.entries(SMS_TEXTS))('%s is one segment with its longest values', (template, text) => {
  expect(isValidSmsText(template, text)).toBe(true);
});

test('every value of a notice SMS passes its DLT type, whatever was typed', () => {
  const notices = fc.record({
    type: fc.constantFrom(...Object.keys(NOTICE_TYPE_LABELS)),
    severity: fc.constantFrom(...SEVERITIES),
    title: fc.string({ unit: 'grapheme' }),
    closedDates: fc.constantFrom([], [TODAY]),
  });
  const property = fc.property(notices, fc.constantFrom(TODAY_SLOT, FUTURE_SLOT), (fields, slot) => {
    expectTypedValues(createInstructionMessage(createNotice(fields), createBooking({}, slot), NOW).sms);
    expectTypedValues(createLiftedMessage(createNotice(fields), createBooking({}, slot)).sms);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every value of an SOS SMS passes its DLT type, anywhere on Earth', () => {
  const events = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    locatedAt: fc.constantFrom(null, NOW),
    safeAt: fc.constantFrom(null, NOW),
    leadContact: fc.constantFrom(MOBILE_NUMBER, 'asha@example.com'),
  });
  const property = fc.property(events, (event) => {
    expectTypedValues(
      createSosMessage(
        { ...event, accuracyM: 5, bookingId: 'K7M49XRT', count: 10, requestedAt: NOW },
        createBooking(),
        NOW,
      ).sms,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [
    'a curly apostrophe, which shortens a segment to 70',
    'Today’s trail is closed. If you are already on the trail, turn back now.',
  ],
  ['an unknown variable', '{title}: turn back.'],
])('a registered wording with %s is refused', (_description, text) => {
  const getSetting = createSettingReader({ SMS_TEMPLATES: JSON.stringify({ closureToday: { text } }) });
  expect(() => renderSms(getSetting, { template: 'closureToday', values: {} })).toThrow(
    'SMS_TEMPLATES.closureToday',
  );
});
