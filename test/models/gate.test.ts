import { generateKeyPairSync } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyMarks, listPartyMembers } from '@/domain/booking/headcount';
import { getPartyFields } from '@/domain/booking/partyChanges';
import { verifyTicket } from '@/domain/booking/ticketSignature';
import { countAdmissible, getVerdict } from '@/domain/gate/gate';
import { createUnlistedEntry, toRosterEntry } from '@/domain/gate/roster';
import { createRosterSearch } from '@/domain/gate/rosterSearch';
import { DEV_PUBLIC_KEY, DEV_SIGNING_KEY } from '../../dev/constants';
import { createPassenger } from '../../dev/sample/party';
import { signTicket } from '../../functions/src/booking/tickets';
import {
  createBooking,
  FAMILY,
  FUTURE_SLOT,
  markBooking,
  NOW,
  PROPERTY_OPTIONS,
  TODAY,
  TODAY_SLOT,
  VEHICLE,
} from '../support/builders';

const CLAIMS = { bookingId: 'K7M49XRT', date: TODAY, slotId: TODAY_SLOT.id, count: 2 };
const PAYLOAD = signTicket(CLAIMS, DEV_SIGNING_KEY);
const OTHER_PUBLIC_KEY = generateKeyPairSync('ed25519').publicKey.export({ format: 'jwk' }).x;

describe('verifyTicket', () => {
  test('accepts a signature by any key in the list', () => {
    expect(verifyTicket(PAYLOAD, [OTHER_PUBLIC_KEY, DEV_PUBLIC_KEY])).toEqual({ claims: CLAIMS });
  });

  test('rejects a signature by an unknown key', () => {
    expect(verifyTicket(PAYLOAD, [OTHER_PUBLIC_KEY])).toEqual({ error: 'bad_signature' });
  });

  test.each([PAYLOAD.replace('|2|', '|9|'), PAYLOAD.slice(0, -5)])(
    'rejects the altered payload %#',
    (payload) => {
      expect(verifyTicket(payload, [DEV_PUBLIC_KEY])).toEqual({ error: 'bad_signature' });
    },
  );

  test.each(['', 'https://example.com', 'upi://pay?pa=shop@bank'])(
    'reports %j as not a ticket',
    (payload) => {
      expect(verifyTicket(payload, [DEV_PUBLIC_KEY])).toEqual({ error: 'not_a_ticket' });
    },
  );
});

describe('getVerdict', () => {
  test.each([
    ['admit', 'entry', {}],
    ['not_cleared', 'entry', { notClearedPassengerIds: ['passenger-0', 'passenger-1'] }],
    ['admit_partial', 'entry', { notClearedPassengerIds: ['passenger-0'] }],
    ['wrong_date', 'entry', { date: '2030-01-11' }],
    ['cancelled', 'entry', { status: 'cancelled' }],
    ['rescheduled', 'entry', { slotId: '20300120-0600', date: '2030-01-20' }],
    ['already_entered', 'entry', { status: 'entered' }],
    ['already_exited', 'entry', { status: 'exited' }],
    ['exit', 'exit', { status: 'entered', date: '2030-01-09' }],
    ['exit_without_entry', 'exit', {}],
    ['cancelled', 'exit', { status: 'cancelled' }],
    ['exit_flagged', 'exit', { status: 'entered', openSosIds: ['sos-1'] }],
    ['exit_flagged', 'exit', { status: 'entered', entryConflict: 'duplicate_entry' }],
    ['wrong_date', 'exit', { date: '2030-01-17', ticketDates: [TODAY, '2030-01-17'] }],
  ] as const)('returns %s in %s mode for %j', (expected, mode, overrides) => {
    expect(
      getVerdict({ claims: CLAIMS, entry: toRosterEntry(createBooking(overrides, TODAY_SLOT)) }, mode, TODAY),
    ).toBe(expected);
  });

  test('admits a signed ticket that the roster lacks by head count', () => {
    expect(getVerdict({ claims: CLAIMS, entry: createUnlistedEntry(CLAIMS) }, 'entry', TODAY)).toBe(
      'admit_unlisted',
    );
  });
});

test.each([
  [1, 1],
  [3, 2],
])('a QR for %i admits %i of a roster of two', (count, expected) => {
  expect(countAdmissible({ claims: { ...CLAIMS, count }, entry: toRosterEntry(createBooking()) })).toBe(
    expected,
  );
});

describe('gate marks from several phones', () => {
  const BOOKING = createBooking(getPartyFields(FAMILY), TODAY_SLOT);
  const markFields = fc.record({
    kind: fc.constantFrom('entry', 'exit', 'undo'),
    offsetMs: fc.nat(3),
    passengerIds: fc.subarray(BOOKING.passengerIds, { minLength: 1 }),
    undoneIndex: fc.nat(5),
  });
  const markLists = fc.array(markFields, { minLength: 1, maxLength: 6 }).map((list) =>
    list.map(({ kind, offsetMs, passengerIds, undoneIndex }, index) => ({
      id: `mark-${index}`,
      kind,
      markedAt: NOW + offsetMs,
      slotId: TODAY_SLOT.id,
      passengerIds,
      undoneMarkId: kind === 'undo' ? `mark-${undoneIndex}` : undefined,
    })),
  );
  const applyInTurn = (marks) =>
    marks.reduce((booking, mark) => applyMarks(booking, listPartyMembers(booking), [mark]), BOOKING);

  test('give one result in any order, and when repeated', () => {
    const orders = markLists.chain((marks) =>
      fc.tuple(
        fc.constant(marks),
        fc.shuffledSubarray([...marks, ...marks], { minLength: 2 * marks.length }),
      ),
    );
    fc.assert(
      fc.property(
        orders,
        ([marks, shuffled]) => void expect(applyInTurn(shuffled)).toEqual(applyInTurn(marks)),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('leave a booking entered exactly while someone is out', () => {
    const property = fc.property(markLists, (marks) => {
      const { status, onTrailIds } = applyInTurn(marks);
      expect(status === 'entered').toBe(onTrailIds.length > 0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['cancelled', createBooking({ status: 'cancelled', cancelledAt: NOW }, TODAY_SLOT)],
  ['confirmed', createBooking({}, FUTURE_SLOT)],
])('an exit with no entry leaves a ticket that is not valid today %s', (expected, booking) => {
  expect(markBooking(booking, 'exit', NOW).status).toBe(expected);
});

describe('the roster search', () => {
  const names = ['അര്\u200dജുന്\u200d', "José D'Souza", 'Lakshmi'];
  const entry = toRosterEntry(
    createBooking({
      vehicle: VEHICLE,
      passengers: names.map((name, index) => createPassenger(index, { name })),
    }),
  );
  const search = createRosterSearch([entry]);

  test.each([
    'അർജുൻ',
    'arjun',
    'ലക്ഷ്മി',
    'लक्ष्मी',
    'jose dsouza',
    '+91 98470 12345',
    '098470',
    '१२३४५',
    'kl-06 ab',
    'k7m4-9xrt',
  ])('finds %j', (query) => {
    expect(search(query)).toEqual([entry]);
  });

  test.each(['Thomas', 'തോമസ്', '55555'])('does not find %j', (query) => {
    expect(search(query)).toEqual([]);
  });
});

test('a roster entry omits the full ID number', () => {
  const booking = createBooking();
  booking.passengers[0] = { ...booking.passengers[0], idType: 'passport', idNumber: 'Z1234567' };
  expect(JSON.stringify(toRosterEntry(booking))).not.toContain('Z123');
});
