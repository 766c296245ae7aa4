export { TicketPass } from './components/TicketPass';
export { TicketScreen } from './screens/TicketScreen';
export { TripsScreen } from './screens/TripsScreen';
