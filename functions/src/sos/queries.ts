import type { ServerQuery } from '../database/collections';
import { BATCH_SIZE, selectDue } from '../database/dueQuery';

export function selectSosEventsToRepeat(now: number): ServerQuery<'sosEvents'> {
  return selectDue('sosEvents', 'nextAlertAt', now);
}

export function selectBookingPings(bookingId: string): ServerQuery<'pings'> {
  return { collection: 'pings', filters: [['bookingId', '==', bookingId]], limit: BATCH_SIZE };
}
