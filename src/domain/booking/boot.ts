// The part of this domain that start-up uses to draw a stored ticket.
export { findTrekDayTicket, hasUsableTicket, isPaid } from './booking';
export { parseBooking } from './bookingFormat';
export { isOrganiser } from './companions';
