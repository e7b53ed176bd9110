import { type Endpoint, LIMITS } from '@callmark/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { call, type QueryMeta, type Reply, type Request } from '../api';

/** What a `DataTable` shows. */
export interface List<Row> {
  /** Undefined until the first page has come. */
  rows: Row[] | undefined;
  error: Error | null;
  retry: () => void;
  /** The rows are those of the filters as they were a moment ago. */
  isOutdated: boolean;
  /** Undefined once the last page has come. */
  loadMore?: () => void;
  /** Every row of every page. */
  readAll: () => Promise<Row[]>;
}

interface Page<Row> {
  items: Row[];
  next: string | null;
}

export type RowOf<E extends Endpoint> =
  Reply<E> extends Page<infer Row> ? Row : never;

/** Enough to fill a screen at once. Later pages are as large as the server allows. */
const FIRST_PAGE = 50;

function readPage<E extends Endpoint>(
  endpoint: E,
  request: Request<E>,
  paging: { limit: number; cursor?: string },
): Promise<Page<RowOf<E>>> {
  const { query } = request as { query?: object };
  return call(endpoint, {
    ...request,
    query: { ...query, ...paging },
  }) as Promise<Page<RowOf<E>>>;
}

async function readAll<E extends Endpoint>(
  endpoint: E,
  request: Request<E>,
): Promise<RowOf<E>[]> {
  const rows: RowOf<E>[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(endpoint, request, {
      limit: LIMITS.pageSize,
      cursor,
    });
    rows.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return rows;
}

/** A list of any length, read a page at a time as its table scrolls. */
export function useList<E extends Endpoint>(
  endpoint: E,
  request: Request<E>,
  meta?: QueryMeta,
): List<RowOf<E>> {
  const query = useInfiniteQuery({
    queryKey: [endpoint.path, request, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      readPage(endpoint, request, {
        cursor,
        limit: cursor ? LIMITS.pageSize : FIRST_PAGE,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    placeholderData: keepPreviousData,
    meta,
  });
  const { data, error, hasNextPage, isFetching } = query;
  return {
    rows: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
    error,
    retry: () =>
      query.isFetchNextPageError ? query.fetchNextPage() : query.refetch(),
    isOutdated: query.isPlaceholderData,
    loadMore: hasNextPage
      ? () => isFetching || error || query.fetchNextPage()
      : undefined,
    readAll: () => readAll(endpoint, request),
  };
}

/** The whole of a short list, such as venues or qualifications. */
export function useAll<E extends Endpoint>(
  endpoint: E,
  request: Request<E>,
  meta?: QueryMeta,
): UseQueryResult<RowOf<E>[]> {
  return useQuery({
    queryKey: [endpoint.path, request, 'all'],
    queryFn: () => readAll(endpoint, request),
    meta,
  });
}

/** A list whose rows all came in one query's answer. */
export function listOf<Row>(
  query: Pick<UseQueryResult, 'error' | 'refetch' | 'isPlaceholderData'>,
  rows: Row[] | undefined,
): List<Row> {
  return {
    rows,
    error: query.error,
    retry: () => query.refetch(),
    isOutdated: query.isPlaceholderData,
    readAll: async () => rows ?? [],
  };
}
