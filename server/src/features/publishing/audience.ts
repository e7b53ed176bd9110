import {
  addDays,
  type Credentials,
  type Day,
  dayOf,
  lastDayOf,
  qualificationStatusOn,
  type ShiftTimes,
  startOfDay,
  toMs,
} from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { mapInSlices } from '../../platform/slices';
import { applications, IS_BOOKED } from '../applications/tables';
import { notifications } from '../notifications/tables';
import { offers } from '../offers/tables';
import { CREDENTIALS } from '../qualifications/credentials';
import { shiftList } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { timeOff } from '../time-off/tables';

/** A shift stops being news after a day. */
const NEWS_SINCE = sql`now() - interval '1 day'`;

/** When the person was last told of new shifts, if that was recent enough to matter. */
export const TOLD_AT = sql`(
  select max(${notifications.createdAt}) from ${notifications}
  where ${notifications.talentId} = ${talent.id}
    and ${notifications.kind} = 'new_shifts' and ${notifications.createdAt} > ${NEWS_SINCE})`;

interface Span {
  start: number;
  end: number;
}

/** A new shift, worked out once so that it can be compared with thousands of people. */
export interface Opening extends Span {
  id: string;
  publishedAt: number;
  role: string;
  qualificationIds: string[];
  lastDay: Day;
  /** The latest date of birth that is old enough. */
  bornBy: Day;
}

interface Prospect extends Credentials {
  id: string;
  toldAt: string | null;
  roles: string[];
  dateOfBirth: Day | null;
  appliedFor: string[];
  offered: string[];
  booked: ShiftTimes[];
  daysOff: { startDate: Day; endDate: Day }[];
}

export async function readOpenings(
  db: Database,
  { id: agencyId, timezone }: { id: string; timezone: string },
): Promise<Opening[]> {
  const { id, createdAt, callTime, endTime, role } = shifts;
  const { qualificationIds, minimumAge } = shifts;
  const rows = await db
    .select({
      id,
      createdAt,
      callTime,
      endTime,
      role,
      qualificationIds,
      minimumAge,
    })
    .from(shifts)
    .where(
      and(
        eq(shifts.agencyId, agencyId),
        shiftList.filters?.open,
        sql`${createdAt} > ${NEWS_SINCE}`,
      ),
    );
  return mapInSlices(rows, shift => {
    const day = dayOf(shift.callTime, timezone);
    const birthYear = Number(day.slice(0, 4)) - (shift.minimumAge ?? 0);
    return {
      id: shift.id,
      publishedAt: toMs(shift.createdAt),
      start: toMs(shift.callTime),
      end: toMs(shift.endTime),
      role: shift.role.toLowerCase(),
      qualificationIds: shift.qualificationIds,
      lastDay: lastDayOf(shift, timezone),
      bornBy: `${birthYear}${day.slice(4)}`,
    };
  });
}

const prospectJson: SQL<Prospect> = jsonObject({
  id: talent.id,
  toldAt: sql<string | null>`${TOLD_AT}`,
  roles: talent.roles,
  dateOfBirth: talent.dateOfBirth,
  appliedFor: jsonArray(
    applications.shiftId,
    sql`from ${applications} where ${applications.talentId} = ${talent.id} and ${applications.createdAt} > ${NEWS_SINCE}`,
  ),
  offered: jsonArray(
    offers.shiftId,
    sql`from ${offers} where ${offers.talentId} = ${talent.id} and ${offers.createdAt} > ${NEWS_SINCE}`,
  ),
  booked: jsonArray(
    jsonObject({ callTime: shifts.callTime, endTime: shifts.endTime }),
    sql`from ${applications} join ${shifts} on ${shifts.id} = ${applications.shiftId}
      where ${applications.talentId} = ${talent.id} and ${IS_BOOKED} and ${shifts.endTime} > now()`,
  ),
  daysOff: jsonArray(
    jsonObject({ startDate: timeOff.startDate, endDate: timeOff.endDate }),
    sql`from ${timeOff} where ${timeOff.talentId} = ${talent.id}
      and ${timeOff.status} = 'approved' and ${timeOff.endDate} >= current_date - 1`,
  ),
  ...CREDENTIALS,
});

export async function readProspects(
  db: Database,
  condition: SQL | undefined,
): Promise<Prospect[]> {
  const rows = await db
    .select({ prospect: prospectJson })
    .from(talent)
    .where(condition);
  return rows.map(({ prospect }) => prospect);
}

/**
 * The openings that are news to a person, and that they could take. What is required of everyone, or an
 * unknown date of birth, rules out nothing: hearing of work is a newcomer's reason to supply those.
 */
export function openingsFor(
  person: Prospect,
  openings: readonly Opening[],
  zone: string,
): Opening[] {
  const toldAt = toMs(person.toldAt ?? 0);
  const known = new Set([...person.appliedFor, ...person.offered]);
  const roles = new Set(person.roles.map(role => role.toLowerCase()));
  const busy: Span[] = [
    ...person.booked.map(({ callTime, endTime }) => ({
      start: toMs(callTime),
      end: toMs(endTime),
    })),
    ...person.daysOff.map(({ startDate, endDate }) => ({
      start: startOfDay(startDate, zone),
      end: startOfDay(addDays(endDate, 1), zone),
    })),
  ];
  return openings.filter(
    shift =>
      shift.publishedAt > toldAt &&
      !known.has(shift.id) &&
      (roles.size === 0 || roles.has(shift.role)) &&
      (person.dateOfBirth ?? '') <= shift.bornBy &&
      !busy.some(span => span.start < shift.end && shift.start < span.end) &&
      shift.qualificationIds.every(
        id => qualificationStatusOn(id, person, shift.lastDay) === 'valid',
      ),
  );
}
