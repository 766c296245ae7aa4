import { type ReactNode, use } from 'react';
import { getErrorMessage } from '@/domain/contract';
import type { ServerData } from '@/lib/serverData';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { ShellContext } from './ShellContext';
import { Skeleton } from './Skeleton';

interface DataViewProps<Data> {
  source: ServerData<Data | null>;
  children?: (data: Data) => ReactNode;
}

/** Renders `children` with the data, or else the loading, offline, error or not-found state. */
export function DataView<Data>({ source, children }: DataViewProps<Data>) {
  const { isOffline } = use(ShellContext);
  if (source.data === null) {
    return (
      <EmptyState
        icon="file-question-outline"
        tone="neutral"
        title="Not found"
        message="Check the link, or go back and try again."
      />
    );
  }
  if (source.data !== undefined) return children?.(source.data);

  const retryButton = source.refetch && (
    <Button label="Try again" variant="outlined" onPress={source.refetch} />
  );
  if (isOffline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title="You are offline"
        message="Connect to the internet to see this."
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (!source.error) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Could not load this"
      message={getErrorMessage(source.error)}
    >
      {retryButton}
    </EmptyState>
  );
}

interface Pager {
  hasNextPage: boolean;
  isFetching: boolean;
  error: Error | null;
  fetchNextPage: () => unknown;
}

export function LoadMoreButton({ pager }: { pager: Pager }) {
  const { isOffline } = use(ShellContext);
  if (!pager.hasNextPage) return null;
  return (
    <Column>
      <ErrorBanner error={pager.error} />
      <Button
        label={isOffline ? 'Connect to see more' : 'Show more'}
        variant="outlined"
        isDisabled={isOffline}
        isLoading={pager.isFetching && !isOffline}
        onPress={pager.fetchNextPage}
      />
    </Column>
  );
}
