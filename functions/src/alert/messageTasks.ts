import { type AppNotification, getUserTopic } from '@/domain/alert';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';
import { type Message, sendMessage } from './sendMessage';

export const sendMessageTask: TaskHandler<{ to: string; message: Message; deliveryId: string | null }> = {
  kind: 'sendMessage',
  queue: 'tasks',
  maxFailureCount: 10,
  run: (context, { to, message }) => sendMessage(context, to, message),
  recordOutcome(_context, unit, { deliveryId }, error) {
    if (deliveryId) unit.merge('noticeDeliveries', deliveryId, { status: error ? 'failed' : 'sent' });
  },
};

export const alertControlRoomTask: TaskHandler<{
  settingName: 'CONTROL_ROOM_EMAIL' | 'CONTROL_ROOM_PHONE';
  message: Message;
}> = {
  kind: 'alertControlRoom',
  queue: 'urgentTasks',
  maxFailureCount: 10,
  run: (context, { settingName, message }) => sendMessage(context, context.getSetting(settingName), message),
};

export const sendPushTask: TaskHandler<{ topic: string; notification: AppNotification }> = {
  kind: 'sendPush',
  queue: 'tasks',
  maxFailureCount: 6,
  run: async (context, { topic, notification }) => context.push?.send(topic, notification),
};

export function enqueueMessage(unit: UnitOfWork, to: string, message: Message): void {
  enqueueTask(unit, sendMessageTask, { to, message, deliveryId: null });
}

export function enqueuePush(
  context: ServerContext,
  unit: UnitOfWork,
  topic: string,
  notification: AppNotification,
) {
  if (context.push) enqueueTask(unit, sendPushTask, { topic, notification });
}

/** Adds `notification` to the user's Alerts feed and pushes it. */
export function notifyUser(
  context: ServerContext,
  unit: UnitOfWork,
  userId: string,
  notification: AppNotification,
) {
  unit.set('alerts', notification.id, { ...notification, userId });
  enqueuePush(context, unit, getUserTopic(userId), notification);
}

export function notifyControlRoom(context: ServerContext, unit: UnitOfWork, message: Message): void {
  enqueueTask(unit, alertControlRoomTask, { settingName: 'CONTROL_ROOM_EMAIL', message });
  if (context.sms) enqueueTask(unit, alertControlRoomTask, { settingName: 'CONTROL_ROOM_PHONE', message });
}
