import { Camera, Map as MapView, TransformRequestManager } from '@maplibre/maplibre-react-native';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { getEnvironment } from '@/core/server';
import { createMapStyle, type MapCanvasProps } from './mapStyle';

/** Tiles are the map's only requests. Adding a header again under the same `id` replaces it. */
function addTileHeaders(): void {
  for (const [name, value] of Object.entries(getEnvironment().mapTiles?.headers ?? {}))
    TransformRequestManager.addHeader({ id: name, name, value });
}

export default function NativeMap({ tileUrlTemplate, center, zoom }: MapCanvasProps) {
  useLayoutEffect(addTileHeaders, []);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      mapStyle={createMapStyle(tileUrlTemplate)}
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
    >
      <Camera center={[center.lon, center.lat]} zoom={zoom} duration={0} />
    </MapView>
  );
}
