import type { Booking } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { countPassengersOnTrail, toRosterEntry } from '@/domain/gate';
import type { SosEvent } from '@/domain/sos';
import { recordAudit } from '../account';
import { notifyControlRoom, withdrawMessages } from '../alert';
import { readBookingForAlarm, updateBooking } from '../booking';
import { processEach } from '../database/batchProcessing';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { selectSosEventsToRepeat } from './queries';
import { ALARM_INTERVAL_MS, createSosMessage } from './sosMessage';

function getSosTopic(sosId: string): string {
  return `sos-${sosId}`;
}

/** Saves `event`. If its alert is due, sends that and schedules the next while nobody has answered. */
export function saveSosEvent(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  event: SosEvent,
): SosEvent {
  const saved = {
    ...event,
    version: event.version + 1,
    count: countPassengersOnTrail(toRosterEntry(booking)),
  };
  if (saved.nextAlertAt !== null && saved.nextAlertAt <= unit.now) {
    saved.nextAlertAt =
      saved.status === 'open' && saved.safeAt === null ? unit.now + ALARM_INTERVAL_MS : null;
    notifyControlRoom(context, unit, createSosMessage(saved, booking, unit.now), {
      topic: getSosTopic(saved.id),
      bookingId: booking.id,
    });
  }
  unit.set('sosEvents', saved.id, saved);
  return saved;
}

export const setSosStatus: Handler<'setSosStatus'> = (context, { sosId, status }, caller) =>
  context.database.runAtomic(async (unit) => {
    const event = await unit.get('sosEvents', sosId);
    if (event.status === status || event.status === 'resolved') return;
    const booking = await readBookingForAlarm(unit, event.bookingId);
    await withdrawMessages(unit, getSosTopic(sosId));
    saveSosEvent(context, unit, booking, { ...event, status, nextAlertAt: null });
    if (status === 'resolved' && !booking.isDamaged)
      updateBooking(unit, booking, { openSosIds: booking.openSosIds.filter((id) => id !== sosId) });
    recordAudit(unit, caller, 'sos_updated', `${formatBookingId(event.bookingId)}: ${status}`);
  });

export function repeatSosAlerts(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  return processEach(database, selectSosEventsToRepeat(clock.getTime()), ({ id }) =>
    database.runAtomic(async (unit) => {
      const event = await unit.get('sosEvents', id);
      saveSosEvent(context, unit, await readBookingForAlarm(unit, event.bookingId), event);
    }),
  );
}
