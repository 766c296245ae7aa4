import { randomUUID } from 'expo-crypto';
import { presentNotifications } from '@/core/alert';
import { useBookingStore } from '@/core/booking';
import { sendOperation } from '@/core/server';
import { createBookingNotification } from '@/domain/alert';
import { type Booking, isSosAvailable, SOS_WINDOW_MS } from '@/domain/booking';
import type { Position } from '@/domain/common/fields';
import { formatDateTime, MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { findExitAfter, getSosPosition, type SosEvent, type SosRequest, type SosStatus } from '@/domain/sos';
import { getNow } from '@/lib/device/clockStore';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { enqueueItem, type OutboxKind } from '@/lib/outbox/outboxStore';
import { createParser, parseItems } from '@/lib/parser';
import { createPersistedStore, getStorageAccountId } from '@/lib/storage/persistence';
import { trackPosition, usePositionStore } from './locationStore';

const REFINEMENT_PERIOD_MS = 10 * MINUTE_MS;
const LATE_AFTER_MS = 10 * MINUTE_MS;

export interface LocalSos {
  request: SosRequest;
  /** Null until the server has the event. */
  status: SosStatus | null;
  /** The version of the server's event that `status` came from. */
  version: number;
  hasServerPosition: boolean;
}

const parseLocalSos = createParser<LocalSos>({ request: 'object', status: 'nullable' }, (stored) => ({
  version: 0,
  hasServerPosition: stored.status !== null && stored.request.position !== null,
}));

const parseSosRequest = createParser<SosRequest>(
  { sosId: 'string', bookingId: 'string', requestedAt: 'number' },
  (stored) => ({ firstPosition: stored.position, safeAt: null }),
);

export const useSosStore = createPersistedStore<{ sosByBooking: Record<string, LocalSos> }>({
  name: 'sos',
  owner: 'account',
  initialState: { sosByBooking: {} },
  parse(stored) {
    const sosByBooking: Record<string, LocalSos> = {};
    for (const sos of parseItems(Object.values(stored.sosByBooking ?? {}), parseLocalSos)) {
      const request = parseSosRequest(sos.request);
      if (request) sosByBooking[request.bookingId] = { ...sos, request };
    }
    return { sosByBooking };
  },
});

export const SOS_OUTBOX: OutboxKind<SosRequest> = {
  name: 'sos',
  owner: 'account',
  isUrgent: true,
  maxBackoffMs: 4 * SECOND_MS,
  send: ([request]) => sendOperation('raiseSos', request),
  describe: () => 'Your SOS',
};

function storeLocalSos(sos: LocalSos): void {
  void useSosStore.update({
    sosByBooking: { ...useSosStore.getState().sosByBooking, [sos.request.bookingId]: sos },
  });
}

function queueRequest(sos: LocalSos, changes: Partial<SosRequest> = {}): void {
  const request = { ...sos.request, ...changes };
  void enqueueItem(SOS_OUTBOX, request.sosId, request);
  storeLocalSos({ ...sos, request });
}

/** True until the person says that they are safe, or an administrator resolves the SOS. */
export function isCallingForHelp({ request, status }: LocalSos): boolean {
  return request.safeAt === null && status !== 'resolved';
}

export function isSendingPositions(sos: LocalSos, booking: Booking | undefined, now: number): boolean {
  const { requestedAt } = sos.request;
  const hasExitedSince = booking !== undefined && findExitAfter(booking, requestedAt) !== null;
  return isCallingForHelp(sos) && !hasExitedSince && now - requestedAt < SOS_WINDOW_MS;
}

export function listSosSendingPositions(): LocalSos[] {
  const { bookingsById } = useBookingStore.getState();
  return Object.values(useSosStore.getState().sosByBooking).filter((sos) =>
    isSendingPositions(sos, bookingsById[sos.request.bookingId], getNow()),
  );
}

function isImprovement(candidate: Position, current: Position | null): boolean {
  // A stored position in the future comes from a clock that has since been corrected.
  if (!current || current.at > getNow() || candidate.at - current.at >= MINUTE_MS) return true;
  return candidate.at > current.at && (candidate.accuracyM ?? Infinity) < (current.accuracyM ?? Infinity);
}

/** Attaches a better position to every SOS that sends positions. The first current one is kept too. */
export function refineSosPositions(position: Position): void {
  for (const sos of listSosSendingPositions()) {
    const { firstPosition, requestedAt } = sos.request;
    if (!isImprovement(position, sos.request.position)) continue;
    const isFirst = !firstPosition || position.at - requestedAt < MINUTE_MS;
    queueRequest(sos, { position, firstPosition: isFirst ? position : firstPosition });
  }
}

/** Queues the SOS immediately with the last position or none, and then tracks the position for a while. */
export async function raiseSos(bookingId: string): Promise<void> {
  const { position } = usePositionStore.getState();
  const request = {
    sosId: randomUUID(),
    bookingId,
    requestedAt: getNow(),
    position,
    firstPosition: position,
    safeAt: null,
  };
  queueRequest({ request, status: null, version: 0, hasServerPosition: false });
  if (await useLocationPermission.request()) setTimeout(trackPosition(), REFINEMENT_PERIOD_MS);
}

/** An unsent SOS is reported too, because the server may have it although its reply was lost. */
export function reportSafe(sos: LocalSos): void {
  queueRequest(sos, { safeAt: getNow() });
}

function announceLateArrival(event: SosEvent): void {
  const notification = createBookingNotification(event.bookingId, {
    id: `sos-arrived-${event.id}`,
    title: 'Your SOS has now reached the control room',
    body: `You sent it on ${formatDateTime(event.requestedAt)}. If you no longer need help, open it and tap “We are safe now”.`,
    createdAt: getNow(),
  });
  void presentNotifications([{ ...notification, severity: 'critical', canBeMuted: false }]);
}

/** Applies the server's copy of an event. An older copy is ignored, and an unsent request is never replaced. */
export function storeSosEvent(event: SosEvent): void {
  const { bookingId, requestedAt, firstPosition, safeAt, status, version } = event;
  const local = useSosStore.getState().sosByBooking[bookingId];
  const isSameEvent = local !== undefined && event.requestIds.includes(local.request.sosId);
  const isNewer = isSameEvent
    ? version >= local.version
    : !local || (local.status !== null && requestedAt > local.request.requestedAt);
  if (event.userId !== getStorageAccountId() || !isNewer) return;

  const sosId = event.requestIds.at(-1) ?? event.id;
  const request =
    local?.request.sosId === sosId
      ? { ...local.request, safeAt: local.request.safeAt ?? safeAt }
      : { sosId, bookingId, requestedAt, position: getSosPosition(event), firstPosition, safeAt };
  const sos = { request, status, version, hasServerPosition: event.locatedAt !== null };
  storeLocalSos(sos);
  if (local?.status === null && isCallingForHelp(sos) && getNow() - requestedAt > LATE_AFTER_MS)
    announceLateArrival(event);
}

export function findCallForHelp({ sosByBooking } = useSosStore.getState()): LocalSos | undefined {
  return Object.values(sosByBooking).find(isCallingForHelp);
}

export function hasUnsentSos({ sosByBooking } = useSosStore.getState()): boolean {
  return Object.values(sosByBooking).some((sos) => sos.status === null && isCallingForHelp(sos));
}

/** An SOS that is not resolved stays within reach after the trek's window has closed. */
export function useIsSosOffered(booking: Booking | undefined, now: number): boolean {
  const sos = useSosStore(({ sosByBooking }) => booking && sosByBooking[booking.id]);
  const isUnresolved =
    sos !== undefined && (sos.status === null ? isCallingForHelp(sos) : sos.status !== 'resolved');
  return isUnresolved || (booking !== undefined && isSosAvailable(booking, now));
}
