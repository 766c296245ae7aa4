import { useProfileStore } from '@/core/account';
import { scheduleNotifications, useNotificationPermission } from '@/core/alert';
import { fetchDocuments, subscribeToQuery } from '@/core/server';
import { useTrailStore } from '@/core/trail';
import { listReminders, selectBookingsFrom, selectCompanionTrips } from '@/domain/booking';
import { DAY_MS, toEpochMs, toTrailDate } from '@/domain/common/time';
import { getNow, useClockStore } from '@/lib/device/clockStore';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import { applyServerBookings, listBookings, storeBooking, useBookingStore } from './bookingStore';

const RECENT_PERIOD_MS = 3 * DAY_MS;
/** Bookings that start before this time are history: they are paged on demand, not listened to. */
export function getHistoryCutoff(today: string): number {
  return toEpochMs(today) - RECENT_PERIOD_MS;
}

function createCurrentBookingsQuery(userId: string, today: string) {
  // A booking that is stored as entered stays in the query until its exit arrives, however old it is.
  const enteredStartTimes = listBookings()
    .filter(({ status }) => status === 'entered')
    .map(({ startsAt }) => startsAt);
  return selectBookingsFrom(userId, Math.min(getHistoryCutoff(today), ...enteredStartTimes));
}

/** Stores the user's current bookings without a listener. */
export async function refreshBookings(userId: string): Promise<void> {
  applyServerBookings(await fetchDocuments(createCurrentBookingsQuery(userId, toTrailDate(getNow()))));
  await Promise.all((await fetchDocuments(selectCompanionTrips(userId))).map(storeBooking));
}

export function startBookingSync(userId: string, today: string): Disposer {
  return combineDisposers([
    subscribeToQuery(createCurrentBookingsQuery(userId, today), applyServerBookings),
    subscribeToQuery(selectCompanionTrips(userId), (trips) => trips.forEach(storeBooking)),
  ]);
}

export function scheduleReminders(): Promise<void> {
  return scheduleNotifications(
    listBookings().flatMap((booking) => listReminders(booking, useTrailStore.getState().trek)),
  );
}

export function startReminderSync(): Disposer {
  const trekChanges = {
    subscribe: (listener: () => void) =>
      useTrailStore.subscribe((state, previous) => state.trek !== previous.trek && listener()),
  };
  return startWorker(scheduleReminders, [
    trekChanges,
    useBookingStore,
    useProfileStore,
    useNotificationPermission,
    useClockStore,
  ]);
}
