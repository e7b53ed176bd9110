import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { refusalOf } from '../../api';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's loading and error states. An answer stays on screen while a refetch fails, unless its record has gone. */
export function Loaded<Data>({
  query,
  children,
}: LoadedProps<Data>): ReactNode {
  if (
    query.data !== undefined &&
    refusalOf(query.error)?.code !== 'not_found'
  ) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
