import {
  endpoints,
  LIST_ENDPOINTS,
  LIST_NAMES,
  type ListName,
  type Page,
} from '@callmark/contract';
import { pageSynced, synced } from '../../redux/reducers/cache';
import type { AnyRecord, PendingPage } from '../../redux/types/cache';
import type { Context } from '../context';

/** Small enough that applying an answer never holds up a tap. The first holds a page of every list. */
const PAGE_SIZES = { first: 50, later: 250, shared: 500 };

function pagesAfter(
  list: ListName,
  cursor: string | null,
  updatedSince: string | undefined,
): PendingPage[] {
  if (!cursor) {
    return [];
  }
  return list === 'shifts' && !updatedSince
    ? [
        { list, query: { scope: 'own', cursor } },
        // From the start, so that every phone asks for the same pages.
        { list, query: { scope: 'shared' } },
      ]
    : [{ list, query: { cursor, updatedSince } }];
}

/** Reads the first page of what has changed in every list, or of everything if there is no mark. */
export async function readFirstPages({
  api,
  store,
  clock,
}: Context): Promise<void> {
  const updatedSince = store.getState().cache.asOf ?? undefined;
  const answer = await api.call(endpoints.sync, {
    query: updatedSince ? { updatedSince } : { limit: PAGE_SIZES.first },
  });
  // An earlier server lacks the newer lists.
  const lists = LIST_NAMES.filter(list => list in answer);
  store.dispatch(
    synced({
      agency: answer.agency,
      profile: answer.profile,
      asOf: answer.asOf,
      changes: lists.map(list => ({ list, ...answer[list] })),
      pendingPages: lists.flatMap(list =>
        pagesAfter(list, answer[list].next, updatedSince),
      ),
      whole: !updatedSince,
      now: clock.now(),
    }),
  );
}

export async function readPendingPage(
  { api, store, clock }: Context,
  page: PendingPage,
): Promise<void> {
  const limit = PAGE_SIZES[page.query.scope === 'shared' ? 'shared' : 'later'];
  const { items, next }: Page<AnyRecord> = await api.call(
    LIST_ENDPOINTS[page.list],
    { query: { ...page.query, limit } },
  );
  store.dispatch(pageSynced({ page, items, next, now: clock.now() }));
}
