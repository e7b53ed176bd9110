import {
  type agencyEndpoints,
  type Attendance,
  type ParsedOf,
  payableHours,
} from '@callmark/contract';
import { and, eq, sql } from 'drizzle-orm';
import { lockPerson } from '../applications/held';
import { audit } from '../audit/audit';
import type { Database } from '../db/database';
import { hoursQueries } from '../hours-queries/tables';
import type { AgencyCaller } from '../http/caller';
import { found } from '../http/refusal';
import { notify } from '../notifications/notify';
import { shifts } from '../shifts/tables';
import { termsOf } from '../shifts/terms';
import { agencyRow } from '../talent/ownership';
import { attendanceJson } from './records';
import { attendance } from './tables';

type Review = ParsedOf<typeof agencyEndpoints.reviewAttendance>['body'];

/** Sets the payable hours, and tells the person if that changes them. What was clocked stays. */
export function reviewAttendance(
  db: Database,
  caller: AgencyCaller,
  id: string,
  { hours, reviewerNote }: Review,
): Promise<Attendance> {
  const row = agencyRow(attendance, caller, id);
  return db.transaction(async tx => {
    const { talentId, shiftId, agencyId } = found(
      await tx.select().from(attendance).where(row),
    );
    await lockPerson(tx, talentId);
    const { before, shift } = found(
      await tx
        .select({ before: attendance, shift: shifts })
        .from(attendance)
        .innerJoin(shifts, eq(shifts.id, attendance.shiftId))
        .where(row),
    );
    const queries = await tx
      .select()
      .from(hoursQueries)
      .where(
        and(
          eq(hoursQueries.shiftId, shiftId),
          eq(hoursQueries.talentId, talentId),
        ),
      );

    const saved = await tx
      .update(attendance)
      // The latest decision counts, so the time is read after the lock.
      .set({
        reviewedHours: hours,
        reviewerNote,
        reviewedAt: sql`clock_timestamp()`,
      })
      .where(row)
      .returning({ record: attendanceJson });
    const subject = { recordId: id, shiftId, talentId };
    await audit(tx, { agencyId, actor: 'agency' }, [
      {
        ...subject,
        action: 'attendance.reviewed',
        before,
        after: { reviewedHours: hours },
      },
    ]);
    if (hours !== payableHours({ shift, attendance: before, queries })) {
      const details = {
        kind: 'hours_reviewed',
        verdict: 'approved',
        note: reviewerNote,
        shift: termsOf(shift),
        hours,
      } as const;
      await notify(tx, caller.agency, [{ ...subject, details }]);
    }
    return found(saved).record;
  });
}
