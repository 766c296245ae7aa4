export { confirmSafe, reportGateSync, submitLateMarks, syncGateMarks } from './gateMarks';
export { acknowledgeOverdue, alertOverdueGroups } from './overdue';
