import { z } from 'zod';
import { formatBookingId } from '@/domain/common/bookingId';
import { type Coordinates, coordinatesSchema, epochMsSchema, idSchema } from '@/domain/common/fields';
import { formatDateTime, MINUTE_MS } from '@/domain/common/time';

export const PING_INTERVAL_MS = 5 * MINUTE_MS;
// With only approximate location allowed, Android reports about 2 km and iOS 1 to 20 km.
const APPROXIMATE_ACCURACY_M = 1000;

export const positionSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0).nullable(),
  at: epochMsSchema,
});
export type Position = z.infer<typeof positionSchema>;

export const sosStatusSchema = z.enum(['open', 'acknowledged', 'resolved']);
export type SosStatus = z.infer<typeof sosStatusSchema>;

export const sosRequestSchema = z.object({
  sosId: idSchema,
  bookingId: idSchema,
  requestedAt: epochMsSchema,
  position: positionSchema.nullable(),
});
export type SosRequest = z.infer<typeof sosRequestSchema>;

export interface SosEvent {
  id: string;
  bookingId: string;
  userId: string;
  leadName: string;
  leadContact: string;
  count: number;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  locatedAt: number | null;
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
}

export function getSosPosition({ lat, lon, accuracyM, locatedAt }: SosEvent): Position | null {
  return lat === null || lon === null || locatedAt === null ? null : { lat, lon, accuracyM, at: locatedAt };
}

export function isApproximate({ accuracyM }: Position): boolean {
  return accuracyM !== null && accuracyM >= APPROXIMATE_ACCURACY_M;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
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
