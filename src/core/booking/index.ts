export { listBookings, storeBooking, useBookingStore } from './bookingStore';
export {
  getHistoryCutoff,
  refreshBookings,
  scheduleReminders,
  startBookingSync,
  startReminderSync,
} from './bookingSync';
export {
  clearDraft,
  type Draft,
  type DraftHold,
  updateDeclarations,
  updateStatement,
  useDraftStore,
} from './draftStore';
export {
  expireDraftHold,
  holdSlot,
  putDraftPassenger,
  recoverHold,
  releaseHold,
  removeDraftPassenger,
  resizeHold,
  setDraftIdDocument,
  voidDraftOrder,
} from './holdActions';
export { pushDraftDetails, queueTripDetails, TRIP_DETAILS_OUTBOX } from './tripDetails';
export { useBooking, useBookings, useIsDraftHeld } from './useBookings';
