import { alertControlRoomTask, sendMessageTask, sendPushTask } from '../alert';
import { processPaymentEventTask } from '../checkout';
import { processClosureTask } from '../closure';
import { distributeNoticeTask } from '../notice';
import { processRefundTask } from '../payment';
import { deleteUserDataTask } from '../retention';
import type { ServerContext } from '../runtime/context';
import type { TaskHandler } from '../tasks/outbox';
import { TaskRunner } from '../tasks/TaskRunner';

const TASK_HANDLERS: TaskHandler<unknown>[] = [
  alertControlRoomTask,
  deleteUserDataTask,
  distributeNoticeTask,
  processClosureTask,
  processPaymentEventTask,
  processRefundTask,
  sendMessageTask,
  sendPushTask,
];

export function createTaskRunner(context: ServerContext): TaskRunner {
  return new TaskRunner(context, TASK_HANDLERS);
}
