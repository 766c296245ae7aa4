export { AlarmChannelBanner } from './AlarmChannelBanner';
export { MessageRow } from './MessageRow';
export { SystemStatusScreen } from './SystemStatusScreen';
