import {
  dayOf,
  type DayRoster,
  type Format,
  LIMITS,
  type Presence,
  type RosterEntry,
} from '@callmark/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { api, call } from '../../api';
import { useFormat } from '../../lib/format';
import { type List, listOf } from '../../lib/list';
import { type Filters, FIRST_ROWS, rosterQuery } from './query';

export type RosterShift = DayRoster['shifts'][number] & {
  /** With the weekday if it is called on another day, which tells last night's shift from tonight's. */
  times: string;
};
export type CrewRow = RosterEntry & { shift: RosterShift };

/** People become late with no write to say so. */
const REFRESH_MS = 15_000;

function shiftsOf({ day, shifts }: DayRoster, format: Format): RosterShift[] {
  return shifts.map(shift => {
    const { callTime, endTime } = shift;
    const weekday =
      dayOf(callTime, format.zone) === day
        ? ''
        : `${format.date(callTime, 'weekdayShort')} `;
    return { ...shift, times: weekday + format.times(callTime, endTime) };
  });
}

function rowsOf(crew: RosterEntry[], shifts: RosterShift[]): CrewRow[] {
  const byId = new Map(shifts.map(shift => [shift.id, shift]));
  return crew.flatMap(entry => {
    const shift = byId.get(entry.shiftId);
    return shift ? [{ ...entry, shift }] : [];
  });
}

export function countIn(
  shifts: readonly RosterShift[],
  presences: readonly Presence[],
): number {
  return shifts
    .flatMap(({ counts }) => presences.map(presence => counts[presence] ?? 0))
    .reduce((sum, count) => sum + count, 0);
}

/** The day's shifts, and as many of its crew as the reader has scrolled to. */
export function useRoster(filters: Filters): {
  shifts: RosterShift[];
  list: List<CrewRow>;
} {
  const format = useFormat();
  const [scrolled, setScrolled] = useState({ of: '', limit: FIRST_ROWS });
  const of = JSON.stringify(filters);
  const limit = scrolled.of === of ? scrolled.limit : FIRST_ROWS;
  const query = useQuery({
    ...rosterQuery(filters, limit),
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: REFRESH_MS,
  });
  const { data, isPlaceholderData } = query;
  const shifts = useMemo(
    () => (data ? shiftsOf(data, format) : []),
    [data, format],
  );
  const rows = useMemo(() => data && rowsOf(data.crew, shifts), [data, shifts]);

  return {
    shifts,
    list: {
      ...listOf(query, rows),
      loadMore:
        data?.hasMore && limit < LIMITS.bulkItems
          ? () =>
              isPlaceholderData ||
              setScrolled({ of, limit: Math.min(limit * 2, LIMITS.bulkItems) })
          : undefined,
      async readAll() {
        const whole = await call(api.getDayRoster, {
          query: { ...filters, limit: LIMITS.bulkItems },
        });
        return rowsOf(whole.crew, shiftsOf(whole, format));
      },
    },
  };
}
