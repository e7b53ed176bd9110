import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { opaqueParam } from '../db/opaque-param';
import { Refusal } from '../refusal';

// An `asOf` mark is a PostgreSQL snapshot: it says which transactions had
// committed. A clock could not, since a transaction may begin before a sync and
// commit after it.

/**
 * Transaction ids mean nothing across a restore. A logical restore gives the
 * tables new files, and a physical one restarts PostgreSQL; either changes this.
 */
export const DATABASE_EPOCH = sql<string>`to_hex(hashtext(pg_postmaster_start_time()::text || pg_relation_filenode('agencies')))`;

export const SNAPSHOT = sql<string>`pg_current_snapshot()::text`;

export interface Mark {
  epoch: string;
  /** `oldest running:first unstarted:running,running,…` */
  snapshot: string;
}

const MAX_RUNNING = 8;

/** With many transactions running, the later ones count as unstarted: records may then arrive twice. */
export function nextMark(
  since: Mark | null,
  { epoch, snapshot }: Mark,
): string {
  if (since && since.epoch !== epoch) {
    throw new Refusal('resync');
  }
  const [, unstarted = '', ...running] = snapshot.match(/\d+/g) ?? [];
  return [epoch, ...[...running, unstarted].slice(0, MAX_RUNNING + 1)].join(
    '.',
  );
}

export function readMark(text: string | undefined): Mark | null {
  if (!text) {
    return null;
  }
  const [epoch = '', ...ids] = text.split('.');
  const ascending = ids.every(
    (id, index) =>
      /^\d{1,15}$/.test(id) && Number(id) > Number(ids[index - 1] ?? 0),
  );
  if (ids.length === 0 || !ascending) {
    throw new Refusal('resync');
  }
  return {
    epoch,
    snapshot: `${ids[0]}:${ids.at(-1)}:${ids.slice(0, -1).join()}`,
  };
}

/** The upper bound leaves out rows restored from a cluster whose ids ran higher. */
export function changedSinceMark(xid: AnyPgColumn): SQL {
  const since = opaqueParam('since', 'pg_snapshot');
  return sql`${xid} >= pg_snapshot_xmin(${since})
    and ${xid} < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(${xid}, ${since})`;
}
