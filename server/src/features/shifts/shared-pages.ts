import {
  memoize,
  MINUTE_MS,
  type Page,
  type PageQuery,
  type Shift,
} from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Caller } from '../../platform/caller';
import type { Context } from '../../platform/context';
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
/** With this many of the agency's shifts changed, every page is read again without looking at which. */
const MAX_CHANGES = 50;
/** Lower than for the start of a full sync, so that everyone's own records come before anyone's open shifts. */
const MAX_PAGES_WAITING = 30;

interface KeptPage {
  body: GzippedJson<Page<Shift>>;
  agencyId: string;
  ids: Set<string>;
  /** The call times that it spans. Null is no bound. */
  from: string | null;
  to: string | null;
}

/** How far an agency's kept pages are known to be current. */
interface Shelf {
  asOf?: string;
  /** When the query that gave the mark was sent. */
  checkedAt: number;
  /** A page that was being built during a check could miss a change that the check has used up. */
  serially: LimitFunction;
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
 * compressed once, and sent again for as long as the database says that none of its shifts has
 * changed. It is asked after each call arrives, and one answer serves all the calls then waiting.
 */
export function createSharedPages({
  db,
  admission,
}: Context): (call: Call) => Promise<KeptPage['body']> {
  const list = createList(db, sharedShiftList);
  const pages = new LRUCache<string, KeptPage>({
    max: MAX_PAGES,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });
  const shelfOf = memoize((_agencyId: string): Shelf => ({
    checkedAt: 0,
    serially: pLimit(1),
  }));
  const readChanges = db
    .select({ ...MARK_COLUMNS, changed: CHANGED_SHIFTS })
    .from(sql`(select) one_row`)
    .prepare('changed_shifts');

  async function dropOutdated(agencyId: string, shelf: Shelf): Promise<void> {
    const checkedAt = performance.now();
    const { afresh, changed, asOf } = await readSinceOrAfresh(
      db,
      readChanges,
      { agencyId },
      shelf.asOf,
    );
    const dropsAll = afresh || changed.length >= MAX_CHANGES;
    for (const [key, page] of [...pages]) {
      if (
        page.agencyId === agencyId &&
        (dropsAll || changed.some(shift => isOrWasOn(page, shift)))
      ) {
        pages.delete(key);
      }
    }
    Object.assign(shelf, { asOf, checkedAt });
  }

  async function build(key: string, call: Call): Promise<KeptPage> {
    const json = await list(call);
    const { items, next } = json.parse();
    const page = {
      body: await GzippedJson.of(json),
      agencyId: call.caller.agency.id,
      ids: new Set(items.map(({ id }) => id)),
      from: instantOf(call.query.cursor),
      to: instantOf(next),
    };
    pages.set(key, page);
    return page;
  }

  return call => {
    const arrivedAt = performance.now();
    const agencyId = call.caller.agency.id;
    const shelf = shelfOf(agencyId);
    const key = [agencyId, call.query.limit, call.query.cursor].join();

    async function currentPage(): Promise<KeptPage['body']> {
      if (shelf.checkedAt <= arrivedAt) {
        await dropOutdated(agencyId, shelf);
      }
      return (pages.get(key) ?? (await build(key, call))).body;
    }

    admission.refuseIfCrowded(call.caller, MAX_PAGES_WAITING);
    return admission.syncPage(call.caller, () => shelf.serially(currentPage));
  };
}
