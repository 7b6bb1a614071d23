import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '../../ui/error-state';
import { LoadingState } from '../../ui/loading-state';
import { messageFor } from './error-message';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a read's loading or error state, and its data once that is there. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.isPending) return <LoadingState />;
  if (query.isError) {
    return (
      <ErrorState
        title="Couldn’t load this"
        message={messageFor(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return children(query.data);
}
