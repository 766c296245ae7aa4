import type { EmergencyContact } from '@/domain/common/contactFields';
import { getEndOfDay, getStartOfDay, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import type { Passenger, Vehicle } from '@/domain/party';
import type { RefundSummary } from '@/domain/payment';
import type { Fare } from './fare';
import type { BookingMark } from './headcount';

export const HOLD_DURATION_MS = 15 * MINUTE_MS;
export const SOS_WINDOW_MS = 48 * HOUR_MS;

export type BookingStatus = 'pending_payment' | 'confirmed' | 'entered' | 'exited' | 'cancelled' | 'expired';

/**
 * Every permitted status change. Transitions out of `cancelled` and `exited`, and confirmed → exited,
 * record gate marks, which arrive late and in any order, and can be reversed.
 */
export const STATUS_TRANSITIONS: Record<BookingStatus, readonly BookingStatus[]> = {
  pending_payment: ['confirmed', 'expired'],
  expired: ['pending_payment', 'confirmed'],
  confirmed: ['entered', 'exited', 'cancelled'],
  entered: ['exited', 'confirmed', 'cancelled'],
  exited: ['entered', 'confirmed', 'cancelled'],
  cancelled: ['entered', 'exited'],
};

export interface BookingPayment {
  id: string;
  amount: number;
  refundedAmount: number;
  /** The fare that it paid for. An offer lowers `amount`, and a customer's fee raises it. Absent in format 1. */
  orderAmount?: number;
  /** Absent in format 1. */
  paidAt?: number;
}

export interface GateState {
  status: BookingStatus;
  slotId: string;
  date: string;
  /** Every mark, oldest first. The status of a paid booking and the fields below follow from them. */
  gateMarks: BookingMark[];
  admittedIds: string[];
  onTrailIds: string[];
  enteredAt: number | null;

  exitedAt: number | null;
  cancelledAt: number | null;
  entryConflict: 'duplicate_entry' | 'invalid_ticket' | null;
}

export interface Booking extends Fare, GateState {
  id: string;
  /** Incremented on every write, so that a client can discard an older copy. */
  version: number;
  userId: string;
  trekName: string;
  date: string;
  startsAt: number;
  count: number;
  holdExpiresAt: number;
  /** Set if the hold counts towards the daily limit of unpaid holding. */
  holdCharge: { usageId: string; startedAt: number } | null;
  /** The waiting-list offer that the first hold took over. */
  offerId: string | null;
  /** True for an unpaid booking that the user replaced or released. Trips omits it. */
  isDiscarded: boolean;
  passengerIds: string[];
  passengers: Passenger[];
  idDocumentIds: string[];
  vehicleId: string | null;
  vehicle: Vehicle | null;
  leadName: string;
  leadContact: string;
  /** A mobile number for the day, if `leadContact` is an e-mail address. */
  leadPhone: string | null;
  operatorName: string;
  /** The passenger who accepted the waiver. */
  signerId: string | null;
  /** The ID of each minor's responsible adult. */
  responsibleAdultIds: Record<string, string>;
  /** The unused invitation of each passenger who has one. */
  invitationCodes: Record<string, string>;
  /** The account of each passenger who has accepted an invitation. */
  companionUserIds: Record<string, string>;
  /** The passengers whose latest declaration is their own, and is hidden from the organiser. */
  selfDeclaredIds: string[];
  /** Set only in a companion's copy, whose `userId` is the companion's. */
  ownPassengerId: string | null;
  /** The party size as first paid. */
  initialCount: number;
  replacementCount: number;
  /** What each corrected passenger was booked as. */
  originalIdentities: Record<string, Pick<Passenger, 'name' | 'idNumber'>>;
  /** The capacity that is held for a reschedule while its fare difference is paid. */
  pendingMove: { slotId: string; expiresAt: number } | null;
  /** Set while the processor has an unanswered attempt for the open order. */
  pendingPayment: { orderId: string; amount: number } | null;
  refunds: RefundSummary[];
  /** The changes made after payment, oldest first. */
  changeLog: { at: number; text: string }[];
  emergencyContact: EmergencyContact | null;
  controlRoomPhone: string;
  formVersion: number;
  declarationIds: string[];
  notClearedPassengerIds: string[];
  /** The only order whose payment is applied. A payment for any other order is refunded. */
  openOrderId: string | null;
  paymentRef: string | null;
  payments: BookingPayment[];
  qrPayload: string;
  /** Every date for which a ticket was ever signed. */
  ticketDates: string[];
  rescheduleCount: number;
  closureNoticeId: string | null;
  hasSos: boolean;
  openSosIds: string[];
  nextReminderAt: number | null;
  overdueAt: number | null;
  /** Null until the group is overdue, and again once an administrator has acknowledged that. */
  nextOverdueAlertAt: number | null;
  purgeAt: number | null;
  confirmedAt: number | null;
  createdAt: number;
}

export function isPaid(booking: Booking): boolean {
  return booking.confirmedAt !== null;
}

export type TripStatus = BookingStatus | 'not_used';

/** Returns the status to display, including the two that follow from time alone. */
export function getTripStatus(booking: Booking, now: number): TripStatus {
  if (booking.status === 'pending_payment' && booking.holdExpiresAt <= now) return 'expired';
  if (booking.status === 'confirmed' && getEndOfDay(booking.startsAt) <= now) return 'not_used';
  return booking.status;
}

const IS_UPCOMING: Record<TripStatus, boolean> = {
  pending_payment: true,
  confirmed: true,
  entered: true,
  exited: false,
  cancelled: false,
  expired: false,
  not_used: false,
};

export function isUpcoming(booking: Booking, now: number): boolean {
  return IS_UPCOMING[getTripStatus(booking, now)];
}

/** Returns the ticket that the app opens on: a group on the trail, or else today's earliest pass. */
export function findTrekDayTicket(bookings: readonly Booking[], now: number): Booking | undefined {
  return (
    bookings.find((booking) => booking.status === 'entered' && now < booking.startsAt + SOS_WINDOW_MS) ??
    bookings
      .filter(
        (booking) => getTripStatus(booking, now) === 'confirmed' && getStartOfDay(booking.startsAt) <= now,
      )
      .sort((first, second) => first.startsAt - second.startsAt)[0]
  );
}

/** An offline gate cannot report an entry, and an exit can be a mistake, so SOS depends mostly on the date. */
export function isSosAvailable(booking: Booking, now: number): boolean {
  if (!isPaid(booking)) return false;
  if (booking.status === 'entered') return true;
  const from = getStartOfDay(Math.min(booking.startsAt, booking.enteredAt ?? Infinity));
  const until =
    booking.status === 'exited' ? getEndOfDay(booking.exitedAt ?? from) : booking.startsAt + SOS_WINDOW_MS;
  return from <= now && now < until;
}

/** Ignores the date, so that a wrong device clock can never hide a QR code. The gate checks the date. */
export function hasUsableTicket(booking: Booking): boolean {
  return booking.status === 'confirmed' || booking.status === 'entered';
}

/** The contact that staff call on the day. */
export function getDayContact({
  leadPhone,
  leadContact,
}: Pick<Booking, 'leadPhone' | 'leadContact'>): string {
  return leadPhone ?? leadContact;
}
