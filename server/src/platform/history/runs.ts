import { toIso } from '@callmark/contract';
import { eq, lte, max, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { CURRENT_TRANSACTION } from '../db/columns';
import type { Database } from '../db/database';
import { Refusal } from '../refusal';
import { type CurrentPosition, IS_AS_WRITTEN, type Position } from './position';
import {
  cleanRun,
  databaseHistory as history,
  endedRuns,
  NEW_RUN,
  NOW_MS,
  restores,
} from './tables';

// A dump, a point-in-time recovery or a copy in another database shows in the
// database itself. A copy of the disk looks just like a restart, so it shows only
// when something outside brings back a position that this history never reached.

const ORIGIN = sql`concat_ws(' ',
  (select system_identifier from pg_control_system()),
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  (select oid from pg_database where datname = current_database()))`;
const STARTED_AT = sql`pg_postmaster_start_time()::timestamptz(3)`;

const WAL_PAGE_BYTES = 8192;
const MAX_WAL_RECORD_BYTES = 33 * WAL_PAGE_BYTES;
/** Losing less of the log than this loses no commit. */
const MIN_COMMIT_BYTES = 34;

export const NEXT_BEAT = {
  beat: sql`greatest(${NOW_MS}, ${history.beat} + 1)`,
  writtenBy: CURRENT_TRANSACTION,
};

interface LastRun {
  run: string;
  beat: number;
  fate: 'none' | 'running' | 'stopped' | 'crashed' | 'restored';
  recoveredWal: number;
}

async function readLastRun(db: Database): Promise<LastRun> {
  const [last] = await db
    .select({
      run: history.run,
      beat: history.beat,
      // After a recovery and then a clean restart, nothing says how much was recovered.
      fate: sql<LastRun['fate']>`case
        when ${history.origin} is null then 'none'
        when ${history.origin} <> ${ORIGIN} or not ${IS_AS_WRITTEN} then 'restored'
        when exists (select from ${cleanRun} where ${cleanRun.startedAt} = ${STARTED_AT}) then 'running'
        when exists (select from ${cleanRun}) then 'stopped'
        when pg_last_wal_replay_lsn() is not null then 'crashed'
        else 'restored' end`,
      recoveredWal: sql`pg_last_wal_replay_lsn() - '0/0'`.mapWith(Number),
    })
    .from(history);
  if (!last) {
    // A dump is being loaded.
    throw new Refusal('unavailable');
  }
  return last;
}

async function beginRun(tx: Database): Promise<void> {
  await tx.update(history).set({ ...NEXT_BEAT, run: NEW_RUN, origin: ORIGIN });
  await tx.delete(cleanRun);
  await tx.insert(cleanRun).values({ startedAt: STARTED_AT });
}

/** The new secret ends every mark. */
async function endHistory(tx: Database, lastBeat: number): Promise<void> {
  await tx.update(history).set({ secret: sql`default` });
  await tx.delete(endedRuns);
  await tx.insert(restores).values({ backupAt: toIso(lastBeat) });
}

/**
 * Records how the last run ended, if it has. Each connection does this before anything
 * else, so that no write comes first. It writes only once after each start of PostgreSQL.
 */
export async function recordRun(db: Database): Promise<void> {
  if ((await readLastRun(db)).fate === 'running') {
    return;
  }
  await db.transaction(async tx => {
    await tx.select({ run: history.run }).from(history).for('update');
    const { run, beat, fate, recoveredWal } = await readLastRun(tx);
    if (fate === 'restored') {
      await endHistory(tx, beat);
    } else if (fate === 'stopped' || fate === 'crashed') {
      const wal = fate === 'crashed' ? recoveredWal : null;
      await tx.insert(endedRuns).values({ run, beat, wal });
    }
    if (fate !== 'running') {
      await beginRun(tx);
    }
  });
}

/** Of many who bring the same news at once, only the first finds the secret unchanged. */
function recordRestore(
  db: Database,
  lost: Position,
  now: CurrentPosition,
): Promise<void> {
  return db.transaction(async tx => {
    const [row] = await tx.select().from(history).for('update');
    if (row?.secret === now.secret) {
      const [kept] = await tx
        .select({ beat: max(endedRuns.beat) })
        .from(endedRuns)
        .where(lte(endedRuns.beat, lost.beat));
      await endHistory(tx, kept?.beat ?? Math.min(lost.beat, now.beat));
      await beginRun(tx);
    }
  });
}

/** PostgreSQL flushes whole pages as they fill, and a crash drops the record that ran over the last. */
function mayBeInTornRecord(wal: number, recoveredWal: number): boolean {
  return (
    wal % WAL_PAGE_BYTES === 0 && wal - recoveredWal < MAX_WAL_RECORD_BYTES
  );
}

type EndedRun = typeof endedRuns.$inferSelect;

/** After a restart every phone asks about the same run, and the answer holds until the next. */
const knownEnds = new LRUCache<string, EndedRun[]>({ max: 100 });

async function endOf(
  db: Database,
  run: string,
  now: CurrentPosition,
): Promise<EndedRun | undefined> {
  const key = [now.secret, now.run, run].join();
  const rows =
    knownEnds.get(key) ??
    (await db.select().from(endedRuns).where(eq(endedRuns.run, run)));
  knownEnds.set(key, rows);
  return rows[0];
}

/**
 * Finds a position in this history, and gives the first transaction id that may have been used
 * again since. Null means that work may have been lost, and where that is certain it records
 * a restore. So the position must be one that a server really read under the same secret.
 */
export async function locate(
  db: Database,
  earlier: Position,
  now: CurrentPosition,
): Promise<{ nextXid: number } | null> {
  const end =
    earlier.run === now.run
      ? { ...now, nextXid: Infinity }
      : await endOf(db, earlier.run, now);
  if (end && earlier.beat <= end.beat) {
    if (end.wal === null || earlier.wal < end.wal + MIN_COMMIT_BYTES) {
      return { nextXid: Number(end.nextXid) };
    }
    if (mayBeInTornRecord(earlier.wal, end.wal)) {
      return null;
    }
  }
  await recordRestore(db, earlier, now);
  return null;
}
