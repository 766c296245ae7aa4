import type { BookingStatus } from '@/domain/booking';
import { toStartRange } from '@/domain/common/time';
import { type Closure, TREK_ID } from '@/domain/trail';
import { selectBookingsStarting, updateBooking } from '../booking';
import { refundForClosure } from '../change';
import { processEach } from '../database/batchProcessing';
import type { Reader } from '../database/Reader';
import type { ServerContext } from '../runtime/context';
import type { TaskHandler } from '../tasks/outbox';
import { readSchedule, settleDate, updateSchedule } from '../trail';

// In lifecycle order, so that a booking that advances during processing is found by a later query.
const AFFECTED_STATUSES: BookingStatus[] = ['pending_payment', 'confirmed', 'entered', 'exited'];

/** A whole date, or one of its slots. */
interface ClosureScope {
  date: string;
  slotId?: string;
}

async function findUnprocessedClosure(
  reader: Reader,
  { date, slotId }: ClosureScope,
): Promise<Closure | null> {
  const schedule = await readSchedule(reader);
  const closure = slotId ? (await reader.find('slots', slotId))?.closure : schedule.closuresByDate[date];
  return closure && !closure.isProcessed ? closure : null;
}

function closeBooking(context: ServerContext, bookingId: string, scope: ClosureScope): Promise<void> {
  return context.database.runAtomic(async (unit) => {
    // The closure is read again, because a slow duplicate of this task can outlast a reopening.
    const [booking, closure] = await Promise.all([
      unit.get('bookings', bookingId),
      findUnprocessedClosure(unit, scope),
    ]);
    if (!closure || booking.closureNoticeId !== null || !AFFECTED_STATUSES.includes(booking.status)) return;
    if (booking.status === 'exited' && (booking.exitedAt ?? 0) < closure.closedAt) return;

    if (scope.slotId && booking.slotId !== scope.slotId) return;
    unit.guard('schedules', TREK_ID);
    if (booking.status === 'pending_payment') {
      updateBooking(unit, booking, { status: 'expired', closureNoticeId: closure.noticeId });
    } else {
      await refundForClosure(context, unit, booking, closure.noticeId);
    }
  });
}

export const processClosureTask: TaskHandler<ClosureScope> = {
  kind: 'processClosure',
  queue: 'urgentTasks',
  maxFailureCount: Infinity,
  async run(context, scope) {
    const { date, slotId } = scope;
    const { database } = context;
    const closure = await findUnprocessedClosure(database, scope);
    if (!closure) return;
    await settleDate(database, date);

    for (const status of AFFECTED_STATUSES) {
      const spec = selectBookingsStarting(status, toStartRange(date, date));
      await processEach(database, spec, (booking) => closeBooking(context, booking.id, scope));
    }
    await database.runAtomic(async (unit) => {
      const schedule = await readSchedule(unit);
      if ((await findUnprocessedClosure(unit, scope))?.noticeId !== closure.noticeId) return;
      const processed = { ...closure, isProcessed: true };
      if (slotId) unit.merge('slots', slotId, { closure: processed });
      else
        updateSchedule(unit, schedule, { closuresByDate: { ...schedule.closuresByDate, [date]: processed } });
    });
  },
};
