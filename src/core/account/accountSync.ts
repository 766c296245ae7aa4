import { subscribeToDocument, subscribeToQuery } from '@/core/server';
import { getEffectiveRole, getUserContact, type User } from '@/domain/account';
import { selectSavedPassengers, selectSavedVehicles } from '@/domain/party';
import { getIdToken, subscribeToAuthUser } from '@/lib/firebase/auth';
import { runDetached } from '@/lib/logger';
import { combineDisposers, type Disposer } from '@/lib/worker';
import { storePreferences, useProfileStore } from './profileStore';
import { switchSession, useAuthStore, useSessionStore } from './sessionStore';

export function startAuthSync(): Disposer {
  return subscribeToAuthUser((authUserId) => {
    const isRestored = useAuthStore.getState().authUserId === undefined;
    useAuthStore.setState({ authUserId, hasUnclaimedRole: false });
    // Recovers from a damaged session entry. The profile listener then fills in the contact and role.
    if (isRestored && authUserId && !useSessionStore.getState().session) {
      void switchSession({ userId: authUserId, contact: '', role: 'trekker' });
    }
  });
}

async function applyRole(user: User): Promise<void> {
  const claimedRole = await getIdToken().then(
    (token) => token.claimedRole,
    () => useSessionStore.getState().session?.role,
  );
  const { session } = useSessionStore.getState();
  if (session?.userId !== user.id) return;
  const role = getEffectiveRole(claimedRole, user.role);
  useAuthStore.setState({ hasUnclaimedRole: role !== user.role });
  if (role !== session.role || !session.contact)
    await switchSession({ userId: user.id, contact: getUserContact(user), role });
}

function applyUser(user: User | null): void {
  if (Boolean(useAuthStore.getState().isProfileMissing) !== !user)
    useAuthStore.setState({ isProfileMissing: !user });
  if (!user) return;
  storePreferences(user);
  runDetached('role_update_failed', applyRole(user));
}

export function startProfileSync(userId: string): Disposer {
  return combineDisposers([
    subscribeToDocument('users', userId, applyUser),
    subscribeToQuery(selectSavedPassengers(userId), (passengers) => useProfileStore.update({ passengers })),
    subscribeToQuery(selectSavedVehicles(userId), (vehicles) => useProfileStore.update({ vehicles })),
  ]);
}
