import { createParser } from '@/lib/parser';
import type { Preferences, Role } from './schemas';

export const ROLE_LABELS: Record<Role, string> = {
  trekker: 'Trekker',
  gate: 'Gate checker',
  admin: 'Administrator',
};

export const DEFAULT_PREFERENCES: Preferences = {
  displayName: '',
  shareLocationDefault: false,
  emergencyContact: null,
  mobileNumber: null,
  mutedCategories: [],
};

export interface User extends Preferences {
  id: string;
  phone: string | null;
  email: string | null;
  role: Role;
  /** When a staff role was last removed. */
  roleRemovedAt?: number;
  createdAt: number;
}

export function getUserContact(user: User): string {
  return user.phone ?? user.email ?? '';
}

/** Prefers a number that rescuers can call. */
export function getRescueContact(user: User): string {
  return user.phone ?? user.mobileNumber ?? getUserContact(user);
}

/** A token's role claim cannot be revoked, so it is valid only while it equals `storedRole`. */
export function getEffectiveRole(claimedRole: unknown, storedRole: Role): Role {
  return claimedRole === storedRole ? storedRole : 'trekker';
}

export const parsePreferences = createParser<Preferences>(
  { displayName: 'string', mutedCategories: 'array' },
  () => DEFAULT_PREFERENCES,
);
