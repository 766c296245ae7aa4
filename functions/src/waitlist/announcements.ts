import { createBookingNotification } from '@/domain/alert';
import { formatCount } from '@/domain/common/text';
import { formatDateTime, formatFullDateTime } from '@/domain/common/time';
import { getSlotDate, type WaitlistEntry } from '@/domain/trail';
import { enqueueMessage, notifyUser, type SmsContent, toSmsDate, toSmsTime } from '../alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { TaskHandler } from '../tasks/outbox';
import { listDateSlots, SYNC_WAITLIST_ENTRY } from '../trail';

interface Announcement {
  title: string;
  body: string;
  sms: SmsContent;
}

function toSmsValues({ count, startsAt }: WaitlistEntry) {
  return { count: String(count), date: toSmsDate(startsAt), time: toSmsTime(startsAt) };
}

function describeOffer(entry: WaitlistEntry, expiresAt: number): Announcement {
  return {
    title: `${formatCount(entry.count, 'place')} kept for you`,
    body: `There is room on ${formatFullDateTime(entry.startsAt)}. Book from Trips by ${formatDateTime(expiresAt)}, or the offer moves on.`,
    sms: {
      template: 'waitlistOffer',
      values: { ...toSmsValues(entry), untilDate: toSmsDate(expiresAt), untilTime: toSmsTime(expiresAt) },
    },
  };
}

function describeEnd(entry: WaitlistEntry, isClosed: boolean): Announcement {
  const otherCause = entry.offerExpiresAt ? 'Your offer was not taken in time' : 'No places could be offered';
  return {
    title: 'You are no longer on the waiting list',
    body: `${isClosed ? 'The trail is closed' : otherCause} for ${formatFullDateTime(entry.startsAt)}. Nothing was charged.`,
    sms: { template: isClosed ? 'waitlistClosed' : 'waitlistEnded', values: toSmsValues(entry) },
  };
}

function sendAnnouncement(
  context: ServerContext,
  unit: UnitOfWork,
  entry: WaitlistEntry,
  { title, body, sms }: Announcement,
): void {
  const topic = `waitlist-${entry.id}`;
  const notification = createBookingNotification('', {
    id: `${topic}-${sms.template}`,
    title,
    body,
    createdAt: unit.now,
  });
  notifyUser(
    context,
    unit,
    entry.userId,
    { ...notification, canBeMuted: false, subject: { kind: 'trips', id: entry.id } },
    topic,
  );
  enqueueMessage(
    unit,
    entry.contact,
    { subject: title, paragraphs: [body], sms },
    { topic, isUrgent: sms.template === 'waitlistOffer' },
  );
}

export const syncWaitlistEntryTask: TaskHandler<{ entryId: string }> = {
  ...SYNC_WAITLIST_ENTRY,
  maxFailureCount: Infinity,
  run: (context, { entryId }) =>
    context.database.runAtomic(async (unit) => {
      const entry = await unit.find('waitlistEntries', entryId);
      if (!entry) return;
      const slots = await listDateSlots(unit, getSlotDate(entry.slotId));
      const slot = slots.find(({ waitlist }) => waitlist.some(({ id }) => id === entryId));
      if (!slot) {
        unit.delete('waitlistEntries', entryId);
        return sendAnnouncement(
          context,
          unit,
          entry,
          describeEnd(
            entry,
            slots.some(({ id, status }) => id === entry.slotId && status === 'closed'),
          ),
        );
      }
      const updated = {
        ...entry,
        ...slot.waitlist.find(({ id }) => id === entryId),
        slotId: slot.id,
        startsAt: slot.startsAt,
      };
      unit.set('waitlistEntries', entryId, updated);
      if (updated.offerExpiresAt && !entry.offerExpiresAt)
        sendAnnouncement(context, unit, updated, describeOffer(updated, updated.offerExpiresAt));
    }),
};
