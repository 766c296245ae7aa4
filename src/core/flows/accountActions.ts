import { hydrateBootState } from '@/app/bootState';
import { useProfileStore } from '@/core/account/profileStore';
import { getUserId, type Session, useAuthStore, useSessionStore } from '@/core/account/sessionStore';
import { useAlertStore } from '@/core/alert/alertStore';
import { useNotificationStore } from '@/core/alert/notificationStore';
import { hydrateBookings } from '@/core/booking/bookingStore';
import { useDraftStore } from '@/core/booking/draftStore';
import { useMarkQueue } from '@/core/gate/gateStore';
import { clearRoster, hydrateRoster } from '@/core/gate/rosterStore';
import { usePaymentStore } from '@/core/payment/paymentStore';
import { callOperation } from '@/core/server/operations';
import { queryClient } from '@/core/server/queryClient';
import { useSharingStore } from '@/core/sos/locationStore';
import { useSosStore } from '@/core/sos/sosStore';
import { useTrailStore } from '@/core/trail/trailStore';
import { getUserContact } from '@/domain/account/user';
import { deviceFiles } from '@/lib/device/files';
import { clearCredentials, signInWithToken } from '@/lib/firebase/auth';
import { getUserKeyPrefix } from '@/lib/storage/persistence';
import { removeEntries } from '@/lib/storage/storage';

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
