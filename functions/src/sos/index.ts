export { deletePingsAfterExitTask, recordPings } from './pings';
export { selectBookingPings } from './queries';
export { raiseSos } from './raiseSos';
export { ALARM_INTERVAL_MS, ALARM_REPEAT_NOTE } from './sosMessage';
export { repeatSosAlerts, setSosStatus } from './sosStore';
