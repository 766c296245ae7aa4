export {
  applyQueuedMarks,
  canMark,
  type CheckedTicket,
  type CheckResult,
  countAdmissible,
  evaluateTicket,
  type GateMode,
  getVerdict,
  MAX_MARKS_PER_SYNC,
  parseGateMark,
  toBookingMark,
  toCheckedTicket,
  type Verdict,
} from './gate';
export type { GateMark } from './markSchema';
export { GATE_OPERATIONS, type GateOutputs } from './operations';
export { selectGateDevices, selectOverdueRoster, selectRosterForDates, selectRosterOnTrail } from './queries';
export {
  countPassengersOnTrail,
  createUnlistedEntry,
  describePassengersOnTrail,
  type GateDevice,
  isOverdue,
  isUnlisted,
  listExpectedPassengers,
  listOnTrail,
  OVERDUE_AFTER_MS,
  parseRosterEntry,
  type RosterEntry,
  type RosterPassenger,
  toRosterEntry,
} from './roster';
export { createRosterSearch } from './rosterSearch';
