export { recordAudit } from './audit';
export { authorizeCaller, type Credentials } from './authorize';
export { selectAdministrators } from './queries';
export { assertRoleRemovable, setRole } from './roles';
export { requestCode, verifyCode } from './signIn';
export {
  checkAccount,
  findOrCreateUser,
  getActiveUser,
  getContactId,
  getMailboxId,
  getUserLockId,
} from './users';
