import { deviceFiles } from '../device/files';
import { removeEntries } from '../device/storage';
import { getUserContact } from '../models/user';
import { clearCredentials, signInWithToken } from '../repositories/auth';
import { useAlertStore } from './alertStore';
import { hydrateBookings } from './bookingStore';
import { hydrateBootState } from './bootState';
import { useDraftStore } from './draftStore';
import { useMarkQueue } from './gateStore';
import { useSharingStore } from './locationStore';
import { useNotificationStore } from './notificationStore';
import { callOperation } from './operations';
import { usePaymentStore } from './paymentStore';
import { getUserKeyPrefix } from './persistence';
import { useProfileStore } from './profileStore';
import { queryClient } from './queryClient';
import { clearRoster, hydrateRoster } from './rosterStore';
import { getUserId, type Session, useAuthStore, useSessionStore } from './sessionStore';
import { useSosStore } from './sosStore';
import { useTrailStore } from './trailStore';

const DEVICE_STORES = [useTrailStore, useNotificationStore, useMarkQueue];
const USER_STORES = [
  useProfileStore,
  useDraftStore,
  usePaymentStore,
  useAlertStore,
  useSharingStore,
  useSosStore,
];

function hydrateUserStores(userId: string | undefined): Promise<unknown> {
  return Promise.all(USER_STORES.map((store) => store.hydrate(getUserKeyPrefix(userId))));
}

export async function hydrateStores(): Promise<void> {
  await hydrateBootState();
  const { session } = useSessionStore.getState();
  await Promise.all([
    ...DEVICE_STORES.map((store) => store.hydrate()),
    hydrateUserStores(session?.userId),
    session?.role === 'gate' && hydrateRoster(),
  ]);
  if (useNotificationStore.getState().baselineAt === null)
    await useNotificationStore.update({ baselineAt: Date.now() });
}

/** Loads the stored data of `session`'s account. The previous account's data stays stored, but hidden. */
export async function switchSession(session: Session | null): Promise<void> {
  if (session?.userId !== useSessionStore.getState().session?.userId) {
    queryClient.clear();
    await Promise.all([
      hydrateBookings(session?.userId),
      hydrateUserStores(session?.userId),
      useNotificationStore.update({ baselineAt: Date.now() }),
    ]);
  }
  await useSessionStore.update({ session });
  if (session?.role !== 'gate') await clearRoster();
}

export async function signIn(contact: string, code: string, requestId: string): Promise<void> {
  const { token, user } = await callOperation('verifyCode', { contact, code, requestId });
  await signInWithToken(token);
  useAuthStore.setState({ authUserId: user.id, hasUnclaimedRole: false });
  await switchSession({ userId: user.id, contact: getUserContact(user), role: user.role });
}

/** The only action that removes a user's stored tickets. */
export async function signOut(): Promise<void> {
  const keyPrefix = getUserKeyPrefix(getUserId());
  await clearCredentials();
  await switchSession(null);
  await removeEntries(keyPrefix);
  deviceFiles.deletePdfs();
}

export async function deleteAccount(): Promise<void> {
  await callOperation('deleteAccount', {});
  await signOut();
}
