import { presentNotification } from '@/core/alert/notificationStore';
import { callOperation } from '@/core/server/operations';
import { useControlRoomStore } from '@/core/sos/controlRoomStore';
import { createStaffNotification } from '@/domain/alert/notification';
import { addDays, MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import {
  selectOverdueRoster,
  selectRosterForDates,
  selectRosterOnTrail,
  selectUnresolvedSosEvents,
} from '@/domain/contract/queries';
import { countPassengersOnTrail, type RosterEntry } from '@/domain/gate/roster';
import { assertOnline, useConnectivityStore } from '@/lib/device/connectivityStore';
import { subscribeToQuery } from '@/lib/firebase/documents';
import { combineDisposers, type Disposer, startWorker } from '@/lib/worker';
import { sendQueuedMarks, useMarkQueue } from './gateStore';
import { recordRosterSync, replaceRoster } from './rosterStore';

const MARK_RETRY_INTERVAL_MS = 5 * SECOND_MS;

function announceOverdueGroups(entries: readonly RosterEntry[]): void {
  const notifications = entries.flatMap((entry) => {
    const { id, overdueAt } = entry;
    const group = { bookingId: id, count: countPassengersOnTrail(entry) };
    return overdueAt === null ? [] : createStaffNotification({ kind: 'overdue', id }, group, overdueAt);
  });
  void Promise.allSettled(notifications.map(presentNotification));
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

  // An idle listener is indistinguishable from a hanging one, so the roster's age needs a round trip.
  async function confirmConnection(): Promise<void> {
    await callOperation('getServerTime', {});
    assertOnline();
    if (datedEntries && onTrailEntries) recordRosterSync();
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
    startWorker(confirmConnection, [], MINUTE_MS),
    startWorker(sendQueuedMarks, [useMarkQueue, useConnectivityStore], MARK_RETRY_INTERVAL_MS),
  ]);
}

export function startControlRoomSync(): Disposer {
  return combineDisposers([
    subscribeToQuery(selectUnresolvedSosEvents(), (unresolvedEvents) => {
      useControlRoomStore.setState({ unresolvedEvents });
      const notifications = unresolvedEvents.map((event) =>
        createStaffNotification({ kind: 'sos', id: event.id }, event, event.createdAt),
      );
      void Promise.allSettled(notifications.map(presentNotification));
    }),
    subscribeToQuery(selectOverdueRoster(), (overdueEntries) => {
      useControlRoomStore.setState({ overdueEntries });
      announceOverdueGroups(overdueEntries);
    }),
    () => useControlRoomStore.setState(useControlRoomStore.getInitialState()),
  ]);
}
