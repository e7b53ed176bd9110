import {
  agencyEndpoints as api,
  type Suitability,
  type ToDo,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { isAnyId } from '../../platform/db/any-id';
import { isOneOf } from '../../platform/db/columns';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { inScope } from '../../platform/db/scope';
import { applicationJson, IS_CHECKED_IN } from '../applications/records';
import { applications, IS_BOOKED } from '../applications/tables';
import { shiftOutlineJson } from '../day-roster/outlines';
import { IS_OPEN, offers } from '../offers/tables';
import { loadSuitability } from '../schedule/suitability';
import { HAS_NOT_ENDED, shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import {
  asRead,
  countOf,
  defineQueue,
  personOf,
  type Queue,
  type Reader,
} from './queue';

const SOON = sql`now() + interval '72 hours'`;
const RECENTLY = sql`now() - interval '30 days'`;
/** How many of a shift's drop-outs, and of its applicants, are named. */
const NAMED = 8;

const OF_SHIFT = sql`${applications.shiftId} = ${shifts.id}`;
const HAS_SPOTS = sql`${shifts.storedStatus} = 'open' and ${HAS_NOT_ENDED}`;
const IS_WAITING = isOneOf(applications.status, ['applied']);
const HAS_DROPPED_OUT = sql`${applications.cancelledBy} = 'talent'`;
const IS_EXPECTED = sql`${IS_BOOKED} and ${HAS_NOT_ENDED} and not ${IS_CHECKED_IN}`;

const waitingCount = countOf(applications, sql`${OF_SHIFT} and ${IS_WAITING}`);

const APPLICATION = {
  id: applications.id,
  person: personOf(applications.talentId),
  shift: shiftOutlineJson,
  application: applicationJson,
};

const SOONEST_SHIFT_FIRST: [AnyPgColumn, AnyPgColumn][] = [
  [shifts.callTime, shifts.id],
  [applications.createdAt, applications.id],
];

function applicationsWhere({ caller }: Reader, which: SQL): SQL {
  return sql`from ${shifts} join ${applications} on ${OF_SHIFT}
    where ${inScope(shifts, caller)} and ${which}`;
}

async function withSuitability<
  Row extends Pick<ToDo<'application'>, 'person' | 'shift'>,
>(
  rows: Row[],
  { db, caller }: Reader,
): Promise<(Row & { suitability: Suitability })[]> {
  const weigh = await loadSuitability(
    db,
    caller.agency,
    rows.map(({ person }) => person.id),
    rows.map(({ shift }) => shift),
  );
  return rows.map(row => ({
    ...row,
    suitability: weigh(row.person.id, row.shift),
  }));
}

export const dropOuts: Queue<'drop_out'> = defineQueue({
  decidedBy: api.keepBooking,
  rows: reader =>
    applicationsWhere(
      reader,
      sql`${inScope(applications, reader.caller)} and ${IS_EXPECTED}
        and ${applications.releaseRequestedAt} is not null`,
    ),
  order: SOONEST_SHIFT_FIRST,
  json: () => jsonObject({ ...APPLICATION, waitingCount }),
  explain: asRead,
});

/** Someone who asks to drop out is listed for that alone. */
export const failingBookings: Queue<'failing_booking'> = defineQueue({
  decidedBy: api.overrideChecks,
  rows: async reader =>
    applicationsWhere(
      reader,
      sql`${isAnyId(applications.id, await reader.failingBookings())}
        and ${IS_EXPECTED} and ${applications.releaseRequestedAt} is null`,
    ),
  order: SOONEST_SHIFT_FIRST,
  json: () => jsonObject({ ...APPLICATION, shift: shiftJson }),
  explain: withSuitability,
});

export const applicants: Queue<'application'> = defineQueue({
  decidedBy: api.book,
  rows: reader =>
    applicationsWhere(reader, sql`${HAS_SPOTS} and ${IS_WAITING}`),
  order: SOONEST_SHIFT_FIRST,
  json: () => jsonObject({ ...APPLICATION, shift: shiftJson }),
  explain: withSuitability,
});

const since = alias(applications, 'since');

/** From this drop-out on, more people have left its shift than have been booked on it. */
const IS_NOT_REPLACED = sql`(select
    count(*) filter (where ${since.cancelledAt} >= ${applications.cancelledAt})
      > count(*) filter (where ${since.bookedAt} > ${applications.cancelledAt})
  from ${applications} ${since} where ${since.shiftId} = ${applications.shiftId})`;

export const unfilledShifts: Queue<'unfilled_shift'> = defineQueue({
  decidedBy: api.makeOffers,
  rows(reader) {
    const { caller } = reader;
    const soon = sql`from ${shifts} where ${inScope(shifts, caller)}
      and ${HAS_SPOTS} and ${shifts.callTime} < ${SOON}`;
    const deserted = applicationsWhere(
      reader,
      sql`${inScope(applications, caller)} and ${HAS_DROPPED_OUT}
        and ${applications.cancelledAt} > ${RECENTLY}
        and case when ${HAS_SPOTS} then ${IS_NOT_REPLACED} end`,
    );
    return sql`from ${shifts} where ${shifts.id} = any(array(
      select ${shifts.id} ${soon} union select ${shifts.id} ${deserted}))`;
  },
  order: [[shifts.callTime, shifts.id]],
  json: () =>
    jsonObject({
      id: shifts.id,
      shift: shiftJson,
      droppedOut: jsonArray(
        APPLICATION.person,
        sql`from ${applications} where ${OF_SHIFT} group by ${applications.talentId}
          having bool_or(${HAS_DROPPED_OUT}) and not bool_or(${IS_BOOKED})
          order by max(${applications.cancelledAt}) desc limit ${NAMED}`,
      ),
      waiting: jsonArray(
        jsonObject({ id: applications.id, person: APPLICATION.person }),
        sql`from ${applications} where ${OF_SHIFT} and ${IS_WAITING}
          order by ${applications.createdAt} limit ${NAMED}`,
      ),
      waitingCount,
      openOffers: countOf(
        offers,
        sql`${offers.shiftId} = ${shifts.id} and ${IS_OPEN}`,
      ),
    }),
  explain: asRead,
});
