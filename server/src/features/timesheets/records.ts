import { type Timesheet, timesheetSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { timesheets } from './tables';

export const timesheetJson = jsonOf(timesheets, timesheetSchema);

export const timesheetList: ListSpec<Timesheet> = {
  table: timesheets,
  json: timesheetJson,
  filters: {
    ...matching(timesheets, 'status', 'holdReason', 'shiftId', 'talentId'),
    from: sql`${timesheets.workDate} >= ${sql.placeholder('from')}`,
    to: sql`${timesheets.workDate} <= ${sql.placeholder('to')}`,
  },
};
