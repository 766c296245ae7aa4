import { type Booking, isPaid } from '@/core/models/booking';
import {
  affectsBooking,
  appliesToday,
  getCoveredStartRange,
  mayBeOnTrail,
  type NoticeScope,
} from '@/core/models/notice';
import { getEndOfDay, getStartOfDay } from '@/core/models/time';
import type { NoticeDelivery } from '../database/collections';
import type { Database } from '../database/Database';
import {
  selectAcknowledgements,
  selectBookingsClosedBy,
  selectBookingsStarting,
  selectDeliveries,
  selectEnteredBookings,
} from '../database/queries';
import type { Handler } from '../runtime/handler';

const MAX_LISTED_BOOKINGS = 100;

function selectCancelledToday(now: number) {
  return selectBookingsStarting('cancelled', { from: getStartOfDay(now), until: getEndOfDay(now) });
}

async function countGroupsPossiblyOnTrail(database: Database, now: number): Promise<number> {
  let groupCount = await database.count(selectEnteredBookings());
  for await (const page of database.listPages(selectCancelledToday(now))) {
    groupCount += page.filter((booking) => mayBeOnTrail(booking, now)).length;
  }
  return groupCount;
}

/**
 * Yields the bookings that `scope` affects, each once. Confirmed bookings are read before the states
 * that they can move to, so a booking that changes during the iteration is not missed. Groups on the
 * trail are also read first, because they need the message soonest.
 */
export async function* listAudiencePages(database: Database, scope: NoticeScope, now: number) {
  const specs = [
    selectEnteredBookings(),
    selectBookingsStarting('confirmed', getCoveredStartRange(scope, now)),
    selectEnteredBookings(),
    selectBookingsClosedBy(scope.id),
    selectCancelledToday(now),
  ];
  const visitedIds = new Set<string>();
  for (const spec of specs) {
    for await (const page of database.listPages(spec)) {
      const bookings = page.filter(
        (booking) => !visitedIds.has(booking.id) && isPaid(booking) && affectsBooking(scope, booking, now),
      );
      for (const booking of bookings) visitedIds.add(booking.id);
      yield bookings;
    }
  }
}

export const previewNotice: Handler<'previewNotice'> = async ({ database, clock }, period) => {
  const now = clock.getTime();
  const [confirmedCount, onTrailCount] = await Promise.all([
    database.count(selectBookingsStarting('confirmed', getCoveredStartRange(period, now))),
    appliesToday(period, now) ? countGroupsPossiblyOnTrail(database, now) : 0,
  ]);
  return { bookingCount: confirmedCount + onTrailCount };
};

export const getNoticeReach: Handler<'getNoticeReach'> = async ({ database, clock }, { noticeId }) => {
  const notice = await database.get('notices', noticeId);
  const countDeliveries = (status: NoticeDelivery['status']) =>
    database.count(selectDeliveries(noticeId, notice.notifiedRevision, status));
  const [acknowledgements, sentCount, failedCount, pendingCount] = await Promise.all([
    database.list(selectAcknowledgements(noticeId, notice.notifiedRevision)),
    countDeliveries('sent'),
    countDeliveries('failed'),
    countDeliveries('pending'),
  ]);

  const bookings: Booking[] = [];
  for await (const page of listAudiencePages(database, notice, clock.getTime())) bookings.push(...page);
  const acknowledgedUserIds = new Set(acknowledgements.map(({ userId }) => userId));
  const unacknowledged = bookings
    .filter((booking) => !acknowledgedUserIds.has(booking.userId))
    .sort((first, second) => first.startsAt - second.startsAt)
    .map(({ id, leadName, leadContact, startsAt, status }) => ({
      id,
      leadName,
      leadContact,
      startsAt,
      status,
    }));

  return {
    bookingCount: bookings.length,
    sentCount,
    failedCount,
    pendingCount,
    unacknowledgedCount: unacknowledged.length,
    unacknowledged: unacknowledged.slice(0, MAX_LISTED_BOOKINGS),
  };
};
