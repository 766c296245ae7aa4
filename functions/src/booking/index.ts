export {
  findIntactBooking,
  getFirstPurgeTime,
  getMemberName,
  getOwnBooking,
  readBookingForAlarm,
  toMemberView,
  updateBooking,
} from './bookingStore';
export { getHoldAllowance } from './holdAllowance';
export { expireHolds, reclaimCapacity } from './holdExpiry';
export { assertHoldActive, createHold, releaseHold, renewHold, updateHold } from './holds';
export {
  selectBookingsClosedBy,
  selectBookingsStarting,
  selectBookingsWithIdDocument,
  selectEnteredBookings,
  selectNewerBooking,
  selectUserBookings,
} from './queries';
export { getTicketTopic, listRecipients, notifyRecipients, SYNC_BOOKING_NOTICES } from './recipients';
export { sendDueReminders } from './reminders';
export { createTicketMessage, issueTicket, parseSigningKey, sendTicket } from './tickets';
