import type { DayRoster } from '@callmark/contract';
import { api, type QueryOptions, queryOptions, type Request } from '../../api';

export type Filters = NonNullable<Request<typeof api.getDayRoster>['query']>;

export const FIRST_ROWS = 50;

export function rosterQuery(
  filters: Filters,
  limit = FIRST_ROWS,
): QueryOptions<DayRoster> {
  return queryOptions(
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
  );
}
