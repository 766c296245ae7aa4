import { type Booking, isUpcoming } from '@/domain/booking';
import { getFileExpiry } from '@/domain/common/retention';
import { DAY_MS, toTrailDate } from '@/domain/common/time';
import { affectsBooking, isUrgent, type Notice, selectCurrentNotices } from '@/domain/notice';
import { enqueueMessage } from '../alert';
import { findIntactBooking, listRecipients, SYNC_BOOKING_NOTICES } from '../booking';
import { awaitAll } from '../database/batchProcessing';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { TaskHandler } from '../tasks/outbox';
import { listAudiencePages } from './audience';
import type { NoticeDelivery } from './documents';
import { createInstructionMessage, createLiftedMessage } from './noticeMessages';
import { selectDeliveries } from './queries';

// One rule: whoever is affected has been told the current instruction, and whoever was told and is no
// longer affected has been told that. It is applied again after every change of a notice or of a booking.

/** A booking that moves within the notice's period is told again, because its message names the date. */
export function getInstructionKey(revision: number, booking: Booking): string {
  return `${revision}|${booking.date}`;
}

export function saveDelivery(
  unit: UnitOfWork,
  noticeId: string,
  booking: Booking,
  fields: Pick<NoticeDelivery, 'instructionKey' | 'toldUserIds'>,
): void {
  const id = `${booking.id}.${noticeId}`;
  unit.set('noticeDeliveries', id, {
    ...fields,
    id,
    noticeId,
    bookingId: booking.id,
    expiresAt: getFileExpiry(booking.startsAt),
  });
}

/** False once the trip is over, or its owner has cancelled it. Nobody then needs to hear of a change. */
function isTripRelevant(booking: Booking, now: number): boolean {
  return (
    isUpcoming(booking, now) ||
    (booking.status === 'cancelled' && booking.closureNoticeId !== null && booking.date >= toTrailDate(now))
  );
}

async function syncDelivery(unit: UnitOfWork, notice: Notice, bookingId: string): Promise<void> {
  const [booking, delivery] = await Promise.all([
    findIntactBooking(unit, bookingId),
    unit.find('noticeDeliveries', `${bookingId}.${notice.id}`),
  ]);
  if (!booking) return;
  const wasTold = Boolean(delivery?.instructionKey);
  const isAffected = affectsBooking(notice, booking, unit.now);
  const needsMessage = isAffected
    ? isUrgent(notice) || wasTold
    : wasTold && isTripRelevant(booking, unit.now);
  if (!needsMessage) return;

  const instructionKey = isAffected ? getInstructionKey(notice.notifiedRevision, booking) : null;
  const toldUserIds = delivery?.instructionKey === instructionKey ? delivery.toldUserIds : [];
  const recipients = (await listRecipients(unit, booking)).filter(
    ({ userId }) => !toldUserIds.includes(userId),
  );
  if (recipients.length === 0) return;

  const message = isAffected
    ? createInstructionMessage(notice, booking, unit.now)
    : createLiftedMessage(notice, booking);
  const isTripNear = booking.startsAt < unit.now + DAY_MS;
  for (const { userId, contact } of recipients) {
    enqueueMessage(unit, contact, message, {
      topic: `${bookingId}.${notice.id}.${userId}`,
      isUrgent: isTripNear,
      bookingId,
      noticeId: notice.id,
    });
  }
  saveDelivery(unit, notice.id, booking, {
    instructionKey,
    toldUserIds: [...toldUserIds, ...recipients.map(({ userId }) => userId)],
  });
  // A later change of either one has its own task, which may already have found nothing to correct.
  unit.guard('notices', notice.id);
  unit.guard('bookings', bookingId);
}

function syncDeliveries(database: Database, noticeId: string, bookingIds: readonly string[]) {
  return database.runAtomic(async (unit) => {
    const notice = await unit.get('notices', noticeId);
    await Promise.all(bookingIds.map((bookingId) => syncDelivery(unit, notice, bookingId)));
  });
}

export const distributeNoticeTask: TaskHandler<{ revisionId: string }> = {
  kind: 'distributeNotice',
  queue: 'urgentTasks',
  maxFailureCount: Infinity,
  async run({ database, clock }, { revisionId }) {
    const notice = await database.get('noticeRevisions', revisionId);
    const syncedIds = new Set<string>();
    async function syncOnce(bookingIds: string[]): Promise<void> {
      const newIds = bookingIds.filter((id) => id && !syncedIds.has(id));
      for (const id of newIds) syncedIds.add(id);
      if (newIds.length > 0) await syncDeliveries(database, notice.id, newIds);
    }

    if (isUrgent(notice)) {
      for await (const bookings of listAudiencePages(database, notice, clock.getTime()))
        await syncOnce(bookings.map(({ id }) => id));
    }
    for await (const deliveries of database.listPages(selectDeliveries(notice.id)))
      await syncOnce(deliveries.map(({ bookingId }) => bookingId));
  },
};

export const syncBookingNoticesTask: TaskHandler<{ bookingId: string }> = {
  ...SYNC_BOOKING_NOTICES,
  maxFailureCount: Infinity,
  async run({ database, clock }, { bookingId }) {
    const notices = await database.list(selectCurrentNotices(clock.getTime()));
    await awaitAll(notices.map(({ id }) => syncDeliveries(database, id, [bookingId])));
  },
};
