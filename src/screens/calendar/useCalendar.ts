import type { Day, Shift } from '@callmark/contract';
import { useCallback, useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { selectShifts, selectTimeOff } from '../../redux/selectors/records';
import {
  byCallTime,
  selectApplicationByShift,
  selectCommitments,
} from '../../redux/selectors/shifts';
import { firstOfMonth } from '../../utils/agency-days';
import { type DayPlan, planMonth } from './month-plan';

const NONE_KEPT: readonly string[] = [];

export interface CalendarRow {
  id: string;
  shift: Shift;
  own: boolean;
}

interface Calendar {
  /** Of the chosen day's month. */
  days: DayPlan[];
  timeOff: DayPlan['timeOff'];
  /** The person's own shifts on the chosen day, and then the open ones. */
  rows: CalendarRow[];
  /** Until another day is chosen. */
  keepListed: (shifts: readonly Shift[]) => void;
}

export function useCalendar(chosen: Day): Calendar {
  const { zone } = useFormat();
  const now = useNow();
  const shifts = useAppSelector(selectShifts);
  const applications = useAppSelector(selectApplicationByShift);
  const { booked } = useAppSelector(selectCommitments);
  const timeOff = useAppSelector(selectTimeOff);
  const [{ day: keptOn, kept }, setKept] = useState({
    day: chosen,
    kept: NONE_KEPT,
  });
  if (keptOn !== chosen) {
    setKept({ day: chosen, kept: NONE_KEPT });
  }

  const firstDay = firstOfMonth(chosen);
  const days = useMemo(
    () =>
      planMonth(firstDay, { shifts, booked, applications, timeOff }, zone, now),
    [firstDay, shifts, booked, applications, timeOff, zone, now],
  );
  const plan = days.find(({ day }) => day === chosen);

  const rows = useMemo(
    () =>
      (plan?.shifts ?? [])
        .filter(({ shift, mark }) => mark ?? kept.includes(shift.id))
        .map(({ shift, mark }) => ({
          id: shift.id,
          shift,
          own: mark !== 'open' && !kept.includes(shift.id),
        }))
        .sort(
          (a, b) =>
            Number(b.own) - Number(a.own) || byCallTime(a.shift, b.shift),
        ),
    [plan, kept],
  );

  return {
    days,
    rows,
    timeOff: plan?.timeOff,
    keepListed: useCallback(
      tapped =>
        setKept(earlier => ({
          ...earlier,
          kept: [...earlier.kept, ...tapped.map(({ id }) => id)],
        })),
      [],
    ),
  };
}
