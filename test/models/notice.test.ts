import { describe, expect, test } from 'vitest';
import { isMuted, mergeReadMarks } from '@/domain/alert/notification';
import { DAY_MS, HOUR_MS, toEpochMs } from '@/domain/common/time';
import { affectsBooking, formatNoticePeriod, listActiveNotices, NO_END } from '@/domain/notice/notice';
import { createNoticeNotification } from '@/domain/notice/noticeNotification';
import { createBooking, createNotice, FUTURE_SLOT, NOW, TODAY_SLOT } from '../support/builders';

test('active notices are ordered as closures, then by severity, then newest first', () => {
  const notices = [
    createNotice({ id: 'coming-closure', type: 'closure', startsAt: NOW + DAY_MS }),
    createNotice({ id: 'older', notifiedAt: NOW - 2 }),
    createNotice({ id: 'coming-notice', startsAt: NOW + DAY_MS }),
    createNotice({ id: 'newer', notifiedAt: NOW - 1 }),
    createNotice({ id: 'critical', severity: 'critical', notifiedAt: NOW - 4 }),
    createNotice({ id: 'ended', endsAt: NOW }),
    createNotice({ id: 'active-closure', type: 'closure', notifiedAt: NOW - 3 }),
  ];
  expect(listActiveNotices(notices, NOW).map(({ id }) => id)).toEqual([
    'active-closure',
    'critical',
    'newer',
    'older',
  ]);
});

describe('affectsBooking', () => {
  test('includes a group whose slot has started but whose entry is unreported', () => {
    const noon = NOW + 7 * HOUR_MS;
    expect(affectsBooking(createNotice({ startsAt: noon }), createBooking({}, TODAY_SLOT), noon)).toBe(true);
  });

  test('excludes a group that is on the trail on a reopened date', () => {
    const closure = createNotice({ closedDates: ['2030-01-09', '2030-01-11'] });
    expect(affectsBooking(closure, createBooking({ status: 'entered' }, TODAY_SLOT), NOW)).toBe(false);
  });

  test('excludes a trip that starts when the notice ends', () => {
    expect(affectsBooking(createNotice({ endsAt: FUTURE_SLOT.startsAt }), createBooking(), NOW)).toBe(false);
  });

  test('excludes a reopened date inside a closed range', () => {
    expect(
      affectsBooking(createNotice({ closedDates: ['2030-01-14', '2030-01-16'] }), createBooking(), NOW),
    ).toBe(false);
  });
});

test.each([
  [{ startsAt: NOW, endsAt: NO_END }, 'From 10 Jan, 5:00 AM until further notice'],
  [{ startsAt: toEpochMs('2030-01-15'), endsAt: toEpochMs('2030-01-16') }, 'Tue, 15 Jan'],
  [{ startsAt: NOW, endsAt: NOW + HOUR_MS }, '10 Jan, 5:00 AM to 10 Jan, 6:00 AM'],
])('formats the period %j', (period, expected) => expect(formatNoticePeriod(period)).toBe(expected));

test.each([
  [{ type: 'wildlife', severity: 'warning' }, true],
  [{ type: 'wildlife', severity: 'critical' }, false],
  [{ type: 'closure', severity: 'info' }, false],
])('the notice %j can be muted: %s', (fields, expected) => {
  expect(isMuted(createNoticeNotification(createNotice(fields)), ['wildlife', 'closure'])).toBe(expected);
});

test('merging read marks keeps what either device read', () => {
  expect(mergeReadMarks({ allReadAt: 5, readIds: ['a'] }, { allReadAt: 3, readIds: ['b'] })).toEqual({
    allReadAt: 5,
    readIds: ['a', 'b'],
  });
});

test('a closure with a reopened date lists the dates that are still closed', () => {
  const notice = createNotice({ closedDates: ['2030-01-22', '2030-01-23', '2030-01-25'] });
  expect(formatNoticePeriod(notice)).toBe('22 Jan to 23 Jan and Fri, 25 Jan');
});
