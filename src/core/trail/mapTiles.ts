import { z } from 'zod';
import { getEnvironment } from '@/core/server';
import type { Bounds } from '@/domain/trail';
import { withTimeout } from '@/lib/timeout';

const SESSION_REQUEST = { mapType: 'terrain', layerTypes: ['layerRoadmap'], language: 'en-IN', region: 'IN' };

export interface TileSource {
  urlTemplate: string;
  copyright: string;
}

async function fetchJson<Output>(
  schema: z.ZodType<Output>,
  url: string,
  init?: RequestInit,
): Promise<Output> {
  return schema.parse(await withTimeout(fetch(url, init).then((response) => response.json())));
}

/** Opens a Google Map Tiles session. Returns null if no key is set. */
export async function fetchTileSource(
  [west, south, east, north]: Bounds,
  tileZoom: number,
): Promise<TileSource | null> {
  const { mapTiles } = getEnvironment();
  if (!mapTiles) return null;
  const { url, key, headers } = mapTiles;

  const { session } = await fetchJson(
    z.object({ session: z.string() }),
    `${url}/v1/createSession?key=${key}`,
    {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(SESSION_REQUEST),
    },
  );
  const credentials = new URLSearchParams({ session, key });
  const viewport = `zoom=${tileZoom}&north=${north}&south=${south}&east=${east}&west=${west}`;
  const { copyright } = await fetchJson(
    z.object({ copyright: z.string() }),
    `${url}/tile/v1/viewport?${credentials}&${viewport}`,
    { headers },
  );
  return { urlTemplate: `${url}/v1/2dtiles/{z}/{x}/{y}?${credentials}`, copyright };
}
