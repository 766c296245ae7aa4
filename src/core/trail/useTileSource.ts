import { useRequest } from '@/core/server';
import { HOUR_MS, toTrailDate } from '@/domain/common/time';
import type { Bounds } from '@/domain/trail';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { fetchTileSource, type TileSource } from './mapTiles';

// A tile session lasts two weeks and holds no personal data, so it is reused for a day.
const sourcesByKey = new Map<string, TileSource | null>();

/** Returns null while offline, because Google's terms forbid offline use of its tiles. */
export function useTileSource([west, south, east, north]: Bounds, zoom: number): TileSource | null {
  // Widened to a grid, so that a small move of the view does not request the copyright again.
  const bounds: Bounds = [
    Math.floor(west * 20) / 20,
    Math.floor(south * 20) / 20,
    Math.ceil(east * 20) / 20,
    Math.ceil(north * 20) / 20,
  ];
  // MapLibre's zoom is for 512-pixel tiles, and Google's tiles have 256.
  const tileZoom = Math.round(zoom) + 1;
  const isOffline = useIsOffline();
  const key = [toTrailDate(useNow(HOUR_MS)), ...bounds, tileZoom].join();
  const { data } = useRequest(isOffline ? null : key, async () => {
    if (!sourcesByKey.has(key)) sourcesByKey.set(key, await fetchTileSource(bounds, tileZoom));
    return sourcesByKey.get(key);
  });
  return data ?? null;
}
