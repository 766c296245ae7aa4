export { ChangeBooking } from './components/ChangeBooking';
export { PassengerActionsSheet } from './components/PassengerActionsSheet';
export { CorrectPassengerScreen } from './screens/CorrectPassengerScreen';
export { RemovePassengersScreen } from './screens/RemovePassengersScreen';
export { ReplacePassengerScreen } from './screens/ReplacePassengerScreen';
export { RescheduleScreen } from './screens/RescheduleScreen';
export { TripDetailsScreen } from './screens/TripDetailsScreen';
