export { AlarmChannelBanner } from './AlarmChannelBanner';
export { SystemStatusScreen } from './SystemStatusScreen';
