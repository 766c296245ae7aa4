import type { Auth } from 'firebase-admin/auth';
import { DEV_PROJECT_ID } from '../constants';

/** The Auth emulator revokes every token when it imports accounts. This makes them valid again. */
export async function restoreSessions(auth: Auth): Promise<void> {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/projects/${DEV_PROJECT_ID}/accounts:update`;
  for (const { uid } of (await auth.listUsers()).users) {
    await fetch(url, {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId: uid, validSince: '0' }),
    });
  }
}
