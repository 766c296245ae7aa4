export { deleteAccount, deleteUserDataTask } from './deleteAccount';
export { purgeExpiredData } from './purge';
