export {
  checkBookingId,
  checkPayload,
  GATE_MARK_OUTBOX,
  listQueuedMarks,
  queueMark,
  useQueuedMarks,
  useRosterEntries,
  warmUpVerification,
} from './gateStore';
export { announceOverdueGroups, startGateSync } from './gateSync';
export { clearRoster, upsertRosterEntries, useRosterStore } from './rosterStore';
