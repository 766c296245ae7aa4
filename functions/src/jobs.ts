import { expireHolds } from './booking/holdExpiry';
import { sendDueReminders } from './booking/reminders';
import type { ServerContext } from './runtime/context';
import { awaitAll } from './database/batchProcessing';
import { reconcileOrders } from './checkout/reconciliation';
import { purgeExpiredData } from './retention/purge';
import { logFailure } from './runtime/logging';
import { extendBookingWindow } from './trail/slots';
import { runDueTasks } from './tasks/runTasks';
import { flagOverdueBookings } from './gate/overdue';
import { repeatSosAlerts } from './sos/sos';

type Job = (context: ServerContext) => Promise<void>;

/** Runs `jobs` concurrently, so that a slow external service cannot delay an SOS alert. */
function runJobs(context: ServerContext, jobs: Record<string, Job>): Promise<void> {
  return awaitAll(
    Object.entries(jobs).map(([name, runJob]) =>
      runJob(context).catch((error: unknown) => {
        logFailure('job_failed', error, { job: name });
        throw new Error(`Job ${name} failed; see the job_failed log entry`);
      }),
    ),
  );
}

export function runMinuteJobs(context: ServerContext): Promise<void> {
  return runJobs(context, {
    expireHolds,
    reconcileOrders,
    sendDueReminders,
    flagOverdueBookings,
    repeatSosAlerts,
    runDueTasks,
  });
}

export function runDailyJobs(context: ServerContext): Promise<void> {
  return runJobs(context, { extendBookingWindow, purgeExpiredData });
}
