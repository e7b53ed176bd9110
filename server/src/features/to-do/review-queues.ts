import {
  agencyEndpoints as api,
  type Expense,
  fallsOnDays,
  type ShiftOutline,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isOneOf } from '../../platform/db/columns';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { inScope } from '../../platform/db/scope';
import { applications, IS_BOOKED } from '../applications/tables';
import { personOutlineJson, shiftOutlineJson } from '../day-roster/outlines';
import { documentJsonToday } from '../documents/records';
import { documents } from '../documents/tables';
import { expenseJson } from '../expenses/records';
import { expenses } from '../expenses/tables';
import { hoursQueryJson } from '../hours-queries/records';
import { hoursQueries } from '../hours-queries/tables';
import { shifts } from '../shifts/tables';
import { profileJson } from '../talent/records';
import { talent } from '../talent/tables';
import { timeOffJson } from '../time-off/records';
import { timeOff } from '../time-off/tables';
import { timesheetList } from '../timesheets/records';
import { isOutstanding, timesheets } from '../timesheets/tables';
import {
  asRead,
  countOf,
  defineQueue,
  personOf,
  type Queue,
  type Reader,
  shiftOf,
} from './queue';

type Listed = PgTable & Record<'id' | 'agencyId' | 'createdAt', AnyPgColumn>;

function oldestFirst(
  table: Listed,
  which: SQL,
): { rows: (reader: Reader) => SQL; order: [AnyPgColumn, AnyPgColumn][] } {
  return {
    rows: ({ caller }) =>
      sql`from ${table} where ${inScope(table, caller)} and (${which})`,
    order: [[table.createdAt, table.id]],
  };
}

function upcomingShiftsOf(talentId: AnyPgColumn): SQL<ShiftOutline[]> {
  return jsonArray(
    shiftOutlineJson,
    sql`from ${applications} join ${shifts} on ${shifts.id} = ${applications.shiftId}
      where ${applications.talentId} = ${talentId} and ${IS_BOOKED} and ${shifts.endTime} >= now()
      order by ${shifts.callTime}`,
  );
}

export const openQueries: Queue<'hours_query'> = defineQueue({
  decidedBy: api.reviewHoursQuery,
  ...oldestFirst(hoursQueries, isOneOf(hoursQueries.status, ['open'])),
  json: () =>
    jsonObject({
      id: hoursQueries.id,
      person: personOf(hoursQueries.talentId),
      shift: shiftOf(hoursQueries.shiftId),
      query: hoursQueryJson,
    }),
  explain: asRead,
});

/** One that is held by a query is listed as that query. */
export const heldTimesheets: Queue<'held_timesheet'> = defineQueue({
  decidedBy: api.approveTimesheets,
  ...oldestFirst(
    timesheets,
    sql`${timesheets.status} = 'held' and ${timesheets.holdReason} <> 'open_query'`,
  ),
  json: () =>
    jsonObject({
      id: timesheets.id,
      person: personOf(timesheets.talentId),
      shift: shiftOf(timesheets.shiftId),
      timesheet: timesheetList.json,
    }),
  explain: asRead,
});

// The inner table hides the outer one, so the id is carried in under another name.
const SIMILAR_EXPENSE = sql<Expense | null>`(select (select ${expenseJson} from ${expenses} where ${expenses.id} = twin.id)
  from (select ${expenses.similarToId} as id) twin)`;

export const submittedExpenses: Queue<'expense'> = defineQueue({
  decidedBy: api.reviewExpense,
  ...oldestFirst(expenses, isOneOf(expenses.status, ['submitted'])),
  json: () =>
    jsonObject({
      id: expenses.id,
      person: personOf(expenses.talentId),
      shift: shiftOf(expenses.shiftId),
      expense: expenseJson,
      similar: SIMILAR_EXPENSE,
    }),
  explain: asRead,
});

export const pendingDocuments: Queue<'document'> = defineQueue({
  decidedBy: api.reviewDocument,
  ...oldestFirst(documents, isOneOf(documents.status, ['pending'])),
  json: ({ caller }: Reader) =>
    jsonObject({
      id: documents.id,
      person: personOf(documents.talentId),
      document: documentJsonToday(caller.agency),
    }),
  explain: asRead,
});

export const timeOffRequests: Queue<'time_off'> = defineQueue({
  decidedBy: api.reviewTimeOff,
  ...oldestFirst(
    timeOff,
    sql`${timeOff.status} = 'requested' or ${timeOff.takeBackRequestedAt} is not null`,
  ),
  json: () =>
    jsonObject({
      id: timeOff.id,
      person: personOf(timeOff.talentId),
      timeOff: timeOffJson,
      booked: upcomingShiftsOf(timeOff.talentId),
    }),
  explain: (rows, { caller }) =>
    rows.map(row => ({
      ...row,
      booked: row.booked.filter(shift =>
        fallsOnDays(shift, row.timeOff, caller.agency.timezone),
      ),
    })),
});

export const deletionRequests: Queue<'deletion_request'> = defineQueue({
  decidedBy: api.eraseTalent,
  ...oldestFirst(
    talent,
    sql`(${talent.deletionRequestedAt} is not null) = true`,
  ),
  json: () =>
    jsonObject({
      id: talent.id,
      person: personOutlineJson,
      profile: profileJson,
      booked: upcomingShiftsOf(talent.id),
      openTimesheets: countOf(
        timesheets,
        sql`${timesheets.talentId} = ${talent.id} and ${isOutstanding(timesheets)}`,
      ),
      openExpenses: countOf(
        expenses,
        sql`${expenses.talentId} = ${talent.id} and ${isOneOf(expenses.status, ['submitted', 'approved'])}`,
      ),
    }),
  explain: asRead,
});
