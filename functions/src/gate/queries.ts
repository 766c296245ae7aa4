import type { ServerQuery } from '../database/collections';
import { BATCH_SIZE, selectDue } from '../database/dueQuery';

export function selectNewlyOverdueBookings(enteredBefore: number): ServerQuery<'bookings'> {
  return {
    collection: 'bookings',
    filters: [
      ['status', '==', 'entered'],
      ['overdueAt', '==', null],
      ['enteredAt', '<=', enteredBefore],
    ],
    orderBy: ['enteredAt', 'asc'],
    limit: BATCH_SIZE,
  };
}

export function selectOverdueAlertsToRepeat(now: number): ServerQuery<'bookings'> {
  return selectDue('bookings', 'nextOverdueAlertAt', now);
}
