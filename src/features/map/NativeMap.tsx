import { Camera, Map as MapView } from '@maplibre/maplibre-react-native';
import { StyleSheet } from 'react-native';
import { createMapStyle, MAP_PADDING, type MapCanvasProps } from './mapStyle';

/** Panning is off, so that a drag scrolls the screen around the map. */
export default function NativeMap(props: MapCanvasProps) {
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
    </MapView>
  );
}
