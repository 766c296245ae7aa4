import { expect, test } from 'vitest';
import { MINUTE_MS, toEpochMs } from '@/domain/common/time';
import { createNoticeNotification } from '@/domain/notice/noticeNotification';
import { applyLocationName, createSightingTitle } from '@/domain/notice/sighting';
import { describeDistanceTo, describeProgress, findFixProblem } from '@/domain/trail/progress';
import { describeLocation } from '@/domain/trail/route';
import { createNotice, NOW, SIGHTING } from '../support/builders';

// Due north, at about 111 m for each 0.001 degrees.
const ROUTE = [
  { lat: 10, lon: 77 },
  { lat: 10.02, lon: 77 },
];
const WALKER = { lat: 10.005, lon: 77, accuracyM: 10, at: NOW };
const LANDMARKS = [{ name: 'Rhodo Valley', lat: 10, lon: 77 }];

test.each([
  ['about 600 m ahead', { lat: 10.0105, lon: 77 }, 'outbound'],
  ['about 600 m behind you', { lat: 10.0105, lon: 77 }, 'returning'],
  ['about 600 m further from the start', { lat: 10.0105, lon: 77 }, null],
  ['about 1.1 km away', { lat: 10.005, lon: 77.01 }, 'outbound'],
  ['very close to you', { lat: 10.0055, lon: 77 }, 'outbound'],
])('a sighting is "%s"', (expected, target, direction) => {
  expect(describeDistanceTo(ROUTE, WALKER, target, direction)).toBe(expected);
});

test.each([{ at: NOW - 6 * MINUTE_MS }, { accuracyM: 2000 }, { accuracyM: null }])(
  'a fix with %j gives no distances',
  (changes) => {
    expect(findFixProblem({ ...WALKER, ...changes }, NOW)).not.toBeNull();
  },
);

test.each([
  [10, true],
  [150, false],
])('220 m from the route with an accuracy of %i m is off it: %s', (accuracyM, expected) => {
  expect(describeProgress(ROUTE, { ...WALKER, lon: 77.002, accuracyM }).isOffRoute).toBe(expected);
});

test.each([
  [10.001, 'Elephants near Rhodo Valley'],
  [10.009, 'Elephants 1 km from Rhodo Valley'],
])('a sighting at latitude %f is titled "%s"', (lat, expected) => {
  expect(
    createSightingTitle({ ...SIGHTING, locationName: describeLocation(LANDMARKS, { lat, lon: 77 }) }),
  ).toBe(expected);
});

test('adding words to a place keeps its pin', () => {
  const sighting = { ...SIGHTING, locationName: 'Rhodo Valley', coordinates: ROUTE[0] };
  expect(applyLocationName(sighting, 'Rhodo Valley, by the stream', LANDMARKS).coordinates).toEqual(ROUTE[0]);
});

test('the notification of a future notice gives its dates and no instruction', () => {
  const notice = createNotice({
    title: 'Wildfire',
    body: '',
    advice: 'Move away.',
    startsAt: toEpochMs('2030-01-14'),
    endsAt: toEpochMs('2030-01-17'),
  });
  expect(createNoticeNotification(notice)).toMatchObject({
    title: expect.stringMatching(/^From .*14 Jan: Wildfire/),
    body: expect.stringMatching(/^Applies: .*14.*16 Jan\.$/),
  });
});
