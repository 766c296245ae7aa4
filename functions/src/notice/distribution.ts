import type { Booking } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatDateRange, formatDateTime, formatShortDate, toTrailDate } from '@/domain/common/time';
import {
  appliesToday,
  formatNoticePeriod,
  formatSighting,
  NO_END,
  type Notice,
  type NoticeScope,
} from '@/domain/notice';
import { FIELD_GUIDE } from '@/domain/trail';
import { type Message, sendMessageTask, type SmsContent } from '../alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';
import { listAudiencePages } from './audience';

function createNoticeSms(notice: Notice, mustTurnBack: boolean): SmsContent {
  const { title, sighting } = notice;
  if (sighting) {
    const species = FIELD_GUIDE[sighting.species].name;
    const seenAt = formatDateTime(sighting.seenAt);
    return { template: 'sighting', values: { title, species, location: sighting.locationName, seenAt } };
  }
  const firstDate = toTrailDate(notice.startsAt);
  const period =
    notice.endsAt === NO_END
      ? `From ${formatShortDate(firstDate)}`
      : formatDateRange(firstDate, toTrailDate(notice.endsAt - 1));
  return { template: mustTurnBack ? 'turnBack' : 'notice', values: { title, period } };
}

function createNoticeMessage(notice: Notice, booking: Booking, now: number): Message {
  const { title } = notice;
  const reference = `This concerns your booking ${formatBookingId(booking.id)}.`;
  if (notice.isAllClear) {
    return {
      subject: `All clear: ${title}`,
      paragraphs: ['This notice no longer applies.', reference],
      sms: { template: 'allClear', values: { title } },
    };
  }
  // An offline gate may not have reported an entry, so every booking for today is told to turn back.
  const mayBeOnTrail = booking.status === 'entered' || booking.date === toTrailDate(now);
  const mustTurnBack = notice.type === 'closure' && appliesToday(notice, now) && mayBeOnTrail;
  return {
    subject: title,
    paragraphs: [
      mustTurnBack ? 'If you are already on the trail, turn back now.' : '',
      notice.sighting ? formatSighting(notice.sighting) : '',
      formatNoticePeriod(notice),
      notice.body,
      notice.advice && `What to do:\n${notice.advice}`,
      reference,
    ],
    sms: createNoticeSms(notice, mustTurnBack),
  };
}

/** The delivery document commits with its message, so a resumed distribution skips this booking. */
async function enqueueDelivery(unit: UnitOfWork, notice: Notice, booking: Booking): Promise<void> {
  const revision = notice.notifiedRevision;
  const id = `${booking.id}.${notice.id}.${revision}`;
  if (await unit.find('noticeDeliveries', id)) return;
  unit.set('noticeDeliveries', id, { id, noticeId: notice.id, revision, status: 'pending' });
  const message = createNoticeMessage(notice, booking, unit.now);
  enqueueTask(unit, sendMessageTask, { to: booking.leadContact, message, deliveryId: id });
}

export const distributeNoticeTask: TaskHandler<{
  revisionId: string;
  scopes: NoticeScope[];
  audienceAt: number;
}> = {
  kind: 'distributeNotice',
  queue: 'tasks',
  maxFailureCount: Infinity,
  async run({ database }, { revisionId, scopes, audienceAt }) {
    const notice = await database.get('noticeRevisions', revisionId);
    for (const scope of scopes) {
      for await (const bookings of listAudiencePages(database, scope, audienceAt)) {
        await database.runAtomic((unit) =>
          Promise.all(bookings.map((booking) => enqueueDelivery(unit, notice, booking))),
        );
      }
    }
  },
};
