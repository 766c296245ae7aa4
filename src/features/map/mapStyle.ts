import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Coordinates } from '@/domain/common/fields';

/** The contract of MapCanvas.tsx and MapCanvas.web.tsx, which draw the tiles and take no gestures. */
export interface MapCanvasProps {
  tileUrlTemplate: string;
  center: Coordinates;
  zoom: number;
}

export function createMapStyle(tileUrlTemplate: string) {
  return {
    version: 8,
    sources: { tiles: { type: 'raster', tiles: [tileUrlTemplate], tileSize: 256 } },
    layers: [{ id: 'tiles', type: 'raster', source: 'tiles' }],
  } satisfies StyleSpecification;
}
