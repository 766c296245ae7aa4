export {
  changeDateSlots,
  changeSlot,
  getSlot,
  listDateSlots,
  settleDate,
  SYNC_WAITLIST_ENTRY,
} from './capacityLedger';
export { refreshWeather } from './refreshWeather';
export { readSchedule, updateSchedule } from './scheduleStore';
export { addSlot, extendBookingWindow, resetSlot, saveDailyPattern, saveTrek, setQuota } from './slots';
