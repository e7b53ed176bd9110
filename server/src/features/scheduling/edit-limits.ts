import {
  breakFault,
  changesBetween,
  HOUR_MS,
  overlaps,
  type Shift,
  spanFault,
  toMs,
} from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { jsonValue } from '../../platform/db/json';
import { refuseField, refuseIf } from '../../platform/refusal';
import { attendance } from '../attendance/tables';
import { hoursQueries } from '../hours-queries/tables';
import { isOnAnyPayment } from '../payments/tables';
import { shifts } from '../shifts/tables';
import { timesheets } from '../timesheets/tables';

/** A shift as it was, and as an edit makes it. */
export interface Revision {
  before: Shift;
  after: Shift;
  releaseClashes?: boolean;
}

function hasRowIn(
  table: PgTable & { shiftId: PgColumn },
  condition: SQL = sql`true`,
): SQL {
  return sql`exists (select from ${table} where ${table.shiftId} = ${shifts.id} and ${condition})`;
}

export const HAS_WORK_ON_RECORD = sql`(${hasRowIn(attendance)} or ${hasRowIn(hoursQueries)}
  or ${hasRowIn(timesheets, sql`${timesheets.hours} > 0`)} or ${isOnAnyPayment(shifts.id)})`;

const FIRST_CHECK_IN = sql<
  string | null
>`(select ${jsonValue(attendance.checkInAt)} from ${attendance}
  where ${eq(attendance.shiftId, shifts.id)} order by ${attendance.checkInAt} limit 1)`;

const NEAR_MS = 12 * HOUR_MS;

/** Two edits that each overlap the last, one to the end and one to the call time, could otherwise reach another day. */
function leavesBehind({ before, after }: Revision, checkInAt: string): boolean {
  const isNear = ({ callTime, endTime }: Shift): boolean =>
    toMs(callTime) - NEAR_MS <= toMs(checkInAt) &&
    toMs(checkInAt) <= toMs(endTime) + NEAR_MS;
  return isNear(before) && !isNear(after);
}

export async function requireEditsAllowed(
  tx: Database,
  revisions: readonly Revision[],
): Promise<void> {
  const ids = revisions.map(({ before }) => before.id);
  const rows = await tx
    .select({ id: shifts.id, checkInAt: FIRST_CHECK_IN })
    .from(shifts)
    .where(and(isAnyId(shifts.id, ids), HAS_WORK_ON_RECORD));
  const worked = new Map(rows.map(row => [row.id, row]));

  for (const { before, after } of revisions) {
    const { callTime, endTime, breakMin } = after;
    refuseIf(before.status === 'cancelled' ? 'shift_cancelled' : null);
    refuseField('endTime', spanFault(callTime, endTime));
    refuseField('breakMin', breakFault(callTime, endTime, breakMin));
    refuseIf(after.spots < before.filled ? 'spots_below_filled' : null);
    const work = worked.get(before.id);
    if (work) {
      const newRate = changesBetween(before, after).includes('rate');
      refuseIf(newRate ? 'rate_fixed' : null);
      const movesAway =
        !overlaps(before, after) ||
        (work.checkInAt && leavesBehind({ before, after }, work.checkInAt));
      refuseIf(movesAway ? 'times_fixed' : null);
    }
  }
}
