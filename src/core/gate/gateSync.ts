import { getDeviceId } from '@/core/account';
import { presentNotifications } from '@/core/alert';
import { sendOperation, subscribeToQuery } from '@/core/server';
import { useTrailStore } from '@/core/trail';
import { createStaffNotification } from '@/domain/alert';
import { addDays, MINUTE_MS } from '@/domain/common/time';
import {
  countPassengersOnTrail,
  type RosterEntry,
  selectRosterForDates,
  selectRosterOnTrail,
} from '@/domain/gate';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { foregroundEvents } from '@/lib/device/foregroundEvents';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import { listQueuedMarks } from './gateStore';
import { recordRosterSync, replaceRoster } from './rosterStore';

export function announceOverdueGroups(entries: readonly RosterEntry[]): void {
  const notifications = entries.flatMap((entry) => {
    const { id, overdueAt } = entry;
    const group = { bookingId: id, count: countPassengersOnTrail(entry) };
    return overdueAt === null ? [] : createStaffNotification({ kind: 'overdue', id }, group, overdueAt);
  });
  void presentNotifications(notifications);
}

const SYNC_REPORT_INTERVAL_MS = 2 * MINUTE_MS;

async function reportSync(): Promise<void> {
  if (useConnectivityStore.getState().isServerReachable)
    await sendOperation('reportGateSync', { deviceId: getDeviceId(), unsentCount: listQueuedMarks().length });
}

export function startGateSync(today: string): Disposer {
  let datedEntries: RosterEntry[] | undefined;
  let onTrailEntries: RosterEntry[] | undefined;

  // Waits for both queries, because the result of one alone would drop entries from the stored roster.
  function applyResults(): void {
    if (!datedEntries || !onTrailEntries) return;
    void replaceRoster([...datedEntries, ...onTrailEntries]);
    recordRosterSync();
  }

  return combineDisposers([
    subscribeToQuery(selectRosterForDates([today, addDays(today, 1)]), (entries) => {
      datedEntries = entries;
      applyResults();
    }),
    subscribeToQuery(selectRosterOnTrail(), (entries) => {
      onTrailEntries = entries;
      applyResults();
      announceOverdueGroups(entries);
    }),
    startWorker(reportSync, [useConnectivityStore, foregroundEvents], SYNC_REPORT_INTERVAL_MS),
    useTrailStore.subscribe((state, previous) => {
      if (state.updatedAt !== previous.updatedAt && datedEntries && onTrailEntries) recordRosterSync();
    }),
  ]);
}
