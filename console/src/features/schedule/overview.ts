import type {
  EventOverview,
  ShiftOverview,
  UsualRole,
} from '@callmark/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useParams } from '@tanstack/react-router';
import { api, queryOptions } from '../../api';

function useAddressedId(): { id: string } {
  return { id: useParams({ strict: false }).id ?? '' };
}

/** The event that the address names. */
export function useEventOverview(): UseQueryResult<EventOverview> {
  return useQuery(
    queryOptions(api.getEventOverview, { params: useAddressedId() }),
  );
}

/** The shift that the address names. */
export function useShiftOverview(): UseQueryResult<ShiftOverview> {
  return useQuery(
    queryOptions(api.getShiftOverview, { params: useAddressedId() }),
  );
}

export function useUsualRoles(): UsualRole[] {
  const { data } = useQuery(
    queryOptions(api.getUsualRoles, {}, { dependsOn: ['shifts'] }),
  );
  return data?.roles ?? [];
}
