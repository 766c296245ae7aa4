import { type Booking, isPaid } from '@/domain/booking';
import { getEndOfDay, getStartOfDay } from '@/domain/common/time';
import {
  affectsBooking,
  appliesToday,
  getCoveredStartRange,
  mayBeOnTrail,
  type NoticeScope,
} from '@/domain/notice';
import { selectBookingsClosedBy, selectBookingsStarting, selectEnteredBookings } from '../booking';
import type { Database } from '../database/Database';
import type { Handler } from '../runtime/handler';

function selectCancelledToday(now: number) {
  return selectBookingsStarting('cancelled', { from: getStartOfDay(now), until: getEndOfDay(now) });
}

async function countGroupsPossiblyOnTrail(database: Database, now: number): Promise<number> {
  const [enteredCount, cancelledBookings] = await Promise.all([
    database.count(selectEnteredBookings()),
    database.listAll(selectCancelledToday(now)),
  ]);
  return enteredCount + cancelledBookings.filter((booking) => mayBeOnTrail(booking, now)).length;
}

/** Confirmed bookings come before the states that they can move to. */
function listAudienceQueries(scope: NoticeScope, now: number) {
  return [
    selectBookingsStarting('confirmed', getCoveredStartRange(scope, now)),
    selectEnteredBookings(),
    selectBookingsClosedBy(scope.id),
    selectCancelledToday(now),
  ];
}

/** Returns a filter that accepts each booking that `scope` affects, once. */
function createAudienceFilter(scope: NoticeScope, now: number): (booking: Booking) => boolean {
  const acceptedIds = new Set<string>();
  return (booking) => {
    const isAccepted = !acceptedIds.has(booking.id) && isPaid(booking) && affectsBooking(scope, booking, now);
    if (isAccepted) acceptedIds.add(booking.id);
    return isAccepted;
  };
}

/**
 * Runs the queries in order, so that a booking that changes meanwhile is not missed. Groups on the
 * trail are also read first, because they need the message soonest.
 */
export async function* listAudiencePages(database: Database, scope: NoticeScope, now: number) {
  const isInAudience = createAudienceFilter(scope, now);
  for (const spec of [selectEnteredBookings(), ...listAudienceQueries(scope, now)]) {
    for await (const page of database.listPages(spec)) yield page.filter(isInAudience);
  }
}

/** Runs the queries concurrently, for a report. */
export async function listAudience(database: Database, scope: NoticeScope, now: number): Promise<Booking[]> {
  const results = await Promise.all(listAudienceQueries(scope, now).map((spec) => database.listAll(spec)));
  return results.flat().filter(createAudienceFilter(scope, now));
}

export const previewNotice: Handler<'previewNotice'> = async ({ database, clock }, period) => {
  const now = clock.getTime();
  const [confirmedCount, onTrailCount] = await Promise.all([
    database.count(selectBookingsStarting('confirmed', getCoveredStartRange(period, now))),
    appliesToday(period, now) ? countGroupsPossiblyOnTrail(database, now) : 0,
  ]);
  return { bookingCount: confirmedCount + onTrailCount };
};
