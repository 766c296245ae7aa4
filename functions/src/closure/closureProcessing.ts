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

async function findUnprocessedClosure(reader: Reader, date: string): Promise<Closure | null> {
  const closure = (await readSchedule(reader)).closuresByDate[date];
  return closure && !closure.isProcessed ? closure : null;
}

function closeBooking(context: ServerContext, bookingId: string, date: string): Promise<void> {
  return context.database.runAtomic(async (unit) => {
    // The closure is read again, because a slow duplicate of this task can outlast a reopening.
    const [booking, closure] = await Promise.all([
      unit.get('bookings', bookingId),
      findUnprocessedClosure(unit, date),
    ]);
    if (!closure || booking.closureNoticeId !== null || !AFFECTED_STATUSES.includes(booking.status)) return;
    if (booking.status === 'exited' && (booking.exitedAt ?? 0) < closure.closedAt) return;

    unit.guard('schedules', TREK_ID);
    if (booking.status === 'pending_payment') {
      updateBooking(unit, booking, { status: 'expired', closureNoticeId: closure.noticeId });
    } else {
      await refundForClosure(context, unit, booking, closure.noticeId);
    }
  });
}

export const processClosureTask: TaskHandler<{ date: string }> = {
  kind: 'processClosure',
  queue: 'urgentTasks',
  maxFailureCount: Infinity,
  async run(context, { date }) {
    const { database } = context;
    const closure = await findUnprocessedClosure(database, date);
    if (!closure) return;
    await settleDate(database, date);

    for (const status of AFFECTED_STATUSES) {
      const spec = selectBookingsStarting(status, toStartRange(date, date));
      await processEach(database, spec, (booking) => closeBooking(context, booking.id, date));
    }
    await database.runAtomic(async (unit) => {
      const schedule = await readSchedule(unit);
      if (schedule.closuresByDate[date]?.noticeId !== closure.noticeId) return;
      const closuresByDate = { ...schedule.closuresByDate, [date]: { ...closure, isProcessed: true } };
      updateSchedule(unit, schedule, { closuresByDate });
    });
  },
};
