export {
  type Booking,
  type BookingPayment,
  type BookingStatus,
  findTrekDayTicket,
  type GateState,
  getDayContact,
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
  calculateFullRefund,
  calculateRefund,
  CHANGE_CUTOFF_MS,
  type ChangeRestriction,
  findCancelRestriction,
  findRescheduleRestriction,
  FULL_REFUND_CUTOFF_MS,
  getRefundableAmount,
  getRefundPercent,
  quoteReschedule,
  RESTRICTION_MESSAGES,
  toPaidAmount,
} from './bookingChanges';
export { createPendingBooking, parseBooking } from './bookingFormat';
export { applyCapacityChange, listCapacityChanges } from './capacity';
export { extendChangeLog } from './changeLog';
export { COMPANION_OPERATIONS, type CompanionOutputs, type InvitationSummary } from './companionOperations';
export {
  areInvitationsOpen,
  findCompanion,
  formatInvitationCode,
  INVITATION_CODE_LENGTH,
  INVITATION_REFUSALS,
  type InvitationRefusal,
  isInvitable,
  isOrganiser,
  toCompanionTrip,
} from './companions';
export { calculateFare, describeFareLine, type Fare } from './fare';
export {
  applyMarks,
  type BookingMark,
  deriveHeadcount,
  describeHeadcount,
  listEffectiveMarks,
  listMarkedIds,
  listPartyMembers,
  type PartyMember,
  toIndexId,
} from './headcount';
export { BOOKING_OPERATIONS, type BookingOutputs } from './operations';
export {
  canEditDetails,
  countReplacementsLeft,
  findCorrectionRestriction,
  findPartyRestriction,
  findReplacementRestriction,
  getOriginalIdentity,
  getPartyFields,
  listMinorsLosingAdult,
  quoteRemoval,
  quoteReplacement,
  truncateIdNumbers,
  withoutPassengers,
  withPassenger,
} from './partyChanges';
export { selectBookingsBefore, selectBookingsFrom, selectCompanionTrips } from './queries';
export { listReceiptRows } from './receipt';
export { getNextReminderTime, listReminders } from './reminders';
export { encodeTicket, type TicketClaims, verifyTicket } from './ticketSignature';
