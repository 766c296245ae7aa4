import { useState } from 'react';
import { useTrailStore } from '@/core/trail';
import type { Booking } from '@/domain/booking';
import type { Position } from '@/domain/common/fields';
import { HOUR_MS } from '@/domain/common/time';
import { decodeRoute, findFixProblem, locateOnRoute, type WalkingDirection } from '@/domain/trail';

const MIN_MOVEMENT_M = 80;

/** Measured from movement along the route. Before that, a group that entered recently is taken to be outbound. */
export function useWalkingDirection(
  position: Position | null,
  { enteredAt, startsAt }: Booking,
  now: number,
): WalkingDirection {
  const trek = useTrailStore((state) => state.trek);
  const [anchor, setAnchor] = useState<{ alongM: number; direction: WalkingDirection }>();
  const location =
    position &&
    !findFixProblem(position, now) &&
    locateOnRoute(decodeRoute(trek?.routePolyline ?? ''), position);
  if (location && !anchor) setAnchor({ alongM: location.alongM, direction: null });
  if (
    location &&
    anchor &&
    Math.abs(location.alongM - anchor.alongM) > MIN_MOVEMENT_M + (position.accuracyM ?? 0)
  ) {
    setAnchor({
      alongM: location.alongM,
      direction: location.alongM > anchor.alongM ? 'outbound' : 'returning',
    });
  }
  const isEarly = now - (enteredAt ?? startsAt) < ((trek?.durationH ?? 0) * HOUR_MS) / 3;
  return anchor?.direction ?? (isEarly ? 'outbound' : null);
}
