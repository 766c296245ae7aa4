export { FIELD_GUIDE, getGuideAdvice, type Species, SPECIES } from './fieldGuide';
export { type ImportedRoute, MAX_GPX_BYTES, parseGpx } from './gpx';
export { closureReasonSchema, TRAIL_OPERATIONS, type TrailOutputs } from './operations';
export { selectSlots } from './queries';
export { type Bounds, decodeRoute, findNearestPoint, getBounds } from './route';
export {
  applyPattern,
  assertSlotBookable,
  type Closure,
  createSlot,
  findNearestSlots,
  findSlotRestriction,
  getRemainingCount,
  getSlotDate,
  isShortOfCapacity,
  MAX_SLOTS_PER_DATE,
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
export { isWeatherStale, parseWeather, type Weather, type WeatherCondition } from './weather';
