import createLimiter from 'p-limit';
import { HOUR_MS, SECOND_MS } from '@/domain/common/time';
import { logFailure } from '../common/logging';
import { ServiceError } from '../common/ServiceError';
import { awaitAll, processEach } from '../database/batchProcessing';
import { isDataFault } from '../database/faults';
import type { ServerContext } from '../runtime/context';
import { acquireLease, postponeTask, runUnderLease } from './lease';
import { type Task, TASK_QUEUES, type TaskHandler, type TaskQueue } from './outbox';
import { selectDueTasks } from './queries';

const MAX_CONCURRENT_TASKS = 10;

function getBackoffMs(failureCount: number): number {
  const jitterFactor = 0.75 + Math.random() / 4;
  return Math.round(Math.min(15 * SECOND_MS * 2 ** failureCount, HOUR_MS) * jitterFactor);
}

export class TaskRunner {
  constructor(
    private readonly context: ServerContext,
    private readonly handlers: readonly TaskHandler<unknown>[],
  ) {}

  async runTask(queue: TaskQueue, taskId: string): Promise<void> {
    const { database } = this.context;
    const task = await acquireLease(database, queue, taskId);
    if (!task) return;
    const handler = this.handlers.find(({ kind }) => kind === task.kind);
    if (handler) return this.executeTask(task, handler);

    // The task is kept: during a deployment, or after a rollback, a newer release can still run it.
    await database.reportFault(`${queue}/${taskId}`, new RangeError(`Unknown task kind ${task.kind}`));
    await this.rescheduleTask(task, getBackoffMs(task.failureCount), task.failureCount + 1);
  }

  async runDueTasks(): Promise<void> {
    await awaitAll(TASK_QUEUES.map((queue) => this.runQueue(queue)));
  }

  private runQueue(queue: TaskQueue): Promise<void> {
    const { database, clock } = this.context;
    const limitConcurrency = createLimiter(MAX_CONCURRENT_TASKS);
    return processEach(database, selectDueTasks(queue, clock.getTime()), (task) =>
      limitConcurrency(() => this.runTask(queue, task.id)),
    );
  }

  private async executeTask(task: Task, handler: TaskHandler<unknown>): Promise<void> {
    const { database } = this.context;
    const payload = handler.upgradePayload?.(task.payload) ?? task.payload;
    try {
      const result = await runUnderLease(database, task, () => handler.run(this.context, payload));
      await (result
        ? this.rescheduleTask(task, result.repeatAfterMs, task.failureCount)
        : this.finishTask(task, handler, payload, null));
    } catch (error) {
      const failureCount = task.failureCount + 1;
      if (isDataFault(error)) await database.reportFault(`${task.queue}/${task.id}`, error);
      else logFailure('task_failed', error, { taskId: task.id, kind: task.kind, failureCount });
      const isPermanent = error instanceof ServiceError && error.isPermanent;
      if (isPermanent || failureCount >= handler.maxFailureCount)
        await this.finishTask(task, handler, payload, error);
      else await this.rescheduleTask(task, getBackoffMs(failureCount), failureCount);
    }
  }

  private rescheduleTask(task: Task, delayMs: number, failureCount: number): Promise<void> {
    return postponeTask(this.context.database, task, delayMs, { failureCount, leaseId: '' });
  }

  private finishTask(
    task: Task,
    handler: TaskHandler<unknown>,
    payload: unknown,
    error: unknown,
  ): Promise<void> {
    return this.context.database.runAtomic(async (unit) => {
      await handler.recordOutcome?.(this.context, unit, payload, error);
      unit.delete(task.queue, task.id);
    });
  }
}
