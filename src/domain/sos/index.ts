export { SOS_OPERATIONS, type SosOutputs } from './operations';
export {
  selectBookingSosEvents,
  selectLatestPings,
  selectOwnSosEvents,
  selectResolvedSosEvents,
  selectUnresolvedSosEvents,
} from './queries';
export type { SosRequest } from './schemas';
export {
  findExitAfter,
  formatPosition,
  formatSosText,
  getSosPosition,
  isApproximate,
  isStalePosition,
  type LocationPing,
  MAX_PINGS_PER_REQUEST,
  parseSosEvent,
  PING_INTERVAL_MS,
  type SosEvent,
  type SosStatus,
  wasOnTrail,
} from './sos';
