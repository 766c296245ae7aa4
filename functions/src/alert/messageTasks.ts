import { type AppNotification, getUserTopic } from '@/domain/alert/notification';
import type { ServerContext } from '../runtime/context';
import type { UnitOfWork } from '../database/UnitOfWork';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';
import { type Message, sendMessage } from './sendMessage';

export const sendMessageTask: TaskHandler<'sendMessage'> = {
  maxFailureCount: 10,
  run: (context, { to, message }) => sendMessage(context, to, message),
  recordOutcome(unit, { deliveryId }, isSuccess) {
    if (deliveryId) unit.merge('noticeDeliveries', deliveryId, { status: isSuccess ? 'sent' : 'failed' });
  },
};

export const alertControlRoomTask: TaskHandler<'alertControlRoom'> = {
  maxFailureCount: 10,
  run: (context, { settingName, message }) => sendMessage(context, context.getSetting(settingName), message),
};

export const sendPushTask: TaskHandler<'sendPush'> = {
  maxFailureCount: 6,
  run: async (context, { topic, notification }) => context.push?.send(topic, notification),
};

export function enqueueMessage(unit: UnitOfWork, to: string, message: Message): void {
  enqueueTask(unit, 'sendMessage', { to, message, deliveryId: null });
}

export function enqueuePush(
  context: ServerContext,
  unit: UnitOfWork,
  topic: string,
  notification: AppNotification,
) {
  if (context.push) enqueueTask(unit, 'sendPush', { topic, notification });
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
  enqueueTask(unit, 'alertControlRoom', { settingName: 'CONTROL_ROOM_EMAIL', message });
  if (context.sms) enqueueTask(unit, 'alertControlRoom', { settingName: 'CONTROL_ROOM_PHONE', message });
}
