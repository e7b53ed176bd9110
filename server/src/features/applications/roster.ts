import { changesBetween, type Shift } from '@callmark/contract';
import { and, TransactionRollbackError } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { notify } from '../notifications/notify';
import { lockShifts } from '../shifts/lock';
import type { Placement } from '../shifts/placements';
import { lockPeople } from '../talent/lock';
import { refreshTimesheets } from '../timesheets/refresh';
import { timesheets } from '../timesheets/tables';
import { type LockedRoster, shiftIn } from './locked-roster';
import { applications, IS_BOOKED } from './tables';
import { followSpots } from './waiting-list';

// Every change to a shift, or to who is on it, runs in one of the two functions
// here. They lock people by id, then shifts by id, so that no two calls
// deadlock. Applications and offers are changed only under their shift's lock.

type RosterChange<Result> = (roster: LockedRoster) => Promise<Result>;

function peopleIn(placements: readonly Placement[]): Set<string> {
  return new Set(placements.map(({ talentId }) => talentId));
}

async function runLocked<Result>(
  tx: Database,
  caller: Caller,
  before: readonly Shift[],
  change: RosterChange<Result>,
): Promise<Result> {
  const roster: LockedRoster = {
    tx,
    caller,
    now: Date.now(),
    shifts: new Map(before.map(shift => [shift.id, shift])),
    notices: [],
    toReprice: [],
  };
  const result = await change(roster);
  await followSpots(roster, before);
  await refreshTimesheets(tx, caller.agency, roster.toReprice);
  await notify(tx, caller.agency, roster.notices);
  return result;
}

/** For a change to these people's places on these shifts. Other people's check-ins carry on meanwhile. */
export async function changeRoster<Result>(
  tx: Database,
  caller: Caller,
  placements: readonly Placement[],
  change: RosterChange<Result>,
): Promise<Result> {
  const shiftIds = placements.map(({ shiftId }) => shiftId);
  await lockPeople(tx, caller.agency.id, peopleIn(placements));
  const locked = await lockShifts(tx, caller, shiftIds, 'no key update');
  return runLocked(tx, caller, locked, change);
}

/** Everyone whose booking or pay a change to these shifts could touch. */
function crewOf(
  tx: Database,
  shiftIds: readonly string[],
): Promise<Placement[]> {
  return tx
    .select({ talentId: applications.talentId, shiftId: applications.shiftId })
    .from(applications)
    .where(and(isAnyId(applications.shiftId, shiftIds), IS_BOOKED))
    .union(
      tx
        .select({ talentId: timesheets.talentId, shiftId: timesheets.shiftId })
        .from(timesheets)
        .where(isAnyId(timesheets.shiftId, shiftIds)),
    );
}

/**
 * A crew can grow until its shift is locked, and waiting for a newcomer then
 * could deadlock. So if a newcomer is locked already, this gives up its locks and starts again.
 */
async function lockWithCrews(
  tx: Database,
  caller: Caller,
  shiftIds: readonly string[],
): Promise<{ locked: Shift[]; crew: Placement[] }> {
  const agencyId = caller.agency.id;
  try {
    return await tx.transaction(async savepoint => {
      const expected = peopleIn(await crewOf(savepoint, shiftIds));
      await lockPeople(savepoint, agencyId, expected);
      const locked = await lockShifts(savepoint, caller, shiftIds, 'update');
      const lockedIds = locked.map(({ id }) => id);
      const crew = await crewOf(savepoint, lockedIds);
      const newcomers = [...peopleIn(crew)].filter(id => !expected.has(id));
      if (newcomers.length > 0) {
        const free = await lockPeople(savepoint, agencyId, newcomers, {
          skipLocked: true,
        });
        if (free.length < newcomers.length) {
          savepoint.rollback();
        }
      }
      return { locked, crew };
    });
  } catch (error) {
    if (error instanceof TransactionRollbackError) {
      return lockWithCrews(tx, caller, shiftIds);
    }
    throw error;
  }
}

/**
 * For a change to the shifts themselves. It locks their whole crews, holds off
 * check-ins, and prices the crew's work afresh wherever the terms change.
 */
export async function changeCrews<Result>(
  tx: Database,
  caller: Caller,
  shiftIds: readonly string[],
  change: RosterChange<Result>,
): Promise<Result> {
  const { locked, crew } = await lockWithCrews(tx, caller, shiftIds);
  return runLocked(tx, caller, locked, async roster => {
    const result = await change(roster);
    const onNewTerms = new Set(
      locked
        .filter(was => changesBetween(was, shiftIn(roster, was.id)).length > 0)
        .map(({ id }) => id),
    );
    roster.toReprice = roster.toReprice.concat(
      crew.filter(({ shiftId }) => onNewTerms.has(shiftId)),
    );
    return result;
  });
}
