import { switchSession } from '@/core/flows/accountActions';
import { getEffectiveRole, getUserContact, type User } from '@/domain/account/user';
import { selectSavedPassengers, selectSavedVehicles } from '@/domain/contract/queries';
import { getIdToken, subscribeToAuthUser } from '@/lib/firebase/auth';
import { subscribeToDocument, subscribeToQuery } from '@/lib/firebase/documents';
import { combineDisposers, type Disposer } from '@/lib/worker';
import { useProfileStore } from './profileStore';
import { useAuthStore, useSessionStore } from './sessionStore';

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
  if (!user) return;
  const { displayName, shareLocationDefault, emergencyContact, mutedCategories } = user;
  void useProfileStore.update({
    preferences: { displayName, shareLocationDefault, emergencyContact, mutedCategories },
  });
  void applyRole(user);
}

export function startProfileSync(userId: string): Disposer {
  return combineDisposers([
    subscribeToDocument('users', userId, applyUser),
    subscribeToQuery(selectSavedPassengers(userId), (passengers) => useProfileStore.update({ passengers })),
    subscribeToQuery(selectSavedVehicles(userId), (vehicles) => useProfileStore.update({ vehicles })),
  ]);
}
