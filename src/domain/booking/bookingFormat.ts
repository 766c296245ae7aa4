import type { Slot } from '@/domain/trail';
import { createParser } from '@/lib/parser';
import { type Booking, HOLD_DURATION_MS } from './booking';

/** The fields of a new booking that a stored one may lack without making money or capacity uncertain. */
const OPTIONAL_FIELDS = {
  version: 0,
  trekName: '',
  holdExpiresAt: 0,
  isDiscarded: false,
  passengerIds: [],
  idDocumentIds: [],
  vehicleId: null,
  vehicle: null,
  leadName: '',
  emergencyContact: null,
  controlRoomPhone: '',
  formVersion: 0,
  declarationIds: [],
  notClearedPassengerIds: [],
  fareLines: [],
  openOrderId: null,
  paymentRef: null,
  ticketDates: [],
  rescheduleCount: 0,
  closureNoticeId: null,
  hasSos: false,
  openSosIds: [],
  nextOverdueAlertAt: null,
  nextReminderAt: null,
  overdueAt: null,
  purgeAt: null,
  enteredAt: null,
  lastEnteredAt: null,
  exitedAt: null,
  entryConflict: null,
  createdAt: 0,
} satisfies Partial<Booking>;

export function createPendingBooking(
  id: string,
  userId: string,
  slot: Pick<Slot, 'id' | 'date' | 'startsAt'>,
  count: number,
  now: number,
): Booking {
  return {
    ...OPTIONAL_FIELDS,
    id,
    userId,
    status: 'pending_payment',
    slotId: slot.id,
    date: slot.date,
    startsAt: slot.startsAt,
    count,
    holdExpiresAt: now + HOLD_DURATION_MS,
    passengers: [],
    leadContact: '',
    amount: 0,
    payments: [],
    qrPayload: '',
    confirmedAt: null,
    cancelledAt: null,
    createdAt: now,
  };
}

export const parseBooking = createParser<Booking>(
  {
    id: 'string',
    userId: 'string',
    status: 'string',
    slotId: 'string',
    date: 'string',
    startsAt: 'number',
    count: 'number',
    passengers: 'array',
    leadContact: 'string',
    amount: 'number',
    payments: 'array',
    qrPayload: 'string',
    confirmedAt: 'nullable',
    cancelledAt: 'nullable',
  },
  (stored) => ({ ...OPTIONAL_FIELDS, ticketDates: [stored.date] }),
);
