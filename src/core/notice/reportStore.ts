import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { presentNotifications } from '@/core/alert';
import { sendOperation, subscribeToQuery } from '@/core/server';
import { SECOND_MS } from '@/domain/common/time';
import type { ParsedInput } from '@/domain/contract';
import {
  createReportNotification,
  createSightingTitle,
  selectPendingReports,
  type Sighting,
  type SightingReport,
} from '@/domain/notice';
import { enqueueItem, type OutboxKind } from '@/lib/outbox/outboxStore';
import { combineDisposers, type Disposer } from '@/lib/worker';

export const REPORT_OUTBOX: OutboxKind<ParsedInput<'reportSighting'>> = {
  name: 'sightingReport',
  owner: 'account',
  maxBackoffMs: 30 * SECOND_MS,
  send: ([report]) => sendOperation('reportSighting', report),
  describe: ({ sighting }) => `Your report “${createSightingTitle(sighting)}”`,
};

export async function queueReport(sighting: Sighting): Promise<void> {
  const reportId = randomUUID();
  await enqueueItem(REPORT_OUTBOX, reportId, { reportId, sighting });
}

/** The reports that await an administrator, latest sighting first. */
export const usePendingReportStore = create<{ reports: SightingReport[] }>(() => ({ reports: [] }));

export function startPendingReportSync(): Disposer {
  return combineDisposers([
    subscribeToQuery(selectPendingReports(), (reports) => {
      usePendingReportStore.setState({
        reports: reports.sort((first, second) => second.sighting.seenAt - first.sighting.seenAt),
      });
      void presentNotifications(reports.map(createReportNotification));
    }),
    () => usePendingReportStore.setState({ reports: [] }),
  ]);
}
