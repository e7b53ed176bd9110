import type { Agency, PayPreview } from '@callmark/contract';
import {
  api,
  queryClient,
  type QueryOptions,
  queryOptions,
} from '../../../api';
import { fetchUsualPeriod } from '../period/usual-period';
import { type Reach, reachOf, type RunFilters } from './reach';

export function previewQuery(query: Reach['query']): QueryOptions<PayPreview> {
  return queryOptions(
    api.previewPay,
    { query },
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
