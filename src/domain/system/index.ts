export { SYSTEM_OPERATIONS } from './operations';
export type { Fault } from './system';
