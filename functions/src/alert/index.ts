export {
  alertControlRoomTask,
  enqueueMessage,
  enqueuePush,
  notifyControlRoom,
  notifyUser,
  sendMessageTask,
  sendPushTask,
} from './messageTasks';
export { type Message, sendMessage } from './sendMessage';
export type { SmsContent } from './smsTemplates';
