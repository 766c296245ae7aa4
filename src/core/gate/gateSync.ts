import { presentNotifications } from '@/core/alert';
import { subscribeToQuery } from '@/core/server';
import { useTrailStore } from '@/core/trail';
import { createStaffNotification } from '@/domain/alert';
import { addDays } from '@/domain/common/time';
import {
  countPassengersOnTrail,
  type RosterEntry,
  selectRosterForDates,
  selectRosterOnTrail,
} from '@/domain/gate';
import { combineDisposers, type Disposer } from '@/lib/worker';
import { recordRosterSync, replaceRoster } from './rosterStore';

export function announceOverdueGroups(entries: readonly RosterEntry[]): void {
  const notifications = entries.flatMap((entry) => {
    const { id, overdueAt } = entry;
    const group = { bookingId: id, count: countPassengersOnTrail(entry) };
    return overdueAt === null ? [] : createStaffNotification({ kind: 'overdue', id }, group, overdueAt);
  });
  void presentNotifications(notifications);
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
    useTrailStore.subscribe((state, previous) => {
      if (state.updatedAt !== previous.updatedAt && datedEntries && onTrailEntries) recordRosterSync();
    }),
  ]);
}
