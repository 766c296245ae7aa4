import { DateTime, Duration, FixedOffsetZone, Settings } from 'luxon';
import { normalizeDigits } from './text';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const BOOKING_WINDOW_DAYS = 30;

// A fixed offset and the en-US locale keep luxon from calling Intl, which is incomplete on Hermes.
const IST = { zone: FixedOffsetZone.instance(330), locale: 'en-US' };
Settings.defaultLocale = IST.locale;

export function toTrailDate(epochMs: number): string {
  return DateTime.fromMillis(epochMs, IST).toFormat('yyyy-MM-dd');
}

/** Converts an IST `date` (yyyy-MM-dd) and `time` (HH:mm) to epoch milliseconds. */
export function toEpochMs(date: string, time = '00:00'): number {
  return DateTime.fromISO(`${date}T${time}`, IST).toMillis();
}

export function getStartOfDay(epochMs: number): number {
  return DateTime.fromMillis(epochMs, IST).startOf('day').toMillis();
}

export function getEndOfDay(epochMs: number): number {
  return getStartOfDay(epochMs) + DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return toTrailDate(toEpochMs(date) + dayCount * DAY_MS);
}

/** Counts the dates from `firstDate` to `lastDate`, both inclusive. */
export function countDates(firstDate: string, lastDate: string): number {
  return (toEpochMs(lastDate) - toEpochMs(firstDate)) / DAY_MS + 1;
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function listBookingDates(now: number): string[] {
  return listDates(toTrailDate(now), BOOKING_WINDOW_DAYS);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return DateTime.fromISO(date, IST).weekday % 7;
}

const TIME_FORMATS = ['h:mma', 'ha', 'H:mm', 'H', 'HHmm'];

/** Parses a typed time such as "6", "6.30 am" or "0630" to HH:mm. Returns null for anything else. */
export function parseTime(text: string): string | null {
  const compactText = normalizeDigits(text)
    .replace(/(\d)[.\s]+(\d)/, '$1:$2')
    .replace(/[\s.]/g, '')
    .toUpperCase();
  // Luxon accepts the hour 24, and hours above 12 with a meridiem.
  if (/^24|^(1[3-9]|2\d).*AM$/.test(compactText)) return null;
  const candidates = TIME_FORMATS.map((format) => DateTime.fromFormat(compactText, format, IST));
  return candidates.find((candidate) => candidate.isValid)?.toFormat('HH:mm') ?? null;
}

export function formatDate(date: string, format = 'ccc, d LLL yyyy'): string {
  return DateTime.fromISO(date, IST).toFormat(format);
}

export function formatShortDate(date: string): string {
  return formatDate(date, 'ccc, d LLL');
}

/** Formats sorted `dates` as one range for each run of consecutive days. */
export function formatDateRuns(dates: readonly string[]): string[] {
  const firstDates = dates.filter((date, index) => dates[index - 1] !== addDays(date, -1));
  const lastDates = dates.filter((date, index) => dates[index + 1] !== addDays(date, 1));
  return firstDates.map((firstDate, index) => formatDateRange(firstDate, lastDates[index] ?? firstDate));
}

export function formatDateRange(firstDate: string, lastDate: string): string {
  return firstDate === lastDate
    ? formatShortDate(firstDate)
    : `${formatDate(firstDate, 'd LLL')} to ${formatDate(lastDate, 'd LLL')}`;
}

export function formatTime(epochMs: number, format = 'h:mm a'): string {
  return DateTime.fromMillis(epochMs, IST).toFormat(format);
}

export function formatDateTime(epochMs: number): string {
  return DateTime.fromMillis(epochMs, IST).toFormat('d LLL, h:mm a');
}

export function formatFullDateTime(epochMs: number): string {
  return DateTime.fromMillis(epochMs, IST).toFormat("ccc, d LLL yyyy 'at' h:mm a");
}

export function formatCountdown(durationMs: number): string {
  return Duration.fromObject({ seconds: Math.ceil(Math.max(0, durationMs) / SECOND_MS) }, IST).toFormat(
    'm:ss',
  );
}

export function formatDuration(durationMs: number): string {
  const { hours, minutes } = Duration.fromMillis(Math.max(0, durationMs), IST).shiftTo(
    'hours',
    'minutes',
    'seconds',
  );
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatAge(epochMs: number, now: number): string {
  return now - epochMs < MINUTE_MS ? 'just now' : `${formatDuration(now - epochMs)} ago`;
}

/** The last second of the year 9999, the upper bound of every timestamp. */
export const MAX_EPOCH_MS = 253_402_280_999_000;

export function toStartRange(firstDate: string, lastDate: string): { from: number; until: number } {
  return { from: toEpochMs(firstDate), until: toEpochMs(addDays(lastDate, 1)) };
}

/** Returns every date in the month of `date`. */
export function listMonthDates(date: string): string[] {
  const monthPrefix = date.slice(0, 8);
  return listDates(`${monthPrefix}01`, 31).filter((candidate) => candidate.startsWith(monthPrefix));
}
