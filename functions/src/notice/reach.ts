import { UNREACHED_STATUSES } from '@/domain/alert';
import { type Booking, getDayContact } from '@/domain/booking';
import type { NoticeRecipient } from '@/domain/notice';
import { selectNoticeMessages } from '../alert';
import { findIntactBooking, getMemberName, listRecipients } from '../booking';
import type { Handler } from '../runtime/handler';
import { listAudience } from './audience';
import { selectAcknowledgements } from './queries';

export const getNoticeReach: Handler<'getNoticeReach'> = async ({ database, clock }, { noticeId }) => {
  const notice = await database.get('notices', noticeId);
  const [bookings, acknowledgements, messages] = await Promise.all([
    listAudience(database, notice, clock.getTime()),
    database.list(selectAcknowledgements(noticeId, notice.notifiedRevision)),
    database.list(selectNoticeMessages(noticeId)),
  ]);
  const failedMessages = messages.filter(({ status }) => UNREACHED_STATUSES.includes(status));
  const failedCount = failedMessages.length;
  const sentCount = messages.filter(({ status }) => status === 'sent' || status === 'delivered').length;
  const pendingCount = messages.length - failedCount - sentCount;

  const acknowledgedUserIds = new Set(acknowledgements.map(({ userId }) => userId));
  const unreachedKeys = new Set(
    failedMessages.map(({ bookingId, recipient }) => `${bookingId}|${recipient}`),
  );
  const audienceIds = new Set(bookings.map(({ id }) => id));
  // A message that lifted the notice goes to a booking that is no longer in its audience.
  const formerIds = new Set(
    failedMessages.flatMap(({ bookingId }) => (bookingId && !audienceIds.has(bookingId) ? bookingId : [])),
  );
  const formerBookings = await Promise.all([...formerIds].map((id) => findIntactBooking(database, id)));

  const listBookingRecipients = async (booking: Booking): Promise<NoticeRecipient[]> =>
    (await listRecipients(database, booking)).map(({ userId, contact }) => ({
      bookingId: booking.id,
      name: getMemberName(booking, userId),
      contact: userId === booking.userId ? getDayContact(booking) : contact,
      startsAt: booking.startsAt,
      isOnTrail: booking.status === 'entered',
      isUnreached: unreachedKeys.has(`${booking.id}|${contact}`),
      hasAcknowledged: acknowledgedUserIds.has(userId) || !audienceIds.has(booking.id),
    }));
  const outstanding = (
    await Promise.all(
      [...bookings, ...formerBookings.filter((booking) => booking !== null)].map(listBookingRecipients),
    )
  )
    .flat()
    .filter(({ isUnreached, hasAcknowledged }) => isUnreached || !hasAcknowledged)
    .sort(
      (first, second) =>
        Number(second.isOnTrail) - Number(first.isOnTrail) ||
        Number(second.isUnreached) - Number(first.isUnreached) ||
        first.startsAt - second.startsAt,
    );
  return {
    bookingCount: bookings.length,
    sentCount,
    failedCount,
    pendingCount,
    outstanding,
  };
};
