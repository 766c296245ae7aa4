export { getOwnBooking, readBookingForAlarm, updateBooking } from './bookingStore';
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
export { sendDueReminders } from './reminders';
export { issueTicket } from './tickets';
