import Svg, { Circle, Polyline } from 'react-native-svg';
import { COLORS } from '@/constants/colors';
import type { Coordinates } from '@/domain/common/fields';
import type { MapContent } from './mapStyle';

const VIEW_HEIGHT = 200;

/** Draws the route without MapLibre: while that loads, and in a browser without WebGL. */
export function RouteSketch({ route, markers, bounds: [west, south, east, north] }: MapContent) {
  const scale = VIEW_HEIGHT / (north - south);
  const toPoint = ({ lat, lon }: Coordinates) => ({ cx: (lon - west) * scale, cy: (north - lat) * scale });
  const points = route
    .map(toPoint)
    .map(({ cx, cy }) => `${cx},${cy}`)
    .join(' ');
  return (
    <Svg width="100%" height="100%" viewBox={`-20 -20 ${(east - west) * scale + 40} ${VIEW_HEIGHT + 40}`}>
      {points ? (
        <Polyline
          points={points}
          fill="none"
          stroke={COLORS.primary}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      ) : null}
      {markers.map((marker, index) => (
        <Circle
          key={index}
          {...toPoint(marker)}
          r={8}
          fill={marker.color}
          stroke={COLORS.surface}
          strokeWidth={3}
        />
      ))}
    </Svg>
  );
}
