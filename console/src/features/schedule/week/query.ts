import { type Day, LIMITS, type ScheduleWeek } from '@callmark/contract';
import {
  api,
  type QueryOptions,
  queryOptions,
  type Request,
} from '../../../api';
import { FILLED_BY } from '../shift-facts';

/** The first fills a screen. Each "Show more" takes the next. */
export const ROW_LIMITS = [20, 100, LIMITS.pageSize];

export function weekQuery(
  query: Request<typeof api.getScheduleWeek>['query'] & { from: Day },
  step = 0,
): QueryOptions<ScheduleWeek & { monday: Day }> {
  const options = queryOptions(
    api.getScheduleWeek,
    { query: { ...query, limit: ROW_LIMITS[step] } },
    FILLED_BY,
  );
  return {
    ...options,
    // The last week stays on screen until the next has come, under its own days.
    queryFn: async () => ({ ...(await options.queryFn()), monday: query.from }),
  };
}
