import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ApiError } from '../services/api-error';
import { ErrorState } from './ErrorState';
import { GoneState } from './GoneState';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  /** Shown in place of the children when the data is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, however stale, or else why there is none. */
export function QueryView<Data>({ query, empty, children }: Props<Data>) {
  const { data, error, fetchStatus, refetch } = query;
  if (error instanceof ApiError && error.status === 404) {
    return <GoneState />;
  }
  if (data !== undefined) {
    const isEmpty = Array.isArray(data) && data.length === 0;
    return isEmpty && empty ? empty : children(data);
  }
  if (fetchStatus === 'paused') {
    return <ErrorState cause="offline" onRetry={refetch} />;
  }
  if (error && fetchStatus === 'idle') {
    const isOffline = error instanceof ApiError && error.isOffline;
    return (
      <ErrorState cause={isOffline ? 'offline' : 'failed'} onRetry={refetch} />
    );
  }
  return <LoadingState />;
}
