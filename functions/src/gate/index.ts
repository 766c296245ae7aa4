export { syncGateMarks } from './gateMarks';
export { acknowledgeOverdue, alertOverdueGroups } from './overdue';
