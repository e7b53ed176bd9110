import {
  namedTimesheetSchema,
  payeeSchema,
  plannedWorkSchema,
} from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import type { SortKey } from '../../platform/lists/sorted';
import { attendance } from '../attendance/tables';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { timesheets } from '../timesheets/tables';

export const PAYEE = { table: talent, json: jsonOf(talent, payeeSchema) };
export const plannedWorkJson = jsonOf(shifts, plannedWorkSchema);

/** The search text begins with the name, without its case and accents. */
export const BY_NAME: SortKey = { by: talent.searchText, type: 'text' };

/** For timesheets joined with their people and shifts. */
export const namedTimesheetJson = jsonOf(timesheets, namedTimesheetSchema, {
  person: PAYEE.json,
  shift: plannedWorkJson,
  flagReasons: sql`coalesce((
    select ${attendance.flagReasons} from ${attendance}
    where ${attendance.shiftId} = ${timesheets.shiftId} and ${attendance.talentId} = ${timesheets.talentId}), '{}')`,
});
