import { createStaffNotification, getRoleTopic } from '@/domain/alert';
import { type Booking, isPaid } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime, MINUTE_MS } from '@/domain/common/time';
import { countPassengersOnTrail, describePassengersOnTrail, toRosterEntry } from '@/domain/gate';
import {
  formatCoordinates,
  formatPosition,
  getSosPosition,
  type Position,
  type SosEvent,
} from '@/domain/sos';
import { recordAudit } from '../account';
import { enqueuePush, notifyControlRoom } from '../alert';
import { readBookingForAlarm, updateBooking } from '../booking';
import { processEach } from '../database/batchProcessing';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { selectSosEventsToRepeat } from './queries';

const REPEAT_INTERVAL_MS = 5 * MINUTE_MS;

function toPositionFields(position: Position | null) {
  return {
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    accuracyM: position?.accuracyM ?? null,
    locatedAt: position?.at ?? null,
  };
}

/** Saves `event`, alerts the control room and schedules the next alert while the event is open. */
function saveEventWithAlert(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  event: SosEvent,
): void {
  const nextAlertAt = event.status === 'open' ? unit.now + REPEAT_INTERVAL_MS : null;
  unit.set('sosEvents', event.id, { ...event, nextAlertAt });

  const position = getSosPosition(event);
  const values = {
    bookingId: formatBookingId(event.bookingId),
    people: formatPeople(event.count),
    contact: event.leadContact,
    position: position ? formatCoordinates(position) : 'unknown',
    locatedAt: formatDateTime(position?.at ?? event.requestedAt),
  };
  notifyControlRoom(context, unit, {
    subject: `SOS: booking ${values.bookingId}`,
    paragraphs: [
      `A group of ${values.people} asked for help on ${formatDateTime(event.requestedAt)} IST.`,
      position
        ? `Position: ${formatPosition(position)}, taken ${formatDateTime(position.at)}`
        : 'Position: unknown',
      `Group: ${describePassengersOnTrail(toRosterEntry(booking))}`,
      `Lead: ${event.leadName}, ${event.leadContact}`,
      'This alert repeats every 5 minutes until it is acknowledged in Shola Pass.',
    ],
    sms: { template: 'sos', values },
  });
}

/** Creates the event, or updates its position when the request repeats with a newer one. */
export const raiseSos: Handler<'raiseSos'> = (
  context,
  { sosId, bookingId, requestedAt, position },
  { userId },
) =>
  context.database.runAtomic(async (unit) => {
    const [booking, existing] = await Promise.all([
      readBookingForAlarm(unit, bookingId),
      unit.find('sosEvents', sosId),
    ]);
    if (booking.userId !== userId) throw new AppError('not_found', { field: 'bookings' });
    if (!isPaid(booking) || (existing && existing.bookingId !== bookingId)) throw new AppError('forbidden');

    if (existing) {
      if (position && position.at > (existing.locatedAt ?? 0) && existing.status !== 'resolved') {
        const event = { ...existing, ...toPositionFields(position) };
        const wasPositionStale = (existing.locatedAt ?? 0) < existing.requestedAt - MINUTE_MS;
        if (wasPositionStale) saveEventWithAlert(context, unit, booking, event);
        else unit.set('sosEvents', sosId, event);
      }
      return { status: existing.status };
    }

    await consumeRateLimit(context.database, unit, RATE_LIMITS.sosEvents, userId);
    const { leadName, leadContact } = booking;
    const count = countPassengersOnTrail(toRosterEntry(booking));
    saveEventWithAlert(context, unit, booking, {
      ...toPositionFields(position),
      id: sosId,
      bookingId,
      userId,
      leadName,
      leadContact,
      count,
      status: 'open',
      nextAlertAt: null,
      requestedAt: Math.min(requestedAt, unit.now),
      createdAt: unit.now,
    });
    if (!booking.isDamaged) updateBooking(unit, booking, { hasSos: true });
    const notification = createStaffNotification({ kind: 'sos', id: sosId }, { bookingId, count }, unit.now);
    enqueuePush(context, unit, getRoleTopic('admin'), notification);
    return { status: 'open' as const };
  });

export const setSosStatus: Handler<'setSosStatus'> = ({ database }, { sosId, status }, caller) =>
  database.runAtomic(async (unit) => {
    const event = await unit.get('sosEvents', sosId);
    if (event.status === status || event.status === 'resolved') return;
    unit.merge('sosEvents', sosId, { status, nextAlertAt: null });
    recordAudit(unit, caller, 'sos_updated', `${formatBookingId(event.bookingId)}: ${status}`);
  });

export function repeatSosAlerts(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  return processEach(database, selectSosEventsToRepeat(clock.getTime()), ({ id }) =>
    database.runAtomic(async (unit) => {
      const event = await unit.get('sosEvents', id);
      if (event.nextAlertAt !== null && event.nextAlertAt <= unit.now)
        saveEventWithAlert(context, unit, await readBookingForAlarm(unit, event.bookingId), event);
    }),
  );
}
