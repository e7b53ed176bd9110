import { getTableName, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

export type EventScopedTable = Record<'agencyId', AnyPgColumn> &
  Partial<Record<'id' | 'eventId' | 'shiftId' | 'bookedAt', AnyPgColumn>>;

type Rule = (table: EventScopedTable, eventIds: SQL) => SQL;

function shiftsOf(eventIds: SQL): SQL {
  return sql`(select of_event.id from shifts of_event where of_event.event_id = any(${eventIds}))`;
}

const byEvent: Rule = ({ eventId }, eventIds) =>
  sql`${eventId} = any(${eventIds})`;
const byShift: Rule = ({ shiftId }, eventIds) =>
  sql`${shiftId} in ${shiftsOf(eventIds)}`;

/** The tables that make up an event's roster, and how a row of each belongs to it. */
const ROSTER: Record<string, Rule> = {
  events: ({ id }, eventIds) => sql`${id} = any(${eventIds})`,
  shifts: byEvent,
  applications: (table, eventIds) =>
    sql`${byShift(table, eventIds)} and ${table.bookedAt} is not null`,
  talent: ({ id }, eventIds) => sql`${id} in (
    select crew.talent_id from applications crew
    where crew.shift_id in ${shiftsOf(eventIds)} and crew.booked_at is not null)`,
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
  return rule
    ? sql`(${rule(table, sql`${sql.param(eventIds)}::uuid[]`)})`
    : sql`false`;
}
