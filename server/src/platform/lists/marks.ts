import { createHmac } from 'node:crypto';
import { DAY_MS, LIMITS } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { opaqueParam } from '../db/opaque-param';
import {
  CURRENT_POSITION,
  type CurrentPosition,
  parseCurrentPosition,
  parsePosition,
  type Position,
} from '../history/position';
import { locate, recordRun } from '../history/runs';
import { found, Refusal } from '../refusal';

// An `asOf` mark holds a PostgreSQL snapshot, which says which transactions had
// committed. A clock could not, since a transaction may begin before a sync and
// commit after it. Transaction ids mean nothing across a restore, so a mark also
// holds the database's position. That is signed, as it can prove a restore.

/** What a statement selects in order to give a mark. */
export const MARK_COLUMNS = {
  position: CURRENT_POSITION,
  /** `oldest running:first unstarted:running,running,…` */
  snapshot: sql<string>`pg_current_snapshot()::text`,
};

/** It may use `changedSinceMark`. */
export interface MarkedStatement<Row> {
  execute: (
    values: Record<string, unknown>,
  ) => Promise<(Row & { position: string | null; snapshot: string })[]>;
}

interface Mark {
  position: Position;
  signature: string;
  /** The running transactions, and then the first unstarted. */
  xids: number[];
}

const MAX_RUNNING = 8;

function sign(secret: string, { text }: Position): string {
  return createHmac('sha256', secret)
    .update(text)
    .digest('base64url')
    .slice(0, 12);
}

/** With many transactions running, the later ones count as unstarted: records may then arrive twice. */
function markOf(now: CurrentPosition, snapshot: string): string {
  const [, unstarted = '', ...running] = snapshot.match(/\d+/g) ?? [];
  const xids = [...running, unstarted].slice(0, MAX_RUNNING + 1);
  return [now.text, sign(now.secret, now), ...xids].join('.');
}

function parseMark(text: string): Mark | null {
  const [first = '', signature = '', ...ids] = text.split('.');
  const position = parsePosition(first);
  const ascending = ids.every(
    (id, index) =>
      /^\d{1,15}$/.test(id) && Number(id) > Number(ids[index - 1] ?? 0),
  );
  return position && ids.length > 0 && ascending
    ? { position, signature, xids: ids.map(Number) }
    : null;
}

/** The deletions since then may have been forgotten. */
function isTooOld({ position }: Mark): boolean {
  return position.beat < Date.now() - LIMITS.markDays * DAY_MS;
}

function snapshotOf(xids: number[]): string {
  return `${xids[0]}:${xids.at(-1)}:${xids.slice(0, -1).join()}`;
}

async function readIfHonoured<Row>(
  db: Database,
  statement: MarkedStatement<Row>,
  values: Record<string, unknown>,
  since: string | undefined,
): Promise<(Row & { asOf: string }) | null> {
  const mark = since ? parseMark(since) : null;
  if (since && (!mark || isTooOld(mark))) {
    return null;
  }
  for (let xids = mark?.xids ?? []; ;) {
    const row = found(
      await statement.execute({ ...values, since: mark && snapshotOf(xids) }),
    );
    const now = parseCurrentPosition(row.position);
    if (!now) {
      await recordRun(db);
      continue;
    }
    const located = mark
      ? mark.signature === sign(now.secret, mark.position) &&
        (await locate(db, mark.position, now))
      : { nextXid: Infinity };
    if (!located) {
      return null;
    }
    const { nextXid } = located;
    if (xids.every(xid => xid <= nextXid)) {
      return { ...row, asOf: markOf(now, row.snapshot) };
    }
    // The mark counts as done some ids that wrote nothing, and were given out again after a crash.
    xids = [...xids.filter(xid => xid < nextXid), nextXid];
  }
}

/** The statement's one row with the next mark. Refuses with `resync` a mark that can no longer be honoured. */
export async function readSince<Row>(
  ...args: Parameters<typeof readIfHonoured<Row>>
): Promise<Row & { asOf: string }> {
  const row = await readIfHonoured(...args);
  if (!row) {
    throw new Refusal('resync');
  }
  return row;
}

/** As `readSince`, but reads as if with no mark where that would refuse, and then says `afresh`. */
export async function readSinceOrAfresh<Row>(
  ...[db, statement, values, since]: Parameters<typeof readIfHonoured<Row>>
): Promise<Row & { asOf: string; afresh: boolean }> {
  const row = since && (await readIfHonoured(db, statement, values, since));
  return {
    ...(row || (await readSince(db, statement, values, undefined))),
    afresh: !row,
  };
}

/** The upper bound leaves out rows restored from a cluster whose ids ran higher. */
export function changedSinceMark(xid: AnyPgColumn): SQL {
  const since = opaqueParam('since', 'pg_snapshot');
  return sql`${xid} >= pg_snapshot_xmin(${since})
    and ${xid} < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(${xid}, ${since})`;
}
