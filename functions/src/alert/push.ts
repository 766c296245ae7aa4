import { type AppNotification, getUserTopic } from '@/domain/alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';

export const sendPushTask: TaskHandler<{ topic: string; notification: AppNotification }> = {
  kind: 'sendPush',
  queue: 'tasks',
  maxFailureCount: 6,
  run: async (context, { topic, notification }) => context.push?.send(topic, notification),
};

export function enqueuePush(
  context: ServerContext,
  unit: UnitOfWork,
  topic: string,
  notification: AppNotification,
) {
  const queue = notification.severity === 'critical' ? 'urgentTasks' : 'tasks';
  if (context.push) enqueueTask(unit, { ...sendPushTask, queue }, { topic, notification });
}

/** Adds `notification` to the user's Alerts feed, in place of any with the same `topic`, and pushes it. */
export function notifyUser(
  context: ServerContext,
  unit: UnitOfWork,
  userId: string,
  notification: AppNotification,
  topic = notification.id,
) {
  unit.set('alerts', `${userId}.${topic}`, { ...notification, userId });
  enqueuePush(context, unit, getUserTopic(userId), notification);
}
