import { CodedError } from '@/lib/errors';

/** Replaces src/lib/firebase/firestore with in-memory collections. Queries ignore range filters. */
export const collections: Record<string, Record<string, object>> = {};
export const connection = { isOnline: true };

const listeners = new Set<() => void>();

function listDocuments({ collection, filters = [] }) {
  const matchesFilter = (document, [field, operator, value]) => {
    if (operator === 'in') return value.includes(document[field]);
    return operator !== '==' || document[field] === value;
  };
  return Object.values(collections[collection] ?? {}).filter((document) =>
    filters.every((filter) => matchesFilter(document, filter)),
  );
}

function findDocument(documentPath) {
  const [collection, id] = documentPath.split('/');
  return collections[collection]?.[id];
}

function addListener(listener) {
  listeners.add(listener);
  listener();
  return () => void listeners.delete(listener);
}

function assertOnline() {
  if (!connection.isOnline) throw new CodedError('unreachable');
}

export function notifyListeners() {
  for (const listener of [...listeners]) listener();
}

export function listenToQuery(spec, parse, onData) {
  return addListener(() => connection.isOnline && onData(listDocuments(spec).map(parse).filter(Boolean)));
}

export function listenToPath(documentPath, onData, onError) {
  return addListener(() =>
    connection.isOnline ? onData(findDocument(documentPath)) : onError?.(new CodedError('unreachable')),
  );
}

export const readQuery = jest.fn(async (spec) => {
  assertOnline();
  return listDocuments(spec);
});

export async function readPath(documentPath) {
  assertOnline();
  return findDocument(documentPath);
}

export const writePath = jest.fn(async () => assertOnline());
export const reconnectFirestore = jest.fn(async () => {});
