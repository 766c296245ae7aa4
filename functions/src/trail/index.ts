export {
  changeDateSlots,
  changeSlot,
  getSlot,
  listDateSlots,
  settleDate,
  SYNC_WAITLIST_ENTRY,
} from './capacityLedger';
export { refreshWeather } from './refreshWeather';
export { saveTrek } from './saveTrek';
export { readSchedule, updateSchedule } from './scheduleStore';
export { addSlot, extendBookingWindow, resetSlot, saveDailyPattern, setQuota } from './slots';
