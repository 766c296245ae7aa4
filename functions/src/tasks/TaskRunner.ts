import createLimiter from 'p-limit';
import { SECOND_MS } from '@/domain/common/time';
import { logFailure } from '../common/logging';
import { ServiceError } from '../common/ServiceError';
import { awaitAll, processEach } from '../database/batchProcessing';
import { isDataFault } from '../database/faults';
import type { ServerContext } from '../runtime/context';
import { acquireLease, postponeTask, runUnderLease } from './lease';
import {
  QUEUE_OPTIONS,
  type Task,
  TASK_QUEUES,
  type TaskDeferral,
  type TaskHandler,
  type TaskQueue,
} from './outbox';
import { selectDueTasks } from './queries';

function getBackoffMs(queue: TaskQueue, failureCount: number): number {
  const jitterFactor = 0.75 + Math.random() / 4;
  return Math.round(
    Math.min(15 * SECOND_MS * 2 ** failureCount, QUEUE_OPTIONS[queue].maxBackoffMs) * jitterFactor,
  );
}

export class TaskRunner {
  constructor(
    private readonly context: ServerContext,
    private readonly handlers: readonly TaskHandler<unknown>[],
  ) {}

  async runTask(queue: TaskQueue, taskId: string): Promise<TaskDeferral | void> {
    const { database } = this.context;
    const task = await acquireLease(database, queue, taskId);
    if (!task) return;
    const handler = this.handlers.find(({ kind }) => kind === task.kind);
    if (handler) return this.executeTask(task, handler);

    // The task is kept: during a deployment, or after a rollback, a newer release can still run it.
    await database.reportFault(`${queue}/${taskId}`, new RangeError(`Unknown task kind ${task.kind}`));
    await this.rescheduleTask(task, getBackoffMs(queue, task.failureCount), task.failureCount + 1);
  }

  /** Runs the due tasks of every queue side by side. No task starts once `signal` aborts. */
  async runDueTasks(signal?: AbortSignal): Promise<void> {
    await awaitAll(TASK_QUEUES.map((queue) => this.runQueue(queue, signal)));
  }

  private runQueue(queue: TaskQueue, callerSignal?: AbortSignal): Promise<void> {
    const { database, clock } = this.context;
    const limitConcurrency = createLimiter(QUEUE_OPTIONS[queue].concurrency);
    const blockage = new AbortController();
    const signal = AbortSignal.any(callerSignal ? [callerSignal, blockage.signal] : [blockage.signal]);
    const runUnlessAborted = async (task: Task) => {
      if (!signal.aborted && (await this.runTask(queue, task.id))?.isQueueBlocked) blockage.abort();
    };
    return processEach(
      database,
      selectDueTasks(queue, clock.getTime()),
      (task) => limitConcurrency(runUnlessAborted, task),
      signal,
    );
  }

  private async executeTask(task: Task, handler: TaskHandler<unknown>): Promise<TaskDeferral | void> {
    const { database } = this.context;
    try {
      const deferral = await runUnderLease(database, task, () => handler.run(this.context, task.payload));
      await (deferral
        ? this.rescheduleTask(task, deferral.repeatAfterMs, task.failureCount)
        : this.finishTask(task, handler, null));
      return deferral;
    } catch (error) {
      const failureCount = task.failureCount + 1;
      if (isDataFault(error)) await database.reportFault(`${task.queue}/${task.id}`, error);
      else logFailure('task_failed', error, { taskId: task.id, kind: task.kind, failureCount });
      const isPermanent = error instanceof ServiceError && error.isPermanent;
      if (isPermanent || failureCount >= handler.maxFailureCount) await this.finishTask(task, handler, error);
      else await this.rescheduleTask(task, getBackoffMs(task.queue, failureCount), failureCount);
    }
  }

  private rescheduleTask(task: Task, delayMs: number, failureCount: number): Promise<void> {
    return postponeTask(this.context.database, task, delayMs, { failureCount, leaseId: '' });
  }

  private finishTask(
    task: Task,
    handler: TaskHandler<unknown>,

    error: unknown,
  ): Promise<void> {
    return this.context.database.runAtomic(async (unit) => {
      await handler.recordOutcome?.(this.context, unit, task.payload, error);
      unit.delete(task.queue, task.id);
    });
  }
}
