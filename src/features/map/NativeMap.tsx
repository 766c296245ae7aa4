import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapView,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { getEnvironment } from '@/core/server';
import { createMapStyle, MAP_PADDING, type MapCanvasProps, MARKER_PAINT, toMarkerFeatures } from './mapStyle';

/** Tiles are the map's only requests. Adding a header again under the same `id` replaces it. */
function addTileHeaders(): void {
  for (const [name, value] of Object.entries(getEnvironment().mapTiles?.headers ?? {}))
    TransformRequestManager.addHeader({ id: name, name, value });
}

/** Panning is off, so that a drag scrolls the screen around the map. */
export default function NativeMap(props: MapCanvasProps) {
  useLayoutEffect(addTileHeaders, []);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      mapStyle={createMapStyle(props)}
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      dragPan={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({
        nativeEvent: {
          lngLat: [lon, lat],
        },
      }) => props.onPress?.({ lat, lon })}
    >
      <Camera bounds={props.bounds} padding={MAP_PADDING} duration={0} />
      {/* Not part of `mapStyle`, because each change of that prop reloads the whole map. */}
      <GeoJSONSource id="markers" data={toMarkerFeatures(props.markers)}>
        <Layer id="markers" type="circle" paint={MARKER_PAINT} />
      </GeoJSONSource>
    </MapView>
  );
}
