import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore';
import { AppError } from '@/domain/common/errors';
import type { AppCollections, QuerySpec } from '@/domain/contract/collections';
import { withTimeout } from '../timeout';

const RESUBSCRIBE_DELAY_MS = 10_000;

export type CollectionName = keyof AppCollections;
export type Unsubscribe = () => void;
type ErrorHandler = (error: AppError) => void;

function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code } = error as FirestoreError;
  if (code === 'permission-denied') return new AppError('forbidden');
  return new AppError(code === 'unavailable' ? 'unreachable' : 'internal');
}

function awaitRequest<Result>(request: Promise<Result>, timeoutMs?: number): Promise<Result> {
  return withTimeout(request, timeoutMs).catch((error: unknown) => Promise.reject(toAppError(error)));
}

function buildQuery(spec: QuerySpec) {
  return query(
    collection(getFirestore(), spec.collection),
    ...(spec.filters ?? []).map((filter) => where(...filter)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

/** Firestore ends a listener at its first error. This starts it again after a delay. */
function subscribeWithRetry(
  subscribe: (onFailure: (error: unknown) => void) => Unsubscribe,
  onError?: ErrorHandler,
) {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleFailure);

  function handleFailure(error: unknown): void {
    onError?.(toAppError(error));
    retryTimer = setTimeout(() => (unsubscribe = subscribe(handleFailure)), RESUBSCRIBE_DELAY_MS);
  }
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** Reports server results only. Offline, Firestore emits an empty cached snapshot, which is ignored. */
export function subscribeToQuery<Name extends CollectionName>(
  spec: QuerySpec<Name>,
  onData: (documents: AppCollections[Name][]) => void,
  onError?: ErrorHandler,
): Unsubscribe {
  // Only changed documents are decoded, and unchanged ones keep their object identity.
  const documentsById = new Map<string, AppCollections[Name]>();
  return subscribeWithRetry(
    (onFailure) =>
      onSnapshot(
        buildQuery(spec),
        { includeMetadataChanges: true },
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') documentsById.delete(change.doc.id);
            else documentsById.set(change.doc.id, change.doc.data() as AppCollections[Name]);
          }
          if (!snapshot.metadata.fromCache)
            onData(snapshot.docs.map(({ id }) => documentsById.get(id) as AppCollections[Name]));
        },
        onFailure,
      ),
    onError,
  );
}

/** Reports server results only. `onError` receives `unreachable` whenever the connection is lost. */
export function subscribeToDocument<Name extends CollectionName>(
  name: Name,
  id: string,
  onData: (document: AppCollections[Name] | null) => void,
  onError?: ErrorHandler,
): Unsubscribe {
  return subscribeWithRetry(
    (onFailure) =>
      onSnapshot(
        doc(getFirestore(), name, id),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache) onError?.(new AppError('unreachable'));
          else onData((snapshot.data() ?? null) as AppCollections[Name] | null);
        },
        onFailure,
      ),
    onError,
  );
}

export type PageCursor = QueryDocumentSnapshot | null;

/** `nextCursor` is null after the last page. */
export async function fetchPage<Name extends CollectionName>(
  spec: QuerySpec<Name>,
  cursor: PageCursor = null,
) {
  const { docs } = await awaitRequest(
    getDocsFromServer(cursor ? query(buildQuery(spec), startAfter(cursor)) : buildQuery(spec)),
  );
  const nextCursor: PageCursor = docs.length === spec.limit ? (docs.at(-1) ?? null) : null;
  return { documents: docs.map((document) => document.data() as AppCollections[Name]), nextCursor };
}

export async function fetchDocument<Name extends CollectionName>(name: Name, id: string, timeoutMs?: number) {
  const snapshot = await awaitRequest(getDocFromServer(doc(getFirestore(), name, id)), timeoutMs);
  return (snapshot.data() ?? null) as AppCollections[Name] | null;
}

/** Creates the document, or replaces the given top-level fields. */
export function writeDocument<Name extends CollectionName>(
  name: Name,
  id: string,
  fields: Partial<AppCollections[Name]>,
) {
  return awaitRequest(
    setDoc(doc(getFirestore(), name, id), fields as object, { mergeFields: Object.keys(fields) }),
  );
}

export function deleteDocument(name: CollectionName, id: string): Promise<void> {
  return awaitRequest(deleteDoc(doc(getFirestore(), name, id)));
}

/** Skips the reconnection backoff. On React Native, Firestore cannot detect that the network is back. */
export async function reconnectFirestore(): Promise<void> {
  await disableNetwork(getFirestore());
  await enableNetwork(getFirestore());
}
