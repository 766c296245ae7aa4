import { create } from 'zustand';
import type { Role } from '@/domain/account/user';
import { AppError } from '@/domain/common/errors';
import { createPersistedStore } from '@/lib/storage/persistence';

/** The account whose data is shown. It outlasts Firebase's credentials: only a sign-out removes it. */
export interface Session {
  userId: string;
  contact: string;
  role: Role;
}

// Validated without a schema library, because this module loads before the first render.
function parseSessionState(data: unknown) {
  const { session } = data as { session: Session };
  const isValid = typeof session.userId === 'string' && typeof session.contact === 'string';
  return isValid && ['trekker', 'gate', 'admin'].includes(session.role) ? { session } : undefined;
}

export const useSessionStore = createPersistedStore<{ session: Session | null }>(
  'session',
  { session: null },
  parseSessionState,
);

interface AuthState {
  /** Firebase's user. Undefined until its stored credentials have been read. */
  authUserId: string | null | undefined;
  /** True if the account has a staff role that its token does not claim yet. */
  hasUnclaimedRole: boolean;
}

export const useAuthStore = create<AuthState>(() => ({ authUserId: undefined, hasUnclaimedRole: false }));

export function getUserId(): string {
  const { session } = useSessionStore.getState();
  if (!session) throw new AppError('unauthenticated');
  return session.userId;
}
