import { HOUR_MS } from '@/domain/common/time';
import { LOOPBACK } from '../../dev/stack/httpServer';
import type { Stack } from '../../dev/stack/startStack';

/** Signs in at the Auth emulator, and returns the user as Firebase Auth stores it in a browser. */
export async function createStoredCredentials({ context, ports }: Stack, userId: string, role: string) {
  const response = await fetch(
    `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: await context.auth.createCustomToken(userId, { role }) }),
    },
  );
  const { idToken: accessToken, refreshToken } = await response.json();
  return {
    uid: userId,
    emailVerified: false,
    isAnonymous: false,
    providerData: [],
    stsTokenManager: { accessToken, refreshToken, expirationTime: Date.now() + HOUR_MS },
  };
}
