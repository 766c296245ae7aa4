import { describe, expect, test } from 'vitest';
import { signInCodeSchema } from '@/domain/account/operations';
import { parseBookingId } from '@/domain/common/bookingId';
import { parseContact } from '@/domain/common/contact';
import { createIntegerSchema } from '@/domain/common/fields';
import { splitListItems } from '@/domain/common/text';
import { parseTime } from '@/domain/common/time';
import { searchCountries } from '@/domain/party/countries';
import { formatRegistration } from '@/domain/party/vehicle';
import { vehicleSchema } from '@/domain/party/vehicleSchema';

describe('parseContact', () => {
  test.each([
    '9847012345',
    '+91 98470-12345',
    '098470 12345',
    '91 98470 12345',
    '0091 9847012345',
    '९८४७०१२३४५',
    '൯൮൪൭൦൧൨൩൪൫',
    '(+91) 98470.12345',
    '\u202A+91 98470 12345\u202C',
  ])('normalizes the mobile number %j', (text) => expect(parseContact(text)).toBe('+919847012345'));

  test.each([' Asha@Example.COM ', 'Asha <asha@example.com>', 'mailto:asha@example.com'])(
    'normalizes the e-mail address %j',
    (text) => {
      expect(parseContact(text)).toBe('asha@example.com');
    },
  );

  test.each([
    '',
    '98470',
    '011 2345 6789',
    'asha@',
    'asha9847012345example.com',
    'a@example.com,b@example.com',
  ])('rejects %j', (text) => {
    expect(parseContact(text)).toBeNull();
  });
});

describe('vehicle registration', () => {
  test.each([
    ['kl-06 ab 1234', 'KL 06 AB 1234'],
    ['KL 7 1234', 'KL 07 1234'],
    ['KL.6.A.12', 'KL 6 A 12'],
    ['22 BH 1234 AA', '22 BH 1234 AA'],
    ['dl11caa1111', 'DL 11 CAA 1111'],
    ['KRE 1234', 'KRE 1234'],
    ['T0126KL1234A', 'T0126 KL 1234 A'],
    ['77 CD 12', '77 CD 12'],
    ['KL ०६ AB १२३४', 'KL 06 AB 1234'],
  ])('reads %j as %j', (regNumber, expected) => {
    expect(formatRegistration(vehicleSchema.parse({ id: 'v', type: 'car', regNumber }).regNumber)).toBe(
      expected,
    );
  });

  test('rejects text that is not a registration', () => {
    expect(vehicleSchema.safeParse({ id: 'v', type: 'car', regNumber: 'white jeep' }).success).toBe(false);
  });
});

describe('parseTime', () => {
  test.each([
    ['6', '06:00'],
    ['6:30 am', '06:30'],
    ['6.30 P.M.', '18:30'],
    ['6 30 am', '06:30'],
    ['0630', '06:30'],
    ['६:३०', '06:30'],
    ['12 am', '00:00'],
    ['14:05', '14:05'],
  ])('reads %j as %j', (text, expected) => expect(parseTime(text)).toBe(expected));

  test.each(['', '25:00', '6:75', '24', '1 5', '18:30 am', 'dawn'])('rejects %j', (text) =>
    expect(parseTime(text)).toBeNull(),
  );
});

describe('typed numbers', () => {
  const schema = createIntegerSchema(0, 1_000_000);

  test.each(['1000', '௧௦௦௦', ' 1,000 ', '₹1,000', 'Rs. 1000/-', '1000.00'])('reads %j as 1000', (text) => {
    expect(schema.parse(text)).toBe(1000);
  });

  test.each(['', '2,5', '1e3', 'ten'])('rejects %j', (text) =>
    expect(schema.safeParse(text).success).toBe(false),
  );
});

test.each(['k7m4-9xrt', ' K7M4 9XRT ', '#K7M4–9XRT'])('parseBookingId normalizes %j', (text) => {
  expect(parseBookingId(text)).toBe('K7M49XRT');
});

test('a sign-in code may contain spaces', () => {
  expect(signInCodeSchema.parse(' 012 345 ')).toBe('012345');
});

test.each([
  ['', 'IN'],
  ['ind', 'IN'],
  [' GERM', 'DE'],
  ['usa', 'US'],
])('searchCountries(%j) lists %s first', (text, expected) => expect(searchCountries(text)[0]).toBe(expected));

describe('splitListItems', () => {
  test.each(['- Wait', '* Wait', '• Wait', '•Wait', '2. Wait', '10) Wait'])(
    'removes the marker of %j',
    (line) => expect(splitListItems(line)).toEqual(['Wait']),
  );

  test.each(['-2 °C at dawn', '2.5 km is closed'])('keeps the number in %j', (line) =>
    expect(splitListItems(line)).toEqual([line]),
  );
});

test('parseBookingId accepts characters that no issued ID contains', () => {
  expect(parseBookingId('ZZZZ2222')).toBe('ZZZZ2222');
});
