import type { LineOnPayment } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { rendered } from '../../platform/db/rendered';
import { adjustments } from '../adjustments/tables';
import { applications, IS_BOOKED } from '../applications/tables';
import { attendance, refusedAttendance } from '../attendance/tables';
import { hoursQueries } from '../hours-queries/tables';
import { payments } from '../payments/tables';
import { shifts } from '../shifts/tables';
import { timesheets } from './tables';

// Reads all that pricing needs for each `talent_id` and `shift_id` in a relation named `asked`.

const MAX_ATTEMPTS = 20;

function pick<Table, Name extends keyof Table>(
  table: Table,
  ...names: Name[]
): Pick<Table, Name> {
  const entries = names.map(name => [name, table[name]]);
  return Object.fromEntries(entries) as Pick<Table, Name>;
}

const isTheirs = (table: Record<'talentId' | 'shiftId', AnyPgColumn>): SQL =>
  sql`${table.shiftId} = asked.shift_id and ${table.talentId} = asked.talent_id`;

const other = alias(applications, 'other');
const otherShift = alias(shifts, 'other_shift');
const LOST_CALL_TIME = sql`coalesce(
  (coalesce(${timesheets.cancellation}, ${applications.agreedTerms}) ->> 'callTime')::timestamptz, ${shifts.callTime})`;

const FACTS = {
  talentId: sql<string>`asked.talent_id`,
  shiftId: shifts.id,
  shift: jsonObject(
    pick(
      shifts,
      'callTime',
      'endTime',
      'plannedEndTime',
      'breakMin',
      'payRate',
      'payUnit',
    ),
  ),
  rebookings: jsonArray(
    jsonObject(pick(otherShift, 'callTime', 'endTime')),
    sql`from ${applications} other join ${shifts} other_shift on ${otherShift.id} = ${other.shiftId}
      where (${applications.cancelledBy} = 'agency' or ${shifts.plannedEndTime} is not null)
        and ${other.talentId} = asked.talent_id and ${other.shiftId} <> asked.shift_id
        and (${other.status} = 'booked' or ${other.bookedAt} >= ${applications.cancelledAt})
        and ${otherShift.endTime} > ${LOST_CALL_TIME} and ${otherShift.callTime} < ${LOST_CALL_TIME} + interval '24 hours'`,
  ),
  attempts: jsonArray(
    jsonObject(pick(refusedAttendance, 'id', 'kind', 'at', 'code')),
    sql`from ${refusedAttendance} where ${isTheirs(refusedAttendance)}
      order by ${refusedAttendance.code} <> 'duplicate', ${refusedAttendance.at} limit ${MAX_ATTEMPTS}`,
  ),
  queries: jsonArray(
    jsonObject(pick(hoursQueries, 'status')),
    sql`from ${hoursQueries} where ${isTheirs(hoursQueries)}`,
  ),
  adjustments: jsonArray(
    jsonObject(pick(adjustments, 'description', 'amount')),
    sql`from ${adjustments} where ${isTheirs(adjustments)} order by ${adjustments.createdAt}, ${adjustments.id}`,
  ),
  // Both conditions have an index, since a person has years of payments and a shift has its whole crew's.
  paymentLines: jsonArray(
    sql<LineOnPayment>`line::jsonb || jsonb_build_object('covers', ${payments.covers} -> (place::int - 1))`,
    sql`from ${payments}, json_array_elements(${payments.lines}) with ordinality as each (line, place)
      where ${payments.talentId} = asked.talent_id and ${payments.shiftIds} @> array[asked.shift_id]
        and line ->> 'shiftId' = asked.shift_id::text
      order by ${payments.createdAt}, place`,
  ),
};

const orNull = <Value>(id: AnyPgColumn, json: SQL<Value>): SQL<Value | null> =>
  sql`case when ${id} is not null then ${json} end`;

const ROW = jsonObject({
  facts: jsonObject(FACTS),
  clocked: orNull(
    attendance.id,
    jsonObject(pick(attendance, 'checkInAt', 'checkOutAt', 'flagReasons')),
  ),
  booking: orNull(
    applications.id,
    jsonObject(
      pick(
        applications,
        'status',
        'cancelledAt',
        'cancelledBy',
        'releaseRequestedAt',
        'agreedTerms',
      ),
    ),
  ),
  sheet: orNull(
    timesheets.id,
    jsonObject(
      pick(
        timesheets,
        'id',
        'note',
        'decisions',
        'accepted',
        'cancellation',
        'carriedOver',
        'reachFrom',
        'reachTo',
      ),
    ),
  ),
});

/** The limits make each an index lookup, whatever the planner guesses of how many rows are asked for. */
const JOINS = sql`
  cross join lateral (select * from ${shifts} where ${shifts.id} = asked.shift_id limit 1) ${shifts}
  left join lateral (select * from ${attendance} where ${isTheirs(attendance)} limit 1) ${attendance} on true
  left join lateral (select * from ${timesheets} where ${isTheirs(timesheets)} limit 1) ${timesheets} on true
  left join lateral (
    select * from ${applications}
    where ${isTheirs(applications)} and (${IS_BOOKED} or ${applications.bookedAt} is not null)
    order by ${IS_BOOKED} desc, ${applications.bookedAt} desc limit 1) ${applications} on true`;

export const WORK_JSON = rendered(ROW.inlineParams());
export const WORK_JOINS = rendered(JOINS.inlineParams());
