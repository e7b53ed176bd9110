import type { Fill } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { applications, IS_BOOKED } from '../applications/tables';
import { shiftStatus } from '../shifts/records';
import { shifts } from '../shifts/tables';

const IS_OPEN = sql`${shiftStatus} = 'open'`;
const IS_ON = sql`not ${shifts.cancelled}`;

/** Neither ended nor cancelled. */
export const IS_AHEAD = sql`${shiftStatus} in ('open', 'full')`;

export function isoOf(instant: SQL): SQL<string> {
  return sql`to_char(${instant}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function sumOf(value: SQL, where = sql`true`): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${where}), 0)::int`;
}

/** Aggregates over a group of shifts. */
export const FILL: { [Name in keyof Fill]: SQL<Fill[Name]> } = {
  shifts: sql`count(*)::int`,
  status: sql`case when bool_or(${IS_OPEN}) then 'open' when bool_or(${IS_AHEAD}) then 'full'
    when bool_and(${shifts.cancelled}) then 'cancelled' else 'completed' end`,
  spots: sumOf(sql`${shifts.spots}`, IS_ON),
  filled: sumOf(sql`${shifts.filled}`, IS_ON),
  toFill: sumOf(sql`${shifts.spots} - ${shifts.filled}`, IS_OPEN),
  neededBy: isoOf(sql`min(${shifts.callTime}) filter (where ${IS_OPEN})`),
};

function waitingCount(which: SQL): SQL<number> {
  return sql`case when ${IS_AHEAD} then (select count(*)::int from ${applications}
    where ${applications.shiftId} = ${shifts.id} and ${which}) else 0 end`;
}

/** Who waits for an answer on one shift. */
export function waitingOn(
  seesApplicants: boolean,
): Record<'applicants' | 'dropOuts', SQL<number>> {
  return {
    applicants: seesApplicants
      ? waitingCount(sql`${applications.status} = 'applied'`)
      : sql`0`,
    dropOuts: waitingCount(
      sql`${IS_BOOKED} and ${applications.releaseRequestedAt} is not null`,
    ),
  };
}

/** The same over a group of shifts. */
export function waitingInAll(
  seesApplicants: boolean,
): ReturnType<typeof waitingOn> {
  const { applicants, dropOuts } = waitingOn(seesApplicants);
  return { applicants: sumOf(applicants), dropOuts: sumOf(dropOuts) };
}
