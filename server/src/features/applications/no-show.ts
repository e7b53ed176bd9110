import { type Application, overlaps } from '@callmark/contract';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { audit } from '../audit/audit';
import { loadCandidates } from './candidates';
import {
  type LockedRoster,
  type Placement,
  shiftIn,
  updateShifts,
} from './locked-roster';
import { isAnyPlacement, lockApplications } from './records';
import { changeRoster } from './roster';
import { saveApplications } from './save';
import { applications } from './tables';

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

/** Whether they have a booking during the shift, on it or on another. */
async function isBookedThen(
  roster: LockedRoster,
  { talentId, shiftId }: Placement,
): Promise<boolean> {
  const shift = shiftIn(roster, shiftId);
  const { agency } = roster.caller;
  const { people } = await loadCandidates(
    roster.tx,
    agency,
    [talentId],
    [shift],
  );
  const booked = people.get(talentId)?.booked ?? [];
  return booked.some(other => overlaps(shift, other));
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

/**
 * Undoes a no-show, for someone who did work after all. If cover has taken the
 * spot, the shift gains one. It does nothing if the shift has been cancelled, or
 * the person has since been booked over those hours.
 */
export function restoreBooking(
  tx: Database,
  caller: Caller,
  placement: Placement,
): Promise<void> {
  return withOwnApplications(tx, caller, placement, async (roster, own) => {
    const noShow = own.findLast(each => each.cancelledBy === 'no_show');
    if (
      !noShow ||
      shiftIn(roster, noShow.shiftId).status === 'cancelled' ||
      (await isBookedThen(roster, noShow))
    ) {
      return;
    }
    const appliedAgain = own.filter(({ status }) => status === 'applied');
    await saveApplications(roster, appliedAgain, 'withdrawn', {
      status: 'withdrawn',
    });
    await addSpotIfFull(roster, noShow.shiftId);
    await saveApplications(roster, [noShow], 'restored', {
      status: 'booked',
      cancelledBy: null,
    });
  });
}
