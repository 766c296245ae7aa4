import { isPaid } from '@/domain/booking';
import { applyGateMark, type GateMark, toRosterEntry } from '@/domain/gate';
import { updateBooking } from '../booking';
import { awaitAll } from '../database/batchProcessing';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { deletePingsAfterExitTask } from '../sos';
import { enqueueTask } from '../tasks/outbox';
import { endOverdueAlarm } from './overdue';

/** Stores every new mark, including one for an unknown booking, so that no report is dropped. */
async function recordMarks(
  context: ServerContext,
  unit: UnitOfWork,
  bookingId: string,
  marks: GateMark[],
  checkerId: string,
) {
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
  const markedBooking = newMarks.reduce(applyGateMark, booking);
  if (markedBooking.status === 'exited') enqueueTask(unit, deletePingsAfterExitTask, { bookingId });
  return toRosterEntry(
    updateBooking(unit, booking, { ...markedBooking, ...endOverdueAlarm(context, unit, markedBooking) }),
  );
}

/** Each booking has its own commit, so that a damaged one cannot block the marks of the others. */
export const syncGateMarks: Handler<'syncGateMarks'> = async (context, { marks }, { userId }) => {
  const bookingIds = new Set(marks.map((mark) => mark.ticket.bookingId));
  const entries = await awaitAll(
    [...bookingIds].map((bookingId) => {
      const bookingMarks = marks.filter((mark) => mark.ticket.bookingId === bookingId);
      return context.database.runAtomic((unit) =>
        recordMarks(context, unit, bookingId, bookingMarks, userId),
      );
    }),
  );
  return { rosterEntries: entries.filter((entry) => entry !== null) };
};
