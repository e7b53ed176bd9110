import { groupBy, hasEnded, toIso } from '@callmark/contract';
import { and, eq, lt, or, type SQL, sql } from 'drizzle-orm';
import { isAnyId } from '../../platform/db/any-id';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { nameIfFew } from '../../platform/db/kept-plan';
import { found } from '../../platform/refusal';
import { isAnyPlacement, keyOf, type Placement } from '../shifts/placements';
import { shifts } from '../shifts/tables';
import { lockPeople } from '../talent/lock';
import { type Priced, saveWork } from './save';
import { timesheetQueue, timesheets } from './tables';
import { loadWork, type PayingAgency } from './work';

export interface QueueScope {
  agencyId?: string;
  talentId?: string | null;
}

export function isDue({ agencyId, talentId }: QueueScope = {}):
  SQL | undefined {
  return and(
    lt(timesheetQueue.dueAt, toIso(Date.now())),
    agencyId ? eq(timesheetQueue.agencyId, agencyId) : undefined,
    talentId ? eq(timesheetQueue.talentId, talentId) : undefined,
  );
}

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

function only(
  placements: readonly Placement[],
  priced: readonly Priced[],
): Priced[] {
  const keys = new Set(placements.map(keyOf));
  return priced.filter(({ work }) => keys.has(keyOf(work)));
}

async function refreshBatch(
  tx: Database,
  agency: PayingAgency,
  placements: readonly Placement[],
): Promise<Priced[]> {
  const now = Date.now();
  const works = await loadWork(
    tx,
    agency,
    withCancellationsNear(placements),
    nameIfFew('work_placed', placements.length),
  );
  const priced = only(placements, await saveWork(tx, agency, works, now));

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

/** Prices this work, and whatever else of these people's is due, since that may share its week. */
async function refreshLocked(
  tx: Database,
  agency: PayingAgency,
  talentIds: readonly string[],
  placements: readonly Placement[],
): Promise<Priced[]> {
  const { talentId, shiftId } = timesheetQueue;
  // Before the reading, so that a clocking which that misses stays queued.
  const queued = await tx
    .delete(timesheetQueue)
    .where(
      and(
        isAnyId(talentId, talentIds),
        or(isDue(), isAnyPlacement(timesheetQueue, placements)),
      ),
    )
    .returning({ talentId, shiftId });
  const all = new Map(
    [...placements, ...queued].map(each => [keyOf(each), each]),
  );
  const byPerson = groupBy(all.values(), each => each.talentId);
  const priced: Priced[] = [];
  for (const batch of batchesOf([...byPerson.values()].flat())) {
    priced.push(...(await refreshBatch(tx, agency, batch)));
  }
  return only(placements, priced);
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
): Promise<Priced[]> {
  if (placements.length === 0) {
    return [];
  }
  const people = placements.map(({ talentId }) => talentId);
  const locked = new Set(await lockPeople(tx, agency.id, people));
  const theirs = placements.filter(({ talentId }) => locked.has(talentId));
  return refreshLocked(tx, agency, [...locked], theirs);
}

/** Prices the queued work of those of these people whom nobody has locked, and gives their ids. */
export async function refreshUnlocked(
  tx: Database,
  agency: PayingAgency,
  talentIds: readonly string[],
): Promise<string[]> {
  const free = await lockPeople(tx, agency.id, talentIds, { skipLocked: true });
  await refreshLocked(tx, agency, free, []);
  return free;
}

/** Locks the person, and gives their work on the shift as it now stands. */
export async function lockWork(
  tx: Database,
  agency: PayingAgency,
  placement: Placement,
): Promise<Priced> {
  return found(await refreshTimesheets(tx, agency, [placement]));
}
