import { type Timesheet, timesheetSchema } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { isUnsettled, timesheets } from './tables';

const timesheetJson = jsonOf(timesheets, timesheetSchema);

export const timesheetList: ListSpec<Timesheet> = {
  table: timesheets,
  json: timesheetJson,
  filters: {
    ...matching(timesheets, 'status', 'holdReason', 'shiftId', 'talentId'),
    from: sql`${timesheets.workDate} >= ${sql.placeholder('from')}`,
    to: sql`${timesheets.workDate} <= ${sql.placeholder('to')}`,
  },
  // Nearly all are settled, so only the others have an index by status.
  parts(filters) {
    const unsettled = { where: isUnsettled(timesheets) };
    if (filters.includes('holdReason')) {
      return [unsettled];
    }
    return filters.includes('status')
      ? [unsettled, { where: sql`${sql.placeholder('status')} = 'settled'` }]
      : [{ where: sql`true` }];
  },
};

export async function readTimesheets(
  db: Database,
  which: SQL | undefined,
): Promise<Timesheet[]> {
  const rows = await db
    .select({ record: timesheetJson })
    .from(timesheets)
    .where(which);
  return rows.map(({ record }) => record);
}
