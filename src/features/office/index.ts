export { AuditLogScreen } from './screens/AuditLogScreen';
export { BookingFileScreen } from './screens/BookingFileScreen';
export { BookingsScreen } from './screens/BookingsScreen';
export { SlotsScreen } from './screens/SlotsScreen';
export { StaffMenuScreen } from './screens/StaffMenuScreen';
export { StaffScreen } from './screens/StaffScreen';
export { TakingsScreen } from './screens/TakingsScreen';
