import { expireHolds, sendDueReminders } from '../booking';
import { reconcileOrders } from '../checkout';
import { logFailure } from '../common/logging';
import { awaitAll } from '../database/batchProcessing';
import { flagOverdueBookings } from '../gate';
import { purgeExpiredData } from '../retention';
import type { ServerContext } from '../runtime/context';
import { repeatSosAlerts } from '../sos';
import { extendBookingWindow } from '../trail';
import { createTaskRunner } from './taskHandlers';

type Job = (context: ServerContext) => Promise<void>;

/** Runs `jobs` concurrently, so that a slow external service cannot delay an SOS alert. */
async function runJobs(context: ServerContext, jobs: Record<string, Job>): Promise<void> {
  await awaitAll(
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
    runDueTasks: () => createTaskRunner(context).runDueTasks(),
  });
}

export function runDailyJobs(context: ServerContext): Promise<void> {
  return runJobs(context, { extendBookingWindow, purgeExpiredData });
}
