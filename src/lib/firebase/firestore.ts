import {
  collection,
  disableNetwork,
  doc,
  type DocumentSnapshot,
  enableNetwork,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QuerySnapshot,
  setDoc,
  where,
} from 'firebase/firestore';
import { CodedError } from '../errors';
import { logError } from '../logger';
import type { Parser } from '../parser';
import type { QuerySpec } from '../querySpec';
import { withTimeout } from '../timeout';
import type { Disposer } from '../worker';
import { getFirestoreClient } from './firebase';

const RESUBSCRIBE_DELAY_MS = 10_000;

export type ErrorHandler = (error: Error) => void;

function toCodedError(error: unknown): CodedError {
  if (error instanceof CodedError) return error;
  const { code } = error as FirestoreError;
  if (code === 'permission-denied') return new CodedError('forbidden');
  if (code === 'unavailable') return new CodedError('unreachable');
  logError('firestore_failed', error);
  return new CodedError('internal');
}

function awaitRequest<Result>(request: Promise<Result>, timeoutMs?: number): Promise<Result> {
  return withTimeout(request, timeoutMs).catch((error: unknown) => Promise.reject(toCodedError(error)));
}

function buildQuery(spec: QuerySpec) {
  return query(
    collection(getFirestoreClient(), spec.collection),
    ...(spec.filters ?? []).map((filter) => where(...filter)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

/** Firestore ends a listener at its first error. This starts it again after a delay. */
function listenWithRetry(
  listen: (onFailure: (error: unknown) => void) => Disposer,
  onError?: ErrorHandler,
): Disposer {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = listen(handleFailure);

  function handleFailure(error: unknown): void {
    onError?.(toCodedError(error));
    retryTimer = setTimeout(() => (unsubscribe = listen(handleFailure)), RESUBSCRIBE_DELAY_MS);
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** Reports server results only. Offline, Firestore emits an empty cached snapshot, which is ignored. */
export function listenToQuery<Value>(
  spec: QuerySpec,
  parse: Parser<Value>,
  onData: (values: Value[]) => void,
  onError?: ErrorHandler,
): Disposer {
  // Only changed documents are parsed, and unchanged ones keep their object identity.
  const valuesById = new Map<string, Value | undefined>();

  function handleSnapshot(snapshot: QuerySnapshot): void {
    for (const change of snapshot.docChanges()) {
      if (change.type === 'removed') valuesById.delete(change.doc.id);
      else valuesById.set(change.doc.id, parse(change.doc.data()));
    }
    if (!snapshot.metadata.fromCache) onData(snapshot.docs.flatMap(({ id }) => valuesById.get(id) ?? []));
  }

  return listenWithRetry(
    (onFailure) => onSnapshot(buildQuery(spec), { includeMetadataChanges: true }, handleSnapshot, onFailure),
    onError,
  );
}

/** Reports server results only. `onError` receives `unreachable` whenever the connection is lost. */
export function listenToPath(
  path: string,
  onData: (data: unknown) => void,
  onError?: ErrorHandler,
): Disposer {
  function handleSnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.metadata.fromCache) onError?.(new CodedError('unreachable'));
    else onData(snapshot.data());
  }

  return listenWithRetry(
    (onFailure) =>
      onSnapshot(
        doc(getFirestoreClient(), path),
        { includeMetadataChanges: true },
        handleSnapshot,
        onFailure,
      ),
    onError,
  );
}

export async function readQuery(spec: QuerySpec): Promise<unknown[]> {
  const { docs } = await awaitRequest(getDocsFromServer(buildQuery(spec)));
  return docs.map((snapshot) => snapshot.data());
}

export async function readPath(path: string, timeoutMs?: number): Promise<unknown> {
  return (await awaitRequest(getDocFromServer(doc(getFirestoreClient(), path)), timeoutMs)).data();
}

/**
 * Creates the document, or replaces the given top-level fields. Firestore still sends a write that has
 * timed out, so call this only from the outbox, where a timeout is not reported as a failure.
 */
export function writePath(path: string, fields: object): Promise<void> {
  return awaitRequest(setDoc(doc(getFirestoreClient(), path), fields, { mergeFields: Object.keys(fields) }));
}

/** Skips the reconnection backoff. On React Native, Firestore cannot detect that the network is back. */
export async function reconnectFirestore(): Promise<void> {
  await disableNetwork(getFirestoreClient());
  await enableNetwork(getFirestoreClient());
}
