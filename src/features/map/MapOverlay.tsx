import { Platform } from 'react-native';
import { Circle, G, Path, Polyline, Rect, Svg, Text as SvgText } from 'react-native-svg';
import { COLORS, TONES } from '@/constants/colors';
import type { Coordinates } from '@/domain/common/fields';
import type { PixelPoint, Viewport } from './viewport';

const LABEL_HEIGHT = 20;
const CHARACTER_WIDTH = 6.8;
const SCALE_LENGTHS_M = [20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 50_000];
const TEXT_PROPS = {
  fontSize: 12,
  fontWeight: '700',
  fontFamily: Platform.select({ ios: 'System', default: 'sans-serif' }),
} as const;

export interface MapMarker extends Coordinates {
  label: string;
  color: string;
  /** A fixed place of the trail. It is drawn smaller, and loses its label when there is no room. */
  isLandmark?: boolean;
}

interface LabelBox extends PixelPoint {
  width: number;
  marker: MapMarker;
}

function doOverlap(first: LabelBox, second: LabelBox): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    Math.abs(first.y - second.y) < LABEL_HEIGHT
  );
}

/** Gives each marker, in order, the nearest free row above or below it. */
function layOutLabels(markers: readonly MapMarker[], viewport: Viewport): LabelBox[] {
  const dots = markers.map((marker) => ({
    marker,
    width: 16,
    x: viewport.toPixel(marker).x - 8,
    y: viewport.toPixel(marker).y - 10,
  }));
  const boxes: LabelBox[] = [];
  for (const marker of markers) {
    const { x, y } = viewport.toPixel(marker);
    const width = marker.label.length * CHARACTER_WIDTH + 12;
    const candidates = [-32, 12, -54, 34]
      .map((offset) => ({
        marker,
        width,
        x: Math.max(4, Math.min(x - width / 2, viewport.width - width - 4)),
        y: y + offset,
      }))
      .filter((box) => box.y >= 0 && box.y + LABEL_HEIGHT <= viewport.height);
    const freeBox = candidates.find(
      (candidate) => ![...boxes, ...dots].some((other) => doOverlap(candidate, other)),
    );
    const box = freeBox ?? (marker.isLandmark ? undefined : candidates[0]);
    if (box) boxes.push(box);
  }
  return boxes;
}

function ScaleBar({ viewport: { metersPerPixel, width } }: { viewport: Viewport }) {
  const lengthM = SCALE_LENGTHS_M.findLast((length) => length / metersPerPixel <= 100) ?? 10;
  const lengthPx = lengthM / metersPerPixel;
  return (
    <>
      <Path d={`M${width - 12} 22v5h${-lengthPx}v-5`} fill="none" stroke={COLORS.text} strokeWidth={1.5} />
      <SvgText {...TEXT_PROPS} x={width - 12 - lengthPx / 2} y={20} textAnchor="middle" fill={COLORS.text}>
        {lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`}
      </SvgText>
    </>
  );
}

interface MapOverlayProps {
  viewport: Viewport;
  route: readonly Coordinates[];
  tracks: readonly (readonly Coordinates[])[];
  /** Most important first. */
  markers: readonly MapMarker[];
}

/** Everything on the map except its tiles. It needs no network. */
export function MapOverlay({ viewport, route, tracks, markers }: MapOverlayProps) {
  const { width, height, toPixel } = viewport;
  const toPoints = (line: readonly Coordinates[]) =>
    line
      .map(toPixel)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  const visibleMarkers = markers.filter((marker) => {
    const { x, y } = toPixel(marker);
    return x >= 0 && x <= width && y >= 0 && y <= height;
  });
  return (
    <Svg width={width} height={height}>
      {route.length > 1 && (
        <Polyline
          points={toPoints(route)}
          fill="none"
          stroke={COLORS.primary}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      )}
      {tracks.map((track, index) => (
        <Polyline
          key={index}
          points={toPoints(track)}
          fill="none"
          stroke={TONES.info.text}
          strokeWidth={2.5}
          strokeDasharray="5 4"
        />
      ))}
      {[...visibleMarkers].reverse().map((marker, index) => (
        <Circle
          key={index}
          cx={toPixel(marker).x}
          cy={toPixel(marker).y}
          r={marker.isLandmark ? 5 : 8}
          fill={marker.color}
          stroke={COLORS.surface}
          strokeWidth={2}
        />
      ))}
      <ScaleBar viewport={viewport} />
      {layOutLabels(visibleMarkers, viewport).map(({ marker, ...box }, index) => (
        <G key={index}>
          <Rect
            {...box}
            height={LABEL_HEIGHT}
            rx={6}
            fill={marker.isLandmark ? COLORS.surface : marker.color}
          />
          <SvgText
            {...TEXT_PROPS}
            x={box.x + box.width / 2}
            y={box.y + 14}
            textAnchor="middle"
            fill={marker.isLandmark ? marker.color : COLORS.onPrimary}
          >
            {marker.label}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
}
