import { randomUUID } from 'expo-crypto';
import { sendOperation } from '@/core/server';
import { SOS_WINDOW_MS } from '@/domain/booking';
import { MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { getSosPosition, type Position, type SosEvent, type SosRequest, type SosStatus } from '@/domain/sos';
import { getNow } from '@/lib/device/clockStore';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { enqueueItem, type OutboxKind } from '@/lib/outbox/outboxStore';
import { createParser } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';
import { trackPosition, usePositionStore } from './locationStore';

const REFINEMENT_PERIOD_MS = 10 * MINUTE_MS;

export interface LocalSos {
  request: SosRequest;
  /** Null until the server has the event. */
  status: SosStatus | null;
}

interface SosState {
  sosByBooking: Record<string, LocalSos>;
}

export const useSosStore = createPersistedStore<SosState>({
  name: 'sos',
  owner: 'account',
  initialState: { sosByBooking: {} },
  parse: createParser<SosState>({ sosByBooking: 'object' }),
});

export const SOS_OUTBOX: OutboxKind<SosRequest> = {
  name: 'sos',
  owner: 'account',
  isUrgent: true,
  maxBackoffMs: 4 * SECOND_MS,
  async send([request]) {
    const { status } = await sendOperation('raiseSos', request);
    const current = findLocalSos(request.bookingId);
    if (current?.request.sosId === request.sosId) storeLocalSos({ ...current, status });
  },
  describe: () => 'Your SOS',
};

function queueSos(sos: LocalSos): void {
  storeLocalSos(sos);
  void enqueueItem(SOS_OUTBOX, sos.request.sosId, sos.request);
}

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
      queueSos({ ...sos, request: { ...sos.request, position } });
    }
  }
}

/** Queues the SOS immediately with the last position or none, and then tracks the position for a while. */
export async function raiseSos(bookingId: string): Promise<void> {
  const { position } = usePositionStore.getState();
  queueSos({ request: { sosId: randomUUID(), bookingId, requestedAt: getNow(), position }, status: null });
  if (await useLocationPermission.request()) setTimeout(trackPosition(), REFINEMENT_PERIOD_MS);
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
