import { callOperation } from '@/core/server';
import { getUserContact } from '@/domain/account';
import { signInWithToken } from '@/lib/firebase/auth';
import { switchSession, useAuthStore } from './sessionStore';

export async function signIn(contact: string, code: string, requestId: string): Promise<void> {
  const { token, user } = await callOperation('verifyCode', { contact, code, requestId });
  await signInWithToken(token);
  useAuthStore.setState({ authUserId: user.id, hasUnclaimedRole: false });
  await switchSession({ userId: user.id, contact: getUserContact(user), role: user.role });
}
