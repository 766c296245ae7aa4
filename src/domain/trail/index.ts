export { FIELD_GUIDE, getGuideAdvice, type Species, SPECIES } from './fieldGuide';
export { type ImportedRoute, MAX_GPX_BYTES, parseGpx } from './gpx';
export { closureReasonSchema, TRAIL_OPERATIONS, type TrailOutputs } from './operations';
export { selectSlots, selectWaitlistEntries } from './queries';
export { applyPattern } from './quotas';
export { type Bounds, decodeRoute, findNearestPoint, getBounds } from './route';
export {
  assertSlotBookable,
  type Closure,
  createSlot,
  findNearestSlots,
  findSlotRestriction,
  getRemainingCount,
  getSlotDate,
  isShortOfCapacity,
  isSlotUnused,
  MAX_SLOTS_PER_DATE,
  parseSlot,
  type Schedule,
  type Slot,
} from './slot';
export { dailyPatternSchema, type SlotTemplate } from './slotSchemas';
export {
  describeReporting,
  DIFFICULTY_LABELS,
  getReportingTime,
  listBriefingItems,
  parseTrek,
  TREK_ID,
} from './trek';
export { type Landmark, type Trek, trekSchema } from './trekSchema';
export {
  findWaitlistRefusal,
  getOfferCutoff,
  MAX_WAITLISTS_PER_ACCOUNT,
  parseWaitlistEntry,
  removeWaitingParty,
  settleSlots,
  type WaitingParty,
  WAITLIST_REFUSALS,
  type WaitlistEntry,
  type WaitlistRefusal,
} from './waitlist';
export { isWeatherStale, parseWeather, type Weather, type WeatherCondition } from './weather';
