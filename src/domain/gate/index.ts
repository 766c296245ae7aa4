export {
  applyGateMark,
  applyQueuedMarks,
  type CheckedTicket,
  type CheckResult,
  evaluateTicket,
  type GateMode,
  isAdmission,
  MAX_MARKS_PER_SYNC,
  parseGateMark,
  toCheckedTicket,
  type Verdict,
} from './gate';
export type { GateMark } from './markSchema';
export { GATE_OPERATIONS, type GateOutputs } from './operations';
export { selectOverdueRoster, selectRosterForDates, selectRosterOnTrail } from './queries';
export {
  countClearedPassengers,
  countPassengersOnTrail,
  createUnlistedEntry,
  describePassengersOnTrail,
  isOverdue,
  isUnlisted,
  listOnTrail,
  OVERDUE_AFTER_MS,
  parseRosterEntry,
  type RosterEntry,
  toRosterEntry,
} from './roster';
