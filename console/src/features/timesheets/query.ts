import type * as z from 'zod';
import { api } from '../../api';
import type { ListQuery } from '../../lib/list';
import type { timesheetFilters } from './filters';

export const USUAL_SORT = '-date';

export function timesheetsQuery({
  hold,
  sort = USUAL_SORT,
  ...others
}: z.output<typeof timesheetFilters>): ListQuery<typeof api.browseTimesheets> {
  return [
    api.browseTimesheets,
    { query: { ...others, sort, holdReason: hold } },
    { dependsOn: ['timesheets', 'shifts', 'talent'] },
  ];
}
