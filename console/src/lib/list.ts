import { type Endpoint, LIMITS } from '@callmark/contract';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  call,
  queryClient,
  type QueryMeta,
  type QueryOptions,
  type Reply,
  type Request,
} from '../api';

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

export type ListQuery<E extends Endpoint> = [
  endpoint: E,
  request: Request<E>,
  meta?: QueryMeta,
];

interface PageOptions<Row> {
  queryKey: QueryKey;
  queryFn: (page: { pageParam: string | undefined }) => Promise<Page<Row>>;
  initialPageParam: string | undefined;
  getNextPageParam: (page: Page<Row>) => string | null;
  meta: QueryMeta | undefined;
}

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

function pageOptions<E extends Endpoint>(
  ...[endpoint, request, meta]: ListQuery<E>
): PageOptions<RowOf<E>> {
  return {
    queryKey: [endpoint.path, request, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      readPage(endpoint, request, {
        cursor,
        limit: cursor ? LIMITS.pageSize : FIRST_PAGE,
      }),
    initialPageParam: undefined,
    getNextPageParam: page => page.next,
    meta,
  };
}

/** Fetches the first page that `useList` will want. */
export function prefetchList<E extends Endpoint>(
  ...list: ListQuery<E>
): Promise<void> {
  return queryClient.prefetchInfiniteQuery(pageOptions(...list));
}

/** A list of any length, read a page at a time as its table scrolls. */
export function useList<E extends Endpoint>(
  ...list: ListQuery<E>
): List<RowOf<E>> {
  const [endpoint, request] = list;
  const query = useInfiniteQuery({
    ...pageOptions(...list),
    placeholderData: keepPreviousData,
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

export function wholeListOptions<E extends Endpoint>(
  ...[endpoint, request, meta]: ListQuery<E>
): QueryOptions<RowOf<E>[]> {
  return {
    queryKey: [endpoint.path, request, 'all'],
    queryFn: () => readAll(endpoint, request),
    meta,
  };
}

/** The whole of a short list, such as venues or qualifications. */
export function useAll<E extends Endpoint>(
  ...list: ListQuery<E>
): UseQueryResult<RowOf<E>[]> {
  return useQuery(wholeListOptions(...list));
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
