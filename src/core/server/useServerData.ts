import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { AppCollections, OperationInput, OperationName } from '@/domain/contract';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { logError } from '@/lib/logger';
import type { Disposer } from '@/lib/worker';
import { type AppCollectionName, subscribeToDocument, subscribeToQuery } from './documents';
import { callOperation } from './operations';

type Subscribe<Data> = (
  onData: (data: Data) => void,
  onError: (error: Error) => void,
) => Disposer | undefined;

interface ReadState<Data> {
  key: string;
  attempt: number;
  data: Data | undefined;
  error: Error | null;
}

/**
 * Reads data that is not stored offline. It lives in the calling component, so personal data does not
 * outlast its screen. `subscribe` runs again when `key` changes; a null `key` reads nothing.
 */
function useServerData<Data>(key: string | null, subscribe: Subscribe<Data>) {
  const [state, setState] = useState<ReadState<Data>>();
  const [attempt, refetch] = useReducer((count: number) => count + 1, 0);
  const startSubscription = useEffectEvent(subscribe);
  useEffect(() => {
    if (key === null) return undefined;
    return startSubscription(
      (data) => setState({ key, attempt, data, error: null }),
      (error) =>
        setState((previous) => ({
          key,
          attempt,
          data: previous?.key === key ? previous.data : undefined,
          error,
        })),
    );
  }, [key, attempt]);

  const current = state?.key === key ? state : undefined;
  const isFetching = key !== null && current?.attempt !== attempt;
  return { data: current?.data, error: isFetching ? null : (current?.error ?? null), isFetching, refetch };
}

export function useLiveQuery<Name extends AppCollectionName>(spec: QuerySpec<Name> | null) {
  return useServerData<AppCollections[Name][]>(spec && JSON.stringify(spec), (onData, onError) =>
    spec ? subscribeToQuery(spec, onData, onError) : undefined,
  );
}

export function useLiveDocument<Name extends AppCollectionName>(collection: Name, id: string | null) {
  return useServerData<AppCollections[Name] | null>(id && `${collection}/${id}`, (onData, onError) =>
    id ? subscribeToDocument(collection, id, onData, onError) : undefined,
  );
}

/** A live query whose limit grows by `spec.limit` with each page, so every page stays current. */
export function usePagedQuery<Name extends AppCollectionName>(spec: QuerySpec<Name> | null) {
  const key = spec && JSON.stringify(spec);
  const [pages, setPages] = useState({ key, count: 1 });
  const pageCount = pages.key === key ? pages.count : 1;
  const limit = pageCount * (spec?.limit ?? PAGE_SIZE);
  const source = useServerData<AppCollections[Name][]>(key, (onData, onError) =>
    spec ? subscribeToQuery({ ...spec, limit }, onData, onError) : undefined,
  );

  function fetchNextPage(): void {
    if (!source.error) setPages({ key, count: pageCount + 1 });
    source.refetch();
  }

  const isPageMissing = pageCount > 1 && (source.isFetching || source.error !== null);
  return { ...source, hasNextPage: isPageMissing || source.data?.length === limit, fetchNextPage };
}

/** Runs `request` when `key` changes, and again when the connection returns after a failure. */
export function useRequest<Data>(key: string | null, request: () => Promise<Data>) {
  const source = useServerData<Data>(key, (onData, onError) => {
    let isCurrent = true;
    request().then(
      (data) => isCurrent && onData(data),
      (error: Error) => {
        logError('request_failed', error);
        if (isCurrent) onError(error);
      },
    );
    return () => void (isCurrent = false);
  });
  const isOffline = useIsOffline();
  const retryFailure = useEffectEvent(() => source.error && source.refetch());
  useEffect(() => void (isOffline || retryFailure()), [isOffline]);
  return source;
}

/** Calls an operation when its input changes. A null `input` disables the call. */
export function useOperationQuery<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name> | null,
) {
  return useRequest(input && JSON.stringify([name, input]), () =>
    callOperation(name, input as OperationInput<Name>),
  );
}
