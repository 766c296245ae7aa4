import { z } from 'zod';
import { OPTIONAL_CATEGORIES } from '@/domain/alert/notification';
import { emergencyContactSchema } from '@/domain/common/contact';
import { createLineSchema } from '@/domain/common/fields';

export const roleSchema = z.enum(['trekker', 'gate', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  trekker: 'Trekker',
  gate: 'Gate checker',
  admin: 'Administrator',
};

/** The fields of `users/{uid}` that the owner may write. */
export const preferencesSchema = z.object({
  displayName: createLineSchema(80),
  shareLocationDefault: z.boolean(),
  emergencyContact: emergencyContactSchema.nullable(),
  mutedCategories: z.array(z.enum(OPTIONAL_CATEGORIES)),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  displayName: '',
  shareLocationDefault: false,
  emergencyContact: null,
  mutedCategories: [],
};

export interface User extends Preferences {
  id: string;
  phone: string | null;
  email: string | null;
  role: Role;
  createdAt: number;
}

export function getUserContact(user: User): string {
  return user.phone ?? user.email ?? '';
}

/** A token's role claim cannot be revoked, so it is valid only while it equals `storedRole`. */
export function getEffectiveRole(claimedRole: unknown, storedRole: Role): Role {
  return claimedRole === storedRole ? storedRole : 'trekker';
}

export interface AuditEntry {
  id: string;
  actorId: string;
  actorContact: string;
  action: AuditAction;
  subject: string;
  createdAt: number;
}

export const AUDIT_ACTION_LABELS = {
  role_set: 'Changed a role',
  trek_saved: 'Saved trek details',
  pattern_saved: 'Saved the daily pattern',
  slot_added: 'Added a slot',
  quota_set: 'Changed a quota',
  dates_closed: 'Closed dates',
  date_reopened: 'Reopened a date',
  notice_published: 'Published a notice',
  notice_edited: 'Edited a notice',
  notice_ended: 'Ended a notice',
  form_published: 'Published the declaration form',
  declarations_read: 'Read declarations',
  id_document_read: 'Opened an ID file',
  refund_retried: 'Retried a refund',
  refund_marked_paid: 'Marked a refund as paid another way',
  sos_updated: 'Updated an SOS',
} as const;
export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;
