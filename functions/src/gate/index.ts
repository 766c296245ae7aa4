export { syncGateMarks } from './gateMarks';
export { flagOverdueBookings } from './overdue';
