import {
  attendanceSchema,
  hoursQuerySchema,
  shiftSchema,
  type WorkRecord,
} from '@callmark/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { jsonArray, jsonObject, jsonOf } from '../../platform/db/json';
import { attendance } from '../attendance/tables';
import { shifts } from '../shifts/tables';
import { hoursQueries } from './tables';

const terms = jsonOf(
  shifts,
  shiftSchema.pick({
    callTime: true,
    endTime: true,
    payRate: true,
    payUnit: true,
  }),
);

const clocked = jsonOf(
  attendance,
  attendanceSchema.pick({
    checkInAt: true,
    checkOutAt: true,
    hours: true,
    flagged: true,
    reviewedHours: true,
    reviewedAt: true,
  }),
);

const queried = jsonOf(
  hoursQueries,
  hoursQuerySchema.pick({ status: true, hours: true, reviewedAt: true }),
);

/** What the contract's pay rules read, for one person on the selected shift. */
export function workRecordJson(talentId: string | SQLWrapper): SQL<WorkRecord> {
  const theirs = (table: typeof attendance | typeof hoursQueries): SQL =>
    sql`from ${table} where ${table.shiftId} = ${shifts.id} and ${table.talentId} = ${talentId}`;
  return jsonObject({
    shift: terms,
    attendance: sql<
      WorkRecord['attendance']
    >`(select ${clocked} ${theirs(attendance)})`,
    queries: jsonArray(queried, theirs(hoursQueries)),
  });
}
