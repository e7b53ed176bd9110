import {
  endpoints,
  LIMITS,
  LIST_NAMES,
  type Page,
  type SyncAnswer,
} from '@callmark/contract';
import { eq, getTableName, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import { JsonText } from '../../platform/http/json-text';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import {
  DATABASE_EPOCH,
  type Mark,
  nextMark,
  readMark,
  SNAPSHOT,
} from '../../platform/lists/marks';
import { changedTables, type Statement } from '../../platform/lists/statement';
import { found } from '../../platform/refusal';
import { agencyJson } from '../agencies/records';
import { agencies } from '../agencies/tables';
import { profileJson } from '../talent/records';
import { talent } from '../talent/tables';
import { SYNCED_LISTS } from './lists';

interface Head extends Mark, Pick<SyncAnswer, 'agency' | 'profile'> {
  /** The tables whose lists are worth reading, or null for all. */
  changed: string[] | null;
}

function prepareHead(
  db: Database,
  name: string,
  changed: SQL<Head['changed']>,
): Statement<Head> {
  return db
    .select({
      agency: agencyJson,
      profile: profileJson,
      epoch: DATABASE_EPOCH,
      snapshot: SNAPSHOT,
      changed,
    })
    .from(talent)
    .innerJoin(agencies, eq(agencies.id, talent.agencyId))
    .where(eq(talent.id, sql.placeholder('talentId')))
    .prepare(name);
}

export function syncRoutes(route: Route, { db }: Context): void {
  const lists = LIST_NAMES.map(name => ({
    name,
    table: SYNCED_LISTS[name].table,
    read: createList<unknown>(db, SYNCED_LISTS[name]),
  }));
  const firstHead = prepareHead(db, 'sync_first', sql`null`);
  const laterHead = prepareHead(
    db,
    'sync_later',
    changedTables(lists.map(list => list.table)),
  );

  route(endpoints.sync, async ({ caller, query: { updatedSince } }) => {
    const since = readMark(updatedSince);
    // The mark is taken before any list is read, so it holds for them all.
    const { agency, profile, changed, ...mark } = found(
      await (since ? laterHead : firstHead).execute({
        ...ownerOf(caller),
        since: since?.snapshot,
      }),
    );
    const asOf = nextMark(since, mark);
    const unchanged: Page<never> = { items: [], removed: [], next: null, asOf };
    const query = { updatedSince, limit: LIMITS.pageSize };
    const pages = await Promise.all(
      lists.map(async ({ name, table, read }) => [
        name,
        !changed || changed.includes(getTableName(table))
          ? await read({ caller, query })
          : unchanged,
      ]),
    );
    return JsonText.object<SyncAnswer>({
      agency,
      profile,
      asOf,
      ...Object.fromEntries(pages),
    });
  });
}
