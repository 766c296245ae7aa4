export { SOS_OPERATIONS, type SosOutputs } from './operations';
export {
  selectBookingSosEvents,
  selectLatestPings,
  selectResolvedSosEvents,
  selectUnresolvedSosEvents,
} from './queries';
export type { Position, SosRequest } from './schemas';
export {
  formatCoordinates,
  formatPosition,
  formatSosText,
  getSosPosition,
  isApproximate,
  type LocationPing,
  MAX_PINGS_PER_REQUEST,
  PING_INTERVAL_MS,
  type SosEvent,
  type SosStatus,
  wasOnTrail,
} from './sos';
