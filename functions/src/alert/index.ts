export { deliverMessageTask } from './messageDelivery';
export {
  enqueueMessage,
  notifyControlRoom,
  retryMessages,
  sendTestAlert,
  withdrawMessages,
} from './messageStore';
export { enqueuePush, notifyUser, sendPushTask } from './push';
export { selectNoticeMessages } from './queries';
export { type Message, sendMessage } from './sendMessage';
export { flagUnconfirmedMessages, handleSmsReport } from './smsReports';
export { renderSms, SMS_TEXTS, type SmsContent } from './smsTemplates';
export { toSmsAmount, toSmsDate, toSmsPhone, toSmsPosition, toSmsTime } from './smsValues';
