import { useRequest } from '@/core/server';
import { HOUR_MS, toTrailDate } from '@/domain/common/time';
import type { Bounds } from '@/domain/trail';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { fetchTileSource, type TileSource } from './mapTiles';

// A tile session lasts two weeks and holds no personal data, so one serves every map for a day.
const sourcesByKey = new Map<string, TileSource | null>();

/** Returns null while offline, because Google's terms forbid offline use of its tiles. */
export function useTileSource(bounds: Bounds): TileSource | null {
  const isOffline = useIsOffline();
  const key = [toTrailDate(useNow(HOUR_MS)), ...bounds].join();
  const { data } = useRequest(isOffline ? null : key, async () => {
    if (!sourcesByKey.has(key)) sourcesByKey.set(key, await fetchTileSource(bounds));
    return sourcesByKey.get(key);
  });
  return data ?? null;
}
