import {
  addDays,
  type agencyEndpoints,
  type CrewPlace,
  type Day,
  type QueryOf,
  type ReplyOf,
  type Shift,
  startOfDay,
  toIso,
} from '@callmark/contract';
import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import { type AgencyCaller, rightsOf } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { matchesWords, wordsOf } from '../../platform/db/search';
import { applications } from '../applications/tables';
import { shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { FULL_NAME, searchTextFor } from '../talent/records';
import { talent } from '../talent/tables';
import { IS_AHEAD } from './fill';
import { GROUPS } from './standing';
import { loadSuitability } from './suitability';

type Endpoint = typeof agencyEndpoints.getEventCrew;

const REASON = sql<
  string | null
>`nullif(coalesce(${applications.reason}, ${applications.releaseReason}), '')`;

function isCalledOn(day: Day, zone: string): SQL | undefined {
  return and(
    gte(shifts.callTime, toIso(startOfDay(day, zone))),
    lt(shifts.callTime, toIso(startOfDay(addDays(day, 1), zone))),
  );
}

/** Those of these places' shifts that have neither ended nor been cancelled, by id. */
export async function shiftsAhead(
  db: Database,
  places: readonly { shiftId: string }[],
): Promise<Map<string, Shift>> {
  const ids = places.map(({ shiftId }) => shiftId);
  const rows = await db
    .select({ record: shiftJson })
    .from(shifts)
    .where(and(isAnyId(shifts.id, ids), IS_AHEAD));
  return new Map(rows.map(({ record }) => [record.id, record]));
}

async function withSuitability(
  db: Database,
  { agency }: AgencyCaller,
  places: CrewPlace[],
): Promise<CrewPlace[]> {
  const ahead = await shiftsAhead(db, places);
  if (ahead.size === 0) {
    return places;
  }
  const weigh = await loadSuitability(
    db,
    agency,
    places.map(({ talentId }) => talentId),
    [...ahead.values()],
  );
  return places.map(place => {
    const shift = ahead.get(place.shiftId);
    return shift
      ? { ...place, suitability: weigh(place.talentId, shift) }
      : place;
  });
}

export async function readCrew(
  db: Database,
  caller: AgencyCaller,
  itsShifts: SQL,
  { group, day, search, cursor, limit }: QueryOf<Endpoint>,
): Promise<ReplyOf<Endpoint>> {
  const { table, where, standing } = GROUPS[group];
  const isItsShift = eq(shifts.id, table.shiftId);
  const isItsPerson = eq(talent.id, table.talentId);
  const within = group === 'applied' ? table.createdAt : talent.searchText;
  const order = sql`${shifts.callTime}, ${shifts.role}, ${shifts.id}, ${within}, ${table.id}`;

  const rows = await db
    .select({
      id: table.id,
      talentId: talent.id,
      name: FULL_NAME,
      phone: talent.phone,
      shiftId: shifts.id,
      role: shifts.role,
      callTime: shifts.callTime,
      endTime: shifts.endTime,
      standing,
      reason: group === 'offered' ? sql<null>`null` : REASON,
    })
    .from(shifts)
    .innerJoin(table, isItsShift)
    .innerJoin(talent, isItsPerson)
    .where(
      and(
        itsShifts,
        inScope(table, caller),
        where,
        day ? isCalledOn(day, caller.agency.timezone) : undefined,
        matchesWords(searchTextFor(caller), wordsOf(search ?? '')),
        cursor
          ? sql`(${order}) > (select ${order} from ${shifts}, ${table}, ${talent}
              where ${and(itsShifts, isItsShift, isItsPerson, eq(table.id, cursor))})`
          : undefined,
      ),
    )
    .orderBy(order)
    .limit(limit + 1);

  const places = rows
    .slice(0, limit)
    .map(row => ({ ...row, suitability: null }));
  const isWeighed = group !== 'off' && rightsOf(caller).allows('shifts.write');
  return {
    items: isWeighed ? await withSuitability(db, caller, places) : places,
    next: rows.length > limit ? (places.at(-1)?.id ?? null) : null,
  };
}
