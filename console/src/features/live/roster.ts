import {
  type DayRoster,
  LIMITS,
  type Presence,
  type RosterEntry,
} from '@callmark/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { api, call, queryOptions, type Request } from '../../api';
import { type List, listOf } from '../../lib/list';

export type RosterShift = DayRoster['shifts'][number];
export type CrewRow = RosterEntry & { shift: RosterShift };

type Filters = NonNullable<Request<typeof api.getDayRoster>['query']>;

const FIRST_ROWS = 50;
/** People become late with no write to say so. */
const REFRESH_MS = 15_000;

function rowsOf({ shifts, crew }: DayRoster): CrewRow[] {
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
  const [scrolled, setScrolled] = useState({ of: '', limit: FIRST_ROWS });
  const of = JSON.stringify(filters);
  const limit = scrolled.of === of ? scrolled.limit : FIRST_ROWS;
  const query = useQuery({
    ...queryOptions(
      api.getDayRoster,
      { query: { ...filters, limit } },
      {
        dependsOn: [
          'talent',
          'shifts',
          'applications',
          'attendance',
          'timesheets',
        ],
      },
    ),
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: REFRESH_MS,
  });
  const { data, isPlaceholderData } = query;
  const rows = useMemo(() => data && rowsOf(data), [data]);

  return {
    shifts: data?.shifts ?? [],
    list: {
      ...listOf(query, rows),
      loadMore:
        data?.hasMore && limit < LIMITS.bulkItems
          ? () =>
              isPlaceholderData ||
              setScrolled({ of, limit: Math.min(limit * 2, LIMITS.bulkItems) })
          : undefined,
      readAll: async () =>
        rowsOf(
          await call(api.getDayRoster, {
            query: { ...filters, limit: LIMITS.bulkItems },
          }),
        ),
    },
  };
}
