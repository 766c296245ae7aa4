import type { NoticeScope } from '@/domain/notice/notice';
import type { AppNotification } from '@/domain/alert/notification';
import type { ServerContext } from '../runtime/context';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Message } from '../alert/sendMessage';
import type { PaymentEvent } from '../adapters/ports';

export interface TaskPayloads {
  sendMessage: { to: string; message: Message; deliveryId: string | null };
  /** The address is read when the task runs, so that a bad setting cannot stop an SOS from being stored. */
  alertControlRoom: { settingName: 'CONTROL_ROOM_EMAIL' | 'CONTROL_ROOM_PHONE'; message: Message };
  deleteUserData: { userId: string };
  sendPush: { topic: string; notification: AppNotification };
  processPaymentEvent: PaymentEvent;
  processRefund: { refundId: string };
  /** The audience is every booking that one of `scopes` affected at the time `audienceAt`. */
  distributeNotice: { revisionId: string; scopes: NoticeScope[]; audienceAt: number };
  processClosure: { date: string };
}
export type TaskKind = keyof TaskPayloads;

/** Control-room alerts have their own queue and workers, so that bulk messages cannot delay them. */
export const TASK_QUEUES = ['urgentTasks', 'tasks'] as const;
export type TaskQueue = (typeof TASK_QUEUES)[number];

export interface Task<Kind extends TaskKind = TaskKind> {
  id: string;
  queue: TaskQueue;
  kind: Kind;
  payload: TaskPayloads[Kind];
  runAt: number;
  failureCount: number;
}

export interface TaskHandler<Kind extends TaskKind> {
  /** Must be idempotent. Returning `repeatAfterMs` reschedules the task without counting a failure. */
  run(context: ServerContext, payload: TaskPayloads[Kind]): Promise<{ repeatAfterMs: number } | void>;
  maxFailureCount: number;
  /** Records the final outcome in the commit that deletes the task. */
  recordOutcome?(unit: UnitOfWork, payload: TaskPayloads[Kind], isSuccess: boolean): Promise<void> | void;
}

/** Stores a side effect in the same commit as its cause. It then runs at least once. */
export function enqueueTask<Kind extends TaskKind>(
  unit: UnitOfWork,
  kind: Kind,
  payload: TaskPayloads[Kind],
): void {
  const id = unit.createId();
  const queue = kind === 'alertControlRoom' ? 'urgentTasks' : 'tasks';
  unit.set(queue, id, { id, queue, kind, payload, runAt: 0, failureCount: 0 });
}
