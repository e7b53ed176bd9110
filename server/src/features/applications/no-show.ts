import { type Application, clashOf } from '@callmark/contract';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { audit } from '../audit/audit';
import { isAnyPlacement, type Placement } from '../shifts/placements';
import { bookPeople } from './book';
import { loadCandidates } from './candidates';
import { type LockedRoster, shiftIn, updateShifts } from './locked-roster';
import { lockApplications } from './records';
import { changeRoster } from './roster';
import { saveApplications } from './save';
import { applications } from './tables';

const ALREADY_WORKED = {
  walkIn: true,
  override: { reason: 'The agency recorded hours worked on this shift.' },
};

function withOwnApplications(
  tx: Database,
  caller: Caller,
  placement: Placement,
  change: (roster: LockedRoster, own: Application[]) => Promise<unknown>,
): Promise<void> {
  return changeRoster(tx, caller, [placement], async roster => {
    shiftIn(roster, placement.shiftId);
    const theirs = isAnyPlacement(applications, [placement]);
    await change(roster, await lockApplications(tx, theirs));
  });
}

/** Cancels the person's booking, if they have one, and frees its spot. It does not tell them. */
export function markNoShow(
  tx: Database,
  caller: Caller,
  placement: Placement,
): Promise<void> {
  return withOwnApplications(tx, caller, placement, (roster, own) =>
    saveApplications(
      roster,
      own.filter(({ status }) => status === 'booked'),
      'no_show',
      { status: 'cancelled', cancelledBy: 'no_show' },
    ),
  );
}

async function addSpotIfFull(roster: LockedRoster, id: string): Promise<void> {
  const before = shiftIn(roster, id);
  if (before.filled >= before.spots) {
    const after = { spots: before.filled + 1 };
    await updateShifts(roster, [id], after);
    await audit(roster.tx, roster.caller, [
      { action: 'shift.edited', recordId: id, shiftId: id, before, after },
    ]);
  }
}

async function undoNoShow(
  roster: LockedRoster,
  noShow: Application,
  own: readonly Application[],
): Promise<void> {
  const appliedAgain = own.filter(({ status }) => status === 'applied');
  await saveApplications(roster, appliedAgain, 'withdrawn', {
    status: 'withdrawn',
  });
  await saveApplications(roster, [noShow], 'restored', {
    status: 'booked',
    cancelledBy: null,
  });
}

/**
 * Gives a booking to someone whose work the agency has recorded. It undoes their
 * no-show, or books them as a walk-in, with any failed checks in the audit trail.
 * A full shift gains a spot. Where no booking can stand, as on a cancelled shift
 * or over another booking, it does nothing.
 */
export function restoreBooking(
  tx: Database,
  caller: Caller,
  { talentId, shiftId }: Placement,
): Promise<void> {
  const placement = { talentId, shiftId };
  return withOwnApplications(tx, caller, placement, async (roster, own) => {
    const shift = shiftIn(roster, shiftId);
    const { people } = await loadCandidates(
      tx,
      caller.agency,
      [talentId],
      [shift],
    );
    const person = people.get(talentId);
    if (!person || shift.status === 'cancelled') {
      return;
    }
    const clash = clashOf(shift, { ...person, zone: caller.agency.timezone });
    const noShow = own.findLast(each => each.cancelledBy === 'no_show');
    if (noShow && clash !== 'overlaps_booking') {
      await addSpotIfFull(roster, shiftId);
      await undoNoShow(roster, noShow, own);
    } else if (!clash && person.hasAccess) {
      await addSpotIfFull(roster, shiftId);
      await bookPeople(roster, [{ ...placement, ...ALREADY_WORKED }]);
    }
  });
}
