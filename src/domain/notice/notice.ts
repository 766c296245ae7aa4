import { SEVERITIES } from '@/domain/alert';
import type { Booking } from '@/domain/booking';
import { formatList } from '@/domain/common/text';
import {
  DAY_MS,
  formatDateRange,
  formatDateRuns,
  formatDateTime,
  formatShortDate,
  getEndOfDay,
  getStartOfDay,
  MAX_EPOCH_MS,
  toTrailDate,
} from '@/domain/common/time';
import { createParser } from '@/lib/parser';
import type { NoticeContent, Sighting } from './noticeSchema';
import { describeAnimals } from './sighting';

/** The `endsAt` of a notice that applies until further notice. A number keeps range queries simple. */
export const NO_END = MAX_EPOCH_MS;

export const NOTICE_TYPE_LABELS = {
  notice: 'Notice',
  wildlife: 'Wildlife',
  weather: 'Weather',
  closure: 'Closure',
  safety: 'Safety',
} as const;
export type NoticeType = keyof typeof NOTICE_TYPE_LABELS;

export interface Notice extends NoticeContent {
  id: string;
  revision: number;
  /** The latest revision for which notifications were sent. */
  notifiedRevision: number;
  notifiedAt: number;
  changedFields: (keyof NoticeContent)[];
  /** The dates whose sales this notice's closure stopped. Empty for a notice written in the editor. */
  closedDates: string[];
  /** Set if the closure is of the slot that starts at this time, and not of its whole date. */
  closedSlotStartsAt?: number;
  /** Other sightings of the same animals, newest first. `sighting` is the latest. */
  earlierSightings: Sighting[];
  isAllClear: boolean;
  lastRequestId: string;
  publishedAt: number;
  updatedAt: number;
}

export const parseNotice = createParser<Notice>(
  {
    id: 'string',
    type: 'string',
    severity: 'string',
    title: 'string',
    startsAt: 'number',
    endsAt: 'number',
    revision: 'number',
    notifiedRevision: 'number',
  },
  () => ({
    body: '',
    advice: '',
    sighting: null,
    changedFields: [],
    closedDates: [],
    earlierSightings: [],
    isAllClear: false,
  }),
);

export type NoticePeriod = Pick<Notice, 'startsAt' | 'endsAt'>;
export type NoticeScope = NoticePeriod & Pick<Notice, 'id' | 'closedDates' | 'closedSlotStartsAt'>;
export type NoticePhase = 'active' | 'coming' | 'ended';

export function getNoticePhase({ startsAt, endsAt }: NoticePeriod, now: number): NoticePhase {
  if (endsAt <= now) return 'ended';
  return startsAt <= now ? 'active' : 'coming';
}

/** An escalation, which always notifies again, is a rise in severity or a change to a closure. */
export function isEscalation(previous: NoticeContent, next: NoticeContent): boolean {
  const isSeverityRaised = SEVERITIES.indexOf(next.severity) > SEVERITIES.indexOf(previous.severity);
  return isSeverityRaised || (next.type === 'closure' && previous.type !== 'closure');
}

/** An urgent notice cannot be muted, and is also sent by e-mail or SMS. */
export function isUrgent(notice: Pick<Notice, 'type' | 'severity'>): boolean {
  return notice.type === 'closure' || notice.severity === 'critical';
}

/** Orders closures first, then by severity, then newest first. */
export function sortNotices(notices: readonly Notice[]): Notice[] {
  return [...notices].sort(
    (first, second) =>
      Number(second.type === 'closure') - Number(first.type === 'closure') ||
      SEVERITIES.indexOf(second.severity) - SEVERITIES.indexOf(first.severity) ||
      second.notifiedAt - first.notifiedAt,
  );
}

export function listActiveNotices(notices: readonly Notice[], now: number): Notice[] {
  return sortNotices(notices.filter((notice) => getNoticePhase(notice, now) === 'active'));
}

/** Explore shows active closures, advisories and warnings, and folds routine and coming notices into one line. */
export function groupExploreNotices(notices: readonly Notice[], now: number) {
  const isRoutine = (notice: Notice) =>
    notice.severity === 'info' && notice.type !== 'closure' && notice.type !== 'wildlife';
  const active = listActiveNotices(notices, now);
  return {
    prominent: active.filter((notice) => !isRoutine(notice)),
    routine: active.filter(isRoutine),
    coming: notices
      .filter((notice) => getNoticePhase(notice, now) === 'coming')
      .sort((first, second) => first.startsAt - second.startsAt),
  };
}

