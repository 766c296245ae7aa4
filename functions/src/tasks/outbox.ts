import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';

/** Each queue has its own workers, so a backlog or a hanging service in one delays no other. */
export const TASK_QUEUES = ['urgentTasks', 'tasks'] as const;
export type TaskQueue = (typeof TASK_QUEUES)[number];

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
  /** Converts the payload of a task that an earlier release stored. */
  upgradePayload?(stored: unknown): Payload;
}

export interface TaskHandler<Payload> extends TaskType<Payload> {
  /** Must be idempotent. Returning `repeatAfterMs` reschedules the task without counting a failure. */
  run(context: ServerContext, payload: Payload): Promise<{ repeatAfterMs: number } | void>;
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
