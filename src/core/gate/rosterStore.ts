import { create } from 'zustand';
import { parseRosterEntry, type RosterEntry } from '@/domain/gate';
import { getNow } from '@/lib/device/clockStore';
import { parseItems } from '@/lib/parser';
import { persistEntry, registerStore } from '@/lib/storage/persistence';
import { readEntries, readEntry, removeEntries } from '@/lib/storage/storage';

const KEY_PREFIX = 'roster/';
const SHARD_KEY_PREFIX = `${KEY_PREFIX}shards/`;
const SYNC_TIME_KEY = `${KEY_PREFIX}syncedAt`;

interface RosterState {
  entriesById: ReadonlyMap<string, RosterEntry>;
  syncedAt: number | null;
}

export const useRosterStore = create<RosterState>(() => ({ entriesById: new Map(), syncedAt: null }));

function indexEntries(entries: readonly RosterEntry[]): Map<string, RosterEntry> {
  const entriesById = new Map<string, RosterEntry>();
  for (const entry of entries) {
    if (entry.version >= (entriesById.get(entry.id)?.version ?? 0)) entriesById.set(entry.id, entry);
  }
  return entriesById;
}

registerStore('device', () => {
  const shards = readEntries(SHARD_KEY_PREFIX, (data) => parseItems(data, parseRosterEntry));
  const syncedAt = readEntry(SYNC_TIME_KEY, (data) => (typeof data === 'number' ? data : undefined)) ?? null;
  useRosterStore.setState({ entriesById: indexEntries(shards.flat()), syncedAt });
});

/**
 * Replaces the roster. It is stored in shards keyed by the first character of the booking ID, because
 * Android limits one entry to about 2 MB. Only shards that changed are written.
 */
export async function replaceRoster(entries: readonly RosterEntry[]): Promise<void> {
  const previous = useRosterStore.getState().entriesById;
  const next = indexEntries(entries);
  for (const [id, entry] of previous) {
    if (entry.version > (next.get(id)?.version ?? Infinity)) next.set(id, entry);
  }
  const changedIds = [...previous.keys(), ...next.keys()].filter(
    (id) => previous.get(id)?.version !== next.get(id)?.version,
  );
  if (changedIds.length === 0) return;

  useRosterStore.setState({ entriesById: next });
  const shardNames = new Set(changedIds.map((id) => id.charAt(0)));
  await Promise.all(
    [...shardNames].map((name) =>
      persistEntry(
        SHARD_KEY_PREFIX + name,
        [...next.values()].filter(({ id }) => id.startsWith(name)),
      ),
    ),
  );
}

export function upsertRosterEntries(entries: readonly RosterEntry[]): Promise<void> {
  return replaceRoster([...useRosterStore.getState().entriesById.values(), ...entries]);
}

export function recordRosterSync(): void {
  const syncedAt = getNow();
  useRosterStore.setState({ syncedAt });
  void persistEntry(SYNC_TIME_KEY, syncedAt);
}

export async function clearRoster(): Promise<void> {
  useRosterStore.setState({ entriesById: new Map(), syncedAt: null });
  await removeEntries(KEY_PREFIX);
}
