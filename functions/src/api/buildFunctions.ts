import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION, type OperationName } from '@/domain/contract';
import { handleSmsReport } from '../alert';
import { handleWebhookRequest } from '../checkout';
import { handleIdFileRequest } from '../party';
import type { ServerContext } from '../runtime/context';
import { QUEUE_OPTIONS, type TaskQueue } from '../tasks/outbox';
import { handleCallable } from './callables';
import { runDailyJobs, runMinuteJobs, runRetryJobs } from './jobs';
import { createTaskRunner } from './taskHandlers';

/** Defines the deployed functions. `secrets` names the settings that Secret Manager supplies. */
export function buildFunctions(context: ServerContext, secrets: string[]) {
  const options = { region: FUNCTIONS_REGION, memory: '512MiB' as const, maxInstances: 10, secrets };
  const backgroundOptions = { ...options, timeoutSeconds: 540 };
  const jobOptions = { ...backgroundOptions, timeZone: 'Asia/Kolkata' };

  const createDedicatedCallable = (operation: OperationName) =>
    onCall(options, (request) => handleCallable(context, request, { operation, input: request.data }));

  const createQueueTrigger = (queue: TaskQueue) => {
    const { concurrency, maxInstances } = QUEUE_OPTIONS[queue];
    return onDocumentCreated(
      { ...backgroundOptions, document: `${queue}/{taskId}` as const, concurrency, maxInstances },
      (event) => createTaskRunner(context).runTask(queue, event.params.taskId),
    );
  };

  return {
    api: onCall(options, (request) => handleCallable(context, request, request.data)),
    requestCode: createDedicatedCallable('requestCode'),
    verifyCode: createDedicatedCallable('verifyCode'),
    raiseSos: createDedicatedCallable('raiseSos'),
    // A request decodes an image in memory, hence the low concurrency.
    idFiles: onRequest({ ...options, cors: true, memory: '1GiB', concurrency: 5 }, (request, response) =>
      handleIdFileRequest(context, request, response),
    ),
    paymentWebhook: onRequest(options, (request, response) =>
      handleWebhookRequest(context, request, response),
    ),
    smsReports: onRequest(options, (request, response) => handleSmsReport(context, request, response)),
    onUrgentTaskCreated: createQueueTrigger('urgentTasks'),
    onUrgentMailTaskCreated: createQueueTrigger('urgentMailTasks'),
    onPaymentTaskCreated: createQueueTrigger('paymentTasks'),
    onMailTaskCreated: createQueueTrigger('mailTasks'),
    onTaskCreated: createQueueTrigger('tasks'),
    retryJobs: onSchedule({ ...jobOptions, schedule: '* * * * *' }, () => runRetryJobs(context)),
    minuteJobs: onSchedule({ ...jobOptions, schedule: '* * * * *' }, () => runMinuteJobs(context)),
    dailyJobs: onSchedule({ ...jobOptions, schedule: '0 0 * * *', retryCount: 3 }, () =>
      runDailyJobs(context),
    ),
  };
}
