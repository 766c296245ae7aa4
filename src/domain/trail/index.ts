export { FIELD_GUIDE, getGuideAdvice, type GuideTopic, type Species, SPECIES } from './fieldGuide';
export { type GpxContent, MAX_GPX_BYTES, parseGpx, type TrackPiece } from './gpx';
export { closureReasonSchema, TRAIL_OPERATIONS, type TrailOutputs } from './operations';
export { describeDistanceTo, describeProgress, findFixProblem, type WalkingDirection } from './progress';
export { selectSlots, selectWaitlistEntries } from './queries';
export { applyPattern } from './quotas';
export {
  type Bounds,
  decodeRoute,
  describeLocation,
  formatDistance,
  getBounds,
  getDistanceM,
  getLengthM,
  locateOnRoute,
} from './route';
export { buildRoute, type BuiltRoute } from './routeBuilder';
export {
  assertSlotBookable,
  type Closure,
  createSlot,
  findNearestSlots,
  findSlotRestriction,
  getRemainingCount,
  getSlotDate,
  getSlotTime,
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
  type StoredTrek,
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
export {
  getWeatherRisk,
  isWeatherStale,
  parseWeather,
  type Weather,
  type WeatherCondition,
  type WeatherRisk,
} from './weather';
