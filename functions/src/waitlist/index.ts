export { syncWaitlistEntryTask } from './announcements';
export { deleteWaitlistEntry, expireOffers, joinWaitlist, leaveWaitlist } from './entries';
