import { create } from 'zustand';
import type { Role } from '@/domain/account';
import { AppError } from '@/domain/common/errors';
import { createParser } from '@/lib/parser';
import {
  createPersistedStore,
  getStorageAccountId,
  reloadStores,
  setStorageAccount,
} from '@/lib/storage/persistence';
import { loadEntries } from '@/lib/storage/storage';

/** The account whose data is shown. It outlasts Firebase's credentials: only a sign-out removes it. */
export interface Session {
  userId: string;
  contact: string;
  role: Role;
}

const parseSession = createParser<Session>({ userId: 'string', contact: 'string', role: 'string' });

export const useSessionStore = createPersistedStore<{ session: Session | null }>({
  name: 'session',
  owner: 'device',
  initialState: { session: null },
  parse: ({ session }) => ({ session: parseSession(session) ?? null }),
});

/** Reads the device's storage, and opens the stores of the account that was signed in. */
export async function restoreSession(): Promise<void> {
  await loadEntries();
  reloadStores();
  setStorageAccount(useSessionStore.getState().session?.userId ?? null);
}

/** Opens the stores of `session`'s account. The previous account's data stays stored, but hidden. */
export async function switchSession(session: Session | null): Promise<void> {
  const userId = session?.userId ?? null;
  if (userId !== getStorageAccountId()) setStorageAccount(userId);
  await useSessionStore.update({ session });
}

interface AuthState {
  /** Firebase's user. Undefined until its stored credentials have been read. */
  authUserId: string | null | undefined;
  /** True if the account has a staff role that its token does not claim yet. */
  hasUnclaimedRole: boolean;
  isProfileMissing?: boolean;
}

export const useAuthStore = create<AuthState>(() => ({ authUserId: undefined, hasUnclaimedRole: false }));

export function getUserId(): string {
  const { session } = useSessionStore.getState();
  if (!session) throw new AppError('unauthenticated');
  return session.userId;
}
