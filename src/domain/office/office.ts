import type { MessageRecord } from '@/domain/alert';
import type { Booking } from '@/domain/booking';
import { pickFields } from '@/domain/common/objects';
import { toSearchCode, toSearchText } from '@/domain/common/searchText';
import type { Refund } from '@/domain/payment';

const MIN_TERM_LENGTH = 2;
const MAX_TERM_LENGTH = 24;
export const MAX_TAKINGS_DAYS = 92;

const SUMMARY_FIELDS = ['id', 'slotId', 'startsAt', 'status', 'count', 'leadName', 'leadContact'] as const;

/** The row of a booking in the office's lists. */
export interface BookingSummary extends Pick<Booking, (typeof SUMMARY_FIELDS)[number]> {
  names: string[];
  /** Every prefix of what the booking can be found by. */
  searchTerms: string[];
}

/** Returns null if `text` is too short to search for. */
export function toSearchTerm(text: string): string | null {
  const term = toSearchCode(text).slice(0, MAX_TERM_LENGTH);
  return term.length >= MIN_TERM_LENGTH ? term : null;
}

export function toBookingSummary(booking: Booking): BookingSummary {
  const names = booking.passengers.map(({ name }) => name);
  const nameEndings = [booking.leadName, ...names].flatMap((name) =>
    toSearchText(name)
      .split(' ')
      .map((_, index, words) => words.slice(index).join('')),
  );
  const terms = [
    booking.id,
    booking.leadContact,
    booking.leadPhone ?? '',
    booking.vehicle?.regNumber ?? '',
    ...nameEndings,
  ].flatMap((text) => toSearchTerm(text) ?? []);
  const prefixes = terms.flatMap((term) =>
    Array.from({ length: term.length - MIN_TERM_LENGTH + 1 }, (_, index) =>
      term.slice(0, MIN_TERM_LENGTH + index),
    ),
  );
  return { ...pickFields(booking, SUMMARY_FIELDS), names, searchTerms: [...new Set(prefixes)] };
}

export interface BookingFile {
  /** Without full ID numbers, the emergency contact, the QR code or invitation codes. */
  details: Booking;
  refunds: Refund[];
  messages: MessageRecord[];
  history: Booking['changeLog'];
}

export interface DayTakings {
  date: string;
  collected: number;
  refunded: number;
}

/** A refund has a negative `amount`. */
export interface LedgerRow {
  at: number;
  amount: number;
  bookingId: string;
  payer: string;
  paymentId: string;
  refundId: string;
  note: string;
}