/** Returns the half-open range of trip start times that `period` covers. A trip lasts until midnight. */
export function getCoveredStartRange(period: NoticePeriod, now: number): { from: number; until: number } {
  return { from: getStartOfDay(Math.max(period.startsAt, now)), until: period.endsAt };
}

/** An empty `closedDates` does not restrict the dates. */
function includesDate(closedDates: readonly string[], epochMs: number): boolean {
  return closedDates.length === 0 || closedDates.includes(toTrailDate(epochMs));
}

function includesSlot({ closedSlotStartsAt }: NoticeScope, startsAt: number): boolean {
  return closedSlotStartsAt === undefined || closedSlotStartsAt === startsAt;
}

function coversTrip(scope: NoticeScope, tripStartsAt: number, now: number): boolean {
  if (!includesSlot(scope, tripStartsAt)) return false;
  const { from, until } = getCoveredStartRange(scope, now);
  return from <= tripStartsAt && tripStartsAt < until && includesDate(scope.closedDates, tripStartsAt);
}

export function listTripNotices(notices: readonly Notice[], tripStartsAt: number, now: number): Notice[] {
  return sortNotices(
    notices.filter((notice) => notice.endsAt > now && coversTrip(notice, tripStartsAt, now)),
  );
}

/** True if the notice applies at some time between `now` and midnight. */
export function appliesToday(
  { startsAt, endsAt, closedDates = [] }: NoticePeriod & Partial<NoticeScope>,
  now: number,
): boolean {
  return endsAt > now && startsAt < getEndOfDay(now) && includesDate(closedDates, now);
}

/** An offline gate may have admitted a group without knowing that a closure cancelled its booking. */
export function mayBeOnTrail(booking: Booking, now: number): boolean {
  if (booking.status !== 'cancelled') return booking.status === 'entered';
  const isClosedSinceYesterday =
    booking.closureNoticeId !== null && (booking.cancelledAt ?? 0) >= getStartOfDay(now) - DAY_MS;
  return isClosedSinceYesterday && booking.date === toTrailDate(now);
}

export function affectsBooking(scope: NoticeScope, booking: Booking, now: number): boolean {
  if (scope.endsAt <= now || !includesSlot(scope, booking.startsAt)) return false;
  if (mayBeOnTrail(booking, now) && appliesToday(scope, now)) return true;
  const isIncluded = booking.status === 'confirmed' || booking.closureNoticeId === scope.id;
  return isIncluded && coversTrip(scope, booking.startsAt, now);
}

export function formatNoticePeriod({
  startsAt,
  endsAt,
  closedDates = [],
}: NoticePeriod & { closedDates?: string[] }): string {
  if (closedDates.length > 0) return formatList(formatDateRuns(closedDates));
  if (endsAt === NO_END) return `From ${formatDateTime(startsAt)} until further notice`;
  if (endsAt <= startsAt) return 'Withdrawn before it began';
  if (startsAt !== getStartOfDay(startsAt) || endsAt !== getStartOfDay(endsAt)) {
    return `${formatDateTime(startsAt)} to ${formatDateTime(endsAt)}`;
  }
  return formatDateRange(toTrailDate(startsAt), toTrailDate(endsAt - 1));
}

export function formatSighting(sighting: Sighting): string {
  return `Sighting: ${describeAnimals(sighting)}, ${sighting.locationName}, ${formatDateTime(sighting.seenAt)}.`;
}

/** An organiser or a companion. */
export interface NoticeRecipient {
  bookingId: string;
  name: string;
  contact: string;
  startsAt: number;
  isOnTrail: boolean;
  /** Their e-mail or SMS failed. */
  isUnreached: boolean;
  hasAcknowledged: boolean;
}

export interface NoticeReach {
  bookingCount: number;
  sentCount: number;
  failedCount: number;
  pendingCount: number;
  /** Those who were not reached or have not acknowledged: on the trail first, then unreached, then soonest. */
  outstanding: NoticeRecipient[];
}

export interface Acknowledgement {
  id: string;
  userId: string;
  noticeId: string;
  revision: number;
}

/** Puts the start before the title of a notice that has not begun, so that it never reads as present. */
export function getDatedTitle(notice: Notice, now: number): string {
  // The title of a notice that closed dates already names them.
  if (notice.startsAt <= now || notice.closedDates.length > 0) return notice.title;
  const isWholeDay = notice.startsAt === getStartOfDay(notice.startsAt);
  return `From ${isWholeDay ? formatShortDate(toTrailDate(notice.startsAt)) : formatDateTime(notice.startsAt)}: ${notice.title}`;
}
