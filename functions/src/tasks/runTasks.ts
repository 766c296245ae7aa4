import createLimiter from 'p-limit';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { deleteUserDataTask } from '../retention/deleteAccount';
import type { ServerContext } from '../runtime/context';
import { awaitAll, processEach } from '../database/batchProcessing';
import { selectDueTasks } from '../database/queries';
import { alertControlRoomTask, sendMessageTask, sendPushTask } from '../alert/messageTasks';
import { distributeNoticeTask } from '../notice/distribution';
import { processRefundTask } from '../payment/refundProcessing';
import { processPaymentEventTask } from '../checkout/webhook';
import { ServiceError } from '../adapters/ports';
import { logFailure } from '../runtime/logging';
import { processClosureTask } from '../closure/closureProcessing';
import { type Task, TASK_QUEUES, type TaskHandler, type TaskKind, type TaskQueue } from './outbox';

const LEASE_MS = 2 * MINUTE_MS;
const MAX_CONCURRENT_TASKS = 10;

const TASK_HANDLERS: { [Kind in TaskKind]: TaskHandler<Kind> } = {
  sendMessage: sendMessageTask,
  alertControlRoom: alertControlRoomTask,
  deleteUserData: deleteUserDataTask,
  sendPush: sendPushTask,
  processPaymentEvent: processPaymentEventTask,
  processRefund: processRefundTask,
  distributeNotice: distributeNoticeTask,
  processClosure: processClosureTask,
};

function getBackoffMs(failureCount: number): number {
  const jitterFactor = 0.75 + Math.random() / 4;
  return Math.round(Math.min(15 * SECOND_MS * 2 ** failureCount, HOUR_MS) * jitterFactor);
}

/** Postpones a due task by LEASE_MS. If the worker crashes, the task becomes due again. */
function acquireLease({ database }: ServerContext, queue: TaskQueue, taskId: string): Promise<Task | null> {
  return database.runAtomic(async (unit) => {
    const task = await unit.find(queue, taskId);
    if (!task || task.runAt > unit.now) return null;
    unit.merge(queue, taskId, { runAt: unit.now + LEASE_MS });
    return task;
  });
}

function rescheduleTask(
  { database }: ServerContext,
  { queue, id }: Task,
  delayMs: number,
  failureCount: number,
) {
  return database.runAtomic(async (unit) => {
    if (await unit.find(queue, id)) unit.merge(queue, id, { runAt: unit.now + delayMs, failureCount });
  });
}

function finishTask<Kind extends TaskKind>(
  { database }: ServerContext,
  task: Task<Kind>,
  isSuccess: boolean,
) {
  return database.runAtomic(async (unit) => {
    await TASK_HANDLERS[task.kind].recordOutcome?.(unit, task.payload, isSuccess);
    unit.delete(task.queue, task.id);
  });
}

async function executeTask<Kind extends TaskKind>(context: ServerContext, task: Task<Kind>): Promise<void> {
  const handler = TASK_HANDLERS[task.kind];
  try {
    const result = await handler.run(context, task.payload);
    await (result ? rescheduleTask(context, task, result.repeatAfterMs, 0) : finishTask(context, task, true));
  } catch (error) {
    const failureCount = task.failureCount + 1;
    logFailure('task_failed', error, { taskId: task.id, kind: task.kind, failureCount });
    const isPermanent = error instanceof ServiceError && error.isPermanent;
    if (isPermanent || failureCount >= handler.maxFailureCount) await finishTask(context, task, false);
    else await rescheduleTask(context, task, getBackoffMs(failureCount), failureCount);
  }
}

export async function runTask(context: ServerContext, queue: TaskQueue, taskId: string): Promise<void> {
  const task = await acquireLease(context, queue, taskId);
  if (task) await executeTask(context, task);
}

function runQueue(context: ServerContext, queue: TaskQueue): Promise<void> {
  const limitConcurrency = createLimiter(MAX_CONCURRENT_TASKS);
  return processEach(context.database, selectDueTasks(queue, context.clock.getTime()), (task) =>
    limitConcurrency(() => runTask(context, queue, task.id)),
  );
}

export function runDueTasks(context: ServerContext): Promise<void> {
  return awaitAll(TASK_QUEUES.map((queue) => runQueue(context, queue)));
}
