import type { CancellationPreview } from '@callmark/contract';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, queryOptions } from '../../api';

/** The price depends on the time, so an earlier answer is never kept. */
export function useCancellationPreview(
  ids: string[],
  talentIds?: string[],
): UseQueryResult<CancellationPreview> {
  return useQuery({
    ...queryOptions(api.previewCancellation, { body: { ids, talentIds } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
