import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import type { Coordinates } from '@/domain/common/fields';
import type { Landmark } from './trekSchema';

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

function toLonLat({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

export function getDistanceM(first: Coordinates, second: Coordinates): number {
  return new CheapRuler(first.lat, 'meters').distance(toLonLat(first), toLonLat(second));
}

export function getLengthM(route: readonly Coordinates[]): number {
  return new CheapRuler(route[0]?.lat ?? 0, 'meters').lineDistance(route.map(toLonLat));
}

function findNearestPoint<Point extends Coordinates>(points: readonly Point[], target: Coordinates) {
  return [...points].sort((first, second) => getDistanceM(target, first) - getDistanceM(target, second))[0];
}

/** Returns the point of `route` that is nearest to `target`, how far along that is, and how far `target` is from it. */
export function locateOnRoute(route: readonly Coordinates[], target: Coordinates) {
  if (route.length < 2) return null;
  const {
    point: [lon, lat],
    index,
  } = new CheapRuler(target.lat, 'meters').pointOnLine(route.map(toLonLat), toLonLat(target));
  const point = { lat, lon };
  return {
    point,
    alongM: getLengthM([...route.slice(0, index + 1), point]),
    offsetM: getDistanceM(point, target),
  };
}

/** Rounds to 100 m, or to the next multiple of 100 m above `accuracyM`. */
export function formatDistance(distanceM: number, accuracyM = 0): string {
  const stepM = 100 * Math.max(1, Math.ceil(accuracyM / 100));
  const roundedM = Math.round(distanceM / stepM) * stepM;
  return roundedM < 1000 ? `${roundedM} m` : `${roundedM / 1000} km`;
}

const NEAR_DISTANCE_M = 300;

/** Names `coordinates` by the nearest landmark, with the distance unless it is near. */
export function describeLocation(landmarks: readonly Landmark[], coordinates: Coordinates): string {
  const landmark = findNearestPoint(landmarks, coordinates);
  if (!landmark) return 'the marked spot';
  const distanceM = getDistanceM(landmark, coordinates);
  return distanceM <= NEAR_DISTANCE_M ? landmark.name : `${formatDistance(distanceM)} from ${landmark.name}`;
}
