import { create } from 'zustand';
import { logError } from '../logger';
import { readEntry, removeEntry, writeEntry } from './storage';

/** An account's data is hidden from other accounts and removed at sign-out. The device's data stays. */
export type StorageOwner = 'account' | 'device';

/** The keys whose latest write failed. */
export const useStorageFailures = create<{ failedKeys: string[] }>(() => ({ failedKeys: [] }));

const storeLoaders: { owner: StorageOwner; load: () => void }[] = [];
let currentAccountId: string | null = null;

/** Writes an entry and records the result for display. Returns whether the write succeeded. */
export async function persistEntry(key: string, data: unknown): Promise<boolean> {
  let isSaved = true;
  await writeEntry(key, data).catch((error: unknown) => {
    isSaved = false;
    logError('write_failed', error);
  });
  const { failedKeys } = useStorageFailures.getState();
  if (isSaved === failedKeys.includes(key)) {
    useStorageFailures.setState({
      failedKeys: isSaved ? failedKeys.filter((failedKey) => failedKey !== key) : [...failedKeys, key],
    });
  }
  return isSaved;
}

/** Removes an entry. Its earlier failed write is then no longer reported. */
export async function discardEntry(key: string): Promise<void> {
  const { failedKeys } = useStorageFailures.getState();
  if (failedKeys.includes(key))
    useStorageFailures.setState({ failedKeys: failedKeys.filter((failedKey) => failedKey !== key) });
  await removeEntry(key).catch((error: unknown) => logError('removal_failed', error));
}

export function getStorageAccountId(): string | null {
  return currentAccountId;
}

export function getKeyPrefix(owner: StorageOwner): string {
  return owner === 'account' ? `users/${currentAccountId ?? 'guest'}/` : '';
}

/** Calls `load` now, once storage has loaded and, for an account's store, whenever the account changes. */
export function registerStore(owner: StorageOwner, load: () => void): void {
  storeLoaders.push({ owner, load });
  load();
}

export function reloadStores(): void {
  for (const { load } of storeLoaders) load();
}

export function setStorageAccount(accountId: string | null): void {
  currentAccountId = accountId;
  for (const { owner, load } of storeLoaders) if (owner === 'account') load();
}

interface PersistedStoreOptions<State> {
  name: string;
  owner: StorageOwner;
  initialState: State;
  /** Receives stored data of any format version. Omitted fields keep their initial values. */
  parse: (stored: Record<keyof State, unknown>) => Partial<State> | undefined;
}

/** A zustand store that mirrors one storage entry. */
export function createPersistedStore<State extends object>({
  name,
  owner,
  initialState,
  parse,
}: PersistedStoreOptions<State>) {
  const useStore = create<State>(() => initialState);
  const getKey = () => getKeyPrefix(owner) + name;
  registerStore(owner, () => {
    const storedState = readEntry(getKey(), (data) => parse(data as Record<keyof State, unknown>));
    useStore.setState({ ...initialState, ...storedState }, true);
  });
  return Object.assign(useStore, {
    /** Applies `changes` immediately. Resolves with whether they were also saved. */
    update(changes: Partial<State>): Promise<boolean> {
      useStore.setState(changes);
      return persistEntry(getKey(), useStore.getState());
    },
  });
}
