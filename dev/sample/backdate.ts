import { type Day, instantAt, toIso } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { attendance } from '../../server/src/features/attendance/tables';
import { notifications } from '../../server/src/features/notifications/tables';
import type { Database } from '../../server/src/platform/db/database';
import { AGENCY } from './people';

const STAMPS = {
  adjustments: ['created_at'],
  applications: ['created_at'],
  documents: ['created_at', 'reviewed_at'],
  expenses: ['created_at', 'reviewed_at'],
  form_responses: ['created_at'],
  hours_queries: ['created_at', 'reviewed_at'],
  notifications: ['created_at'],
  payments: ['created_at', 'paid_at'],
  time_off: ['created_at', 'reviewed_at'],
  timesheets: ['created_at'],
};

/** Does something now, then dates what the server stamped to an earlier day, and marks its news read. */
export async function asIfOn(
  db: Database,
  day: Day,
  work: () => Promise<unknown>,
): Promise<void> {
  const { rows } = await db.execute(
    sql`select now()::timestamptz(3)::text as started`,
  );
  const started = rows[0]?.started;
  await work();

  const then = toIso(instantAt(day, '10:20', AGENCY.timezone));
  await db.execute(
    sql`update notifications set read = true where created_at >= ${started}`,
  );
  for (const [table, columns] of Object.entries(STAMPS)) {
    for (const column of columns.map(sql.identifier)) {
      await db.execute(
        sql`update ${sql.identifier(table)} set ${column} = ${then} where ${column} >= ${started}`,
      );
    }
  }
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
