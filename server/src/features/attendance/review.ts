import {
  type agencyEndpoints,
  type Attendance,
  type ParsedOf,
  payableHours,
} from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { scopedRow } from '../../platform/db/scope';
import { found } from '../../platform/refusal';
import { signal } from '../../platform/signals/signal';
import { audit } from '../audit/audit';
import { workRecordJson } from '../hours-queries/work-record';
import { notify } from '../notifications/notify';
import { shifts } from '../shifts/tables';
import { termsOf } from '../shifts/terms';
import { lockPerson } from '../talent/lock';
import { attendanceJson } from './records';
import { attendance } from './tables';

type Review = ParsedOf<typeof agencyEndpoints.reviewAttendance>['body'];

/** Sets the payable hours, and tells the person if they change or differ from those clocked, which stay. */
export function reviewAttendance(
  db: Database,
  caller: AgencyCaller,
  id: string,
  { hours, reviewerNote }: Review,
): Promise<Attendance> {
  const row = scopedRow(attendance, caller, id);
  return db.transaction(async tx => {
    const { talentId, shiftId } = found(
      await tx.select().from(attendance).where(row),
    );
    await lockPerson(tx, talentId);
    const { before, shift, work } = found(
      await tx
        .select({
          before: attendanceJson,
          shift: shifts,
          work: workRecordJson(talentId),
        })
        .from(attendance)
        .innerJoin(shifts, eq(shifts.id, attendance.shiftId))
        .where(row),
    );
    const changesPay = hours !== payableHours(work);
    const repeated =
      hours === before.reviewedHours && reviewerNote === before.reviewerNote;
    if (repeated && !changesPay) {
      return before;
    }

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
    await audit(tx, caller, [
      {
        ...subject,
        action: 'attendance.reviewed',
        before,
        after: { reviewedHours: hours },
      },
    ]);
    if (changesPay || hours !== before.hours) {
      const details = {
        kind: 'hours_reviewed',
        verdict: 'approved',
        note: reviewerNote,
        shift: termsOf(shift),
        hours,
      } as const;
      await notify(tx, caller.agency, [{ ...subject, details }]);
    } else {
      await signal(tx, [{ type: 'outdated', talentId }]);
    }
    return found(saved).record;
  });
}
