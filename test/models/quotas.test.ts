import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from '@/domain/common/objects';
import { MINUTE_MS, toEpochMs } from '@/domain/common/time';
import { applyPattern, balanceSlots } from '@/domain/trail/quotas';
import { createSlot, getRemainingCount } from '@/domain/trail/slot';
import { dailyPatternSchema } from '@/domain/trail/slotSchemas';
import { getOfferExpiry } from '@/domain/trail/waitlist';
import { FUTURE_SLOT, OTHER_SLOT, PROPERTY_OPTIONS, TODAY } from '../support/builders';

const START_TIMES = ['06:00', '07:00', '08:30', '09:00'];
const { date } = FUTURE_SLOT;

function createBookedSlot(startTime, booked) {
  return { ...createSlot(date, { startTime, quota: 50 }), booked };
}

function listRemainingCounts(slots, pattern) {
  return balanceSlots(applyPattern(date, slots, { pattern: slots, closuresByDate: {} }, pattern)).map(
    getRemainingCount,
  );
}

test('a moved slot opens only the capacity that the old one had left', () => {
  const pattern = ['06:00', '09:00'].map((startTime) => ({ startTime, quota: 50 }));
  expect(listRemainingCounts([createBookedSlot('06:00', 0), createBookedSlot('08:30', 30)], pattern)).toEqual(
    [50, 0, 20],
  );
});

test("a date's remaining capacity is the pattern's total less its bookings", () => {
  const slotLists = fc.tuple(
    ...START_TIMES.map((time) => fc.nat(50).map((booked) => createBookedSlot(time, booked))),
  );
  const templates = fc.record({ startTime: fc.constantFrom(...START_TIMES), quota: fc.nat(120) });
  const patterns = fc.uniqueArray(templates, { selector: ({ startTime }) => startTime });
  const property = fc.property(slotLists, patterns, (slots, pattern) => {
    const expected = sumBy(pattern, ({ quota }) => quota) - sumBy(slots, ({ booked }) => booked);
    expect(sumBy(listRemainingCounts(slots, pattern), Number)).toBe(Math.max(0, expected));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a repeated start time is reported on the later slot', () => {
  const pattern = ['6:00 am', '08:30', '06:00'].map((startTime) => ({ startTime, quota: 50 }));
  expect(dailyPatternSchema.safeParse({ pattern }).error.issues).toMatchObject([
    { path: ['pattern', 2, 'startTime'], message: 'Another slot starts at this time' },
  ]);
});

describe('an offer', () => {
  test.each([
    ['2030-01-10', '10:00', '2030-01-10', '12:00'],
    ['2030-01-10', '19:00', '2030-01-10', '21:00'],
    ['2030-01-10', '20:30', '2030-01-11', '08:30'],
    ['2030-01-10', '23:00', '2030-01-11', '09:00'],
    ['2030-01-10', '03:00', '2030-01-10', '09:00'],
    ['2030-01-14', '22:00', '2030-01-15', '05:00'],
  ])('made on %s at %s lapses on %s at %s', (offerDate, offerTime, expectedDate, expectedTime) => {
    expect(getOfferExpiry(FUTURE_SLOT, toEpochMs(offerDate, offerTime))).toBe(
      toEpochMs(expectedDate, expectedTime),
    );
  });

  test('always includes 120 minutes between 07:00 and 21:00', () => {
    const property = fc.property(fc.nat(2 * 24 * 60), (startMinute) => {
      const endMinute =
        (getOfferExpiry(OTHER_SLOT, toEpochMs(TODAY) + startMinute * MINUTE_MS) - toEpochMs(TODAY)) /
        MINUTE_MS;
      const hours = Array.from(
        { length: endMinute - startMinute },
        (_, index) => ((startMinute + index) / 60) % 24,
      );
      expect(hours.filter((hour) => hour >= 7 && hour < 21)).toHaveLength(120);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
