import {
  MINUTE_MS,
  type Page,
  type PageQuery,
  type Shift,
} from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { GzippedJson } from '../../platform/http/gzipped-json';
import { readCursor } from '../../platform/lists/cursors';
import { createList } from '../../platform/lists/list';
import {
  changedSinceMark,
  MARK_COLUMNS,
  readSinceOrAfresh,
} from '../../platform/lists/marks';
import { sharedShiftList } from './records';
import { shifts } from './tables';

const MAX_PAGES = 300;
/** This also bounds how long a shift that has ended stays on its page. */
const KEPT_MS = MINUTE_MS;
/** With this many of the agency's shifts changed, a page is read again without looking at which. */
const MAX_CHANGES = 50;

interface KeptPage {
  body: GzippedJson<Page<Shift>>;
  asOf: string;
  ids: Set<string>;
  /** The call times that it spans. Null is no bound. */
  from: string | null;
  to: string | null;
}

interface Call {
  caller: Caller;
  query: Pick<PageQuery, 'limit' | 'cursor'>;
}

const CHANGED_SHIFTS = jsonArray(
  jsonObject({ id: shifts.id, callTime: shifts.callTime }),
  sql`from ${shifts}
    where ${eq(shifts.agencyId, sql.placeholder('agencyId'))} and ${changedSinceMark(shifts.xid)}
    order by ${shifts.xid} limit ${sql.raw(String(MAX_CHANGES))}`,
);

const instantOf = (cursor?: string | null): string | null =>
  cursor ? readCursor(cursor).afterInstant : null;

function isOrWasOn(
  { ids, from, to }: KeptPage,
  { id, callTime }: Pick<Shift, 'id' | 'callTime'>,
): boolean {
  return (
    ids.has(id) || ((!from || callTime >= from) && (!to || callTime <= to))
  );
}

/**
 * After a restore, every phone of an agency reads the same pages of shifts. Each is built and
 * compressed once, and sent again for as long as the database says that none of its shifts has changed.
 */
export function createSharedPages(
  db: Database,
): (call: Call) => Promise<KeptPage['body']> {
  const list = createList(db, sharedShiftList);
  const pages = new LRUCache<string, KeptPage>({
    max: MAX_PAGES,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });
  const readChanges = db
    .select({ ...MARK_COLUMNS, changed: CHANGED_SHIFTS })
    .from(sql`(select) one_row`)
    .prepare('changed_shifts');

  async function isCurrent(page: KeptPage, agencyId: string): Promise<boolean> {
    const row = await readSinceOrAfresh(
      db,
      readChanges,
      { agencyId },
      page.asOf,
    );
    return (
      !row.afresh &&
      row.changed.length < MAX_CHANGES &&
      !row.changed.some(shift => isOrWasOn(page, shift))
    );
  }

  async function build(call: Call): Promise<KeptPage> {
    const json = await list(call);
    const { items, next, asOf } = json.parse();
    return {
      body: await GzippedJson.of(json),
      asOf,
      ids: new Set(items.map(({ id }) => id)),
      from: instantOf(call.query.cursor),
      to: instantOf(next),
    };
  }

  return async call => {
    const agencyId = call.caller.agency.id;
    const key = [agencyId, call.query.limit, call.query.cursor].join();
    const kept = pages.get(key);
    if (kept && (await isCurrent(kept, agencyId))) {
      return kept.body;
    }
    const page = await build(call);
    pages.set(key, page);
    return page.body;
  };
}
