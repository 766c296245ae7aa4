export { recordPings } from './pings';
export { selectBookingPings } from './queries';
export { raiseSos, repeatSosAlerts, setSosStatus } from './sos';
