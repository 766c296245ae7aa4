import { useQuery } from '@tanstack/react-query';
import type { Bounds } from '../models/route';
import { DAY_MS } from '../models/time';
import { fetchTileSource, type TileSource } from '../repositories/mapTiles';
import { useIsOffline } from './useIsOffline';

/** Returns null while offline, because Google's terms forbid offline use of its tiles. */
export function useTileSource(bounds: Bounds): TileSource | null {
  const isOffline = useIsOffline();
  const { data } = useQuery({
    queryKey: ['tileSource', bounds],
    queryFn: () => fetchTileSource(bounds),
    enabled: !isOffline,
    staleTime: DAY_MS,
    gcTime: Infinity,
  });
  return isOffline ? null : (data ?? null);
}
