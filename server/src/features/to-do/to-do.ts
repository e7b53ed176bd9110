import {
  type agencyEndpoints,
  MAX_TO_DO_COUNT,
  type QueryOf,
  type ReplyOf,
  TO_DO_KINDS,
  type ToDo,
  type ToDoCounts,
  type ToDoKind,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { type AgencyCaller, rightsOf } from '../../platform/caller';
import { jsonObject } from '../../platform/db/json';
import { inScope } from '../../platform/db/scope';
import { found, refuseIf } from '../../platform/refusal';
import { payRules } from '../pay-rules/tables';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { venues } from '../venues/tables';
import type { Queue, Reader } from './queue';
import {
  deletionRequests,
  heldTimesheets,
  openQueries,
  pendingDocuments,
  submittedExpenses,
  timeOffRequests,
} from './review-queues';
import {
  applicants,
  dropOuts,
  failingBookings,
  unfilledShifts,
} from './staffing-queues';

const QUEUES: { [Kind in ToDoKind]: Queue<Kind> } = {
  drop_out: dropOuts,
  failing_booking: failingBookings,
  unfilled_shift: unfilledShifts,
  application: applicants,
  hours_query: openQueries,
  held_timesheet: heldTimesheets,
  expense: submittedExpenses,
  document: pendingDocuments,
  time_off: timeOffRequests,
  deletion_request: deletionRequests,
};

/** A cursor is a kind, and then a place in its queue. */
const SEPARATOR = '~';

function kindsOf(caller: AgencyCaller): ToDoKind[] {
  const { allows } = rightsOf(caller);
  return TO_DO_KINDS.filter(kind => allows(QUEUES[kind].decidedBy.permission));
}

/** Reads the queues in turn until the page is full. */
export async function readToDo(
  reader: Reader,
  { kind: only, cursor, limit }: QueryOf<typeof agencyEndpoints.getToDo>,
): Promise<ReplyOf<typeof agencyEndpoints.getToDo>> {
  const kinds = kindsOf(reader.caller).filter(kind => !only || kind === only);
  const [resumed, ...place] = cursor ? cursor.split(SEPARATOR) : [];
  const first = cursor ? kinds.findIndex(kind => kind === resumed) : 0;
  refuseIf(first < 0 ? 'bad_cursor' : null);

  const items: ToDo[] = [];
  for (const kind of kinds.slice(first)) {
    const page = await QUEUES[kind].read(
      reader,
      limit - items.length,
      kind === resumed ? place : undefined,
    );
    items.push(...page.items.map(item => ({ kind, ...item }) as ToDo));
    if (page.end) {
      return { items, next: [kind, ...page.end].join(SEPARATOR) };
    }
  }
  return { items, next: null };
}

export async function countToDo(reader: Reader): Promise<ToDoCounts> {
  const { db, caller } = reader;
  const counts: Record<string, SQL<number>> = {};
  for (const kind of kindsOf(caller)) {
    counts[kind] = await QUEUES[kind].countUpTo(reader, MAX_TO_DO_COUNT);
  }
  const hasAny = (table: PgTable & Record<'agencyId', AnyPgColumn>): SQL =>
    sql`exists (select from ${table} where ${inScope(table, caller)})`;
  const setUp = {
    payRules: hasAny(payRules),
    people: hasAny(talent),
    venues: hasAny(venues),
    shifts: hasAny(shifts),
  };
  const { rows } = await db.execute<ToDoCounts>(
    sql`select ${jsonObject(counts)} as counts, ${jsonObject(setUp)} as "setUp"`,
  );
  return found(rows);
}
