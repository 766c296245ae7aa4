import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTrekDayTicket, getTripStatus, isSosAvailable } from '@/domain/booking/booking';
import { listReminders } from '@/domain/booking/reminders';
import {
  DAY_MS,
  formatAge,
  formatCountdown,
  getStartOfDay,
  HOUR_MS,
  listBookingDates,
  toTrailDate,
} from '@/domain/common/time';
import { createBooking, FUTURE_SLOT, NOW, PROPERTY_OPTIONS, TODAY_SLOT } from '../support/builders';

const instants = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2040, 0) });

test('the trail date is the UTC date 5.5 hours later', () => {
  const property = fc.property(instants, (instant) => {
    expect(toTrailDate(instant)).toBe(new Date(instant + 5.5 * HOUR_MS).toISOString().slice(0, 10));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the booking window is today and the next 29 days', () => {
  const property = fc.property(instants, (instant) => {
    const expected = Array.from({ length: 30 }, (_, index) => toTrailDate(instant + index * DAY_MS));
    expect(listBookingDates(instant)).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [900_000, '15:00'],
  [60_001, '1:01'],
  [-5, '0:00'],
])('formats a countdown of %i ms as %s', (durationMs, expected) => {
  expect(formatCountdown(durationMs)).toBe(expected);
});

test.each([
  [59_000, 'just now'],
  [45 * 60_000, '45 min ago'],
  [2.5 * HOUR_MS, '2 h 30 min ago'],
  [3 * DAY_MS, '3 days ago'],
])('formats an age of %i ms as %s', (ageMs, expected) => expect(formatAge(NOW - ageMs, NOW)).toBe(expected));

test('reminders are due at 18:00 IST the day before and one hour before the slot', () => {
  const dueTimes = listReminders(createBooking()).map(({ createdAt }) => new Date(createdAt).toISOString());
  expect(dueTimes).toEqual(['2030-01-14T12:30:00.000Z', '2030-01-14T23:30:00.000Z']);
});

test('reminders name the date, so that a late one is still true', () => {
  const titles = listReminders(createBooking()).map(({ title }) => title);
  expect(titles).toEqual([expect.stringContaining('15 Jan'), expect.stringContaining('15 Jan')]);
});

test.each([
  [DAY_MS - 1, 'confirmed'],
  [DAY_MS, 'not_used'],
])('%i ms into its date, an unused pass is %s', (elapsedMs, expected) => {
  expect(getTripStatus(createBooking(), getStartOfDay(FUTURE_SLOT.startsAt) + elapsedMs)).toBe(expected);
});

test("the app opens on today's ticket rather than a later one", () => {
  expect(findTrekDayTicket([createBooking(), createBooking({ id: 'TODAY' }, TODAY_SLOT)], NOW).id).toBe(
    'TODAY',
  );
});

test.each([
  ['the day before', 'confirmed', -7 * HOUR_MS, false],
  ['without a recorded entry', 'confirmed', HOUR_MS, true],
  ['after a closure cancelled the booking', 'cancelled', HOUR_MS, true],
  ['48 hours on without an entry', 'confirmed', 48 * HOUR_MS, false],
  ['days after entry', 'entered', 100 * HOUR_MS, true],
  ['after exit on the same day', 'exited', HOUR_MS, true],
  ['on the day after exit', 'exited', DAY_MS, false],
])('SOS availability %s', (_description, status, sinceStartMs, expected) => {
  expect(isSosAvailable(createBooking({ status }), FUTURE_SLOT.startsAt + sinceStartMs)).toBe(expected);
});
