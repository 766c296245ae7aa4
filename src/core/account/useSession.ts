import type { Role } from '@/domain/account';
import { type Session, useAuthStore, useSessionStore } from './sessionStore';

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

export function useRole(): Role {
  return useSession()?.role ?? 'trekker';
}

/** The session's user ID once Firebase has credentials for it. Listeners need both. */
export function useAuthenticatedUserId(): string | null {
  const userId = useSession()?.userId;
  return useAuthStore((state) => (userId && state.authUserId === userId ? userId : null));
}

/** True for a guest, and for a session whose credentials are known to be missing. */
export function useNeedsSignIn(): boolean {
  const userId = useSession()?.userId;
  return useAuthStore(({ authUserId }) => !userId || (authUserId !== undefined && authUserId !== userId));
}
