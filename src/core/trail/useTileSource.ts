import { useQuery } from '@tanstack/react-query';
import { DAY_MS } from '@/domain/common/time';
import type { Bounds } from '@/domain/trail/route';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { fetchTileSource, type TileSource } from './mapTiles';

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
