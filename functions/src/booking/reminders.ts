import { getNextReminderTime, listReminders } from '@/domain/booking';
import { TREK_ID } from '@/domain/trail';
import { processEach } from '../database/batchProcessing';
import type { ServerContext } from '../runtime/context';
import { updateBooking } from './bookingStore';
import { selectDueReminders } from './queries';
import { notifyRecipients } from './recipients';

export function sendDueReminders(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  return processEach(database, selectDueReminders(clock.getTime()), ({ id }) =>
    database.runAtomic(async (unit) => {
      const booking = await unit.get('bookings', id);
      if (booking.nextReminderAt === null || booking.nextReminderAt > unit.now) return;
      // After an outage only the latest due reminder is sent, and none once the slot has started.
      const reminder = listReminders(booking, await unit.find('treks', TREK_ID)).findLast(
        ({ createdAt }) => createdAt <= unit.now,
      );
      if (reminder && unit.now < booking.startsAt) await notifyRecipients(context, unit, booking, reminder);
      updateBooking(unit, booking, { nextReminderAt: getNextReminderTime(booking, unit.now) });
    }),
  );
}
