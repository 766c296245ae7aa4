import { loadDeclarationRecord, removeExpiredRecords } from '@/core/declaration/declarationRecordStore';
import { checkPendingPayment } from '@/core/payment/paymentStore';
import { isPaid, isUpcoming } from '@/domain/booking/booking';
import { DAY_MS, SECOND_MS, toEpochMs } from '@/domain/common/time';
import { selectBookingsFrom } from '@/domain/contract/queries';
import { getNow } from '@/lib/device/clockStore';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { subscribeToQuery } from '@/lib/firebase/documents';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import { applyServerBookings, listBookings, useBookingStore } from './bookingStore';

const RECENT_PERIOD_MS = 3 * DAY_MS;
const PAYMENT_POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Bookings that start before this time are history: they are paged on demand, not listened to. */
export function getHistoryCutoff(today: string): number {
  return toEpochMs(today) - RECENT_PERIOD_MS;
}

async function storeUpcomingDeclarations(): Promise<void> {
  const tickets = listBookings().filter((booking) => isPaid(booking) && isUpcoming(booking, getNow()));
  await Promise.allSettled(tickets.map(loadDeclarationRecord));
}

export function startBookingSync(userId: string, today: string): Disposer {
  // A booking that is stored as entered stays in the query until its exit arrives, however old it is.
  const enteredStartTimes = listBookings()
    .filter(({ status }) => status === 'entered')
    .map(({ startsAt }) => startsAt);
  const minStartsAt = Math.min(getHistoryCutoff(today), ...enteredStartTimes);
  return combineDisposers([
    subscribeToQuery(selectBookingsFrom(userId, minStartsAt), applyServerBookings),
    startWorker(checkPendingPayment, [], PAYMENT_POLL_INTERVAL_MS),
    startWorker(storeUpcomingDeclarations, [useBookingStore, useConnectivityStore]),
    startWorker(() => removeExpiredRecords(listBookings()), []),
  ]);
}
