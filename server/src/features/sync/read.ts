import {
  type endpoints,
  LIMITS,
  LIST_NAMES,
  type QueryOf,
  type SyncAnswer,
} from '@callmark/contract';
import { eq, getTableName, type SQL, sql } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import { JsonText } from '../../platform/http/json-text';
import {
  createPageReader,
  pageJson,
  type PageParts,
} from '../../platform/lists/list';
import {
  MARK_COLUMNS,
  type MarkedStatement,
  readSince,
} from '../../platform/lists/marks';
import { changedTables } from '../../platform/lists/statement';
import { agencyJson } from '../agencies/records';
import { agencies } from '../agencies/tables';
import { upcomingOwnShiftList } from '../shifts/records';
import { profileJson } from '../talent/records';
import { talent } from '../talent/tables';
import { SYNCED_LISTS } from './lists';

interface Head extends Pick<SyncAnswer, 'agency' | 'profile'> {
  /** The tables whose lists are worth reading, or null for all. */
  changed: string[] | null;
}

interface Call {
  caller: TalentCaller;
  query: QueryOf<typeof endpoints.sync>;
}

function prepareHead(
  db: Database,
  name: string,
  changed: SQL<Head['changed']>,
): MarkedStatement<Head> {
  return db
    .select({
      agency: agencyJson,
      profile: profileJson,
      changed,
      ...MARK_COLUMNS,
    })
    .from(talent)
    .innerJoin(agencies, eq(agencies.id, talent.agencyId))
    .where(eq(talent.id, sql.placeholder('talentId')))
    .prepare(name);
}

export function createSyncReader(
  db: Database,
): (call: Call) => Promise<JsonText<SyncAnswer>> {
  const lists = LIST_NAMES.map(name => ({
    name,
    table: SYNCED_LISTS[name].table,
    read: createPageReader(db, SYNCED_LISTS[name]),
  }));
  const readOwnShifts = createPageReader(db, upcomingOwnShiftList);
  const firstHead = prepareHead(db, 'sync_first', sql`null`);
  const laterHead = prepareHead(
    db,
    'sync_later',
    changedTables(lists.map(list => list.table)),
  );

  /** A booking may lie thousands of open shifts down the list. */
  async function withOwnShifts(
    { caller }: Call,
    page: PageParts,
  ): Promise<PageParts> {
    if (!page.next) {
      return page;
    }
    const query = { cursor: page.next, limit: LIMITS.pageSize };
    const { items } = await readOwnShifts({ caller, query });
    return items ? { ...page, items: `${page.items},${items}` } : page;
  }

  return async call => {
    const since = call.query.updatedSince;
    // The mark is taken before any list is read, so it holds for them all.
    const { agency, profile, changed, asOf } = await readSince(
      db,
      since ? laterHead : firstHead,
      ownerOf(call.caller),
      since,
    );
    const unchanged = { items: '', removed: '[]', next: null, asOf };
    const pages = [];
    // One after another, so that a sync holds one connection.
    for (const { name, table, read } of lists) {
      const isWanted = !changed || changed.includes(getTableName(table));
      const page = isWanted ? await read(call) : unchanged;
      const isFirstOfShifts = name === 'shifts' && !since;
      pages.push([
        name,
        pageJson(isFirstOfShifts ? await withOwnShifts(call, page) : page),
      ]);
    }
    return JsonText.object<SyncAnswer>({
      agency,
      profile,
      asOf,
      ...Object.fromEntries(pages),
    });
  };
}
