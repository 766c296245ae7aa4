import { createPendingBooking } from '@/domain/booking/bookingFormat';
import { toRosterEntry } from '@/domain/gate/roster';
import { parseSosEvent } from '@/domain/sos/sos';
import { getStorageAccountId } from '@/lib/storage/persistence';
import { NEGATIVE_ANSWERS } from '../../../dev/sample/party';
import { SAMPLE_PATTERN, SAMPLE_TREK } from '../../../dev/sample/trek';
import {
  createBooking,
  createNotice,
  FORM,
  FUTURE_SLOT,
  markBooking,
  NOW,
  TODAY,
  TODAY_SLOT,
} from '../../support/builders';
import { collections } from './fakeFirestore';

export const BOOKING = createBooking({ declarationIds: ['declaration-1'] });

export const ACTIVE_BOOKING = markBooking(createBooking({ id: 'ACDEFHJK' }, TODAY_SLOT), 'entry', NOW);

export const NOTICE = createNotice({
  type: 'wildlife',
  notifiedAt: NOW - 1,
  sighting: { species: 'gaur', seenAt: NOW, locationName: 'Summit', coordinates: { lat: 10.09, lon: 77.2 } },
});

export function createSosEvent({ sosId, position, ...request }, overrides = {}) {
  const { lat = null, lon = null, at = null } = position ?? {};
  return parseSosEvent({
    ...request,
    id: sosId,
    userId: getStorageAccountId(),
    version: 1,
    status: 'open',
    lat,
    lon,
    accuracyM: 5,
    locatedAt: at,
    ...overrides,
  });
}

export const HELD_BOOKING_ID = 'HJKMNPRT';

/** The least that a server must answer for the screens to render. */
export function createOperationHandlers() {
  let heldBooking;
  return {
    createHold({ slotId, count }) {
      const slot = Object.values(collections.slots).find(({ id }) => id === slotId);
      heldBooking = {
        ...createPendingBooking(HELD_BOOKING_ID, 'user-1', slot, count, Date.now()),
        version: 1,
      };
      return { booking: heldBooking };
    },
    updateHold({ count }) {
      heldBooking = { ...heldBooking, count, version: heldBooking.version + 1 };
      return { booking: heldBooking };
    },
    raiseSos: (request) => ({ sosEvent: createSosEvent(request) }),
    readBooking: () => ({ details: BOOKING, refunds: [], messages: [], history: [] }),
    getTakings: () => ({ days: [{ date: TODAY, collected: 200_000, refunded: 0 }] }),
    previewNotice: () => ({ bookingCount: 1 }),
    getNoticeReach: () => ({ bookingCount: 1, outstanding: [] }),
  };
}

export function createCollections() {
  const declaration = {
    id: 'declaration-1',
    bookingId: BOOKING.id,
    userId: 'user-1',
    passengerId: 'passenger-0',
    passengerName: 'Asha Nair',
    revision: 1,
    formVersion: 1,
    answers: NEGATIVE_ANSWERS,
    rescuerNote: '',
    signer: { name: 'Asha Nair' },
    acceptedAt: NOW,
    erasedAt: null,
  };
  const sosEvent = {
    ...ACTIVE_BOOKING,
    id: 'sos-1',
    userId: 'other',
    bookingId: 'ACDEFHJK',
    status: 'open',
    lat: 10.09,
    lon: 77.2,
    accuracyM: 9,
    locatedAt: NOW,
    requestedAt: NOW,
  };
  return {
    treks: { main: SAMPLE_TREK },
    schedules: { main: { pattern: SAMPLE_PATTERN, closuresByDate: {} } },
    slots: { today: TODAY_SLOT, future: FUTURE_SLOT },
    bookings: { booking: BOOKING, activeBooking: ACTIVE_BOOKING },
    roster: { [ACTIVE_BOOKING.id]: toRosterEntry(ACTIVE_BOOKING) },
    notices: { notice: NOTICE },
    alerts: {
      alert: {
        id: 'a',
        userId: 'user-1',
        category: 'booking',
        severity: 'info',
        title: 'Booking confirmed',
        body: '',
        subject: { kind: 'booking' },
        createdAt: NOW - 1,
      },
    },
    declarationForms: { 1: FORM, current: FORM },
    declarations: { declaration },
    sosEvents: { 'sos-1': sosEvent },
    users: { gate: { id: 'gate', role: 'gate', email: 'gate@example.com' } },
    auditLog: { entry: { id: 'entry', action: 'notice_published', createdAt: NOW } },
  };
}
