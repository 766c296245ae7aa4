export { NotificationPrompt } from './components/NotificationPrompt';
export { createSubjectAction } from './createSubjectAction';
export { useUnreadCount } from './hooks/useAlertFeed';
export { AlertsScreen } from './screens/AlertsScreen';
