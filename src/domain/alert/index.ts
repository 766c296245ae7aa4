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
export type { PushChannel } from './PushChannel';
export { selectLatestAlerts } from './queries';
export { SEVERITIES, type Severity, SEVERITY_LABELS } from './severity';
