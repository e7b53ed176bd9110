import type { Offer } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { refuseIf } from '../../platform/refusal';
import type { LockedRoster } from '../applications/locked-roster';
import { closeOffers } from '../applications/offer-status';
import { lockApplications } from '../applications/records';
import { changeRoster } from '../applications/roster';
import { saveApplications } from '../applications/save';
import { applications } from '../applications/tables';
import { audit } from '../audit/audit';
import { isAnyPlacement } from '../shifts/placements';
import { offerList } from './records';

/** Someone who has turned the shift down must not then be booked on it as an applicant. */
async function withdrawApplication(
  roster: LockedRoster,
  offer: Offer,
): Promise<void> {
  const waiting = await lockApplications(
    roster.tx,
    and(
      isAnyPlacement(applications, [offer]),
      eq(applications.status, 'applied'),
    ),
  );
  await saveApplications(roster, waiting, 'withdrawn', { status: 'withdrawn' });
}

/** The person declines, or the agency withdraws. An offer that has already come to nothing stays as it is. */
export async function endOffer(
  tx: Database,
  caller: Caller,
  id: string,
  status: 'declined' | 'withdrawn',
): Promise<Offer> {
  const read = (): Promise<Offer> => readRecord(tx, offerList, caller, id);
  return changeRoster(tx, caller, [await read()], async roster => {
    const before = await read();
    refuseIf(before.status === 'accepted' ? 'already_booked' : null);
    if (before.status !== 'open') {
      return before;
    }
    await closeOffers(roster, [before], status);
    if (status === 'declined') {
      await withdrawApplication(roster, before);
    }
    const { shiftId, talentId } = before;
    await audit(tx, caller, [
      {
        action: `offer.${status}`,
        recordId: id,
        shiftId,
        talentId,
        before,
        after: { status },
      },
    ]);
    return read();
  });
}
