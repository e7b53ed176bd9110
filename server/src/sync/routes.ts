import {
  endpoints,
  LIMITS,
  LIST_NAMES,
  type SyncAnswer,
} from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { agencyJson } from '../agencies/records';
import { agencies } from '../agencies/tables';
import type { Context } from '../context';
import { JsonText } from '../http/json-text';
import { found } from '../http/refusal';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { LINEAGE, SNAPSHOT, writeMark } from '../lists/marks';
import { profileJson } from '../talent/records';
import { talent } from '../talent/tables';
import { SYNCED_LISTS } from './lists';

export function syncRoutes(route: Route, { db }: Context): void {
  const lists = LIST_NAMES.map(name => ({
    name,
    read: createList<unknown>(db, SYNCED_LISTS[name]),
  }));
  const readHead = db
    .select({
      agency: agencyJson,
      profile: profileJson,
      lineage: LINEAGE,
      snapshot: SNAPSHOT,
    })
    .from(talent)
    .innerJoin(agencies, eq(agencies.id, talent.agencyId))
    .where(eq(talent.id, sql.placeholder('talentId')))
    .prepare('sync_head');

  route(endpoints.sync, async ({ caller, query: { updatedSince } }) => {
    // The mark is taken before any list is read, so it holds for them all.
    const head = found(await readHead.execute({ talentId: caller.talentId }));
    const query = { updatedSince, limit: LIMITS.pageSize };
    const pages = await Promise.all(
      lists.map(async ({ name, read }) => [
        name,
        await read({ caller, query }),
      ]),
    );
    return JsonText.object<SyncAnswer>({
      agency: head.agency,
      profile: head.profile,
      asOf: writeMark(head),
      ...Object.fromEntries(pages),
    });
  });
}
