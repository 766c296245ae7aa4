import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AppCollections, QuerySpec } from '@/domain/contract/collections';
import type { OperationInput, OperationName } from '@/domain/contract/operations';
import {
  type CollectionName,
  fetchPage,
  type PageCursor,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from '@/lib/firebase/documents';
import { callOperation } from './operations';

export interface ServerData<Data> {
  /** Undefined until the server has answered. */
  data: Data | undefined;
  error: Error | null;
  refetch?: () => unknown;
}

type Subscribe<Data> = (
  onData: (data: Data) => void,
  onError: (error: Error) => void,
) => Unsubscribe | undefined;

/** Calls `subscribe` again whenever `key` changes, and never returns the data of a previous key. */
function useSubscription<Data>(key: string, subscribe: Subscribe<Data>): ServerData<Data> {
  const [state, setState] = useState<ServerData<Data> & { key: string }>();
  const startSubscription = useEffectEvent(subscribe);
  useEffect(
    () =>
      startSubscription(
        (data) => setState({ key, data, error: null }),
        (error) =>
          setState((previous) => ({ key, data: previous?.key === key ? previous.data : undefined, error })),
      ),
    [key],
  );
  return state?.key === key ? state : { data: undefined, error: null };
}

export function useLiveQuery<Name extends CollectionName>(spec: QuerySpec<Name> | null) {
  return useSubscription<AppCollections[Name][]>(JSON.stringify(spec), (onData, onError) =>
    spec ? subscribeToQuery(spec, onData, onError) : undefined,
  );
}

export function useLiveDocument<Name extends CollectionName>(name: Name, id: string | null) {
  return useSubscription<AppCollections[Name] | null>(`${name}/${id}`, (onData, onError) =>
    // An ID can come from a link. Encoding keeps a slash in it from addressing another path.
    id ? subscribeToDocument(name, encodeURIComponent(id), onData, onError) : undefined,
  );
}

export function usePagedQuery<Name extends CollectionName>(spec: QuerySpec<Name> | null) {
  return useInfiniteQuery({
    queryKey: ['pages', spec],
    queryFn: spec ? ({ pageParam }) => fetchPage(spec, pageParam) : skipToken,
    initialPageParam: null as PageCursor,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.documents),
  });
}

/** Calls an operation when its input changes. A null `input` disables the call. */
export function useOperationQuery<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name> | null,
  refetchInterval?: number,
) {
  return useQuery({
    queryKey: [name, input],
    queryFn: input ? () => callOperation(name, input) : skipToken,
    refetchInterval,
  });
}
