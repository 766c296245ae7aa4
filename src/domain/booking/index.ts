export {
  type Booking,
  type BookingPayment,
  type BookingStatus,
  findTrekDayTicket,
  type GateState,
  getTripStatus,
  hasUsableTicket,
  HOLD_DURATION_MS,
  isPaid,
  isSosAvailable,
  isUpcoming,
  SOS_WINDOW_MS,
  STATUS_TRANSITIONS,
  type TripStatus,
} from './booking';
export {
  allocateRefund,
  calculateRefund,
  CHANGE_CUTOFF_MS,
  type ChangeRestriction,
  findCancelRestriction,
  findRescheduleRestriction,
  FULL_REFUND_CUTOFF_MS,
  getRefundableAmount,
  getRefundedAmount,
  getRefundPercent,
  quoteReschedule,
  RESTRICTION_MESSAGES,
} from './bookingChanges';
export { createPendingBooking, parseBooking } from './bookingFormat';
export { applyCapacityChange, type CapacityChange, listCapacityChanges } from './capacity';
export { calculateFare, describeFareLine, type Fare } from './fare';
export { BOOKING_OPERATIONS, type BookingOutputs } from './operations';
export { selectBookingsBefore, selectBookingsFrom } from './queries';
export { getNextReminderTime, listReminders } from './reminders';
export { encodeTicket, type TicketClaims, verifyTicket } from './ticketSignature';
