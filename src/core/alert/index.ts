export { addReadMarks, READ_MARKS_OUTBOX, useAlertStore } from './alertStore';
export { refreshAlerts, startAlertSync, startPushSync } from './alertSync';
export { deviceNotifications } from './deviceNotifications';
export {
  presentNotifications,
  scheduleNotifications,
  startNotificationBaseline,
  useNotificationPermission,
} from './notificationStore';
