import type { PersonShift, TalentDocument, TimeOff } from '@callmark/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../../api';
import { useAll } from '../../../lib/list';
import { usePerson } from '../person';

export function useDocuments(): UseQueryResult<TalentDocument[]> {
  const query = { talentId: usePerson().id };
  return useAll(api.listDocuments, { query }, { dependsOn: ['documents'] });
}

export function useTimeOff(): UseQueryResult<TimeOff[]> {
  const query = { talentId: usePerson().id };
  return useAll(api.listTimeOff, { query }, { dependsOn: ['timeOff'] });
}

export function useUpcomingShifts(): UseQueryResult<PersonShift[]> {
  return useAll(
    api.browsePersonShifts,
    { params: { id: usePerson().id } },
    { dependsOn: ['applications', 'shifts', 'attendance'] },
  );
}
