import { addDays, type Agency, type Day } from '@callmark/contract';
import type * as z from 'zod';
import {
  api,
  queryClient,
  type QueryOptions,
  queryOptions,
  type Reply,
} from '../../../api';
import type { costFilters } from '../filters';
import type { Period } from '../period/periods';
import { fetchWeekStart } from '../period/usual-period';

type Filters = z.output<typeof costFilters>;
type Report = Period & Required<Pick<Filters, 'by'>>;

const USUAL_WEEKS = 12;

/** What the address asks for, or else each of the last weeks up to this one. */
export function reportOf(
  { from, to, by = 'week' }: Filters,
  weekStart: Day,
): Report {
  return {
    periodStart: from ?? addDays(weekStart, -7 * (USUAL_WEEKS - 1)),
    periodEnd: to ?? addDays(weekStart, 6),
    by,
  };
}

/** Months of work are not added up again for each check-in, but each minute. */
export function costsQuery(
  query: Report,
): QueryOptions<Reply<typeof api.getCosts>> {
  return queryOptions(
    api.getCosts,
    { query },
    { dependsOn: ['payRules', 'events'] },
  );
}

export async function prefetchCosts(
  filters: Filters,
  agency: Agency,
): Promise<void> {
  const report = reportOf(filters, await fetchWeekStart(agency));
  await queryClient.prefetchQuery(costsQuery(report));
}
