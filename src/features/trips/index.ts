export { TicketPass } from './components/TicketPass';
export { TicketScreen } from './screens/TicketScreen';
export { TripsScreen } from './screens/TripsScreen';
export { TRIP_STATUS_STYLES } from './tripStatus';
