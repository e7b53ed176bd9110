import type { Attendance, Shift } from '@callmark/contract';
import { and, eq, sql } from 'drizzle-orm';
import { IS_BOOKED } from '../applications/records';
import type { Database } from '../db/database';
import type { TalentCaller } from '../http/caller';
import { found } from '../http/refusal';
import { hasApplication, NAMED_SHIFT } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { ownerOf } from '../talent/ownership';
import { attendanceJson } from './records';
import { attendance } from './tables';

interface Facts {
  shift: Pick<Shift, 'callTime' | 'endTime' | 'venueLat' | 'venueLng'>;
  booked: boolean;
  stored: Attendance | null;
}

/** Reads, in one trip, all that a check-in or check-out is judged on. */
export function createFactFinder(
  db: Database,
): (caller: TalentCaller, shiftId: string) => Promise<Facts> {
  const talentId = sql.placeholder('talentId');
  const theirs = and(
    eq(attendance.shiftId, shifts.id),
    eq(attendance.talentId, talentId),
  );
  const { callTime, endTime, venueLat, venueLng } = shifts;
  const statement = db
    .select({
      shift: { callTime, endTime, venueLat, venueLng },
      booked: hasApplication(talentId, IS_BOOKED),
      stored: sql<Attendance | null>`(select ${attendanceJson} from ${attendance} where ${theirs})`,
    })
    .from(shifts)
    .where(NAMED_SHIFT)
    .prepare('attendance_facts');
  return async (caller, shiftId) =>
    found(await statement.execute({ ...ownerOf(caller), shiftId }));
}
