import { generateKeyPairSync } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyGateMark, getVerdict } from '@/domain/gate/gate';
import { createUnlistedEntry, toRosterEntry } from '@/domain/gate/roster';
import { verifyTicket } from '@/domain/booking/ticketSignature';
import { DEV_PUBLIC_KEY, DEV_SIGNING_KEY } from '../../dev/constants';
import { signTicket } from '../../functions/src/booking/tickets';
import { createBooking, createMark, NOW, PROPERTY_OPTIONS, TODAY, TODAY_SLOT } from '../support/builders';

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
    ['exit_without_entry', 'exit', { status: 'cancelled' }],
    ['wrong_date', 'exit', { date: '2030-01-17', ticketDates: ['2030-01-17'] }],
  ] as const)('returns %s in %s mode for %j', (expected, mode, overrides) => {
    expect(getVerdict(toRosterEntry(createBooking(overrides, TODAY_SLOT)), TODAY_SLOT.id, mode, TODAY)).toBe(
      expected,
    );
  });

  test('admits a signed ticket that the roster lacks by head count', () => {
    expect(getVerdict(createUnlistedEntry(CLAIMS), CLAIMS.slotId, 'entry', TODAY)).toBe('admit_unlisted');
  });
});

test('the order of gate marks does not change the result', () => {
  const booking = createBooking();
  const marks = fc.array(fc.tuple(fc.constantFrom('entry', 'exit'), fc.nat(5)), {
    minLength: 1,
    maxLength: 5,
  });
  const property = fc.property(marks, (pairs) => {
    const ordered = pairs.map(([kind, offset]) => createMark(kind, booking, NOW + offset));
    expect(ordered.reduce(applyGateMark, booking)).toEqual(
      ordered.toReversed().reduce(applyGateMark, booking),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a roster entry omits the full ID number', () => {
  const booking = createBooking();
  booking.passengers[0] = { ...booking.passengers[0], idType: 'passport', idNumber: 'Z1234567' };
  expect(JSON.stringify(toRosterEntry(booking))).not.toContain('Z123');
});
