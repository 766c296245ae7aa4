import { switchSession } from '@/core/account';
import { callOperation } from '@/core/server';
import { deviceFiles } from '@/lib/device/files';
import { clearCredentials } from '@/lib/firebase/auth';
import { removeItems, useOutboxStore } from '@/lib/outbox/outboxStore';
import { getKeyPrefix } from '@/lib/storage/persistence';
import { removeEntries } from '@/lib/storage/storage';

/** The only action that removes a user's stored tickets. */
export async function signOut(): Promise<void> {
  const keyPrefix = getKeyPrefix('account');
  await clearCredentials();
  removeItems(useOutboxStore.getState().items.filter(({ accountId }) => accountId !== null));
  await switchSession(null);
  await removeEntries(keyPrefix);
  deviceFiles.deleteExports();
}

export async function deleteAccount(): Promise<void> {
  await callOperation('deleteAccount', {});
  await signOut();
}
