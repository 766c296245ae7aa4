import { getRescueContact } from '@/domain/account';
import { createStaffNotification, getRoleTopic } from '@/domain/alert';
import { type Booking, findCompanion, getDayContact, isPaid, isSosAvailable } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import type { Position } from '@/domain/common/fields';
import { DAY_MS } from '@/domain/common/time';
import { countPassengersOnTrail, toRosterEntry } from '@/domain/gate';
import {
  findExitAfter,
  getSosPosition,
  isStalePosition,
  selectBookingSosEvents,
  type SosEvent,
  type SosRequest,
} from '@/domain/sos';
import { enqueuePush } from '../alert';
import { getMemberName, readBookingForAlarm, updateBooking } from '../booking';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { savePing } from './pings';
import { ALARM_INTERVAL_MS } from './sosMessage';
import { saveSosEvent } from './sosStore';

function createEvent(
  { sosId, requestedAt }: SosRequest,
  booking: Booking,
  userId: string,
  contact: string,
  now: number,
): SosEvent {
  return {
    id: sosId,
    version: 0,
    requestIds: [],
    bookingId: booking.id,
    userId,
    leadName: getMemberName(booking, userId),
    leadContact: contact,
    count: 0,
    lat: null,
    lon: null,
    accuracyM: null,
    locatedAt: null,
    firstPosition: null,
    safeAt: null,
    positionAlertedAt: null,
    status: 'open',
    nextAlertAt: null,
    requestedAt: Math.min(requestedAt, now),
    createdAt: now,
  };
}

/** A new call for help alerts at once, even if the person's open event was acknowledged or called safe. */
function applyNewRequest(event: SosEvent, { sosId, requestedAt }: SosRequest, now: number): SosEvent {
  return {
    ...event,
    requestIds: [...event.requestIds, sosId],
    requestedAt: Math.max(event.requestedAt, Math.min(requestedAt, now)),
    status: 'open',
    safeAt: null,
    nextAlertAt: now,
  };
}

function applyPosition(event: SosEvent, reported: Position | null, booking: Booking, now: number): SosEvent {
  // A time in the future would outrank every later position.
  const position = reported && { ...reported, at: Math.min(reported.at, now) };
  const lastAllowedAt = findExitAfter(booking, event.requestedAt) ?? now;
  if (!position || position.at <= Math.min(event.locatedAt ?? 0, now - 1) || position.at > lastAllowedAt)
    return event;

  const { at, ...coordinates } = position;
  const updated = { ...event, ...coordinates, locatedAt: at };
  if (isStalePosition(event.firstPosition, event.requestedAt)) updated.firstPosition = position;
  const isAlertDue = event.nextAlertAt !== null && event.nextAlertAt <= now;
  if (isAlertDue || !isStalePosition(getSosPosition(event), event.requestedAt)) return updated;

  // The control room has had no usable position, so it hears of this one, at most once per interval.
  const alertAt = Math.max(now, (event.positionAlertedAt ?? 0) + ALARM_INTERVAL_MS);
  return {
    ...updated,
    nextAlertAt: Math.min(event.nextAlertAt ?? Infinity, alertAt),
    positionAlertedAt: alertAt === now ? now : event.positionAlertedAt,
  };
}

/** Applies only to the latest request, so that a delayed withdrawal cannot cancel a newer call. */
function applySafeReport(event: SosEvent, { sosId, safeAt }: SosRequest, now: number): SosEvent {
  if (safeAt === null || event.safeAt !== null || event.requestIds.at(-1) !== sosId) return event;
  return { ...event, safeAt: Math.min(safeAt, now), nextAlertAt: now };
}

/** The phone's clock may be wrong, so the time of arrival counts too. */
function assertWithinTrek(booking: Booking, { requestedAt }: SosRequest, now: number): void {
  if (!isSosAvailable(booking, Math.min(requestedAt, now)) && !isSosAvailable(booking, now))
    throw new AppError('sos_outside_trek');
}

/** Takes a phone's whole state for one request, so repeats and any order of arrival give one result. */
export const raiseSos: Handler<'raiseSos'> = async (context, request, { userId }) => {
  const { sosId, bookingId } = request;
  const sosEvent = await context.database.runAtomic(async (unit) => {
    const booking = await readBookingForAlarm(unit, bookingId);
    const companion = findCompanion(booking, userId) && (await unit.get('users', userId));
    if (booking.userId !== userId && !companion) throw new AppError('not_found', { field: 'bookings' });
    if (!isPaid(booking)) throw new AppError('forbidden');
    const [events, sameIdEvent, withdrawal] = await Promise.all([
      unit.list(selectBookingSosEvents(userId, bookingId)),
      unit.findGuarded('sosEvents', sosId),
      unit.findGuarded('sosWithdrawals', sosId),
    ]);

    let event = events.find(({ requestIds }) => requestIds.includes(sosId));
    if (event?.status === 'resolved') return event;
    if (!event) {
      if (withdrawal) return null;
      if (sameIdEvent)
        throw new AppError(
          sameIdEvent.userId === userId && sameIdEvent.bookingId === bookingId ? 'busy' : 'forbidden',
        );
      await consumeRateLimit(context.database, unit, RATE_LIMITS.sosEvents, `${userId}|${bookingId}`);
      if (request.safeAt !== null) {
        unit.set('sosWithdrawals', sosId, { id: sosId, expiresAt: unit.now + DAY_MS });
        return null;
      }
      assertWithinTrek(booking, request, unit.now);
      const openEvent = events.find(({ status }) => status !== 'resolved');
      // This write also serializes a person's concurrent first requests.
      if (!openEvent && !booking.isDamaged)
        updateBooking(unit, booking, { hasSos: true, openSosIds: [...booking.openSosIds, sosId] });
      event = applyNewRequest(
        openEvent ??
          createEvent(
            request,
            booking,
            userId,
            companion ? getRescueContact(companion) : getDayContact(booking),
            unit.now,
          ),
        request,
        unit.now,
      );
      const group = { bookingId, count: countPassengersOnTrail(toRosterEntry(booking)) };
      enqueuePush(
        context,
        unit,
        getRoleTopic('admin'),
        createStaffNotification({ kind: 'sos', id: event.id }, group, unit.now),
      );
    }

    for (const position of [request.firstPosition, request.position])
      event = applyPosition(event, position, booking, unit.now);
    event = applySafeReport(event, request, unit.now);
    if (events.includes(event)) return event;

    // The overdue alert and the group's page read the track, also after the SOS is resolved.
    const position = getSosPosition(event);
    if (position) savePing(unit, { ...position, bookingId, userId, name: event.leadName });
    return saveSosEvent(context, unit, booking, event);
  });
  return { status: sosEvent?.status ?? 'resolved', sosEvent };
};
