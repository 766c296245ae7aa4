import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { TONES } from '@/constants/colors';
import { useNoticeStore } from '@/core/notice';
import { useTrailStore } from '@/core/trail';
import type { Position } from '@/domain/common/fields';
import { formatAge } from '@/domain/common/time';
import { listActiveNotices, type Sighting } from '@/domain/notice';
import {
  decodeRoute,
  describeDistanceTo,
  describeProgress,
  FIELD_GUIDE,
  findFixProblem,
  locateOnRoute,
  type WalkingDirection,
} from '@/domain/trail';
import { RouteMap } from '@/features/map';
import { listSightingMarkers, SEVERITY_STYLES } from '@/features/notice';

// Further away than this, the walker would shrink the route to a dot.
const MAX_SHOWN_OFFSET_M = 3000;

interface WildlifeMapProps {
  now: number;
  position?: Position | null;
  direction?: WalkingDirection;
}

/** The route with every active sighting and, on the trail, the walker. The same facts follow in words. */
export function WildlifeMap({ now, position, direction = null }: WildlifeMapProps) {
  const navigation = useNavigation();
  const route = decodeRoute(useTrailStore((state) => state.trek?.routePolyline ?? ''));
  const advisories = listActiveNotices(
    useNoticeStore((state) => state.notices),
    now,
  ).flatMap(({ id, severity, sighting }) => (sighting ? { id, severity, sighting } : []));
  const fixProblem = position && findFixProblem(position, now);
  const usablePosition = fixProblem ? null : position;
  const progress = usablePosition && describeProgress(route, usablePosition);
  const shownPosition =
    position && (locateOnRoute(route, position)?.offsetM ?? 0) <= MAX_SHOWN_OFFSET_M ? position : undefined;

  const markers = advisories.flatMap(({ sighting, severity }) =>
    listSightingMarkers(sighting, severity, now),
  );
  if (shownPosition)
    markers.unshift({
      ...shownPosition,
      label: fixProblem ? 'Last known' : 'You',
      color: TONES[fixProblem ? 'neutral' : 'info'].text,
    });

  function describeSighting({ species, seenAt, coordinates }: Sighting): string {
    const distance =
      usablePosition && coordinates
        ? `, ${describeDistanceTo(route, usablePosition, coordinates, direction)}`
        : '';
    return `${FIELD_GUIDE[species].name}, seen ${formatAge(seenAt, now)}${distance}`;
  }

  return (
    <>
      {advisories.map(({ id, severity, sighting }) => (
        <ListRow
          key={id}
          icon="paw"
          tone={SEVERITY_STYLES[severity].tone}
          title={describeSighting(sighting)}
          description={sighting.locationName}
          onPress={() => navigation.navigate('Notice', { noticeId: id })}
        />
      ))}
      {fixProblem ? <Banner tone="neutral" icon="crosshairs-question" message={fixProblem} /> : null}
      {progress && (
        <Banner
          tone={progress.isOffRoute ? 'warning' : 'info'}
          icon="map-marker-distance"
          message={progress.text}
        />
      )}
      <RouteMap markers={markers} focus={shownPosition} hasProfile />
    </>
  );
}
