import { MINUTE_MS } from '@/domain/common/time';
import { type LocationPing, wasOnTrail } from '@/domain/sos';
import { getMemberName } from '../booking';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';
import type { TaskHandler } from '../tasks/outbox';
import { selectBookingPings } from './queries';

/** Adds a point to the group's track. One document a minute bounds what a phone can store. */
export function savePing(unit: UnitOfWork, ping: Omit<LocationPing, 'id'>): void {
  const id = `${ping.bookingId}.${ping.userId}.${Math.floor(ping.at / MINUTE_MS)}`;
  unit.set('pings', id, { ...ping, id });
}

/** Stores the positions that were taken between entry and exit, however late they arrive. */
export const recordPings: Handler<'recordPings'> = ({ database }, { bookingId, positions }, { userId }) =>
  database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    const name = getMemberName(booking, userId);
    unit.guard('bookings', bookingId);
    for (const position of positions) {
      const at = Math.min(position.at, unit.now);
      if (wasOnTrail(booking, at)) savePing(unit, { ...position, at, bookingId, userId, name });
    }
  });

/** A phone keeps sharing until it learns of the exit, which an offline gate may report hours late. */
export const deletePingsAfterExitTask: TaskHandler<{ bookingId: string }> = {
  kind: 'deletePingsAfterExit',
  queue: 'tasks',
  maxFailureCount: Infinity,
  async run({ database }, { bookingId }) {
    const booking = await database.get('bookings', bookingId);
    for await (const pings of database.listPages(selectBookingPings(bookingId))) {
      await database.runAtomic((unit) => {
        for (const ping of pings) if (!wasOnTrail(booking, ping.at)) unit.delete('pings', ping.id);
      });
    }
  },
};
