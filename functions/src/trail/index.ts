export { changeCapacity } from './capacityLedger';
export { refreshWeather } from './refreshWeather';
export { readSchedule, updateSchedule } from './scheduleStore';
export { addSlot, extendBookingWindow, saveDailyPattern, saveTrek, setQuota } from './slots';
