import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { COLORS, TONES } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTileSource, useTrailStore } from '@/core/trail';
import type { Coordinates } from '@/domain/common/fields';
import { decodeRoute, getBounds, type Trek } from '@/domain/trail';
import { MapCanvas } from './MapCanvas';
import type { MapMarker } from './mapStyle';
import { RouteSketch } from './RouteSketch';

interface RouteMapProps {
  markers?: readonly MapMarker[];
  onPress?: (coordinates: Coordinates) => void;
}

function Legend({ markers }: { markers: readonly MapMarker[] }) {
  const colorsByName = new Map(markers.map(({ name, color }) => [name, color]));
  return (
    <Row canWrap gap="md">
      {[...colorsByName].map(([name, color]) => (
        <Row key={name} gap="xs" style={styles.legendItem}>
          <View style={[styles.legendDot, { backgroundColor: color }]} />
          <AppText variant="chip">{name}</AppText>
        </Row>
      ))}
    </Row>
  );
}

function TrekMap({ trek, markers: extraMarkers = [], onPress }: RouteMapProps & { trek: Trek }) {
  const route = useMemo(() => decodeRoute(trek.routePolyline), [trek.routePolyline]);
  const summit = { lat: trek.lat, lon: trek.lon, name: 'Summit', color: COLORS.primaryDark };
  const tileSource = useTileSource(getBounds([...route, summit]));
  const markers = [summit, ...extraMarkers];
  const content = { route, markers, bounds: getBounds([...route, ...markers]) };
  const credits = ['Indicative route: follow your guide', trek.routeCredit, tileSource?.copyright].filter(
    Boolean,
  );

  return (
    <Column gap="sm">
      <View role="group" aria-label="Route map" style={styles.map}>
        <ErrorBoundary fallback={<RouteSketch {...content} />}>
          <MapCanvas {...content} tileUrlTemplate={tileSource?.urlTemplate} onPress={onPress} />
        </ErrorBoundary>
        {tileSource && (
          <AppText variant="label" color={COLORS.textSecondary} isScaleLimited style={styles.provider}>
            Google Maps
          </AppText>
        )}
      </View>
      <Legend markers={markers} />
      <AppText variant="tiny" color={COLORS.textSecondary}>
        {credits.join(' · ')}
      </AppText>
    </Column>
  );
}

export function RouteMap(props: RouteMapProps) {
  const trek = useTrailStore((state) => state.trek);
  return trek && <TrekMap {...props} trek={trek} />;
}

const styles = StyleSheet.create({
  map: {
    height: 240,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    overflow: 'hidden',
    backgroundColor: TONES.success.tint,
  },
  provider: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: COLORS.surface,
  },
  legendItem: { maxWidth: '100%' },
  legendDot: { width: 10, height: 10, borderRadius: 5 },
});
