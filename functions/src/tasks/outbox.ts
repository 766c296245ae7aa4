import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';

/**
 * Each queue has its own workers, so a backlog or a hanging service in one delays no other.
 * `concurrency` and `maxInstances` limit a queue's trigger. The retry job runs as one more instance.
 */
export const QUEUE_OPTIONS = {
  /** Safety SMS, and database work that people are waiting for. */
  urgentTasks: { concurrency: 20, maxInstances: 10, maxBackoffMs: MINUTE_MS },
  urgentMailTasks: { concurrency: 2, maxInstances: 1, maxBackoffMs: MINUTE_MS },
  paymentTasks: { concurrency: 10, maxInstances: 1, maxBackoffMs: HOUR_MS },
  /** One connection, because mail servers allow few and sign-in codes need one too. */
  mailTasks: { concurrency: 1, maxInstances: 1, maxBackoffMs: HOUR_MS },
  tasks: { concurrency: 10, maxInstances: 3, maxBackoffMs: HOUR_MS },
};

export type TaskQueue = keyof typeof QUEUE_OPTIONS;
export const TASK_QUEUES = Object.keys(QUEUE_OPTIONS) as TaskQueue[];

export interface TaskDeferral {
  repeatAfterMs: number;
  /** Set if the other tasks of the queue would be deferred too. The current run then leaves them. */
  isQueueBlocked?: boolean;
}

export interface Task {
  id: string;
  queue: TaskQueue;
  kind: string;
  payload: unknown;
  runAt: number;
  failureCount: number;
  /** Identifies the run that postponed `runAt`. Absent before the first run. */
  leaseId?: string;
}

declare module '../database/collections' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
  interface ServerCollections extends Record<TaskQueue, Task> {}
}

/** Names a task. A domain can enqueue it without importing the higher domain that handles it. */
export interface TaskType<Payload> {
  kind: string;
  queue: TaskQueue;
  /** Never set. It carries the payload's type. */
  payload?: Payload;
}

export interface TaskHandler<Payload> extends TaskType<Payload> {
  /** Must be idempotent. Returning a deferral reschedules the task without counting a failure. */
  run(context: ServerContext, payload: Payload): Promise<TaskDeferral | void>;
  maxFailureCount: number;
  /** Records the final outcome in the commit that deletes the task. `error` is null on success. */
  recordOutcome?(
    context: ServerContext,
    unit: UnitOfWork,
    payload: Payload,
    error: unknown,
  ): Promise<void> | void;
}

/** Stores a side effect in the same commit as its cause. It then runs at least once. */
export function enqueueTask<Payload>(
  unit: UnitOfWork,
  { kind, queue }: TaskType<Payload>,
  payload: NoInfer<Payload>,
): void {
  const id = unit.createId();
  unit.set(queue, id, { id, queue, kind, payload, runAt: 0, failureCount: 0 });
}
