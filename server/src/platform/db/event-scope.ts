import { getTableName, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { refuseIf } from '../refusal';
import type { Database } from './database';

export type EventScopedTable = Record<'agencyId', AnyPgColumn> &
  Partial<Record<'id' | 'eventId' | 'shiftId' | 'bookedAt', AnyPgColumn>>;

type Rule = (table: EventScopedTable, eventIds: SQL) => SQL;

function uuids(ids: string[] | Placeholder): SQL {
  return sql`${sql.param(ids)}::uuid[]`;
}

// As arrays, these few ids are found first. Given a join, PostgreSQL may read the agency's whole history in a list's order.
function shiftsOf(eventIds: SQL): SQL {
  return sql`array(select of_event.id from shifts of_event where of_event.event_id = any(${eventIds}))`;
}

function crewOf(eventIds: SQL): SQL {
  return sql`array(select crew.talent_id from applications crew
    where crew.shift_id = any(${shiftsOf(eventIds)}) and crew.booked_at is not null)`;
}

const byEvent: Rule = ({ eventId }, eventIds) =>
  sql`${eventId} = any(${eventIds})`;
const byShift: Rule = ({ shiftId }, eventIds) =>
  sql`${shiftId} = any(${shiftsOf(eventIds)})`;

/** The tables that make up an event's roster, and how a row of each belongs to it. */
const ROSTER: Record<string, Rule> = {
  events: ({ id }, eventIds) => sql`${id} = any(${eventIds})`,
  shifts: byEvent,
  applications: (table, eventIds) =>
    sql`${byShift(table, eventIds)} and ${table.bookedAt} is not null`,
  talent: ({ id }, eventIds) => sql`${id} = any(${crewOf(eventIds)})`,
  attendance: byShift,
  refused_attendance: byShift,
  timesheets: byShift,
  messages: (table, eventIds) =>
    sql`${byEvent(table, eventIds)} or ${byShift(table, eventIds)}`,
};

/** The rows on these events' rosters. A table that is not listed above has none, so a new one starts out hidden. */
export function onRosterOf(
  table: EventScopedTable,
  eventIds: string[] | Placeholder,
): SQL {
  const rule = ROSTER[getTableName(table.agencyId.table)];
  return rule ? sql`(${rule(table, uuids(eventIds))})` : sql`false`;
}

/** The ids under every field called `name` or its plural, at any depth. */
function idsNamed(name: string, value: unknown): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([field, inner]) =>
    field === name || field === `${name}s`
      ? (inner ?? [])
      : idsNamed(name, inner),
  );
}

/** Refuses a request's body that names an event, a shift or a person beyond these events' rosters. */
export async function refuseBeyondRosters(
  db: Database,
  eventIds: string[],
  body: unknown,
): Promise<void> {
  const own = uuids(eventIds);
  const named = (name: string): SQL => uuids(idsNamed(name, body));
  const { rowCount } =
    await db.execute(sql`select where ${named('eventId')} <@ ${own}
    and ${named('shiftId')} <@ ${shiftsOf(own)}
    and ${named('talentId')} <@ ${crewOf(own)}`);
  refuseIf(rowCount ? null : 'not_found');
}
