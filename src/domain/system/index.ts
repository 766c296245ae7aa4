export { type DeploymentReport, SYSTEM_OPERATIONS, type SystemOutputs } from './operations';
export { selectChannelStatuses, selectFaults, selectJobRuns } from './queries';
export {
  type Channel,
  CHANNEL_LABELS,
  type ChannelStatus,
  type Fault,
  hasJobStopped,
  type JobName,
  type JobRun,
  JOBS,
  SAFETY_CHANNELS,
} from './system';
