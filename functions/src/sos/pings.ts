import { MINUTE_MS } from '@/domain/common/time';
import { wasOnTrail } from '@/domain/sos';
import { getOwnBooking } from '../booking';
import type { Handler } from '../runtime/handler';

/** Stores the positions that were taken between entry and exit, however late they arrive. */
export const recordPings: Handler<'recordPings'> = ({ database }, { bookingId, positions }, { userId }) =>
  database.runAtomic(async (unit) => {
    const booking = await getOwnBooking(unit, bookingId, userId);
    unit.guard('bookings', bookingId);
    for (const position of positions) {
      const at = Math.min(position.at, unit.now);
      // One document a minute bounds what a phone can store.
      const id = `${bookingId}.${userId}.${Math.floor(at / MINUTE_MS)}`;
      if (wasOnTrail(booking, at)) unit.set('pings', id, { ...position, at, id, bookingId, userId });
    }
  });
