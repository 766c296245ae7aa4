export { AUDIT_ACTION_LABELS, type AuditAction, type AuditEntry } from './audit';
export { ACCOUNT_OPERATIONS, type AccountOutputs, MAX_CODE_LENGTH, MIN_CODE_LENGTH } from './operations';
export { selectAuditLog, selectStaff } from './queries';
export { type Preferences, preferencesSchema, type Role } from './schemas';
export {
  DEFAULT_PREFERENCES,
  getEffectiveRole,
  getRescueContact,
  getUserContact,
  parsePreferences,
  ROLE_LABELS,
  type User,
} from './user';
