import type { ChangeKind } from '@callmark/contract';
import { type Query, useQuery } from '@tanstack/react-query';
import { api, call, isOutage, queryClient } from '../api';
import { renewKeptMark } from './kept-mark';

const POLL_MS = 1000;

let mark: string | undefined;

/** A query that is in flight may have been answered before the change, so it waits here for its turn. */
const outdated = new Set<Query>();

function isOutdatedBy(kinds: ChangeKind[], { meta }: Query): boolean {
  return kinds.some(kind => meta?.dependsOn?.includes(kind) ?? true);
}

function mayRefetch({ state, meta }: Query): boolean {
  const isResting =
    Date.now() < state.dataUpdatedAt + (meta?.restMs ?? -Infinity);
  return state.fetchStatus === 'idle' && !isResting;
}

async function refetchChanged(): Promise<null> {
  const since = mark;
  // After a failure, asking with no mark has everything fetched afresh.
  mark = undefined;
  const { kinds, asOf } = await call(api.getChanges, { query: { since } });
  if (kinds.includes('payments')) {
    await renewKeptMark();
  }
  mark = asOf;

  for (const query of queryClient.getQueryCache().getAll()) {
    if (isOutdatedBy(kinds, query)) {
      outdated.add(query);
    }
  }
  const due = new Set([...outdated].filter(mayRefetch));
  due.forEach(query => outdated.delete(query));
  void queryClient.invalidateQueries({ predicate: query => due.has(query) });
  return null;
}

/** While the tab is visible, asks each second what has changed and refetches it. */
export function useChanges(enabled: boolean): { isConnected: boolean } {
  const { error } = useQuery({
    queryKey: [api.getChanges.path],
    queryFn: refetchChanged,
    enabled,
    staleTime: 0,
    refetchInterval: POLL_MS,
    meta: { dependsOn: [] },
  });
  return { isConnected: !error || !isOutage(error) };
}
