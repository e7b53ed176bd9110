import { type Shift, toIso } from '@callmark/contract';
import { useMemo } from 'react';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useNow } from '../../../hooks/useNow';
import { useSignedIn } from '../../../hooks/useSignedIn';
import { useToday } from '../../../hooks/useToday';
import { selectHintsOf } from '../../../redux/selectors/hints';
import { selectOfferedShifts } from '../../../redux/selectors/offers';
import { selectShifts } from '../../../redux/selectors/records';
import { selectApplicationByShift } from '../../../redux/selectors/shifts';
import type { Viewer } from './filters';

interface OpenShifts {
  /** All that the phone has, in no order. */
  shifts: readonly Shift[];
  offered: readonly Shift[];
  /** False for an offered one, which is listed apart. */
  isOpen: (shift: Shift) => boolean;
  viewer: Viewer;
}

/** What the Open tab's list and its filters' counts are made from. */
export function useOpenShifts(): OpenShifts {
  const { agency, profile } = useSignedIn();
  const { timezone: zone } = agency;
  const { roles } = profile;
  const now = useNow();
  const today = useToday();
  const shifts = useAppSelector(selectShifts);
  const applications = useAppSelector(selectApplicationByShift);
  const offered = useAppSelector(state => selectOfferedShifts(state, now));
  const hintsOf = useAppSelector(selectHintsOf);

  return useMemo(() => {
    const instant = toIso(now);
    const offers = new Set(offered);
    // A full shift stays for those on its waiting list.
    const hasRoom = ({ id, status }: Shift): boolean =>
      status === 'open'
        ? applications[id]?.status !== 'booked'
        : status === 'full' && applications[id]?.status === 'applied';
    return {
      shifts,
      offered,
      isOpen: shift =>
        shift.endTime >= instant && hasRoom(shift) && !offers.has(shift),
      viewer: { today, zone, roles, hintsOf },
    };
  }, [shifts, applications, offered, now, today, zone, roles, hintsOf]);
}
