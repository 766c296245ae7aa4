import { create } from 'zustand';
import { type EntryParser, readEntry, writeEntry } from './storage';

/** The keys whose latest write failed. */
export const useStorageFailures = create<{ failedKeys: string[] }>(() => ({ failedKeys: [] }));

/** Writes an entry and records the result for display. Returns whether the write succeeded. */
export async function persistEntry(key: string, data: unknown): Promise<boolean> {
  const isSaved = await writeEntry(key, data).then(
    () => true,
    () => false,
  );
  const { failedKeys } = useStorageFailures.getState();
  if (isSaved === failedKeys.includes(key)) {
    useStorageFailures.setState({
      failedKeys: isSaved ? failedKeys.filter((failedKey) => failedKey !== key) : [...failedKeys, key],
    });
  }
  return isSaved;
}

export function getUserKeyPrefix(userId: string | undefined): string {
  return `users/${userId ?? 'guest'}/`;
}

/** A zustand store that mirrors one storage entry. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  parse: EntryParser<State>,
) {
  const useStore = create<State>(() => initialState);
  let key = name;

  return Object.assign(useStore, {
    /** Replaces the state with the entry under `keyPrefix`, or with the initial state. */
    async hydrate(keyPrefix = ''): Promise<void> {
      const storedState = await readEntry(keyPrefix + name, parse);
      key = keyPrefix + name;
      useStore.setState(storedState ?? initialState, true);
    },

    /** Applies `changes` immediately. Resolves with whether they were also saved. */
    update(changes: Partial<State>): Promise<boolean> {
      useStore.setState(changes);
      return persistEntry(key, useStore.getState());
    },
  });
}
