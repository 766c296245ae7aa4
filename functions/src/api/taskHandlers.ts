import { deliverMessageTask, sendPushTask } from '../alert';
import { processPaymentEventTask } from '../checkout';
import { processClosureTask } from '../closure';
import { FORMAT_1_TASK_HANDLERS } from '../migration';
import { distributeNoticeTask, syncBookingNoticesTask } from '../notice';
import { processRefundTask, reportFailedRefundTask } from '../payment';
import { deleteUserDataTask } from '../retention';
import type { ServerContext } from '../runtime/context';
import { deletePingsAfterExitTask } from '../sos';
import type { TaskHandler } from '../tasks/outbox';
import { TaskRunner } from '../tasks/TaskRunner';
import { syncWaitlistEntryTask } from '../waitlist';

export const TASK_HANDLERS: TaskHandler<unknown>[] = [
  ...FORMAT_1_TASK_HANDLERS,
  deletePingsAfterExitTask,
  deleteUserDataTask,
  distributeNoticeTask,
  processClosureTask,
  processPaymentEventTask,
  processRefundTask,
  deliverMessageTask,
  reportFailedRefundTask,
  sendPushTask,
  syncBookingNoticesTask,
  syncWaitlistEntryTask,
];

export function createTaskRunner(context: ServerContext): TaskRunner {
  return new TaskRunner(context, TASK_HANDLERS);
}
