export { findIntactBooking, getOwnBooking, readBookingForAlarm, updateBooking } from './bookingStore';
export { expireHolds, reclaimCapacity } from './holdExpiry';
export { assertHoldActive, createHold, releaseHold, updateHold } from './holds';
export {
  selectBookingsClosedBy,
  selectBookingsStarting,
  selectBookingsWithIdDocument,
  selectEnteredBookings,
  selectNewerBooking,
  selectUserBookings,
} from './queries';
export { listRecipients, SYNC_BOOKING_NOTICES } from './recipients';
export { sendDueReminders } from './reminders';
export { createTicketMessage, issueTicket } from './tickets';
