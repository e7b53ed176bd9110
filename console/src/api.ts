import {
  agencyEndpoints,
  type ChangeKind,
  type Endpoint,
  type RefusalBody,
  type ReplyOf,
  type RequestOf,
  staffEndpoints,
  STATUS_BY_CODE,
} from '@callmark/contract';
import {
  ApiRefusal,
  type RequestParts,
  sendRequest,
} from '@callmark/contract/client';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

/** Every endpoint that the console may call. */
export const api = { ...agencyEndpoints, ...staffEndpoints };

/** The server's address, of which the console is one folder. */
export const API_URL = new URL('..', document.baseURI).href.slice(0, -1);

export type Request<E extends Endpoint> = Omit<RequestOf<E>, 'query'> &
  Partial<Pick<RequestOf<E>, 'query' & keyof RequestOf<E>>> &
  (E extends { upload: true } ? { body: FormData } : unknown);

export type Reply<E extends Endpoint> = E extends { produces: string }
  ? Blob
  : ReplyOf<E>;

export type QueryMeta = {
  /** The kinds of record whose change outdates the answer. By default, any. */
  dependsOn?: readonly ChangeKind[];
  /** Other people's changes refetch it no sooner than this after its last answer. */
  restMs?: number;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

const READ_TIMEOUT_MS = 15_000;
/** For a write or a file: a pay run or an import may rightly take this long. */
const WORK_TIMEOUT_MS = 180_000;

/** The server's refusal, or undefined if the error is that no answer came. */
export function refusalOf(error: unknown): RefusalBody | undefined {
  return error instanceof ApiRefusal ? error.refusal : undefined;
}

/** The server may never have heard, or may have done it and lost the reply. */
export function isOutage(error: unknown): boolean {
  return STATUS_BY_CODE[refusalOf(error)?.code ?? 'unavailable'] >= 500;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // `useChanges` says when an answer is out of date. These cover what only time changes.
      staleTime: 60_000,
      refetchInterval: 60_000,
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && isOutage(error),
    },
  },
});

/** Rejects with an `ApiRefusal`, worded in the console's language, or with whatever kept the answer from coming. */
export async function call<E extends Endpoint>(
  endpoint: E,
  request: Request<E>,
): Promise<Reply<E>> {
  const isRead = endpoint.method === 'GET' && endpoint.response;
  const response = await sendRequest({ url: API_URL }, endpoint, {
    ...(request as RequestParts),
    headers: { 'accept-language': document.documentElement.lang },
    signal: AbortSignal.timeout(isRead ? READ_TIMEOUT_MS : WORK_TIMEOUT_MS),
  });
  if (response.ok) {
    return endpoint.response
      ? response.json()
      : (response.blob() as Promise<Reply<E>>);
  }
  const refusal: RefusalBody = await response.json();
  if (
    ['unauthenticated', 'forbidden'].includes(refusal.code) &&
    (endpoint as Endpoint) !== api.getMe
  ) {
    void queryClient.invalidateQueries(
      { queryKey: [api.getMe.path] },
      { cancelRefetch: false },
    );
  }
  throw new ApiRefusal(refusal);
}

export interface QueryOptions<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  meta: QueryMeta | undefined;
}

/** For `useQuery`, and for a route's `loader` to prefetch. */
export function queryOptions<E extends Endpoint>(
  endpoint: E,
  request: Request<E>,
  meta?: QueryMeta,
): QueryOptions<Reply<E>> {
  return {
    queryKey: [endpoint.path, request],
    queryFn: () => call(endpoint, request),
    meta,
  };
}
