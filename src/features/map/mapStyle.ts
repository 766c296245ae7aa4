import type { CircleLayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { COLORS, TONES } from '@/constants/colors';
import type { Coordinates } from '@/domain/common/fields';
import type { Bounds } from '@/domain/trail';

export const MAP_PADDING = { top: 20, right: 20, bottom: 20, left: 20 };

export interface MapMarker extends Coordinates {
  name: string;
  /** One or two characters that are drawn on the marker. */
  label?: string;
  color: string;
}

export interface MapContent {
  route: readonly Coordinates[];
  markers: readonly MapMarker[];
  bounds: Bounds;
}

/** The contract of MapCanvas.tsx and MapCanvas.web.tsx. */
export interface MapCanvasProps extends MapContent {
  tileUrlTemplate: string | undefined;
  onPress?: (coordinates: Coordinates) => void;
}

export const MARKER_PAINT: CircleLayerSpecification['paint'] = {
  'circle-color': ['get', 'color'],
  'circle-radius': 7,
  'circle-stroke-color': COLORS.surface,
  'circle-stroke-width': 3,
};

export function toMarkerFeatures(markers: readonly MapMarker[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: markers.map(({ lat, lon, color }) => ({
      type: 'Feature',
      properties: { color },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  };
}

/** Builds the tiles and the route. The style needs no fonts or sprites, so it draws with no network. */
export function createMapStyle({ route, tileUrlTemplate }: MapCanvasProps): StyleSpecification {
  const lines = route.length > 1 ? [route.map(({ lat, lon }) => [lon, lat])] : [];
  const style: StyleSpecification = {
    version: 8,
    sources: { route: { type: 'geojson', data: { type: 'MultiLineString', coordinates: lines } } },
    layers: [{ id: 'background', type: 'background', paint: { 'background-color': TONES.success.tint } }],
  };
  if (tileUrlTemplate) {
    style.sources.tiles = { type: 'raster', tiles: [tileUrlTemplate], tileSize: 256 };
    style.layers.push({ id: 'tiles', type: 'raster', source: 'tiles' });
  }
  style.layers.push({
    id: 'route',
    type: 'line',
    source: 'route',
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': COLORS.primary, 'line-width': 4 },
  });
  return style;
}
