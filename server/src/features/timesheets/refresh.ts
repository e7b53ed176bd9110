import { hasEnded } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { groupBy } from '../../platform/group-by';
import { found } from '../../platform/refusal';
import { isAnyPlacement, keyOf, type Placement } from '../shifts/placements';
import { shifts } from '../shifts/tables';
import { lockPeople } from '../talent/lock';
import { type Priced, saveWork } from './save';
import { timesheetQueue, timesheets } from './tables';
import { loadWork, type PayingAgency } from './work';

/** Cancellation pay lapses when a booking comes to lie over it, and returns if that is moved away in time. */
function withCancellationsNear(placements: readonly Placement[]): SQL {
  // As JSON, whose length the planner cannot see, so that a kept plan is used.
  const rows = JSON.stringify(placements, ['talentId', 'shiftId']);
  return sql`with given (talent_id, shift_id) as (
      select * from json_to_recordset(${rows}) placement ("talentId" uuid, "shiftId" uuid))
    select * from given
    union
    select near.* from (
      select talent_id,
        min((select ${shifts.callTime} from ${shifts} where ${shifts.id} = shift_id)) as since,
        max((select ${shifts.endTime} from ${shifts} where ${shifts.id} = shift_id)) as until
      from given group by 1
    ) person, lateral (
      select ${timesheets.talentId}, ${timesheets.shiftId} from ${timesheets}
      where ${timesheets.talentId} = person.talent_id and ${timesheets.reachTo} > least(since, now())
        and (${timesheets.reachFrom} < until or ${timesheets.reachTo} > now())
        and (${timesheets.cancellation} is not null
          or (select ${shifts.plannedEndTime} from ${shifts} where ${shifts.id} = ${timesheets.shiftId}) is not null)
      offset 0) near`;
}

async function refreshLocked(
  tx: Database,
  agency: PayingAgency,
  placements: readonly Placement[],
): Promise<Priced[]> {
  const now = Date.now();
  // Before the reading, so that a clocking which that misses stays queued.
  await tx
    .delete(timesheetQueue)
    .where(isAnyPlacement(timesheetQueue, placements));
  const planName = placements.length === 1 ? 'work_placed' : undefined;
  const works = await loadWork(
    tx,
    agency,
    withCancellationsNear(placements),
    planName,
  );
  const asked = new Set(placements.map(keyOf));
  const priced = (await saveWork(tx, agency, works, now)).filter(({ work }) =>
    asked.has(keyOf(work)),
  );

  const endings = priced
    .map(({ work }) => work)
    .filter(
      work => (work.booked || work.attendance) && !hasEnded(work.shift, now),
    )
    .map(({ talentId, shiftId, shift }) => ({
      agencyId: agency.id,
      talentId,
      shiftId,
      dueAt: shift.endTime,
    }));
  if (endings.length > 0) {
    await tx.execute(insertRows(timesheetQueue, endings));
  }
  return priced;
}

/**
 * Brings the timesheets of this work up to date, with any that it overlaps or shares a week
 * of overtime with. Call it in the transaction that changes a booking, a shift or anything
 * else that pay depends on. It locks the people, so a caller who locks shifts locks them first.
 */
export async function refreshTimesheets(
  tx: Database,
  agency: PayingAgency,
  placements: readonly Placement[],
  options?: { skipLocked: true },
): Promise<Priced[]> {
  if (placements.length === 0) {
    return [];
  }
  const byPerson = groupBy(placements, ({ talentId }) => talentId);
  const locked = await lockPeople(tx, agency.id, byPerson.keys(), options);
  const priced: Priced[] = [];
  for (const batch of batchesOf(locked.flatMap(id => byPerson.get(id) ?? []))) {
    priced.push(...(await refreshLocked(tx, agency, batch)));
  }
  return priced;
}

/** Locks the person, and gives their work on the shift as it now stands. */
export async function lockWork(
  tx: Database,
  agency: PayingAgency,
  placement: Placement,
): Promise<Priced> {
  return found(await refreshTimesheets(tx, agency, [placement]));
}
