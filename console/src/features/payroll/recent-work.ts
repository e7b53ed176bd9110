import type { NamedTimesheet } from '@callmark/contract';
import { useQuery } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';
import { useFormat } from '../../lib/format';

/** A person's last hundred timesheets, for a form in which one may be named. */
export function useRecentWork(
  talentId: string | null,
): (NamedTimesheet & { label: string })[] {
  const format = useFormat();
  const { data } = useQuery({
    ...queryOptions(
      api.browseTimesheets,
      { query: { talentId: talentId ?? '', limit: 100 } },
      { dependsOn: ['timesheets'] },
    ),
    enabled: Boolean(talentId),
  });
  return (data?.items ?? []).map(sheet => ({
    ...sheet,
    label: `${sheet.shift.title}, ${format.day(sheet.workDate)}`,
  }));
}
