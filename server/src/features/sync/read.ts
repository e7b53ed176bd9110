import {
  type endpoints,
  LIMITS,
  LIST_NAMES,
  type ListName,
  type QueryOf,
  type SyncAnswer,
} from '@callmark/contract';
import { eq, getTableName, sql } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import { JsonText } from '../../platform/http/json-text';
import { createPageReader, pageJson } from '../../platform/lists/list';
import { MARK_COLUMNS, readSince } from '../../platform/lists/marks';
import {
  changedTables,
  firstPageColumn,
  type PageRow,
} from '../../platform/lists/statement';
import { agencyJson } from '../agencies/records';
import { agencies } from '../agencies/tables';
import { upcomingApplicationList } from '../applications/records';
import { upcomingOwnShiftList } from '../shifts/records';
import { profileJson } from '../talent/records';
import { talent } from '../talent/tables';
import { SYNCED_LISTS } from './lists';

type Head = Pick<SyncAnswer, 'agency' | 'profile' | 'asOf'>;

interface Call {
  caller: TalentCaller;
  query: QueryOf<typeof endpoints.sync>;
}

type SyncReader = (call: Call) => Promise<JsonText<SyncAnswer>>;

const HEAD = { agency: agencyJson, profile: profileJson, ...MARK_COLUMNS };
const OWN_AGENCY = eq(agencies.id, talent.agencyId);
const THE_CALLER = eq(talent.id, sql.placeholder('talentId'));
const UNCHANGED: PageRow = { items: '', removed: '[]', next: null };

function byList<Each>(make: (name: ListName) => Each): Record<ListName, Each> {
  return Object.fromEntries(
    LIST_NAMES.map(name => [name, make(name)]),
  ) as Record<ListName, Each>;
}

function answerWith(
  { agency, profile, asOf }: Head,
  pages: Partial<Record<ListName, PageRow>>,
): JsonText<SyncAnswer> {
  return JsonText.object<SyncAnswer>({
    agency,
    profile,
    asOf,
    ...byList(name => pageJson<never>({ asOf, ...(pages[name] ?? UNCHANGED) })),
  });
}

/** Reads the first page of every list in one trip. */
export function createFirstSyncReader(db: Database): SyncReader {
  const statement = db
    .select({
      ...HEAD,
      pages: byList(name => firstPageColumn(SYNCED_LISTS[name])),
    })
    .from(talent)
    .innerJoin(agencies, OWN_AGENCY)
    .where(THE_CALLER)
    .prepare('sync_first');
  const readUpcoming = {
    shifts: createPageReader(db, upcomingOwnShiftList),
    applications: createPageReader(db, upcomingApplicationList),
  };

  /** A booking may lie thousands of open shifts down one list, and behind many later applications in the other. */
  async function withUpcoming(
    caller: TalentCaller,
    name: keyof typeof readUpcoming,
    pages: Record<ListName, PageRow>,
  ): Promise<PageRow> {
    const page = pages[name];
    if (!page.next) {
      return page;
    }
    const query = { cursor: page.next, limit: LIMITS.pageSize };
    const { items } = await readUpcoming[name]({ caller, query });
    return items ? { ...page, items: `${page.items},${items}` } : page;
  }

  return async ({ caller, query: { limit } }) => {
    const values = Object.assign(
      { limit, ...ownerOf(caller) },
      ...LIST_NAMES.map(name => SYNCED_LISTS[name].values?.(caller.agency)),
    );
    const { pages, ...head } = await readSince(
      db,
      statement,
      values,
      undefined,
    );
    return answerWith(head, {
      ...pages,
      shifts: await withUpcoming(caller, 'shifts', pages),
      applications: await withUpcoming(caller, 'applications', pages),
    });
  };
}

/** Asks which lists have changed since the mark, and reads only those. */
export function createLaterSyncReader({ db, admission }: Context): SyncReader {
  const readers = byList(name => createPageReader(db, SYNCED_LISTS[name]));
  const statement = db
    .select({
      ...HEAD,
      changed: changedTables(LIST_NAMES.map(name => SYNCED_LISTS[name].table)),
    })
    .from(talent)
    .innerJoin(agencies, OWN_AGENCY)
    .where(THE_CALLER)
    .prepare('sync_later');

  return async call => {
    // The mark is taken before any list is read, so it holds for them all.
    const { changed, ...head } = await readSince(
      db,
      statement,
      ownerOf(call.caller),
      call.query.updatedSince,
    );
    const pages: Partial<Record<ListName, PageRow>> = {};
    // One after another, so that a sync holds one connection.
    for (const name of LIST_NAMES) {
      if (changed.includes(getTableName(SYNCED_LISTS[name].table))) {
        pages[name] = await admission.changes(call.caller, () =>
          readers[name](call),
        );
      }
    }
    return answerWith(head, pages);
  };
}
