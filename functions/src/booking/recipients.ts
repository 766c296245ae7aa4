import type { Booking } from '@/domain/booking';
import type { Reader } from '../database/Reader';
import type { TaskType } from '../tasks/outbox';

/** An account that has the booking in its Trips. */
export interface Recipient {
  userId: string;
  contact: string;
}

export async function listRecipients(_reader: Reader, booking: Booking): Promise<Recipient[]> {
  return [{ userId: booking.userId, contact: booking.leadContact }];
}

/** Brings what a booking's recipients were told in line with the current notices. The notice domain runs it. */
export const SYNC_BOOKING_NOTICES: TaskType<{ bookingId: string }> = {
  kind: 'syncBookingNotices',
  queue: 'urgentTasks',
};
