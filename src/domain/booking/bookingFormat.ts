import type { Slot } from '@/domain/trail';
import { createParser } from '@/lib/parser';
import { type Booking, HOLD_DURATION_MS } from './booking';
import { deriveHeadcount, listPartyMembers } from './headcount';

/** The fields of a new booking that a stored one may lack without making money or capacity uncertain. */
const OPTIONAL_FIELDS = {
  version: 0,
  trekName: '',
  holdExpiresAt: 0,
  holdCharge: null,
  offerId: null,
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
  passengerFares: {},
  leadPhone: null,
  operatorName: '',
  signerId: null,
  responsibleAdultIds: {},
  invitationCodes: {},
  companionUserIds: {},
  selfDeclaredIds: [],
  ownPassengerId: null,
  initialCount: 0,
  replacementCount: 0,
  originalIdentities: {},
  pendingMove: null,
  pendingPayment: null,
  refunds: [],
  changeLog: [],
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
  gateMarks: [],
  admittedIds: [],
  onTrailIds: [],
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

/** Format 1 has only the fare lines. The child fares belong to the youngest passengers. */
function derivePassengerFares({
  passengers,
  fareLines = [],
  amount,
  count,
}: Booking): Booking['passengerFares'] {
  const childCount = fareLines.find(({ kind }) => kind === 'child')?.count ?? 0;
  const entries = [...passengers]
    .sort((first, second) => first.age - second.age)
    .map(({ id }, index) => {
      const kind = index < childCount ? 'child' : 'adult';
      return [
        id,
        {
          kind,
          amount: fareLines.find((line) => line.kind === kind)?.unitAmount ?? Math.floor(amount / count),
        },
      ];
    });
  return Object.fromEntries(entries);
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
  (stored) => ({
    ...OPTIONAL_FIELDS,
    ...(stored.gateMarks ? {} : deriveHeadcount(stored, listPartyMembers(stored))),
    ticketDates: [stored.date],
    initialCount: stored.count,
    passengerFares: stored.passengerFares ?? derivePassengerFares(stored),
  }),
);
