import { switchSession, useAuthStore } from '@/core/account';
import { callOperation, sendOperation } from '@/core/server';
import { hasErrorCode } from '@/domain/common/errors';
import { useConnectivityStore } from '@/lib/device/connectivityStore';
import { deviceFiles } from '@/lib/device/files';
import { foregroundEvents } from '@/lib/device/foregroundEvents';
import { clearCredentials } from '@/lib/firebase/auth';
import { removeItems, useOutboxStore } from '@/lib/outbox/outboxStore';
import { getKeyPrefix, getStorageAccountId } from '@/lib/storage/persistence';
import { removeEntries } from '@/lib/storage/storage';
import { type Disposer, startWorker } from '@/lib/worker';

/** The only action that removes a user's stored tickets. */
export async function signOut(): Promise<void> {
  if (!getStorageAccountId()) return;
  const keyPrefix = getKeyPrefix('account');
  await clearCredentials();
  removeItems(useOutboxStore.getState().items.filter(({ accountId }) => accountId !== null));
  await switchSession(null);
  await removeEntries(keyPrefix);
  deviceFiles.deleteExports();
}

export async function deleteAccount(): Promise<void> {
  try {
    await callOperation('deleteAccount', {});
  } catch (error) {
    if (!hasErrorCode(error, 'account_deleted')) throw error;
  }
  await signOut();
}

/** Missing credentials or a missing profile can have other causes, so the server is asked before anything is removed. */
async function clearDeletedAccount(): Promise<void> {
  const userId = getStorageAccountId();
  const { authUserId, isProfileMissing } = useAuthStore.getState();
  if (!userId || (authUserId !== null && !isProfileMissing)) return;
  const { isDeleted } = await sendOperation('checkAccount', { userId });
  if (isDeleted && getStorageAccountId() === userId) await signOut();
}

export function startDeletedAccountCheck(): Disposer {
  return startWorker(clearDeletedAccount, [useAuthStore, useConnectivityStore, foregroundEvents]);
}
