import type { Offer } from '@callmark/contract';
import { and, sql } from 'drizzle-orm';
import { insertRows } from '../../platform/db/insert-rows';
import { jsonObject } from '../../platform/db/json';
import { IS_OPEN, offers } from '../offers/tables';
import { isAnyPlacement, type Placement } from '../shifts/placements';
import { termsOf } from '../shifts/terms';
import { addNotice, type LockedRoster, shiftIn } from './locked-roster';

type OpenedOffer = Placement & { id: string };

/** Makes or reopens each offer, and tells its person. It leaves out those that are open already. */
export async function openOffers(
  roster: LockedRoster,
  placements: readonly Placement[],
): Promise<OpenedOffer[]> {
  if (placements.length === 0) {
    return [];
  }
  const agencyId = roster.caller.agency.id;
  const insert = insertRows(
    offers,
    placements.map(({ talentId, shiftId }) => ({
      agencyId,
      talentId,
      shiftId,
    })),
  );
  const json = jsonObject({
    id: offers.id,
    talentId: offers.talentId,
    shiftId: offers.shiftId,
  });
  const { rows } = await roster.tx.execute<{ offer: OpenedOffer }>(
    sql`${insert} on conflict (shift_id, talent_id) do update set status = 'open' where not ${IS_OPEN}
      returning ${json} as offer`,
  );
  return rows.map(({ offer }) => {
    const shift = termsOf(shiftIn(roster, offer.shiftId));
    addNotice(roster, offer, { kind: 'offered', shift });
    return offer;
  });
}

/** Answers the open offer, if any, of each of these shifts to each of these people. */
export async function closeOffers(
  { tx }: LockedRoster,
  placements: readonly Placement[],
  status: Exclude<Offer['status'], 'open'>,
): Promise<void> {
  await tx
    .update(offers)
    .set({ status })
    .where(and(isAnyPlacement(offers, placements), IS_OPEN));
}
