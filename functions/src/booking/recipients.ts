import { getUserContact } from '@/domain/account';
import type { AppNotification } from '@/domain/alert';
import type { Booking } from '@/domain/booking';
import { enqueueMessage, type Message, notifyUser } from '../alert';
import type { Reader } from '../database/Reader';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { TaskType } from '../tasks/outbox';

/** An account that has the booking in its Trips. */
export interface Recipient {
  userId: string;
  contact: string;
}

/** Returns the organiser and then each companion. */
export async function listRecipients(reader: Reader, booking: Booking): Promise<Recipient[]> {
  const companions = await Promise.all(
    Object.values(booking.companionUserIds).map((userId) => reader.find('users', userId)),
  );
  return [
    { userId: booking.userId, contact: booking.leadContact },
    ...companions.flatMap((user) => (user ? { userId: user.id, contact: getUserContact(user) } : [])),
  ];
}

/** Brings what a booking's recipients were told in line with the current notices. The notice domain runs it. */
export const SYNC_BOOKING_NOTICES: TaskType<{ bookingId: string }> = {
  kind: 'syncBookingNotices',
  queue: 'urgentTasks',
};

export function getTicketTopic(bookingId: string, userId: string): string {
  return `ticket-${bookingId}-${userId}`;
}

/** Tells everyone who has the booking. A message replaces any earlier one about its ticket that is unsent. */
export async function notifyRecipients(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  notification: AppNotification,
  createMessage?: (isPayer: boolean) => Message,
): Promise<void> {
  for (const { userId, contact } of await listRecipients(unit, booking)) {
    notifyUser(context, unit, userId, notification);
    const message = createMessage?.(userId === booking.userId);
    if (message)
      enqueueMessage(unit, contact, message, {
        topic: getTicketTopic(booking.id, userId),
        bookingId: booking.id,
      });
  }
}
