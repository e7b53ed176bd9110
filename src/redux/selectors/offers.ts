import { isOfferOpen, type Offer, type Shift } from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import type { ById } from '../types/cache';
import { createListSelector, selectNow } from './list-selector';
import { selectOffers, selectShiftsById } from './records';
import { byCallTime, selectApplicationByShift } from './shifts';

/** By shift id. A booking shows that its offer was accepted, even before a sync says so. */
const selectUnansweredOffers = createSelector(
  [selectOffers, selectApplicationByShift],
  (offers, applications): ById<Offer> =>
    Object.fromEntries(
      offers
        .filter(
          ({ status, shiftId }) =>
            status === 'open' && applications[shiftId]?.status !== 'booked',
        )
        .map(offer => [offer.shiftId, offer]),
    ),
);

export function selectOpenOffer(
  state: RootState,
  shift: Shift,
  now: number,
): Offer | undefined {
  const offer = selectUnansweredOffers(state)[shift.id];
  return offer && isOfferOpen(offer, shift, now) ? offer : undefined;
}

/** By call time. */
export const selectOfferedShifts = createListSelector(
  [selectUnansweredOffers, selectShiftsById, selectNow],
  (offers, shifts, now): readonly Shift[] =>
    Object.values(offers)
      .flatMap(offer => {
        const shift = shifts[offer.shiftId];
        return shift && isOfferOpen(offer, shift, now) ? shift : [];
      })
      .sort(byCallTime),
);
