import type { Shift } from '@callmark/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useInSteps } from '../../../hooks/useInSteps';
import { useServices } from '../../../hooks/useServices';
import { createListSelector } from '../../../redux/selectors/list-selector';
import { selectOpenOffer } from '../../../redux/selectors/offers';
import { selectFilters } from '../../../redux/selectors/preferences';
import {
  recordIn,
  selectOffersById,
  selectShiftsById,
} from '../../../redux/selectors/records';
import { byCallTime } from '../../../redux/selectors/shifts';
import type { Filters } from '../../../redux/types/filters';
import { matcherFor } from './filters';
import { listSoonest } from './listing';
import { type OpenRow, rowsOf } from './rows';
import { useOpenShifts } from './useOpenShifts';

/** How many more shifts are listed each time that the end comes near. */
const STRETCH = 50;

/** By the id of each shift that was tapped: the id of its offer, if it was among the offers. */
type Kept = ReadonlyMap<string, string | undefined>;

const NONE_KEPT: Kept = new Map();

/** Answers with the list that it was given last, for as long as the members are the same. */
const createSteady = (): ((shifts: Shift[]) => readonly Shift[]) =>
  createListSelector([(shifts: Shift[]) => shifts], shifts => [...shifts]);
const [steadyOffers, steadyShifts] = [createSteady(), createSteady()];

export interface OpenRows {
  /** Offers come first, whatever the filters. */
  rows: readonly OpenRow[];
  /** Those behind `rows`. A chip shows its tap first, and the list follows. */
  filters: Filters;
  /** There are open shifts, and the filters hide them all. */
  noMatch: boolean;
  listMore: () => void;
  /** Until the filters change or the tab is left. */
  keepListed: (shifts: readonly Shift[]) => void;
}

/** Undefined until the first rows have been found. */
export function useOpenRows(): OpenRows | undefined {
  const { store, clock } = useServices();
  const { shifts: all, offered, isOpen, viewer } = useOpenShifts();
  const shiftsById = useAppSelector(selectShiftsById);
  const offersById = useAppSelector(selectOffersById);
  const chosen = useAppSelector(selectFilters);
  const [kept, setKept] = useState(NONE_KEPT);
  const [count, setCount] = useState(STRETCH);
  const [lastChosen, setLastChosen] = useState(chosen);
  if (chosen !== lastChosen) {
    setLastChosen(chosen);
    setKept(NONE_KEPT);
    setCount(STRETCH);
  }
  useFocusEffect(useCallback(() => () => setKept(NONE_KEPT), []));

  const find = useCallback(
    function* () {
      const answered = [...kept].flatMap(([id, offerId]) => {
        const offer = recordIn(offersById, offerId);
        return (offer && offer.status !== 'declined' && shiftsById[id]) || [];
      });
      const offers = new Set([...offered, ...answered]);
      const matches = matcherFor(chosen, viewer);
      const isListed = (shift: Shift): boolean =>
        kept.has(shift.id)
          ? !offers.has(shift)
          : isOpen(shift) && matches(shift);
      const listing = yield* listSoonest(all, isListed, count, viewer.zone);
      return {
        offers: steadyOffers([...offers].sort(byCallTime)),
        shifts: steadyShifts(listing.shifts),
        until: listing.until,
        filters: chosen,
        noMatch: listing.shifts.length === 0 && all.some(isOpen),
      };
    },
    [all, shiftsById, offered, offersById, isOpen, viewer, chosen, kept, count],
  );
  const {
    offers,
    shifts,
    until,
    filters,
    noMatch = false,
  } = useInSteps(useDeferredValue(find)) ?? {};

  const keepListed = useCallback(
    (tapped: readonly Shift[]) => {
      const state = store.getState();
      setKept(earlier => {
        const next = new Map(earlier);
        for (const shift of tapped) {
          const offer = selectOpenOffer(state, shift, clock.now());
          next.set(shift.id, offer?.id ?? earlier.get(shift.id));
        }
        return next;
      });
    },
    [store, clock],
  );

  return useMemo(
    () =>
      offers &&
      shifts &&
      filters && {
        rows: offers
          .map((shift): OpenRow => ({ kind: 'offer', id: shift.id, shift }))
          .concat(rowsOf(shifts, viewer.zone, until)),
        filters,
        noMatch,
        listMore: () => until && setCount(shifts.length + STRETCH),
        keepListed,
      },
    [offers, shifts, until, filters, noMatch, viewer.zone, keepListed],
  );
}
