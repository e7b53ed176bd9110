import type { Agency, PayPreview } from '@callmark/contract';
import {
  api,
  queryClient,
  type QueryOptions,
  queryOptions,
} from '../../../api';
import { fetchUsualPeriod } from '../period/usual-period';
import { type Reach, reachOf, type RunFilters } from './reach';

/** Enough to fill a screen. The rest come once somebody scrolls, sorts or searches. */
const FIRST_PAYEES = 50;

export function previewQuery(
  query: Reach['query'],
  withEveryone = false,
): QueryOptions<PayPreview> {
  return queryOptions(
    api.previewPay,
    { query: withEveryone ? query : { ...query, limit: FIRST_PAYEES } },
    { dependsOn: ['payments', 'adjustments', 'expenses', 'payRules'] },
  );
}

export async function prefetchPreview(
  filters: RunFilters,
  agency: Agency,
): Promise<void> {
  const period = await fetchUsualPeriod(agency);
  const { query } = reachOf(filters, { period, isKnown: true });
  await queryClient.prefetchQuery(previewQuery(query));
}
