import {
  endpoints,
  LIST_ENDPOINTS,
  LIST_NAMES,
  type ListName,
  MINUTE_MS,
  type Page,
} from '@callmark/contract';
import { synced } from '../../redux/reducers/cache';
import { syncBegan, syncEnded } from '../../redux/reducers/connection';
import type {
  AnyRecord,
  ListChanges,
  SyncResult,
} from '../../redux/types/cache';
import { coalesce } from '../../utils/concurrency';
import { isRefusal, UnreachableError } from '../api/errors';
import { backoffMs, createTimer } from '../clock';
import type { Context } from '../context';

export interface Sync {
  /** Resolves after a sync that began no earlier than this call. Never rejects. */
  refresh: () => Promise<void>;
}

export function createSync(
  { api, store, clock, flush, report }: Context,
  onSynced: () => void,
): Sync & { stop: () => void } {
  const retry = createTimer(clock);
  let failures = 0;

  async function readToEnd(
    list: ListName,
    first: Page<AnyRecord>,
    updatedSince?: string,
  ): Promise<ListChanges> {
    const pages = [first];
    for (let cursor = first.next; cursor;) {
      const query = { cursor, updatedSince };
      const page: Page<AnyRecord> = await api.call(LIST_ENDPOINTS[list], {
        query,
      });
      pages.push(page);
      cursor = page.next;
    }
    return {
      list,
      items: pages.flatMap(page => page.items),
      removed: pages.flatMap(page => page.removed),
    };
  }

  async function fetchSince(updatedSince?: string): Promise<SyncResult> {
    try {
      const answer = await api.call(endpoints.sync, {
        query: { updatedSince },
      });
      const changes = await Promise.all(
        // An earlier server lacks the newer lists.
        LIST_NAMES.filter(list => list in answer).map(list =>
          readToEnd(list, answer[list], updatedSince),
        ),
      );
      const { agency, profile, asOf } = answer;
      const whole = !updatedSince;
      return { agency, profile, asOf, changes, whole, now: clock.now() };
    } catch (error) {
      if (updatedSince && isRefusal(error, 'resync')) {
        return fetchSince();
      }
      throw error;
    }
  }

  const refresh = coalesce(async () => {
    retry.cancel();
    if (!api.tokens()) {
      return;
    }
    store.dispatch(syncBegan());
    try {
      const result = await fetchSince(store.getState().cache.asOf ?? undefined);
      store.dispatch(synced(result));
      store.dispatch(syncEnded({ failed: false }));
      failures = 0;
      void flush();
      onSynced();
    } catch (error) {
      report(error);
      const failed =
        !(error instanceof UnreachableError) && api.tokens() !== null;
      store.dispatch(syncEnded({ failed }));
      if (failed) {
        retry.set(backoffMs(clock, ++failures, MINUTE_MS), refresh);
      }
    }
  });

  return { refresh, stop: retry.cancel };
}
