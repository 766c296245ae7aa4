import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyPattern, createSlot, getRemainingCount } from '@/domain/trail/slot';
import { dailyPatternSchema } from '@/domain/trail/slotSchemas';
import { FUTURE_SLOT, NOW, PROPERTY_OPTIONS } from '../support/builders';

const START_TIMES = ['06:00', '07:00', '08:30', '09:00'];

function createBookedSlot(startTime, booked) {
  return { ...createSlot(FUTURE_SLOT.date, { startTime, quota: 50 }), booked };
}

function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

test('a moved slot opens only the capacity that the old one had left', () => {
  const slots = [createBookedSlot('09:00', 0), createBookedSlot('06:00', 0), createBookedSlot('08:30', 30)];
  const pattern = ['06:00', '09:00'].map((startTime) => ({ startTime, quota: 50 }));
  expect(applyPattern(slots, pattern, NOW).map(({ quota }) => quota)).toEqual([20, 50, 30]);
});

test("a date's remaining capacity is the pattern's total less its bookings", () => {
  const slotsArbitrary = fc.tuple(
    ...START_TIMES.map((time) => fc.nat(50).map((booked) => createBookedSlot(time, booked))),
  );
  const templates = fc.record({ startTime: fc.constantFrom(...START_TIMES), quota: fc.nat(120) });
  const patterns = fc.uniqueArray(templates, { selector: ({ startTime }) => startTime });
  const property = fc.property(slotsArbitrary, patterns, (slots, pattern) => {
    const remainingCounts = applyPattern(slots, pattern, NOW).map(getRemainingCount);
    const expected =
      sumNumbers(pattern.map(({ quota }) => quota)) - sumNumbers(slots.map(({ booked }) => booked));
    expect(Math.min(...remainingCounts)).toBeGreaterThanOrEqual(0);
    expect(sumNumbers(remainingCounts)).toBe(Math.max(0, expected));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a repeated start time is reported on the later slot', () => {
  const pattern = ['6:00 am', '08:30', '06:00'].map((startTime) => ({ startTime, quota: 50 }));
  expect(dailyPatternSchema.safeParse({ pattern }).error.issues).toMatchObject([
    { path: ['pattern', 2, 'startTime'], message: 'Another slot starts at this time' },
  ]);
});
