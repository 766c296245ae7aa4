import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { callOperation } from '@/core/server/operations';
import { SOS_WINDOW_MS } from '@/domain/booking/booking';
import { MINUTE_MS } from '@/domain/common/time';
import {
  getSosPosition,
  type Position,
  type SosEvent,
  sosRequestSchema,
  sosStatusSchema,
} from '@/domain/sos/sos';
import { getNow } from '@/lib/device/clockStore';
import { requestPermission } from '@/lib/device/permissionStore';
import { createPersistedStore } from '@/lib/storage/persistence';
import { trackPosition, usePositionStore } from './locationStore';

const REFINEMENT_PERIOD_MS = 10 * MINUTE_MS;

const localSosSchema = z.object({
  request: sosRequestSchema,
  /** Null until the server has the event. */
  status: sosStatusSchema.nullable(),
  /** False while the server lacks the request or its latest position. */
  isSent: z.boolean(),
});
export type LocalSos = z.infer<typeof localSosSchema>;

const sosStateSchema = z.object({ sosByBooking: z.record(z.string(), localSosSchema) });

export const useSosStore = createPersistedStore<z.infer<typeof sosStateSchema>>(
  'sos',
  { sosByBooking: {} },
  (data) => sosStateSchema.safeParse(data).data,
);

function findLocalSos(bookingId: string): LocalSos | undefined {
  return useSosStore.getState().sosByBooking[bookingId];
}

function storeLocalSos(sos: LocalSos): void {
  void useSosStore.update({
    sosByBooking: { ...useSosStore.getState().sosByBooking, [sos.request.bookingId]: sos },
  });
}

function isImprovement(candidate: Position, current: Position | null): boolean {
  if (!current || candidate.at - current.at >= MINUTE_MS) return true;
  return candidate.at > current.at && (candidate.accuracyM ?? Infinity) < (current.accuracyM ?? Infinity);
}

/** Attaches a better position to every unresolved SOS. */
export function refineSosPositions(position: Position): void {
  for (const sos of Object.values(useSosStore.getState().sosByBooking)) {
    const isActive =
      sos.status === null ||
      (sos.status !== 'resolved' && getNow() - sos.request.requestedAt < SOS_WINDOW_MS);
    if (isActive && isImprovement(position, sos.request.position)) {
      storeLocalSos({ ...sos, request: { ...sos.request, position }, isSent: false });
    }
  }
}

/** Queues the SOS immediately with the last position or none, and then tracks the position for a while. */
export async function raiseSos(bookingId: string): Promise<void> {
  const { position } = usePositionStore.getState();
  storeLocalSos({
    request: { sosId: randomUUID(), bookingId, requestedAt: getNow(), position },
    status: null,
    isSent: false,
  });
  if (await requestPermission('location')) setTimeout(trackPosition(), REFINEMENT_PERIOD_MS);
}

async function sendSos({ request }: LocalSos): Promise<void> {
  const { status } = await callOperation('raiseSos', request);
  const current = findLocalSos(request.bookingId);
  if (current?.request.sosId === request.sosId)
    storeLocalSos({ ...current, status, isSent: current.request === request });
}

export async function sendQueuedSos(): Promise<void> {
  await Promise.all(
    Object.values(useSosStore.getState().sosByBooking)
      .filter((sos) => !sos.isSent)
      .map(sendSos),
  );
}

/** Applies the server's events for one booking. A request that is still unsent is never replaced. */
export function applyServerSosEvents(events: readonly SosEvent[]): void {
  for (const event of [...events].sort((first, second) => first.createdAt - second.createdAt)) {
    const { id: sosId, bookingId, requestedAt, status } = event;
    const local = findLocalSos(bookingId);
    if (local?.request.sosId === sosId) {
      storeLocalSos({ ...local, status });
    } else if (!local || (local.status === 'resolved' && requestedAt > local.request.requestedAt)) {
      storeLocalSos({
        request: { sosId, bookingId, requestedAt, position: getSosPosition(event) },
        status,
        isSent: true,
      });
    }
  }
}

export function findUnsentSos({ sosByBooking } = useSosStore.getState()): LocalSos | undefined {
  return Object.values(sosByBooking).find((sos) => sos.status === null);
}

export function hasUnsentSos(state = useSosStore.getState()): boolean {
  return findUnsentSos(state) !== undefined;
}
