import {
  type agencyEndpoints,
  type Presence,
  PRESENCES,
  type QueryOf,
  type RosterEntry,
  rosterEntrySchema,
} from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { jsonArray, jsonOf } from '../../platform/db/json';
import { hasWords } from '../../platform/db/search';
import { found } from '../../platform/refusal';
import { applications, IS_BOOKED } from '../applications/tables';
import { MAY_CHECK_IN } from '../attendance/facts';
import { attendance } from '../attendance/tables';
import { shifts } from '../shifts/tables';
import { searchTextFor } from '../talent/records';
import { talent } from '../talent/tables';
import { timesheets } from '../timesheets/tables';
import { personOutlineJson } from './outlines';

export type RosterQuery = QueryOf<typeof agencyEndpoints.getDayRoster>;

type Crew = {
  tallies: { shiftId: string; presence: Presence; count: number }[];
  entries: RosterEntry[];
};

/** The agency's own times count as a check-in and a check-out. A check-in that follows a no-show is held as a conflict. */
const PRESENCE = sql`case
  when ${applications.cancelledBy} = 'no_show' and ${timesheets.holdReason} is distinct from 'conflict' then 'no_show'
  when ${attendance.checkOutAt} is not null or ${timesheets.endAt} <= now() then 'out'
  when ${timesheets.endAt} is not null then 'in'
  when ${attendance.id} is not null and ${shifts.endTime} < now() then 'missing_check_out'
  when ${attendance.id} is not null then 'in'
  when ${shifts.endTime} < now() then 'missing_check_in'
  when ${shifts.callTime} <= now() then 'late'
  else 'expected' end`;

const LAST_SEEN = sql`coalesce(${attendance.checkOutAt}, ${attendance.checkInAt}, ${timesheets.startAt})`;

const ORDER = sql`array_position(${sql.param(PRESENCES)}::text[], crew.presence),
  crew.last_seen desc nulls last, crew.call_time, ${talent.searchText}, crew.id`;

const { shape } = rosterEntrySchema;

const entryJson = jsonOf(applications, rosterEntrySchema, {
  person: personOutlineJson,
  presence: sql`crew.presence`,
  attendance: sql`(select ${jsonOf(attendance, shape.attendance.unwrap(), {
    checkInPhotoKey: sql`coalesce(${attendance.checkInPhotoKey}, '')`,
  })} from ${attendance} where ${ofBooking(attendance)})`,
  timesheet: sql`(select ${jsonOf(timesheets, shape.timesheet.unwrap())}
    from ${timesheets} where ${ofBooking(timesheets)})`,
  toPlannedEnd: sql`null`,
});

function ofBooking(table: typeof attendance | typeof timesheets): SQL {
  return sql`${table.shiftId} = ${applications.shiftId} and ${table.talentId} = ${applications.talentId}`;
}

/** One row a person and shift: a no-show who is booked again has two applications. */
function crewOf(shiftIds: readonly string[]): SQL {
  // The limit keeps PostgreSQL to one lookup a booking, where it might read each person's whole history.
  const joined = (table: typeof attendance | typeof timesheets): SQL =>
    sql`left join lateral (select * from ${table} where ${ofBooking(table)} limit 1) ${table} on true`;
  const { id, shiftId, talentId, createdAt } = applications;
  return sql`select distinct on (${shiftId}, ${talentId})
      ${id}, ${shiftId}, ${talentId}, ${shifts.eventId}, ${shifts.callTime},
      ${PRESENCE} as presence, ${LAST_SEEN} as last_seen
    from ${applications} join ${shifts} on ${shifts.id} = ${shiftId}
      ${joined(attendance)} ${joined(timesheets)}
    where ${isAnyId(shiftId, shiftIds)} and ${isAnyId(shifts.id, shiftIds)} and ${MAY_CHECK_IN}
    order by ${shiftId}, ${talentId}, ${IS_BOOKED} desc, ${createdAt} desc`;
}

/**
 * Counts everyone on these shifts, which must be in the caller's scope, and builds rows only for the first
 * who match. A crew of thousands then costs Node no more than the rows on screen.
 */
export async function readCrew(
  db: Database,
  caller: AgencyCaller,
  shiftIds: readonly string[],
  { eventId, shiftId, presence, search, limit }: RosterQuery,
): Promise<Crew> {
  const matches = and(
    sql`${talent.id} = crew.talent_id`,
    ...Object.entries({
      event_id: eventId,
      shift_id: shiftId,
      presence,
    }).map(([column, value]) =>
      value ? eq(sql`crew.${sql.identifier(column)}`, value) : undefined,
    ),
    search ? hasWords(searchTextFor(caller), search) : undefined,
  );
  const tallies = jsonArray(
    sql`json_build_object('shiftId', shift_id, 'presence', presence, 'count', count(*))`,
    sql`from crew group by shift_id, presence`,
  );
  const entries = jsonArray(
    entryJson,
    sql`from (select crew.* from crew, ${talent} where ${matches} order by ${ORDER} limit ${limit}) crew
      join ${applications} on ${applications.id} = crew.id
      join ${talent} on ${talent.id} = crew.talent_id
      order by ${ORDER}`,
  );
  const { rows } = await db.execute<Crew>(
    sql`with crew as (${crewOf(shiftIds)}) select ${tallies} as tallies, ${entries} as entries`,
  );
  return found(rows);
}
