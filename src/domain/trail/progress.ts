import type { Coordinates, Position } from '@/domain/common/fields';
import { formatDuration, MINUTE_MS } from '@/domain/common/time';
import { formatDistance, getDistanceM, getLengthM, locateOnRoute } from './route';

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;
const MAX_FIX_ACCURACY_M = 200;
const OFF_ROUTE_DISTANCE_M = 150;

/** Null while it is unknown which way the walker is going. The route is walked there and back. */
export type WalkingDirection = 'outbound' | 'returning' | null;

/** Returns why nothing can be concluded from `position`, or null if it is usable. */
export function findFixProblem({ at, accuracyM }: Position, now: number): string | null {
  if (now - at > MAX_FIX_AGE_MS)
    return `Your last position is ${formatDuration(now - at)} old, so distances are not shown.`;
  return (accuracyM ?? Infinity) > MAX_FIX_ACCURACY_M
    ? 'Your position is too rough to give distances.'
    : null;
}

export function describeProgress(
  route: readonly Coordinates[],
  position: Position,
): { text: string; isOffRoute: boolean } | null {
  const location = locateOnRoute(route, position);
  if (!location) return null;
  const accuracyM = position.accuracyM ?? 0;
  if (location.offsetM - accuracyM > OFF_ROUTE_DISTANCE_M) {
    return {
      text: `You are about ${formatDistance(location.offsetM, accuracyM)} from the mapped route.`,
      isOffRoute: true,
    };
  }
  const progress =
    location.alongM < Math.max(100, accuracyM)
      ? 'near the start of'
      : `about ${formatDistance(location.alongM, accuracyM)} along`;
  return {
    text: `You are ${progress} the ${formatDistance(getLengthM(route))} mapped route.`,
    isOffRoute: false,
  };
}

/** Measures along the route only if both points are on it, and says "ahead" only if `direction` is known. */
export function describeDistanceTo(
  route: readonly Coordinates[],
  position: Position,
  target: Coordinates,
  direction: WalkingDirection,
): string {
  const accuracyM = position.accuracyM ?? 0;
  const directM = getDistanceM(position, target);
  if (directM <= Math.max(100, accuracyM)) return 'very close to you';
  const [from, to] = [locateOnRoute(route, position), locateOnRoute(route, target)];
  const alongM =
    from && to && Math.max(from.offsetM, to.offsetM) <= OFF_ROUTE_DISTANCE_M ? to.alongM - from.alongM : 0;
  // Across a bend an animal is much nearer than the path suggests.
  const isAlongRoute = Math.abs(alongM) > directM / 2 && Math.abs(alongM) < 2 * directM;
  if (!isAlongRoute) return `about ${formatDistance(directM, accuracyM)} away`;

  const distance = `about ${formatDistance(Math.abs(alongM), accuracyM)}`;
  if (!direction) return `${distance} ${alongM > 0 ? 'further from the start' : 'back towards the start'}`;
  return `${distance} ${alongM > 0 === (direction === 'outbound') ? 'ahead' : 'behind you'}`;
}
