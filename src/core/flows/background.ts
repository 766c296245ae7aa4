import { useSessionStore } from '@/core/account';
import { refreshAlerts } from '@/core/alert';
import { refreshBookings, scheduleReminders } from '@/core/booking';
import { refreshNotices } from '@/core/notice';
import { queuePosition } from '@/core/sos';
import type { DevicePosition } from '@/lib/device/contracts';
import { reconnectFirestore } from '@/lib/firebase/firestore';
import { outboxSender } from './outbox';

/** The periodic background task. It does the work of the listeners and the outbox while the app is closed. */
export async function refreshData(): Promise<void> {
  // Firestore may still be in its offline state from the last run, in which it fails without trying.
  const [, refresh] = await Promise.allSettled([
    outboxSender.sendAllItems(),
    reconnectFirestore().then(() => Promise.all([refreshNotices(), refreshAccountData()])),
  ]);
  if (refresh.status === 'rejected') throw refresh.reason;
}

async function refreshAccountData(): Promise<void> {
  const userId = useSessionStore.getState().session?.userId;
  if (!userId) return;
  await Promise.all([refreshBookings(userId).then(scheduleReminders), refreshAlerts(userId)]);
}

/** The background task for a position update. */
export async function reportPosition(devicePosition: DevicePosition): Promise<void> {
  await queuePosition(devicePosition);
  await outboxSender.sendAllItems();
}
