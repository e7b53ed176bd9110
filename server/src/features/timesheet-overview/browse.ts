import {
  type agencyEndpoints,
  type HoldCounts,
  LIMITS,
  type NamedTimesheet,
  type QueryOf,
  type SortedPage,
} from '@callmark/contract';
import { and, count, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { keysOf, sortedBy, type SortKey } from '../../platform/lists/sorted';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { isOutstanding, timesheets } from '../timesheets/tables';
import { BY_NAME, namedTimesheetJson } from './records';

const ORDERS = {
  date: [
    { by: timesheets.workDate, type: 'date' },
    { by: shifts.callTime, type: 'timestamptz' },
    { by: timesheets.shiftId, type: 'uuid' },
  ],
  name: [BY_NAME, { by: shifts.callTime, type: 'timestamptz' }],
  hours: [{ by: sql`coalesce(${timesheets.hours}, 0)`, type: 'numeric' }],
  total: [{ by: timesheets.total, type: 'numeric' }],
} satisfies Record<string, SortKey[]>;

function isWanted(
  caller: AgencyCaller,
  {
    from,
    to,
    eventId,
    shiftId,
    talentId,
  }: QueryOf<typeof agencyEndpoints.countHolds>,
): SQL | undefined {
  return and(
    inScope(timesheets, caller),
    from ? gte(timesheets.workDate, from) : undefined,
    to ? lte(timesheets.workDate, to) : undefined,
    shiftId ? eq(timesheets.shiftId, shiftId) : undefined,
    talentId ? eq(timesheets.talentId, talentId) : undefined,
    // As an array, the event's few shifts are found first, and no history is read in order.
    eventId
      ? sql`${timesheets.shiftId} = any(array(select ${shifts.id} from ${shifts} where ${eq(shifts.eventId, eventId)}))`
      : undefined,
  );
}

export async function browseTimesheets(
  db: Database,
  caller: AgencyCaller,
  query: QueryOf<typeof agencyEndpoints.browseTimesheets>,
): Promise<SortedPage<NamedTimesheet>> {
  const { holdReason, status = holdReason && 'held' } = query;
  const byName = query.sort.endsWith('name');
  const { place, after, order, limit, pageOf } = sortedBy(
    [
      ...keysOf(ORDERS, query.sort),
      ...(query.sort.endsWith('date') ? [BY_NAME] : []),
      { by: timesheets.id, type: 'uuid' },
    ],
    query,
  );
  await catchUpTimesheets(db, { agencyId: caller.agency.id });
  // Only ids are sorted, and PostgreSQL drops each left join that the order does not need.
  const onPage = db
    .select({ id: timesheets.id })
    .from(timesheets)
    .leftJoin(talent, eq(talent.id, timesheets.talentId))
    .leftJoin(shifts, eq(shifts.id, timesheets.shiftId))
    .where(
      and(
        isWanted(caller, query),
        byName ? inScope(talent, caller) : undefined,
        status && eq(timesheets.status, status),
        status && status !== 'settled' ? isOutstanding(timesheets) : undefined,
        holdReason && eq(timesheets.holdReason, holdReason),
        after,
      ),
    )
    .orderBy(...order)
    .limit(limit);
  return pageOf(
    await db
      .select({ record: namedTimesheetJson, place })
      .from(timesheets)
      .innerJoin(talent, eq(talent.id, timesheets.talentId))
      .innerJoin(shifts, eq(shifts.id, timesheets.shiftId))
      .where(sql`${timesheets.id} = any(array${onPage})`)
      .orderBy(...order),
  );
}

export async function countHolds(
  db: Database,
  caller: AgencyCaller,
  query: QueryOf<typeof agencyEndpoints.countHolds>,
): Promise<HoldCounts> {
  await catchUpTimesheets(db, { agencyId: caller.agency.id });
  const held = db
    .select({ holdReason: timesheets.holdReason })
    .from(timesheets)
    .where(and(isWanted(caller, query), eq(timesheets.status, 'held')))
    .limit(LIMITS.bulkItems + 1)
    .as('held');
  const rows = await db
    .select({ reason: held.holdReason, found: count() })
    .from(held)
    .groupBy(held.holdReason);
  return {
    holds: rows.flatMap(({ reason, found }) =>
      reason ? { reason, count: found } : [],
    ),
    capped: rows.reduce((sum, { found }) => sum + found, 0) > LIMITS.bulkItems,
  };
}
