import addTimeout from 'p-timeout';
import { SECOND_MS } from '@/domain/common/time';
import type { JobName } from '@/domain/system';
import { flagUnconfirmedMessages } from '../alert';
import { expireHolds, sendDueReminders } from '../booking';
import { reconcileOrders } from '../checkout';
import { logFailure } from '../common/logging';
import { alertOverdueGroups } from '../gate';
import { migrateDocuments } from '../migration';
import { purgeExpiredData } from '../retention';
import type { ServerContext } from '../runtime/context';
import { repeatSosAlerts } from '../sos';
import { extendBookingWindow } from '../trail';
import { expireOffers } from '../waitlist';
import { createTaskRunner } from './taskHandlers';

// The scheduler starts no run until the last has ended, so a run must end within its minute.
const MINUTE_JOB_TIMEOUT_MS = 50 * SECOND_MS;
const DAILY_JOB_TIMEOUT_MS = 500 * SECOND_MS;

/** A step starts no new work once `signal` aborts. What it leaves is still due at the next run. */
type JobStep = (context: ServerContext, signal: AbortSignal) => Promise<void>;

/** Runs `steps` side by side, and stops waiting for any that outlasts `timeoutMs`. */
async function runJob(
  context: ServerContext,
  name: JobName,
  timeoutMs: number,
  steps: Record<string, JobStep>,
): Promise<void> {
  // Earlier than the timeout, so that work in flight can finish.
  const signal = AbortSignal.timeout(Math.round(0.8 * timeoutMs));
  const failedSteps: string[] = [];
  await Promise.all(
    Object.entries(steps).map(([step, runStep]) =>
      addTimeout(runStep(context, signal), { milliseconds: timeoutMs }).catch((error: unknown) => {
        logFailure('job_failed', error, { job: name, step });
        failedSteps.push(step);
      }),
    ),
  );
  await context.database.runAtomic((unit) =>
    unit.set('jobRuns', name, { id: name, finishedAt: unit.now, failedSteps }),
  );
  if (failedSteps.length > 0)
    throw new Error(`Steps ${failedSteps.join(', ')} of ${name} failed; see the job_failed log entries`);
}

/** These steps use only the database, so no external service can delay them. */
export function runMinuteJobs(context: ServerContext): Promise<void> {
  return runJob(context, 'minuteJobs', MINUTE_JOB_TIMEOUT_MS, {
    repeatSosAlerts,
    alertOverdueGroups,
    expireHolds,
    expireOffers,
    sendDueReminders,
    flagUnconfirmedMessages,
    migrateDocuments,
  });
}

export function runRetryJobs(context: ServerContext, timeoutMs = MINUTE_JOB_TIMEOUT_MS): Promise<void> {
  return runJob(context, 'retryJobs', timeoutMs, {
    reconcileOrders,
    runDueTasks: (_context, signal) => createTaskRunner(context).runDueTasks(signal),
  });
}

export function runDailyJobs(context: ServerContext): Promise<void> {
  return runJob(context, 'dailyJobs', DAILY_JOB_TIMEOUT_MS, { extendBookingWindow, purgeExpiredData });
}
