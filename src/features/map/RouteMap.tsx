import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Button';
import { Column } from '@/components/Layout';
import { COLORS, TONES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useTileSource, useTrailStore } from '@/core/trail';
import type { Coordinates } from '@/domain/common/fields';
import {
  decodeRoute,
  formatDistance,
  getBounds,
  getDistanceM,
  getLengthM,
  locateOnRoute,
  type Trek,
} from '@/domain/trail';
import googleMapsLogo from '../../../assets/google-maps-logo.png';
import { ElevationProfile } from './ElevationProfile';
import { MapCanvas } from './MapCanvas';
import { type MapMarker, MapOverlay } from './MapOverlay';
import { createViewport } from './viewport';

const MAP_HEIGHT = 260;
const CLOSE_UP_DEGREES = 0.0015;
const SAME_PLACE_DISTANCE_M = 100;

type Geography = Pick<Trek, 'routePolyline' | 'routeCredit' | 'landmarks' | 'elevationsM' | 'lat' | 'lon'>;

interface RouteMapProps {
  /** Most important first. */
  markers?: readonly MapMarker[];
  tracks?: readonly (readonly Coordinates[])[];
  /** The point that the zoom button enlarges, and that the elevation profile marks. */
  focus?: Coordinates;
  hasProfile?: boolean;
  onPress?: (coordinates: Coordinates) => void;
}

function listLandmarkMarkers(
  { landmarks, lat, lon }: Geography,
  start: Coordinates | undefined,
): MapMarker[] {
  const findLandmarkAt = (point: Coordinates) =>
    landmarks.find((landmark) => getDistanceM(landmark, point) < SAME_PLACE_DISTANCE_M);
  const startLandmark = start && findLandmarkAt(start);
  const places = [
    ...(start ? [{ ...start, name: startLandmark ? `Start: ${startLandmark.name}` : 'Start' }] : []),
    ...(findLandmarkAt({ lat, lon }) ? [] : [{ lat, lon, name: 'Summit' }]),
    ...landmarks.filter((landmark) => landmark !== startLandmark),
  ];
  return places.map(({ name, ...coordinates }) => ({
    ...coordinates,
    label: name,
    color: COLORS.primaryDark,
    isLandmark: true,
  }));
}

export function TrailMap({
  geography,
  markers = [],
  tracks = [],
  focus,
  hasProfile,
  onPress,
}: RouteMapProps & { geography: Geography }) {
  const route = useMemo(() => decodeRoute(geography.routePolyline), [geography.routePolyline]);
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SPACING.lg);
  const [isZoomed, setIsZoomed] = useState(false);
  const shownPoints =
    isZoomed && focus
      ? [-CLOSE_UP_DEGREES, CLOSE_UP_DEGREES].map((offset) => ({
          lat: focus.lat + offset,
          lon: focus.lon + offset,
        }))
      : [...route, geography, ...markers];
  const viewport = createViewport(getBounds(shownPoints), width, MAP_HEIGHT);
  const tileSource = useTileSource(
    getBounds(
      [
        { x: 0, y: 0 },
        { x: width, y: MAP_HEIGHT },
      ].map(viewport.toCoordinates),
    ),
    viewport.zoom,
  );
  const allMarkers = [...markers, ...listLandmarkMarkers(geography, route[0])];
  const location = focus && locateOnRoute(route, focus);
  const credits = [
    route.length > 1 && `Indicative route, ${formatDistance(getLengthM(route))}: follow your guide`,
    geography.routeCredit,
    tileSource?.copyright,
  ];

  return (
    <Column gap="sm">
      {/* A hidden screen is laid out with no width. */}
      <View style={styles.map} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        <View
          accessible
          role="img"
          aria-label={`Route map: ${allMarkers.map(({ label }) => label).join('; ')}`}
          style={styles.drawing}
        >
          <ErrorBoundary fallback={null}>
            {tileSource && (
              <MapCanvas
                tileUrlTemplate={tileSource.urlTemplate}
                center={viewport.center}
                zoom={viewport.zoom}
              />
            )}
          </ErrorBoundary>
          <View>
            <MapOverlay viewport={viewport} route={route} tracks={tracks} markers={allMarkers} />
          </View>
        </View>
        {tileSource && (
          <Image source={googleMapsLogo} accessible role="img" aria-label="Google Maps" style={styles.logo} />
        )}
        {onPress && (
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              onPress(viewport.toCoordinates({ x: nativeEvent.locationX, y: nativeEvent.locationY }))
            }
          />
        )}
        {focus && (
          <View style={styles.zoomButton}>
            <IconButton
              icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={isZoomed ? 'Show the whole route' : 'Zoom in'}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          </View>
        )}
      </View>
      <AppText variant="tiny" color={COLORS.textSecondary}>
        {credits.filter(Boolean).join(' · ')}
      </AppText>
      {hasProfile && geography.elevationsM.length > 1 && (
        <ElevationProfile
          elevationsM={geography.elevationsM}
          progress={location ? location.alongM / getLengthM(route) : undefined}
        />
      )}
    </Column>
  );
}

export function RouteMap(props: RouteMapProps) {
  const trek = useTrailStore((state) => state.trek);
  return trek && <TrailMap {...props} geography={trek} />;
}

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: TONES.success.tint,
  },
  drawing: { flex: 1, pointerEvents: 'none' },
  // Google sets the logo's size and its clear space: 5 points below, and 10 on the other sides.
  logo: { position: 'absolute', left: 10, bottom: 5, width: 105, height: 22 },
  zoomButton: {
    position: 'absolute',
    left: 6,
    bottom: 37,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
