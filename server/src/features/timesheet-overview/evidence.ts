import {
  type Attendance,
  estimatePay,
  type PayPolicy,
  rulesForShift,
  type Shift,
  type Timesheet,
  type TimesheetEvidence,
} from '@callmark/contract';
import { and, desc, eq, gt, lt, or } from 'drizzle-orm';
import { type AgencyCaller, rightsOf } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { readRecord } from '../../platform/lists/records';
import { attendanceJson, refusedAttendanceList } from '../attendance/records';
import { attendance, refusedAttendance } from '../attendance/tables';
import { hoursQueryJson } from '../hours-queries/records';
import { hoursQueries } from '../hours-queries/tables';
import { isAnyPlacement, type Placement } from '../shifts/placements';
import { shiftList } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { timesheets } from '../timesheets/tables';
import { loadPolicy } from '../timesheets/work';
import { namedTimesheetJson, PAYEE } from './records';

/** Of attempts, and of queries. */
const MAX_SHOWN = 20;

function suggestTimes(
  shift: Shift,
  policy: PayPolicy,
  paid: Timesheet | undefined,
  clocked: Attendance | undefined,
): TimesheetEvidence['suggested'] {
  if (paid?.startAt && paid.endAt && paid.startAt < paid.endAt) {
    return {
      startAt: paid.startAt,
      endAt: paid.endAt,
      breakMin: paid.breakMin,
    };
  }
  const checkInAt = paid?.startAt ?? clocked?.checkInAt ?? shift.callTime;
  const checkOutAt = clocked?.checkOutAt ?? shift.endTime;
  const { startAt, endAt, breakMin } = estimatePay(
    shift,
    policy,
    checkInAt < checkOutAt ? { checkInAt, checkOutAt } : undefined,
  );
  return { startAt, endAt, breakMin };
}

async function gather(
  tx: Database,
  caller: AgencyCaller,
  placement: Placement,
): Promise<TimesheetEvidence> {
  const { talentId, shiftId } = placement;
  const shift = await readRecord(tx, shiftList, caller, shiftId);
  const person = await readRecord(tx, PAYEE, caller, talentId);
  const [stored] = await tx
    .select()
    .from(timesheets)
    .where(isAnyPlacement(timesheets, [placement]));
  const nearby = await tx
    .select({ record: namedTimesheetJson })
    .from(timesheets)
    .innerJoin(talent, eq(talent.id, timesheets.talentId))
    .innerJoin(shifts, eq(shifts.id, timesheets.shiftId))
    .where(
      and(
        inScope(timesheets, caller),
        eq(timesheets.talentId, talentId),
        or(
          eq(timesheets.shiftId, shiftId),
          and(
            gt(timesheets.reachTo, stored?.reachFrom ?? shift.callTime),
            lt(timesheets.reachFrom, stored?.reachTo ?? shift.endTime),
          ),
        ),
      ),
    )
    .orderBy(shifts.callTime);
  const [clocked] = await tx
    .select({ record: attendanceJson })
    .from(attendance)
    .where(isAnyPlacement(attendance, [placement]));
  const attempts = await tx
    .select({ record: refusedAttendanceList.json })
    .from(refusedAttendance)
    .where(isAnyPlacement(refusedAttendance, [placement]))
    .orderBy(refusedAttendance.at)
    .limit(MAX_SHOWN);
  const queries = rightsOf(caller).allows('timesheets')
    ? await tx
        .select({ record: hoursQueryJson })
        .from(hoursQueries)
        .where(isAnyPlacement(hoursQueries, [placement]))
        .orderBy(desc(hoursQueries.createdAt))
        .limit(MAX_SHOWN)
    : [];
  const policy = await loadPolicy(tx, caller.agency);

  const sheets = nearby.map(({ record }) => record);
  const timesheet = sheets.find(sheet => sheet.shiftId === shiftId);
  return {
    person,
    shift,
    timesheet: timesheet ?? null,
    attendance: clocked?.record ?? null,
    attempts: attempts.map(({ record }) => record),
    queries: queries.map(({ record }) => record),
    overlapping: sheets.filter(sheet => sheet !== timesheet),
    suggested: suggestTimes(shift, policy, timesheet, clocked?.record),
    minimumHours:
      shift.payUnit === 'hour'
        ? rulesForShift(shift, policy).minimumHours
        : null,
    minimumDue: stored?.accepted.minimum ?? true,
  };
}

/** One snapshot, so that the timesheet's `updatedAt` vouches for everything shown beside it. */
export async function readEvidence(
  db: Database,
  caller: AgencyCaller,
  placement: Placement,
): Promise<TimesheetEvidence> {
  const { talentId } = placement;
  await catchUpTimesheets(db, { agencyId: caller.agency.id, talentId });
  return db.transaction(tx => gather(tx, caller, placement), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
