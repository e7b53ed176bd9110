import {
  addDays,
  type agencyEndpoints,
  dayOf,
  groupBy,
  type QueryOf,
  type ScheduleWeek,
  startOfDay,
  toIso,
} from '@callmark/contract';
import { and, gte, lt, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { shiftStatus } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { FILL, isoOf, waitingInAll } from './fill';
import { CLIENT, seesApplicants, shiftMatches } from './records';

const DAYS = 7;

/** Shifts that have no event share a row with the others of their title. */
const ROW = sql<string>`coalesce(${shifts.eventId}::text, 'title ' || ${shifts.title}) collate "C"`;

export async function readWeek(
  db: Database,
  caller: AgencyCaller,
  query: QueryOf<typeof agencyEndpoints.getScheduleWeek>,
): Promise<ScheduleWeek> {
  const zone = caller.agency.timezone;
  const { from = dayOf(Date.now(), zone), limit, search, role, status } = query;
  const startOf = (index: number): string =>
    toIso(startOfDay(addDays(from, index), zone));
  const starts = Array.from({ length: DAYS }, (_, index) => startOf(index));
  const day = sql<string>`(${from}::date - 1
    + width_bucket(${shifts.callTime}, ${sql.param(starts)}::timestamptz[]))::text`;
  const inWeek = and(
    inScope(shifts, caller),
    gte(shifts.callTime, startOf(0)),
    lt(shifts.callTime, startOf(DAYS)),
    search ? shiftMatches(search) : undefined,
    role ? sql`lower(${shifts.role}) = lower(${role})` : undefined,
    status && sql`${shiftStatus} = ${status}`,
  );

  const [days, found] = await Promise.all([
    db
      .select({ day, ...FILL })
      .from(shifts)
      .where(inWeek)
      .groupBy(sql`1`)
      .orderBy(sql`1`),
    db
      .select({ key: ROW, ids: sql<string[]>`array_agg(${shifts.id}::text)` })
      .from(shifts)
      .where(inWeek)
      .groupBy(sql`1`)
      .orderBy(sql`min(${shifts.callTime}), 1`)
      .limit(limit + 1),
  ]);
  const shown = found.slice(0, limit);
  const cells = await db
    .select({
      key: ROW,
      day,
      row: {
        eventId: sql<string | null>`min(${shifts.eventId}::text)`,
        name: sql<string>`min(coalesce(${shifts.eventName}, ${shifts.title}))`,
        client: sql<string | null>`min(${CLIENT})`,
        venues: sql<string[]>`array_agg(distinct ${shifts.venueName})`,
      },
      cell: {
        ...FILL,
        ...waitingInAll(seesApplicants(caller)),
        callTime: isoOf(sql`min(${shifts.callTime})`),
        endTime: isoOf(sql`max(${shifts.endTime})`),
        roles: sql<string[]>`array_agg(${shifts.role}
          order by ${shifts.cancelled}, ${shifts.filled} - ${shifts.spots}, ${shifts.role})`,
        shiftId: sql<string>`(array_agg(${shifts.id} order by ${shifts.callTime}, ${shifts.id}))[1]`,
      },
    })
    .from(shifts)
    .where(
      and(
        inWeek,
        isAnyId(
          shifts.id,
          shown.flatMap(({ ids }) => ids),
        ),
      ),
    )
    .groupBy(sql`1, 2`)
    .orderBy(sql`2`);
  const byRow = groupBy(cells, ({ key }) => key);

  return {
    days,
    hasMore: found.length > limit,
    rows: shown.flatMap(({ key }) => {
      const own = byRow.get(key) ?? [];
      return own.slice(0, 1).map(({ row }) => ({
        ...row,
        venues: [...new Set(own.flatMap(each => each.row.venues))],
        days: own.map(each => ({
          ...each.cell,
          day: each.day,
          roles: [...new Set(each.cell.roles)],
        })),
      }));
    }),
  };
}
