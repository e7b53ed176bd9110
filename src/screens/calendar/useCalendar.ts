import type { Day, Shift } from '@callmark/contract';
import { useCallback, useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';
import { selectTimeOff } from '../../redux/selectors/records';
import {
  selectApplicationByShift,
  selectShiftsByCallTime,
} from '../../redux/selectors/shifts';
import { firstOfMonth } from '../../utils/agency-days';
import { type DayPlan, planMonth } from './month-plan';

export interface CalendarRow {
  id: string;
  shift: Shift;
  own: boolean;
}

interface Calendar {
  today: Day;
  chosen: Day;
  choose: (day: Day) => void;
  /** Of the chosen day's month. */
  days: DayPlan[];
  timeOff: DayPlan['timeOff'];
  /** The person's own shifts on the chosen day, and then the open ones. */
  rows: CalendarRow[];
  /** Until another day is chosen. */
  keepListed: (shifts: readonly Shift[]) => void;
}

export function useCalendar(): Calendar {
  const { zone } = useFormat();
  const now = useNow();
  const today = useToday();
  const shifts = useAppSelector(selectShiftsByCallTime);
  const applications = useAppSelector(selectApplicationByShift);
  const timeOff = useAppSelector(selectTimeOff);
  const [chosen, setChosen] = useState(today);
  const [kept, setKept] = useState<string[]>([]);

  const firstDay = firstOfMonth(chosen);
  const days = useMemo(
    () => planMonth(firstDay, { shifts, applications, timeOff }, zone, now),
    [firstDay, shifts, applications, timeOff, zone, now],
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
        .sort((a, b) => Number(b.own) - Number(a.own)),
    [plan, kept],
  );

  return {
    today,
    chosen,
    days,
    rows,
    timeOff: plan?.timeOff,
    choose: useCallback(day => {
      setChosen(day);
      setKept([]);
    }, []),
    keepListed: useCallback(
      tapped => setKept(ids => [...ids, ...tapped.map(({ id }) => id)]),
      [],
    ),
  };
}
