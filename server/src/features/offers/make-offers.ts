import {
  type agencyEndpoints,
  type BodyOf,
  type Offer,
  whyClosed,
} from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import type { BulkOutcome } from '../../platform/http/bulk';
import { refuseIf } from '../../platform/refusal';
import { decideBookings } from '../applications/booking-decision';
import { shiftIn } from '../applications/locked-roster';
import { openOffers } from '../applications/offer-status';
import { changeRoster } from '../applications/roster';
import { audit } from '../audit/audit';
import { isAnyPlacement } from '../shifts/placements';
import { offerJson } from './records';
import { offers } from './tables';

/** Someone who only fails a check still gets the offer, since they may mend that before they accept. */
export function makeOffers(
  tx: Database,
  caller: AgencyCaller,
  { shiftId, talentIds }: BodyOf<typeof agencyEndpoints.makeOffers>,
): Promise<BulkOutcome<Offer>> {
  const asked = talentIds.map(talentId => ({ talentId, shiftId }));
  return changeRoster(tx, caller, asked, async roster => {
    refuseIf(whyClosed(shiftIn(roster, shiftId), roster.now));
    const verdicts = await decideBookings(roster, asked, 'each_alone');
    const skipped = verdicts.flatMap(({ request, cause, needed }) =>
      cause && !needed.overriddenChecks
        ? [{ id: request.talentId, cause }]
        : [],
    );
    const left = new Set(skipped.map(({ id }) => id));
    const offered = asked.filter(({ talentId }) => !left.has(talentId));

    const opened = await openOffers(roster, offered);
    await audit(
      tx,
      caller,
      opened.map(({ id, ...placement }) => ({
        ...placement,
        action: 'offer.made',
        recordId: id,
        after: { status: 'open' },
      })),
    );
    const rows = await tx
      .select({ record: offerJson })
      .from(offers)
      .where(isAnyPlacement(offers, offered));
    const byPerson = new Map(
      rows.map(({ record }) => [record.talentId, record]),
    );
    return { items: talentIds.flatMap(id => byPerson.get(id) ?? []), skipped };
  });
}
