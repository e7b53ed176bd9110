import { groupBy } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import type { Task } from '../../platform/jobs/queue';
import { found } from '../../platform/refusal';
import { agencies } from '../agencies/tables';
import { isDue, type QueueScope, refreshTimesheets } from './refresh';
import { timesheetQueue } from './tables';

const AT_A_TIME = 1000;

/**
 * Prices the queued work that is due, of everyone or of those in `scope`. It takes a
 * batch at a time, each in a transaction of its own, and any number may run at once.
 */
export async function catchUpTimesheets(
  db: Database,
  scope: QueueScope = {},
): Promise<void> {
  const wanted = isDue(scope);
  let due;
  do {
    due = await db
      .select()
      .from(timesheetQueue)
      .where(wanted)
      .orderBy(timesheetQueue.dueAt, timesheetQueue.talentId)
      .limit(AT_A_TIME);
    for (const [id, placements] of groupBy(due, ({ agencyId }) => agencyId)) {
      const agency = found(
        await db.select().from(agencies).where(eq(agencies.id, id)),
      );
      await db.transaction(tx => refreshTimesheets(tx, agency, placements));
    }
  } while (due.length === AT_A_TIME);
}

/** Lists and pay runs catch up for themselves. This is so that phones hear of a missing punch without them. */
export const timesheetSweep: Task = {
  name: 'sweep_timesheets',
  cron: { times: '* * * * *', options: 'max=1' },
  run: ({ db }) => catchUpTimesheets(db),
};
