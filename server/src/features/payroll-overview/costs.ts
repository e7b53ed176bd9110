import {
  type agencyEndpoints,
  type CostRow,
  type QueryOf,
  startOfPayWeek,
} from '@callmark/contract';
import { and, between, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isOneOf } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { adjustments } from '../adjustments/tables';
import { events } from '../events/tables';
import { expenses } from '../expenses/tables';
import { shifts } from '../shifts/tables';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { timesheets } from '../timesheets/tables';
import { loadPolicy } from '../timesheets/work';

type Query = QueryOf<typeof agencyEndpoints.getCosts>;

/** A row for each timesheet, expense and adjustment. An adjustment that names a shift is in its timesheet already. */
function costsIn(caller: AgencyCaller, { periodStart, periodEnd }: Query): SQL {
  const isHeld = sql`${timesheets.status} = 'held'`;
  return sql`(
    select ${timesheets.shiftId}, ${timesheets.workDate}, 1, coalesce(${timesheets.hours}, 0.00),
      case when ${isHeld} then 0.00 else ${timesheets.total} end,
      case when ${isHeld} then ${timesheets.total} else 0.00 end, 0.00
    from ${timesheets}
    where ${and(inScope(timesheets, caller), between(timesheets.workDate, periodStart, periodEnd))}
    union all
    select ${expenses.shiftId}, ${expenses.date}, 0, 0.00, 0.00, 0.00, ${expenses.amount}
    from ${expenses}
    where ${and(
      inScope(expenses, caller),
      between(expenses.date, periodStart, periodEnd),
      isOneOf(expenses.status, ['approved', 'paid']),
      eq(expenses.currency, caller.agency.currency),
    )}
    union all
    select null, ${adjustments.date}, 0, 0.00, ${adjustments.amount}, 0.00, 0.00
    from ${adjustments}
    where ${and(
      inScope(adjustments, caller),
      between(adjustments.date, periodStart, periodEnd),
      isNull(adjustments.shiftId),
    )}
  ) cost (shift_id, day, sheets, hours, wages, held, claimed)`;
}

/** In order of their first day. */
export async function readCosts(
  db: Database,
  caller: AgencyCaller,
  query: Query,
): Promise<CostRow[]> {
  const { by, periodEnd } = query;
  await catchUpTimesheets(db, { agencyId: caller.agency.id });
  const { ruleSets } = await loadPolicy(db, caller.agency);
  const aWeekStart = sql`${startOfPayWeek(ruleSets, periodEnd)}::date`;
  const keys = {
    week: sql`day - ((day - ${aWeekStart}) % 7 + 7) % 7`,
    client: sql`lower(${events.client})`,
    event: sql`${events.id}`,
  };
  const ofEvents = sql`left join ${shifts} on ${shifts.id} = cost.shift_id
    left join ${events} on ${events.id} = ${shifts.eventId}`;

  const { rows } = await db.execute<CostRow>(sql`
    select coalesce(key::text, '') as key, event_name as "eventName", client,
      first_day::text as "firstDay", last_day::text as "lastDay", sheets::int as timesheets,
      hours, wages, held, claimed as expenses, wages + held + claimed as total
    from (
      select ${keys[by]} as key,
        ${by === 'event' ? sql`min(${events.name})` : sql`null`} as event_name,
        ${by === 'week' ? sql`null` : sql`min(${events.client})`} as client,
        min(day) as first_day, max(day) as last_day, sum(sheets) as sheets, sum(hours) as hours,
        sum(wages) as wages, sum(held) as held, sum(claimed) as claimed
      from ${costsIn(caller, query)} ${ofEvents.if(by !== 'week')}
      group by 1) totals
    order by first_day, 1`);
  return rows;
}
