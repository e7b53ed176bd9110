import type { TimesheetLine } from '@callmark/contract';
import { and, eq, inArray, ne, not, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db/database';
import { updateRows } from '../../platform/db/insert-rows';
import type { Task } from '../../platform/jobs/queue';
import { adjustments } from '../adjustments/tables';
import { agencies } from '../agencies/tables';
import { auditEntries } from '../audit/tables';
import { expenses } from '../expenses/tables';
import { payments } from '../payments/tables';
import { lockPerson } from '../talent/lock';
import { talent } from '../talent/tables';
import {
  isOutstanding,
  timesheetQueue,
  timesheets,
} from '../timesheets/tables';
import { removePersonalRecords } from './personal-records';

function has(table: PgTable & { talentId: AnyPgColumn }, condition?: SQL): SQL {
  return sql`exists (select from ${table} where ${and(eq(table.talentId, talent.id), condition)})`;
}

const KEPT_SINCE = sql`(select now() - make_interval(years => ${agencies.payRecordYears})
  from ${agencies} where ${agencies.id} = ${talent.agencyId})`;

/** Something is still to be decided or paid, or the agency must still keep a named record of it. */
const REASONS_TO_KEEP_A_NAME = [
  has(timesheetQueue),
  has(timesheets, isOutstanding(timesheets)),
  has(expenses, inArray(expenses.status, ['submitted', 'approved'])),
  has(
    adjustments,
    sql`${adjustments.shiftId} is null and ${adjustments.paymentId} is null`,
  ),
  has(
    payments,
    sql`(${payments.status} = 'pending' or ${payments.paidAt} > ${KEPT_SINCE})`,
  ),
  has(
    timesheets,
    sql`${timesheets.hours} > 0 and ${timesheets.endAt} > ${KEPT_SINCE}`,
  ),
];

const IS_NAME_DUE_TO_GO = and(
  eq(talent.status, 'erased'),
  ne(talent.firstName, ''),
  ...REASONS_TO_KEEP_A_NAME.map(reason => not(reason)),
);

export async function blankAuditTrail(
  tx: Database,
  talentId: string,
): Promise<void> {
  await tx
    .update(auditEntries)
    .set({ changes: {} })
    .where(eq(auditEntries.talentId, talentId));
}

function withoutAdjustmentName(line: TimesheetLine): TimesheetLine {
  return line.kind === 'adjustment' ? { ...line, name: '' } : line;
}

/** What the agency wrote beside a sum may name the person. */
async function blankDescriptions(
  tx: Database,
  talentId: string,
): Promise<void> {
  await tx
    .update(adjustments)
    .set({ description: '' })
    .where(eq(adjustments.talentId, talentId));

  const sheets = await tx
    .select({ id: timesheets.id, lines: timesheets.lines })
    .from(timesheets)
    .where(eq(timesheets.talentId, talentId));
  const blankSheets = sheets.map(({ id, lines }) => ({
    id,
    lines: lines.map(withoutAdjustmentName),
  }));
  if (blankSheets.length > 0) {
    await tx.execute(updateRows(timesheets, blankSheets));
  }

  const theirs = await tx
    .select()
    .from(payments)
    .where(eq(payments.talentId, talentId));
  const blankPayments = theirs.map(({ id, lines, covers }) => ({
    id,
    lines: lines.map(line => ({
      ...line,
      description: '',
      name: line.element === 'adjustment' ? '' : line.name,
    })),
    covers: covers?.map(wages => wages && wages.map(withoutAdjustmentName)),
  }));
  if (blankPayments.length > 0) {
    await tx.execute(updateRows(payments, blankPayments));
  }
}

/** The person must be locked. Their row stays, so that the sums have an owner. */
export async function removeNameIfDue(
  tx: Database,
  talentId: string,
): Promise<void> {
  const { rowCount } = await tx
    .update(talent)
    .set({ firstName: '', lastName: '', payrollRef: null })
    .where(and(eq(talent.id, talentId), IS_NAME_DUE_TO_GO));
  if (rowCount) {
    await blankDescriptions(tx, talentId);
    // Decisions that were made after the erasure have brought notes of their own.
    await removePersonalRecords(tx, talentId);
    await blankAuditTrail(tx, talentId);
  }
}

export const erasedNameSweep: Task = {
  name: 'sweep_erased_names',
  cron: { times: '47 3 * * *', options: 'max=3&fill=1d' },
  async run({ db }) {
    const due = await db
      .select({ id: talent.id })
      .from(talent)
      .where(IS_NAME_DUE_TO_GO);
    for (const { id } of due) {
      await db.transaction(async tx => {
        await lockPerson(tx, id);
        await removeNameIfDue(tx, id);
      });
    }
  },
};
