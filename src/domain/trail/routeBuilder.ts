import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import { AppError } from '@/domain/common/errors';
import type { Coordinates } from '@/domain/common/fields';
import { sumBy } from '@/domain/common/objects';
import type { TrackPiece, TrackPoint } from './gpx';
import { getDistanceM, getLengthM } from './route';
import { ELEVATION_SAMPLE_COUNT, MAX_POLYLINE_LENGTH } from './trek';
import type { Trek } from './trekSchema';

// About 3 m, below the accuracy of a handheld GPS receiver.
const SIMPLIFY_TOLERANCE_DEGREES = 0.00003;

export interface BuiltRoute extends Pick<Trek, 'routePolyline' | 'elevationsM'> {
  /** The highest point, or the last one if there are no elevations. */
  summit: Coordinates;
  /** The total length of the straight lines between pieces. */
  gapM: number;
}

/** Interpolates at even distances along `points`. Returns an empty list unless most of them have an elevation. */
function sampleElevations(points: readonly TrackPoint[]): number[] {
  let totalM = 0;
  const readings = points.flatMap((point, index) => {
    totalM += getDistanceM(points[index - 1] ?? point, point);
    // Planners write 0 for an unknown elevation.
    return point.elevationM ? { alongM: totalM, elevationM: point.elevationM } : [];
  });
  const [firstReading] = readings;
  if (!firstReading || readings.length < 0.8 * points.length) return [];
  return Array.from({ length: ELEVATION_SAMPLE_COUNT }, (_, index) => {
    const alongM = (totalM * index) / (ELEVATION_SAMPLE_COUNT - 1);
    const before = readings.findLast((reading) => reading.alongM <= alongM) ?? firstReading;
    const after = readings.find((reading) => reading.alongM > alongM) ?? before;
    const fraction = after === before ? 0 : (alongM - before.alongM) / (after.alongM - before.alongM);
    return Math.round(before.elevationM + fraction * (after.elevationM - before.elevationM));
  });
}

/** Joins `pieces`, which must not be empty, in order. */
export function buildRoute(pieces: readonly TrackPiece[]): BuiltRoute {
  const points = pieces.flatMap((piece) => piece.points);
  const simplified = simplify(
    points.map(({ lat, lon }) => ({ x: lon, y: lat })),
    SIMPLIFY_TOLERANCE_DEGREES,
  );
  const routePolyline = polyline.encode(simplified.map(({ x, y }) => [y, x]));
  if (routePolyline.length > MAX_POLYLINE_LENGTH) throw new AppError('gpx_too_large');
  const { lat, lon } = points.reduce((highest, point) =>
    (point.elevationM ?? 0) >= (highest.elevationM ?? 0) ? point : highest,
  );
  return {
    routePolyline,
    elevationsM: sampleElevations(points),
    summit: { lat, lon },
    gapM: getLengthM(points) - sumBy(pieces, (piece) => getLengthM(piece.points)),
  };
}
