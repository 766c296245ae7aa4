import type { GateState } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import type { Coordinates, Position } from '@/domain/common/fields';
import { formatDateTime, getStartOfDay, MINUTE_MS } from '@/domain/common/time';
import { createParser } from '@/lib/parser';
import type { SosRequest } from './schemas';

export const PING_INTERVAL_MS = 5 * MINUTE_MS;
// With only approximate location allowed, Android reports about 2 km and iOS 1 to 20 km.
const APPROXIMATE_ACCURACY_M = 1000;

export type SosStatus = 'open' | 'acknowledged' | 'resolved';

export interface SosEvent {
  id: string;
  /** Incremented on every write, so that a phone can discard an older copy. */
  version: number;
  /** Every request that this event stands for, oldest first. A person has one open event per booking. */
  requestIds: string[];
  bookingId: string;
  userId: string;
  /** The name of the person who asked for help, who is the organiser or a companion. */
  leadName: string;
  leadContact: string;
  count: number;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  locatedAt: number | null;
  /** Where help was asked for. The fields above have the latest position. */
  firstPosition: Position | null;
  /** When the person said that they are safe. Only an administrator resolves the event. */
  safeAt: number | null;
  /** When a better position last caused an alert. */
  positionAlertedAt: number | null;
  status: SosStatus;
  /** When the control room is alerted again. Null once the event is acknowledged. */
  nextAlertAt: number | null;
  /** When the button was held. Earlier than `createdAt` if the phone had no signal. */
  requestedAt: number;
  createdAt: number;
}

export interface LocationPing extends Position {
  id: string;
  bookingId: string;
  userId: string;
  /** Whose position it is. Absent in format 1, where it is always the organiser's. */
  name?: string;
}

export function getSosPosition({ lat, lon, accuracyM, locatedAt }: SosEvent): Position | null {
  return lat === null || lon === null || locatedAt === null ? null : { lat, lon, accuracyM, at: locatedAt };
}

export const parseSosEvent = createParser<SosEvent>(
  { id: 'string', bookingId: 'string', status: 'string' },
  (stored) => ({
    version: 0,
    requestIds: [stored.id],
    firstPosition: null,
    safeAt: null,
    positionAlertedAt: null,
  }),
);

/** Returns the group's exit if it came after help was asked for. Positions end there. */
export function findExitAfter({ status, exitedAt }: GateState, requestedAt: number): number | null {
  return status === 'exited' && exitedAt !== null && exitedAt > requestedAt ? exitedAt : null;
}

/** True if `position` is missing, or was already old when help was asked for. */
export function isStalePosition(position: Position | null, requestedAt: number): boolean {
  return !position || position.at < requestedAt - MINUTE_MS;
}

export function isApproximate({ accuracyM }: Position): boolean {
  return accuracyM !== null && accuracyM >= APPROXIMATE_ACCURACY_M;
}

function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function formatPosition(position: Position): string {
  const accuracy = position.accuracyM === null ? '' : ` (within ${Math.round(position.accuracyM)} m)`;
  return formatCoordinates(position) + accuracy;
}

export function formatSosText({ bookingId, position }: Pick<SosRequest, 'bookingId' | 'position'>): string {
  const location = position ? `${formatPosition(position)} on ${formatDateTime(position.at)}` : 'unknown';
  return `SOS. We need help on the trail. Booking ${formatBookingId(bookingId)}. Position: ${location}.`;
}

export const MAX_PINGS_PER_REQUEST = 100;

/** True if `epochMs` lies between the booking's recorded entry and its exit. */
export function wasOnTrail({ status, enteredAt, exitedAt }: GateState, epochMs: number): boolean {
  if (enteredAt === null || epochMs < getStartOfDay(enteredAt)) return false;
  return status === 'entered' || epochMs <= (exitedAt ?? 0);
}
