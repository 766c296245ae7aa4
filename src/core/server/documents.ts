import type { QuerySpec } from '@/domain/common/query';
import { type AppCollections, parseDocument } from '@/domain/contract';
import { getIdToken } from '@/lib/firebase/auth';
import {
  type ErrorHandler,
  listenToPath,
  listenToQuery,
  readPath,
  readQuery,
  writePath,
} from '@/lib/firebase/firestore';
import { logError } from '@/lib/logger';
import { parseItems, type Parser } from '@/lib/parser';
import type { Disposer } from '@/lib/worker';

export type AppCollectionName = keyof AppCollections;

function createDocumentParser<Name extends AppCollectionName>(
  collection: Name,
): Parser<AppCollections[Name]> {
  return (data) => {
    const document = data === undefined ? undefined : parseDocument(collection, data);
    if (data && !document) logError('document_damaged', { code: collection });
    return document as AppCollections[Name] | undefined;
  };
}

/** An ID can come from a link. Encoding keeps a slash in it from addressing another path. */
function getDocumentPath(collection: AppCollectionName, id: string): string {
  return `${collection}/${encodeURIComponent(id)}`;
}

export function subscribeToQuery<Name extends AppCollectionName>(
  spec: QuerySpec<Name>,
  onData: (documents: AppCollections[Name][]) => void,
  onError?: ErrorHandler,
): Disposer {
  return listenToQuery(spec, createDocumentParser(spec.collection), onData, onError);
}

export function subscribeToDocument<Name extends AppCollectionName>(
  collection: Name,
  id: string,
  onData: (document: AppCollections[Name] | null) => void,
  onError?: ErrorHandler,
): Disposer {
  return listenToPath(
    getDocumentPath(collection, id),
    (data) => onData(createDocumentParser(collection)(data) ?? null),
    onError,
  );
}

export async function fetchDocuments<Name extends AppCollectionName>(
  spec: QuerySpec<Name>,
): Promise<AppCollections[Name][]> {
  return parseItems(await readQuery(spec), createDocumentParser(spec.collection));
}

export async function fetchDocument<Name extends AppCollectionName>(
  collection: Name,
  id: string,
  timeoutMs?: number,
): Promise<AppCollections[Name] | null> {
  return createDocumentParser(collection)(await readPath(getDocumentPath(collection, id), timeoutMs)) ?? null;
}

export async function writeDocument<Name extends AppCollectionName>(
  collection: Name,
  id: string,
  fields: Partial<AppCollections[Name]>,
): Promise<void> {
  // Without credentials the rules would refuse the write. This rejects as `unauthenticated` instead.
  await getIdToken();
  await writePath(getDocumentPath(collection, id), fields);
}
