import polyline from '@mapbox/polyline';
import type { Coordinates } from '@/domain/common/fields';

export type Bounds = [west: number, south: number, east: number, north: number];

// About 110 m. Gives a single point a non-empty bounding box.
const BOUNDS_MARGIN_DEGREES = 0.001;

export function decodeRoute(routePolyline: string): Coordinates[] {
  return polyline.decode(routePolyline).map(([lat, lon]) => ({ lat, lon }));
}

export function getBounds(points: readonly Coordinates[]): Bounds {
  const longitudes = points.map((point) => point.lon);
  const latitudes = points.map((point) => point.lat);
  return [
    Math.min(...longitudes) - BOUNDS_MARGIN_DEGREES,
    Math.min(...latitudes) - BOUNDS_MARGIN_DEGREES,
    Math.max(...longitudes) + BOUNDS_MARGIN_DEGREES,
    Math.max(...latitudes) + BOUNDS_MARGIN_DEGREES,
  ];
}

/** Compares planar distances in degrees, which is accurate enough over one trail. */
export function findNearestPoint<Point extends Coordinates>(points: readonly Point[], target: Coordinates) {
  const getDistance = (point: Point) => Math.hypot(point.lat - target.lat, point.lon - target.lon);
  return [...points].sort((first, second) => getDistance(first) - getDistance(second))[0];
}
