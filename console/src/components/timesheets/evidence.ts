import type { TimesheetEvidence } from '@callmark/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';

export function useEvidence(
  talentId: string,
  shiftId: string,
): UseQueryResult<TimesheetEvidence> {
  return useQuery(
    queryOptions(api.getTimesheetEvidence, { params: { talentId, shiftId } }),
  );
}
