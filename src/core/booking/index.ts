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
  releaseHold,
  removeDraftPassenger,
  resizeHold,
  setDraftIdDocument,
  voidDraftOrder,
} from './holdActions';
export { useBooking, useBookings } from './useBookings';
