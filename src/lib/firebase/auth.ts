import {
  type IdTokenResult,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type User,
} from 'firebase/auth';
import { CodedError } from '../errors';
import { logError } from '../logger';
import { withTimeout } from '../timeout';
import { getAuthClient } from './firebase';

// The SDK cannot abort a refresh, so an unanswered one is reused for this long instead of being repeated.
const REFRESH_REUSE_MS = 60_000;
const SIGNED_OUT_CODES = ['auth/user-disabled', 'auth/user-token-expired', 'auth/invalid-user-token'];

let tokenRequest: { user: User; startedAt: number; result: Promise<IdTokenResult> } | undefined;

function rejectWithCodedError(error: { code?: string }): never {
  const { code = '' } = error;
  if (SIGNED_OUT_CODES.includes(code)) throw new CodedError('unauthenticated');
  if (/api-key|token-mismatch|configuration-not-found/.test(code)) {
    throw new CodedError('not_configured', { field: 'EXPO_PUBLIC_FIREBASE_API_KEY', reason: 'invalid' });
  }
  if (code !== 'auth/network-request-failed') logError('auth_failed', error);
  throw new CodedError('unreachable');
}

export async function signInWithToken(token: string): Promise<void> {
  await withTimeout(signInWithCustomToken(getAuthClient(), token)).catch(rejectWithCodedError);
}

export function clearCredentials(): Promise<void> {
  return signOut(getAuthClient());
}

export function subscribeToAuthUser(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getAuthClient(), (user) => onChange(user?.uid ?? null));
}

/** Shares one refresh between callers. Android runs five requests per host, and the rest would queue. */
function requestToken(user: User): Promise<IdTokenResult> {
  if (tokenRequest?.user === user && Math.abs(Date.now() - tokenRequest.startedAt) < REFRESH_REUSE_MS)
    return tokenRequest.result;
  const result = user.getIdTokenResult().finally(() => {
    if (tokenRequest?.result === result) tokenRequest = undefined;
  });
  tokenRequest = { user, startedAt: Date.now(), result };
  return result;
}

export async function getIdToken(): Promise<{ token: string; claimedRole: unknown }> {
  const auth = getAuthClient();
  await withTimeout(auth.authStateReady());
  if (!auth.currentUser) throw new CodedError('unauthenticated');
  const { token, claims } = await withTimeout(requestToken(auth.currentUser)).catch(rejectWithCodedError);
  return { token, claimedRole: claims.role };
}
