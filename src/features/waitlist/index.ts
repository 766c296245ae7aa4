export { WaitlistCard } from './WaitlistCard';
export { WaitlistPrompt } from './WaitlistPrompt';
