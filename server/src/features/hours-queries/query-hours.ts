import {
  type BodyOf,
  type endpoints,
  hoursBetween,
  type HoursQuery,
  queriedEndFault,
  whyNotQueryHours,
} from '@callmark/contract';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import { createRecord } from '../../platform/lists/records';
import { refuseField, refuseIf } from '../../platform/refusal';
import { lockWork, refreshTimesheets } from '../timesheets/refresh';
import { hoursQueryJson, hoursQueryList } from './records';
import { hoursQueries } from './tables';

export function queryHours(
  db: Database,
  caller: TalentCaller,
  query: BodyOf<typeof endpoints.queryHours>,
): Promise<HoursQuery> {
  const placement = { talentId: caller.talentId, shiftId: query.shiftId };
  return createRecord(db, hoursQueryList, caller, query.id, async tx => {
    const { work } = await lockWork(tx, caller.agency, placement);
    const booked = work.everBooked || work.stored !== null;
    const attempted = work.attempts.length > 0;
    const now = Date.now();
    refuseIf(whyNotQueryHours({ ...work, booked, attempted }, now));
    refuseField('endAt', queriedEndFault(query.endAt, work.shift, now));

    const hours = hoursBetween(query.startAt, query.endAt, query.breakMin);
    const added = await tx
      .insert(hoursQueries)
      .values({ ...query, ...ownerOf(caller), hours })
      .returning({ record: hoursQueryJson });
    await refreshTimesheets(tx, caller.agency, [placement]);
    return added;
  });
}
