import { randomUUID } from 'node:crypto';
import { createPendingBooking } from '@/domain/booking/bookingFormat';
import { calculateFare } from '@/domain/booking/fare';
import { applyMarks, listPartyMembers } from '@/domain/booking/headcount';
import { getPartyFields } from '@/domain/booking/partyChanges';
import { DAY_MS, toEpochMs } from '@/domain/common/time';
import { toBookingMark } from '@/domain/gate/gate';
import { createSlot } from '@/domain/trail/slot';
import { createParty, createPassenger, createSubmission } from '../../dev/sample/party';
import { SAMPLE_TREK } from '../../dev/sample/trek';
import { INITIAL_FORM } from '../../functions/src/declaration/initialForm';

export const TODAY = '2030-01-10';
export const NOW = toEpochMs(TODAY, '05:00');
export const TODAY_SLOT = createSlot(TODAY, { startTime: '06:00', quota: 50 });
export const FUTURE_SLOT = createSlot('2030-01-15', { startTime: '06:00', quota: 50 });
export const OTHER_SLOT = createSlot('2030-01-20', { startTime: '08:30', quota: 50 });
export const FORM = { ...INITIAL_FORM, version: 1, hash: 'hash', publishedAt: NOW };
export const PROPERTY_OPTIONS = { seed: 20300110, numRuns: 200 };

export function createBooking(overrides = {}, slot = FUTURE_SLOT) {
  const passengers = createParty(2);
  const fare = calculateFare(SAMPLE_TREK, passengers);
  return {
    ...createPendingBooking('K7M49XRT', 'user-1', slot, passengers.length, NOW),
    ...fare,
    version: 3,
    status: 'confirmed' as const,
    trekName: SAMPLE_TREK.name,
    ...getPartyFields(passengers),
    signerId: 'passenger-0',
    initialCount: 2,
    leadName: 'Asha Nair',
    leadContact: '+919847012345',
    controlRoomPhone: '+919000000000',
    formVersion: 1,
    payments: [{ id: 'pay_1', amount: fare.amount, refundedAmount: 0 }],
    qrPayload: `K7M49XRT|${slot.date}|${slot.id}|2|signature`,
    ticketDates: [slot.date],
    confirmedAt: NOW,
    ...overrides,
  };
}

export function createNotice(overrides = {}) {
  return {
    id: 'notice-1',
    type: 'notice' as const,
    severity: 'info' as const,
    title: 'Carry water',
    body: 'The stream is dry.',
    advice: 'Fill your bottles at base camp.',
    startsAt: NOW,
    endsAt: NOW + 7 * DAY_MS,
    sighting: null,
    revision: 1,
    notifiedRevision: 1,
    notifiedAt: NOW,
    changedFields: [],
    closedDates: [],
    earlierSightings: [],
    isAllClear: false,
    lastRequestId: 'request-1',
    publishedAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function createMark(kind, booking, markedAt) {
  const { id: bookingId, date, slotId, count } = booking;
  return { id: randomUUID(), kind, markedAt, ticket: { bookingId, date, slotId, count } };
}

/** Returns a PDF of one blank page, padded to `byteCount` by a comment. */
export function createPdfBytes(byteCount = 1000) {
  const body = `
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 99 99]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;
  return Buffer.from('%PDF-1.7\n%'.padEnd(byteCount - body.length, 'x') + body);
}

export const CONTROL_ROOM_PHONE = '+919000000000';
export const CONTROL_ROOM_EMAIL = 'control-room@example.com';
export const MOBILE_NUMBER = '+919847012345';

export function markBooking(booking, kind, markedAt, fields = {}) {
  return applyMarks(booking, listPartyMembers(booking), [
    toBookingMark({ ...createMark(kind, booking, markedAt), ...fields }),
  ]);
}

/** A valid `replacePassenger` input. A minor gets the first passenger as their responsible adult. */
export function createReplacement(bookingId, replacedId, passenger = createPassenger(9), expectedAmount = 0) {
  const [, statement] = createSubmission([createPassenger(0), passenger]).statements;
  return {
    bookingId,
    replacedId,
    passenger,
    statement,
    formVersion: 1,
    waiverAccepted: true as const,
    responsibleAdults: {},
    expectedAmount,
  };
}

export function createRemoval(bookingId, ...passengerIds) {
  return { bookingId, passengerIds, responsibleAdults: {}, expectedRefund: 0 };
}

export const VEHICLE = { id: 'KL06AB1234', regNumber: 'KL06AB1234', type: 'car' as const };

/** A mother, her child and two other adults. */
export const FAMILY = [34, 12, 36, 38].map((age, index) => createPassenger(index, { age }));

/** A responsible adult for the child of FAMILY, other than its mother. */
export const RELATIVE = {
  passengerId: 'passenger-2',
  relationship: 'relative' as const,
  hasParentalConsent: true,
  parent: { name: 'Asha Nair', phone: MOBILE_NUMBER },
};

export const SIGHTING = {
  species: 'elephant' as const,
  count: 3,
  seenAt: NOW,
  locationName: 'Summit',
  coordinates: { lat: 10.08756, lon: 77.20443 },
};
