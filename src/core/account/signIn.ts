import { randomUUID } from 'expo-crypto';
import { callOperation } from '@/core/server';
import { getUserContact } from '@/domain/account';
import { signInWithToken } from '@/lib/firebase/auth';
import { createParser } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';
import { switchSession, useAuthStore } from './sessionStore';

const useDeviceIdStore = createPersistedStore({
  name: 'deviceId',
  owner: 'device',
  initialState: { deviceId: '' },
  parse: createParser<{ deviceId: string }>({ deviceId: 'string' }),
});

export function getDeviceId(): string {
  if (!useDeviceIdStore.getState().deviceId) void useDeviceIdStore.update({ deviceId: randomUUID() });
  return useDeviceIdStore.getState().deviceId;
}

export async function requestCode(contact: string) {
  return { contact, ...(await callOperation('requestCode', { contact, deviceId: getDeviceId() })) };
}

export async function signIn(contact: string, code: string, requestId: string): Promise<void> {
  const { token, user } = await callOperation('verifyCode', {
    contact,
    code,
    requestId,
    deviceId: getDeviceId(),
  });
  await signInWithToken(token);
  useAuthStore.setState({ authUserId: user.id, hasUnclaimedRole: false });
  await switchSession({ userId: user.id, contact: getUserContact(user), role: user.role });
}
