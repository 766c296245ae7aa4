import { isPaid } from '@/domain/booking/booking';
import { applyGateMark, type GateMark } from '@/domain/gate/gate';
import { type RosterEntry, toRosterEntry } from '@/domain/gate/roster';
import { updateBooking } from '../booking/bookingStore';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';

/** Stores every new mark, including one for an unknown booking, so that no report is dropped. */
async function recordMarks(unit: UnitOfWork, bookingId: string, marks: GateMark[], checkerId: string) {
  const [booking, storedMarks] = await Promise.all([
    unit.find('bookings', bookingId),
    Promise.all(marks.map((mark) => unit.find('gateMarks', mark.id))),
  ]);
  const newMarks = marks
    .filter((_, index) => !storedMarks[index])
    .map((mark) => ({ ...mark, markedAt: Math.min(mark.markedAt, unit.now) }));
  for (const mark of newMarks) unit.set('gateMarks', mark.id, { ...mark, checkerId, receivedAt: unit.now });

  if (!booking || !isPaid(booking)) return null;
  if (newMarks.length === 0) return toRosterEntry(booking);
  return toRosterEntry(updateBooking(unit, booking, newMarks.reduce(applyGateMark, booking)));
}

export const syncGateMarks: Handler<'syncGateMarks'> = async ({ database }, { marks }, { userId }) => {
  const bookingIds = new Set(marks.map((mark) => mark.ticket.bookingId));
  const entries = await database.runAtomic((unit) =>
    Promise.all(
      [...bookingIds].map((bookingId) => {
        const bookingMarks = marks.filter((mark) => mark.ticket.bookingId === bookingId);
        return recordMarks(unit, bookingId, bookingMarks, userId);
      }),
    ),
  );
  return entries.filter((entry): entry is RosterEntry => entry !== null);
};
