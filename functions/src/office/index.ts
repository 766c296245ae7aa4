export { cancelForOffice, readBooking, resendTicket } from './bookingFile';
export { getTakings, listLedger } from './takings';
