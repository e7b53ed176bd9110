import { LIST_NAMES, type ListName } from '@callmark/contract';
import type {
  AnyRecord,
  CacheState,
  ListChanges,
  PageResult,
  PendingPage,
  SyncResult,
} from '../types/cache';
import { conformAgency, conformerOf, conformProfile } from './conform-records';
import { forgetEndedShifts, mergeList, newer, replace } from './merge-records';

const isShared = ({ query }: PendingPage): boolean => query.scope === 'shared';

function withChanges(cached: CacheState, changes: ListChanges): CacheState {
  const { list, removed } = changes;
  if (changes.items.length === 0 && removed.length === 0) {
    return cached;
  }
  const items = changes.items.map(conformerOf(list));
  const sent = new Set(items.map(({ id }) => id));
  const unconfirmed = cached.unconfirmed[list]?.filter(id => !sent.has(id));
  return {
    ...cached,
    [list]: mergeList(cached[list], { list, items, removed }, cached.answered),
    unconfirmed: unconfirmed
      ? { ...cached.unconfirmed, [list]: unconfirmed }
      : cached.unconfirmed,
  };
}

/** A list has been read to its end, so the server no longer has whatever it did not send. */
function withoutUnconfirmed(cached: CacheState, list: ListName): CacheState {
  const { [list]: ids = [], ...unconfirmed } = cached.unconfirmed;
  const removed = ids.filter(id => !cached.answered[id]);
  return { ...withChanges(cached, { list, items: [], removed }), unconfirmed };
}

function finishCompletedLists(cached: CacheState, now: number): CacheState {
  const { pendingPages, unconfirmed } = cached;
  const next = LIST_NAMES.filter(
    list => unconfirmed[list] && !pendingPages.some(page => page.list === list),
  ).reduce(withoutUnconfirmed, cached);
  return pendingPages.length > 0
    ? next
    : { ...next, shifts: forgetEndedShifts(next, now), lastSyncedAt: now };
}

function startingAfresh(cached: CacheState, result: SyncResult): CacheState {
  const lists = result.changes.map(({ list }) => [
    list,
    Object.keys(cached[list]).filter(id => !cached.answered[id]),
  ]);
  return {
    ...cached,
    pendingPages: [],
    unconfirmed: Object.fromEntries(lists),
  };
}

/** The mark moves on at once. The pending pages are stored with it, and bring the rest of what it covers. */
export function afterSync(cached: CacheState, result: SyncResult): CacheState {
  const profile = conformProfile(result.profile);
  const pickProfile = cached.answered[profile.id] ? newer : replace;
  const before = result.whole ? startingAfresh(cached, result) : cached;
  const pendingPages =
    result.pendingPages.length === 0
      ? before.pendingPages
      : [...before.pendingPages, ...result.pendingPages].sort(
          (a, b) => Number(isShared(a)) - Number(isShared(b)),
        );
  return finishCompletedLists(
    {
      ...result.changes.reduce(withChanges, before),
      agency: replace(cached.agency, conformAgency(result.agency)),
      profile: pickProfile(cached.profile, profile),
      asOf: result.asOf,
      pendingPages,
    },
    result.now,
  );
}

/** A shared page lacks a booking's contact and link, so it replaces no shift that has come some other way. */
function notYetConfirmed(cached: CacheState, items: AnyRecord[]): AnyRecord[] {
  const unconfirmed = new Set(cached.unconfirmed.shifts);
  return items.filter(({ id }) => !cached.shifts[id] || unconfirmed.has(id));
}

export function afterPage(
  cached: CacheState,
  { page, items, next, now }: PageResult,
): CacheState {
  const [first, ...others] = cached.pendingPages;
  if (first !== page) {
    return cached;
  }
  const { list, query } = page;
  const wanted = isShared(page) ? notYetConfirmed(cached, items) : items;
  return finishCompletedLists(
    {
      ...withChanges(cached, { list, items: wanted, removed: [] }),
      pendingPages: next
        ? [{ list, query: { ...query, cursor: next } }, ...others]
        : others,
    },
    now,
  );
}
