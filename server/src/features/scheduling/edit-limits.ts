import {
  breakFault,
  changesBetween,
  overlaps,
  type Shift,
  spanFault,
} from '@callmark/contract';
import { and, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { refuseField, refuseIf } from '../../platform/refusal';
import { attendance } from '../attendance/tables';
import { hoursQueries } from '../hours-queries/tables';
import { paymentLines } from '../payments/tables';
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
  or ${hasRowIn(timesheets, sql`${timesheets.hours} > 0`)} or ${hasRowIn(paymentLines)})`;

export async function requireEditsAllowed(
  tx: Database,
  revisions: readonly Revision[],
): Promise<void> {
  const ids = revisions.map(({ before }) => before.id);
  const rows = await tx
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(isAnyId(shifts.id, ids), HAS_WORK_ON_RECORD));
  const worked = new Set(rows.map(({ id }) => id));

  for (const { before, after } of revisions) {
    const { callTime, endTime, breakMin } = after;
    refuseIf(before.status === 'cancelled' ? 'shift_cancelled' : null);
    refuseField('endTime', spanFault(callTime, endTime));
    refuseField('breakMin', breakFault(callTime, endTime, breakMin));
    refuseIf(after.spots < before.filled ? 'spots_below_filled' : null);
    if (worked.has(before.id)) {
      const newRate = changesBetween(before, after).includes('rate');
      refuseIf(newRate ? 'rate_fixed' : null);
      refuseIf(overlaps(before, after) ? null : 'times_fixed');
    }
  }
}
