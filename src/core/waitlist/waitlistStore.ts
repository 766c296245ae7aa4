import { subscribeToQuery } from '@/core/server';
import { parseWaitlistEntry, selectWaitlistEntries, type WaitlistEntry } from '@/domain/trail';
import { parseItems } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';
import type { Disposer } from '@/lib/worker';

export const useWaitlistStore = createPersistedStore<{ entries: WaitlistEntry[] }>({
  name: 'waitlist',
  owner: 'account',
  initialState: { entries: [] },
  parse: ({ entries }) => ({ entries: parseItems(entries, parseWaitlistEntry) }),
});

export function startWaitlistSync(userId: string): Disposer {
  return subscribeToQuery(selectWaitlistEntries(userId), (entries) =>
    useWaitlistStore.update({ entries: entries.sort((first, second) => first.startsAt - second.startsAt) }),
  );
}
