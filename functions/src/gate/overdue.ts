import { createStaffNotification, getRoleTopic } from '@/domain/alert';
import type { Booking } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime } from '@/domain/common/time';
import {
  countPassengersOnTrail,
  describePassengersOnTrail,
  isOverdue,
  OVERDUE_AFTER_MS,
  type RosterEntry,
  toRosterEntry,
} from '@/domain/gate';
import { formatVehicle } from '@/domain/party';
import { formatPosition, type LocationPing, selectLatestPings } from '@/domain/sos';
import { recordAudit } from '../account';
import {
  enqueuePush,
  type Message,
  notifyControlRoom,
  toSmsDate,
  toSmsPhone,
  toSmsPosition,
  toSmsTime,
  withdrawMessages,
} from '../alert';
import { updateBooking } from '../booking';
import { awaitAll, processEach } from '../database/batchProcessing';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { ALARM_INTERVAL_MS, ALARM_REPEAT_NOTE } from '../sos';
import { selectNewlyOverdueBookings, selectOverdueAlertsToRepeat } from './queries';

function getOverdueTopic(bookingId: string): string {
  return `overdue-${bookingId}`;
}

function createOverdueMessage(entry: RosterEntry, position: LocationPing | undefined, now: number): Message {
  const enteredAt = entry.enteredAt ?? now;
  const count = countPassengersOnTrail(entry);
  const values = {
    bookingId: entry.id,
    count: String(count),
    date: toSmsDate(enteredAt),
    time: toSmsTime(enteredAt),
    phone: toSmsPhone(entry.leadContact),
  };
  return {
    subject: `Overdue group: booking ${formatBookingId(entry.id)}`,
    paragraphs: [
      `No exit has been recorded for ${formatPeople(count)} of a group that entered on ${formatDateTime(enteredAt)} IST.`,
      position
        ? `Last position: ${formatPosition(position)}, taken ${formatDateTime(position.at)} by ${position.name ?? entry.leadName}`
        : 'Last position: none was shared',
      `Group: ${describePassengersOnTrail(entry)}`,
      `Lead: ${entry.leadName}, ${entry.leadContact}`,
      `Vehicle: ${formatVehicle(entry.vehicle)}`,
      ALARM_REPEAT_NOTE,
    ],
    sms: position
      ? { template: 'overdueLocated', values: { ...values, ...toSmsPosition(position) } }
      : { template: 'overdueUnlocated', values },
  };
}

/** Returns the changes for a booking that is no longer overdue, and tells the control room if it was alerted. */
export function endOverdueAlarm(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
): Partial<Booking> {
  if (booking.overdueAt === null || isOverdue(booking, unit.now)) return {};
  const message: Message = {
    subject: `No longer overdue: booking ${formatBookingId(booking.id)}`,
    paragraphs: [`Nobody in the group of ${booking.leadName} is still on the trail.`],
    sms: { template: 'overdueEnded', values: { bookingId: booking.id } },
  };
  if (booking.status !== 'entered')
    notifyControlRoom(context, unit, message, { topic: getOverdueTopic(booking.id), bookingId: booking.id });
  return { overdueAt: null, nextOverdueAlertAt: null };
}

async function alertIfDue(context: ServerContext, unit: UnitOfWork, bookingId: string): Promise<void> {
  const booking = await unit.get('bookings', bookingId);
  const isDue = booking.overdueAt === null || (booking.nextOverdueAlertAt ?? Infinity) <= unit.now;
  if (!isDue) return;
  if (!isOverdue(booking, unit.now)) {
    if (booking.nextOverdueAlertAt !== null) updateBooking(unit, booking, { nextOverdueAlertAt: null });
    return;
  }

  const entry = toRosterEntry(booking);
  const [position] = await unit.list({ ...selectLatestPings(bookingId), limit: 1 });
  notifyControlRoom(context, unit, createOverdueMessage(entry, position, unit.now), {
    topic: getOverdueTopic(bookingId),
    bookingId,
  });
  updateBooking(unit, booking, {
    overdueAt: booking.overdueAt ?? unit.now,
    nextOverdueAlertAt: unit.now + ALARM_INTERVAL_MS,
  });
  if (booking.overdueAt !== null) return;
  const notification = createStaffNotification(
    { kind: 'overdue', id: bookingId },
    { bookingId, count: countPassengersOnTrail(entry) },
    unit.now,
  );
  for (const role of ['gate', 'admin']) enqueuePush(context, unit, getRoleTopic(role), notification);
}

export async function alertOverdueGroups(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const specs = [
    selectNewlyOverdueBookings(clock.getTime() - OVERDUE_AFTER_MS),
    selectOverdueAlertsToRepeat(clock.getTime()),
  ];
  await awaitAll(
    specs.map((spec) =>
      processEach(database, spec, ({ id }) => database.runAtomic((unit) => alertIfDue(context, unit, id))),
    ),
  );
}

export const acknowledgeOverdue: Handler<'acknowledgeOverdue'> = ({ database }, { bookingId }, caller) =>
  database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (booking.nextOverdueAlertAt === null) return;
    await withdrawMessages(unit, getOverdueTopic(bookingId));
    updateBooking(unit, booking, { nextOverdueAlertAt: null });
    recordAudit(unit, caller, 'overdue_acknowledged', formatBookingId(bookingId));
  });
