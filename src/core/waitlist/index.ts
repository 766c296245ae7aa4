export { startWaitlistSync, useWaitlistStore } from './waitlistStore';
