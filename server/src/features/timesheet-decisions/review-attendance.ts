import {
  type agencyEndpoints,
  type Attendance,
  type BodyOf,
  spanOfHours,
  withDecision,
} from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { refuseIfChanged } from '../../platform/refusal';
import { attendanceList } from '../attendance/records';
import { attendance } from '../attendance/tables';
import { audit } from '../audit/audit';
import { notify } from '../notifications/notify';
import { readTerms } from '../shifts/read-terms';
import { lockWork } from '../timesheets/refresh';
import { saveNewTimes } from './save-decisions';

/** Sets the paid hours, and tells the person if they change or differ from those clocked, which stay. */
export function reviewAttendance(
  db: Database,
  caller: AgencyCaller,
  id: string,
  {
    hours,
    reviewerNote,
    seen,
  }: BodyOf<typeof agencyEndpoints.reviewAttendance>,
): Promise<Attendance> {
  return db.transaction(async tx => {
    const read = (): Promise<Attendance> =>
      readRecord(tx, attendanceList, caller, id);
    const priced = await lockWork(tx, caller.agency, await read());
    const { work, sheet } = priced;
    const before = await read();
    const changesPay = hours !== sheet.hours;
    const clearsHold = sheet.holdReason && sheet.holdReason !== 'open_query';
    const repeated =
      hours === before.reviewedHours && reviewerNote === before.reviewerNote;
    if (repeated && !changesPay && !clearsHold) {
      return before;
    }
    refuseIfChanged(before, seen);
    // Giving a flagged record its own clocked hours only says that the flag is fine, so it undoes no approved query.
    const onlyClearsFlag = before.flagged && hours === before.hours && !seen;
    if (onlyClearsFlag && sheet.decidedBy === 'query') {
      return before;
    }

    const after = { reviewedHours: hours };
    await tx
      .update(attendance)
      .set({ ...after, reviewerNote, reviewedAt: sql`clock_timestamp()` })
      .where(eq(attendance.id, id));
    const span = spanOfHours(priced, hours);
    await saveNewTimes(
      tx,
      caller,
      work,
      withDecision(work, { by: 'review', span }),
    );

    const { talentId, shiftId } = work;
    const subject = { recordId: id, shiftId, talentId };
    await audit(tx, caller, [
      { ...subject, action: 'attendance.reviewed', before, after },
    ]);
    if (changesPay || hours !== before.hours) {
      const details = {
        kind: 'hours_reviewed',
        verdict: 'approved',
        note: reviewerNote,
        shift: await readTerms(tx, shiftId),
        hours,
      } as const;
      await notify(tx, caller.agency, [{ ...subject, details }]);
    }
    return read();
  });
}
