import {
  applyMarks,
  type Booking,
  type BookingMark,
  isPaid,
  listMarkedIds,
  listPartyMembers,
} from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { DAY_MS, formatDateTime, toTrailDate } from '@/domain/common/time';
import { type GateMark, toBookingMark, toRosterEntry } from '@/domain/gate';
import { recordAudit } from '../account';
import { updateBooking } from '../booking';
import { computeSha256 } from '../common/hashing';
import { awaitAll } from '../database/batchProcessing';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { deletePingsAfterExitTask } from '../sos';
import { enqueueTask } from '../tasks/outbox';
import { endOverdueAlarm } from './overdue';

const LATE_MARK_PERIOD_MS = 7 * DAY_MS;
const DEVICE_RETENTION_MS = 14 * DAY_MS;

function saveMarks(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  marks: BookingMark[],
): Booking {
  const party = listPartyMembers(booking);
  // Naming the passengers now keeps the mark's meaning if the party or its clearance changes later.
  const namedMarks = marks.map((mark) =>
    mark.kind === 'undo' ? mark : { ...mark, passengerIds: listMarkedIds(mark, party) },
  );
  const marked = applyMarks(booking, party, namedMarks);
  if (marked.status === 'exited') enqueueTask(unit, deletePingsAfterExitTask, { bookingId: booking.id });
  return updateBooking(unit, booking, { ...marked, ...endOverdueAlarm(context, unit, marked) });
}

/** Stores the marks that are new, even for an unknown booking, so that no report is dropped. Returns them. */
async function storeNewMarks(
  unit: UnitOfWork,
  marks: readonly GateMark[],
  checkerId: string,
): Promise<GateMark[]> {
  const storedMarks = await Promise.all(marks.map((mark) => unit.find('gateMarks', mark.id)));
  const newMarks = marks
    .filter((_, index) => !storedMarks[index])
    .map((mark) => ({ ...mark, markedAt: Math.min(mark.markedAt, unit.now) }));
  for (const mark of newMarks) unit.set('gateMarks', mark.id, { ...mark, checkerId, receivedAt: unit.now });
  return newMarks;
}

function describeMark(bookingId: string, { kind, markedAt }: Pick<BookingMark, 'kind' | 'markedAt'>): string {
  return `${formatBookingId(bookingId)}: ${kind} of ${formatDateTime(markedAt)}`;
}

/** Each booking has its own commit, so that a damaged one cannot block the marks of the others. */
function processByBooking<Result>(
  database: Database,
  marks: readonly GateMark[],
  checkerId: string,
  apply: (unit: UnitOfWork, booking: Booking, newMarks: BookingMark[]) => Result,
) {
  return awaitAll(
    [...new Set(marks.map((mark) => mark.ticket.bookingId))].map((bookingId) =>
      database.runAtomic(async (unit) => {
        const [booking, newMarks] = await Promise.all([
          unit.find('bookings', bookingId),
          storeNewMarks(
            unit,
            marks.filter((mark) => mark.ticket.bookingId === bookingId),
            checkerId,
          ),
        ]);
        return booking && isPaid(booking) ? apply(unit, booking, newMarks.map(toBookingMark)) : null;
      }),
    ),
  );
}

export const syncGateMarks: Handler<'syncGateMarks'> = async (context, { marks }, caller) => {
  const entries = await processByBooking(
    context.database,
    marks,
    caller.userId,
    (unit, booking, newMarks) => {
      const marked = newMarks.length > 0 ? saveMarks(context, unit, booking, newMarks) : booking;
      for (const mark of marked.gateMarks.filter(({ id }) =>
        newMarks.some(({ undoneMarkId }) => undoneMarkId === id),
      )) {
        recordAudit(unit, caller, 'mark_reversed', describeMark(booking.id, mark));
      }
      return toRosterEntry(marked);
    },
  );
  return { rosterEntries: entries.filter((entry) => entry !== null) };
};

/** Applies only marks that were made before the caller's role was removed, on a day when the ticket could be at the gate. */
export const submitLateMarks: Handler<'submitLateMarks'> = async (context, { marks }, caller) => {
  const { database, clock } = context;
  const { roleRemovedAt = 0 } = await database.get('users', caller.userId);
  if (clock.getTime() > roleRemovedAt + LATE_MARK_PERIOD_MS) throw new AppError('forbidden');
  await database.runAtomic((unit) =>
    consumeRateLimit(database, unit, RATE_LIMITS.lateMarks, caller.userId, marks.length),
  );

  await processByBooking(database, marks, caller.userId, (unit, booking, newMarks) => {
    const acceptedMarks = newMarks.filter(
      ({ markedAt }) => markedAt <= roleRemovedAt && booking.ticketDates.includes(toTrailDate(markedAt)),
    );
    for (const mark of newMarks)
      recordAudit(
        unit,
        caller,
        acceptedMarks.includes(mark) ? 'late_mark_applied' : 'late_mark_ignored',
        describeMark(booking.id, mark),
      );
    // An undo may reverse only what was marked before it, so a former checker cannot erase a later entry.
    const isUndoOfLaterMark = ({ undoneMarkId, markedAt }: BookingMark) =>
      booking.gateMarks.some((mark) => mark.id === undoneMarkId && mark.markedAt > markedAt);
    const appliedMarks = acceptedMarks
      .filter((mark) => !isUndoOfLaterMark(mark))
      .map((mark) => ({ ...mark, origin: 'former_checker' as const }));
    if (appliedMarks.length > 0) saveMarks(context, unit, booking, appliedMarks);
  });
};

export const confirmSafe: Handler<'confirmSafe'> = (context, { bookingId, note }, caller) =>
  context.database.runAtomic(async (unit) => {
    const booking = await unit.get('bookings', bookingId);
    if (booking.status !== 'entered') return;
    saveMarks(context, unit, booking, [
      {
        id: unit.createId(),
        kind: 'exit',
        markedAt: unit.now,
        slotId: booking.slotId,
        passengerIds: booking.onTrailIds,
        origin: 'administrator',
      },
    ]);
    recordAudit(unit, caller, 'confirmed_safe', `${formatBookingId(bookingId)}: ${note}`);
  });

export const reportGateSync: Handler<'reportGateSync'> = (
  { database },
  { deviceId, unsentCount },
  { contact },
) =>
  database.runAtomic((unit) => {
    const id = computeSha256(deviceId);
    unit.set('gateDevices', id, {
      id,
      contact,
      unsentCount,
      syncedAt: unit.now,
      expiresAt: unit.now + DEVICE_RETENTION_MS,
    });
  });
