import { createStaffNotification, getRoleTopic } from '@/domain/alert';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime } from '@/domain/common/time';
import {
  countPassengersOnTrail,
  describePassengersOnTrail,
  isOverdue,
  OVERDUE_AFTER_MS,
  toRosterEntry,
} from '@/domain/gate';
import { enqueuePush, notifyControlRoom } from '../alert';
import { updateBooking } from '../booking';
import { processEach } from '../database/batchProcessing';
import type { ServerContext } from '../runtime/context';
import { selectNewlyOverdueBookings } from './queries';

export function flagOverdueBookings(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  return processEach(database, selectNewlyOverdueBookings(clock.getTime() - OVERDUE_AFTER_MS), ({ id }) =>
    database.runAtomic(async (unit) => {
      const booking = await unit.get('bookings', id);
      if (booking.overdueAt !== null || booking.enteredAt === null || !isOverdue(booking, unit.now)) return;
      updateBooking(unit, booking, { overdueAt: unit.now });

      const entry = toRosterEntry(booking);
      const count = countPassengersOnTrail(entry);
      const notification = createStaffNotification(
        { kind: 'overdue', id },
        { bookingId: id, count },
        unit.now,
      );
      for (const role of ['gate', 'admin']) enqueuePush(context, unit, getRoleTopic(role), notification);

      const values = {
        bookingId: formatBookingId(id),
        people: formatPeople(count),
        enteredAt: formatDateTime(booking.enteredAt),
        contact: booking.leadContact,
      };
      notifyControlRoom(context, unit, {
        subject: `Overdue group: booking ${values.bookingId}`,
        paragraphs: [
          `${values.people} entered on ${values.enteredAt} IST, and no exit has been recorded.`,
          `Group: ${describePassengersOnTrail(entry)}`,
          `Lead: ${booking.leadName}, ${values.contact}`,
        ],
        sms: { template: 'overdue', values },
      });
    }),
  );
}
