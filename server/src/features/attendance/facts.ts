import type { Attendance, CheckOut, Shift } from '@callmark/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import { found } from '../../platform/refusal';
import { applications, IS_BOOKED } from '../applications/tables';
import { IS_OWN_PHOTO } from '../media/own-files';
import { hasApplication, NAMED_SHIFT } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { attendanceJson } from './records';
import { attendance } from './tables';

export type Clocking = (call: {
  caller: TalentCaller;
  body: CheckOut;
}) => Promise<Attendance>;

/** Someone who was marked a no-show may have checked in on a phone that was offline. */
export const MAY_CHECK_IN = sql`(${IS_BOOKED} or ${applications.cancelledBy} = 'no_show')`;

interface Facts {
  shift: Pick<
    Shift,
    | 'callTime'
    | 'endTime'
    | 'venueLat'
    | 'venueLng'
    | 'checkInRadiusM'
    | 'termsVersion'
  >;
  booked: boolean;
  isOwnPhoto: boolean;
  stored: Attendance | null;
}

/** Reads, in one trip, all that a check-in or check-out is judged on. */
export function createFactsLoader(
  db: Database,
): (
  caller: TalentCaller,
  shiftId: string,
  photoKey?: string | null,
) => Promise<Facts> {
  const talentId = sql.placeholder('talentId');
  const theirs = and(
    eq(attendance.shiftId, shifts.id),
    eq(attendance.talentId, talentId),
  );
  const {
    callTime,
    endTime,
    venueLat,
    venueLng,
    checkInRadiusM,
    termsVersion,
  } = shifts;
  const statement = db
    .select({
      shift: {
        callTime,
        endTime,
        venueLat,
        venueLng,
        checkInRadiusM,
        termsVersion,
      },
      booked: hasApplication(talentId, MAY_CHECK_IN),
      isOwnPhoto: IS_OWN_PHOTO,
      stored: sql<Attendance | null>`(select ${attendanceJson} from ${attendance} where ${theirs})`,
    })
    .from(shifts)
    .where(NAMED_SHIFT)
    .prepare('attendance_facts');
  return async (caller, shiftId, photoKey = null) =>
    found(await statement.execute({ ...ownerOf(caller), shiftId, photoKey }));
}
