import type { ServerQuery } from '../database/collections';
import { selectDue } from '../database/dueQuery';
import type { TaskQueue } from './outbox';

export function selectDueTasks(queue: TaskQueue, now: number): ServerQuery<TaskQueue> {
  return selectDue(queue, 'runAt', now);
}
