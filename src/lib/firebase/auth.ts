import { getAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { AppError } from '@/domain/common/errors';
import { withTimeout } from '../timeout';

function rejectAsUnreachable(): never {
  throw new AppError('unreachable');
}

export async function signInWithToken(token: string): Promise<void> {
  await withTimeout(signInWithCustomToken(getAuth(), token)).catch(rejectAsUnreachable);
}

export function clearCredentials(): Promise<void> {
  return signOut(getAuth());
}

export function subscribeToAuthUser(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getAuth(), (user) => onChange(user?.uid ?? null));
}

export async function getIdToken(): Promise<{ token: string; claimedRole: unknown }> {
  const auth = getAuth();
  await withTimeout(auth.authStateReady());
  if (!auth.currentUser) throw new AppError('unauthenticated');
  const { token, claims } = await withTimeout(auth.currentUser.getIdTokenResult()).catch(rejectAsUnreachable);
  return { token, claimedRole: claims.role };
}
