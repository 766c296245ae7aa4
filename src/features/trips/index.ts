export { TicketPass } from './components/TicketPass';
export { RescheduleScreen } from './screens/RescheduleScreen';
export { TicketScreen } from './screens/TicketScreen';
export { TripsScreen } from './screens/TripsScreen';
