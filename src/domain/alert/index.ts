export {
  MESSAGE_STATUS_LABELS,
  type MessageChannel,
  type MessageRecord,
  type MessageStatus,
  UNREACHED_STATUSES,
} from './message';
export {
  type AppNotification,
  createBookingNotification,
  createStaffNotification,
  getRoleTopic,
  getUserTopic,
  isMuted,
  isUnread,
  mergeNotifications,
  mergeReadMarks,
  NOTICES_TOPIC,
  type NotificationSubject,
  OPTIONAL_CATEGORIES,
  type OptionalCategory,
  parseNotification,
  parseReadMarks,
  parseSubject,
  type PersonalAlert,
  type ReadMarks,
} from './notification';
export { ALERT_OPERATIONS, type AlertOutputs } from './operations';
export type { PushChannel } from './PushChannel';
export { selectLatestAlerts, selectUnreachedMessages } from './queries';
export { SEVERITIES, type Severity, SEVERITY_LABELS } from './severity';
