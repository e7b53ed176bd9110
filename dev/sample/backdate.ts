import { type Day, instantAt, toIso } from '@callmark/contract';
import { eq, type Name, or, type SQL, sql } from 'drizzle-orm';
import { attendance } from '../../server/src/features/attendance/tables';
import { notifications } from '../../server/src/features/notifications/tables';
import type { Database } from '../../server/src/platform/db/database';
import { AGENCY } from './people';

const STAMPS = {
  adjustments: ['created_at'],
  applications: ['created_at', 'booked_at'],
  audit_entries: ['created_at'],
  documents: ['created_at', 'reviewed_at'],
  expenses: ['created_at', 'reviewed_at'],
  form_responses: ['created_at', 'submitted_at'],
  hours_queries: ['created_at', 'reviewed_at'],
  messages: ['created_at'],
  notifications: ['created_at'],
  payments: ['created_at', 'paid_at'],
  qualification_checks: ['created_at'],
  talent: ['created_at', 'deletion_requested_at'],
  time_off: ['created_at', 'reviewed_at'],
  timesheets: ['created_at'],
};

/** Does something now, then dates what the server stamped to an earlier day, and marks its news read. */
export async function asIfOn<Result>(
  db: Database,
  day: Day,
  work: () => Promise<Result>,
): Promise<Result> {
  const { rows } = await db.execute(
    sql`select now()::timestamptz(3)::text as started`,
  );
  const started = rows[0]?.started;
  const result = await work();

  const then = toIso(instantAt(day, '10:20', AGENCY.timezone));
  const isNew = (column: Name): SQL => sql`${column} >= ${started}`;
  const moved = (column: Name): SQL =>
    sql`${column} = case when ${isNew(column)}
      then ${then}::timestamptz + (${column} - ${started}::timestamptz) else ${column} end`;
  const updates = Object.entries(STAMPS).map(([table, names]) => {
    const columns = names.map(sql.identifier);
    return sql`${sql.identifier(`dated_${table}`)} as (update ${sql.identifier(table)}
      set ${sql.join(columns.map(moved), sql`, `)} ${sql`, read = true`.if(table === 'notifications')}
      where ${or(...columns.map(isNew))})`;
  });
  await db.execute(sql`with ${sql.join(updates, sql`, `)} select`);
  return result;
}

/** Hides that a shift was booked and clocked only after its day. */
export async function asIfWorkedOnTheDay(
  db: Database,
  shiftId: string,
): Promise<void> {
  await db.delete(notifications).where(eq(notifications.shiftId, shiftId));
  await db
    .update(attendance)
    .set({
      createdAt: attendance.checkInAt,
      checkInReceivedAt: attendance.checkInAt,
      checkOutReceivedAt: attendance.checkOutAt,
    })
    .where(eq(attendance.shiftId, shiftId));
}
