import { DAY_MS, LIMITS, toIso } from '@callmark/contract';
import { and, eq, gt, lt, not, notExists, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db/database';
import type { Task } from '../../platform/jobs/queue';
import { tombstones } from '../../platform/lists/tables';
import { IS_MESSAGE, notifications } from '../notifications/tables';
import { shifts } from '../shifts/tables';

const NOTIFICATION_DAYS = 366;
/** A deletion is dated when its transaction began, which may be before a mark that missed it. */
const TOMBSTONE_DAYS = LIMITS.markDays + 1;
const ROWS_AT_A_TIME = 2000;

async function deleteInBatches(
  db: Database,
  table: PgTable,
  condition: SQL | undefined,
): Promise<void> {
  let deleted;
  do {
    deleted = await db.execute(sql`delete from ${table} where ctid = any(array(
      select ctid from ${table} where ${condition} limit ${ROWS_AT_A_TIME}))`);
  } while (deleted.rowCount === ROWS_AT_A_TIME);
}

/**
 * A message's notifications stay, as the agency's record of who was told. So do those of a
 * shift that is still in calendar feeds, which number its versions by them.
 */
export async function sweepOldRecords(
  db: Database,
  now: number = Date.now(),
): Promise<void> {
  const aYearAgo = toIso(now - NOTIFICATION_DAYS * DAY_MS);
  const recentShift = db
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(eq(shifts.id, notifications.shiftId), gt(shifts.endTime, aYearAgo)),
    );
  await deleteInBatches(
    db,
    tombstones,
    lt(tombstones.deletedAt, toIso(now - TOMBSTONE_DAYS * DAY_MS)),
  );
  await deleteInBatches(
    db,
    notifications,
    and(
      lt(notifications.createdAt, aYearAgo),
      not(IS_MESSAGE),
      notExists(recentShift),
    ),
  );
}

export const oldRecordSweep: Task = {
  name: 'sweep_old_records',
  cron: { times: '47 3 * * *', options: 'max=3&fill=1d' },
  run: ({ db }) => sweepOldRecords(db),
};
