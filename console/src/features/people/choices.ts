import type { Qualification } from '@callmark/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';
import { useAll } from '../../lib/list';

export function useQualifications(): UseQueryResult<Qualification[]> {
  return useAll(api.listQualifications, {}, { dependsOn: ['qualifications'] });
}

export function useQualificationOptions(): { value: string; label: string }[] {
  const { data = [] } = useQualifications();
  return data
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

/** The roles that shifts have had, and these others, once each whatever the case. The later spelling stays. */
export function useRoleNames(others: string[] = []): string[] {
  const { data } = useQuery(
    queryOptions(api.getUsualRoles, {}, { dependsOn: ['shifts'] }),
  );
  const names = [...(data?.roles.map(({ role }) => role) ?? []), ...others];
  return [
    ...new Map(names.map(name => [name.toLowerCase(), name])).values(),
  ].sort((a, b) => a.localeCompare(b));
}
