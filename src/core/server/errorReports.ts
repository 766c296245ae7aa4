import { HOUR_MS } from '@/domain/common/time';
import { type ErrorReport, setReportSink } from '@/lib/logger';
import { enqueueItem, type OutboxKind } from '@/lib/outbox/outboxStore';
import { sendOperation } from './operations';

export const ERROR_REPORT_OUTBOX: OutboxKind<ErrorReport> = {
  name: 'errorReport',
  owner: 'device',
  maxBackoffMs: HOUR_MS,
  send: ([report]) => sendOperation('reportError', report),
};

/** Sends the logger's reports to the server's log. A repeat replaces the queued report of its kind. */
export function startErrorReporting(): void {
  // Deferred, because an error can be logged during a render or while a store loads.
  setReportSink((key, report) => setTimeout(() => enqueueItem(ERROR_REPORT_OUTBOX, key, report), 0));
}
