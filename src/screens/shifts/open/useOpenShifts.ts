import { type Shift, toIso } from '@callmark/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useSignedIn } from '../../../hooks/useSignedIn';
import { useToday } from '../../../hooks/useToday';
import { selectHintsOf } from '../../../redux/selectors/hints';
import { createListSelector } from '../../../redux/selectors/list-selector';
import {
  selectOfferedShifts,
  selectOpenOffer,
} from '../../../redux/selectors/offers';
import { selectFilters } from '../../../redux/selectors/preferences';
import { recordIn, selectOffersById } from '../../../redux/selectors/records';
import {
  selectApplicationByShift,
  selectShiftsByCallTime,
} from '../../../redux/selectors/shifts';
import type { Filters } from '../../../redux/types/filters';
import { matcherFor, type RoleCount, rolesOf } from './filters';
import { type OpenRow, rowsOf } from './rows';

/** By the id of each shift that was tapped: the id of its offer, if it was among the offers. */
type Kept = ReadonlyMap<string, string | undefined>;

const NONE_KEPT: Kept = new Map();

/** The list that it was given last, for as long as the members are the same. */
const unchanged = createListSelector([(shifts: Shift[]) => shifts], shifts => [
  ...shifts,
]);

interface OpenShifts {
  /** Offers come first, whatever the filters. */
  rows: readonly OpenRow[];
  total: number;
  matches: number;
  /** Of the shifts that pass the other filters. */
  countRoles: () => RoleCount[];
  filters: Filters;
  /** Those behind `rows`. */
  applied: Filters;
  setFilters: (filters: Filters) => void;
  /** Until the filters change or the tab is left. */
  keepListed: (shifts: readonly Shift[]) => void;
}

export function useOpenShifts(): OpenShifts {
  const { preferences, store, clock } = useServices();
  const { agency, profile } = useSignedIn();
  const zone = agency.timezone;
  const now = useNow();
  const today = useToday();
  const shifts = useAppSelector(selectShiftsByCallTime);
  const applications = useAppSelector(selectApplicationByShift);
  const offered = useAppSelector(state => selectOfferedShifts(state, now));
  const offersById = useAppSelector(selectOffersById);
  const hintsOf = useAppSelector(selectHintsOf);
  const filters = useAppSelector(selectFilters);
  // A chip shows its tap first, and the list follows.
  const applied = useDeferredValue(filters);
  const [kept, setKept] = useState(NONE_KEPT);
  useFocusEffect(useCallback(() => () => setKept(NONE_KEPT), []));

  const viewer = useMemo(
    () => ({ today, zone, roles: profile.roles, hintsOf }),
    [today, zone, profile.roles, hintsOf],
  );

  const { offers, open } = useMemo(() => {
    const instant = toIso(now);
    const isOffer = (shift: Shift): boolean => {
      const tapped = recordIn(offersById, kept.get(shift.id));
      return (
        offered.includes(shift) ||
        (tapped !== undefined && tapped.status !== 'declined')
      );
    };
    // A full shift stays for those on its waiting list.
    const isOpen = ({ id, status, endTime }: Shift): boolean =>
      endTime >= instant &&
      (status === 'open'
        ? applications[id]?.status !== 'booked'
        : status === 'full' && applications[id]?.status === 'applied');
    return {
      offers: shifts.filter(isOffer),
      open: shifts.filter(
        shift => (isOpen(shift) || kept.has(shift.id)) && !isOffer(shift),
      ),
    };
  }, [shifts, applications, offered, offersById, kept, now]);

  const shown = useMemo(() => {
    const matches = matcherFor(applied, viewer);
    return unchanged(
      open.filter(shift => kept.has(shift.id) || matches(shift)),
    );
  }, [open, kept, applied, viewer]);
  const shownRows = useMemo(() => rowsOf(shown, zone), [shown, zone]);

  return {
    rows: useMemo(
      () =>
        offers
          .map((shift): OpenRow => ({ kind: 'offer', id: shift.id, shift }))
          .concat(shownRows),
      [offers, shownRows],
    ),
    total: open.length,
    matches: shown.length,
    countRoles: () =>
      rolesOf(open.filter(matcherFor({ ...filters, role: undefined }, viewer))),
    filters,
    applied,
    setFilters(next) {
      setKept(NONE_KEPT);
      preferences.setFilters(next);
    },
    keepListed: useCallback(
      tapped => {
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
    ),
  };
}
