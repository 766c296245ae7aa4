export { AuditLogScreen } from './screens/AuditLogScreen';
export { StaffMenuScreen } from './screens/StaffMenuScreen';
export { StaffScreen } from './screens/StaffScreen';
