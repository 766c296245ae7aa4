import type { ReactNode } from 'react';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import type { ServerData } from '@/core/server/useServerData';
import { getErrorMessage } from '@/domain/common/errorMessages';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { Skeleton } from './Skeleton';

interface DataViewProps<Data> {
  source: ServerData<Data | null>;
  children?: (data: Data) => ReactNode;
}

/** Renders `children` with the data, or else the loading, offline, error or not-found state. */
export function DataView<Data>({ source, children }: DataViewProps<Data>) {
  const isOffline = useIsOffline();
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
  if (!pager.hasNextPage) return null;
  return (
    <Column>
      <ErrorBanner error={pager.error} />
      <Button
        label="Show more"
        variant="outlined"
        isLoading={pager.isFetching}
        onPress={pager.fetchNextPage}
      />
    </Column>
  );
}
