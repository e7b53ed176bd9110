import { LIMITS } from '@callmark/contract';
import type * as z from 'zod';
import { api } from '../../../api';
import type { ListQuery } from '../../../lib/list';
import type { peopleFilters } from '../filters';

export const USUAL_SORT = 'name';

export function peopleQuery({
  concern,
  search,
  sort = USUAL_SORT,
  ...others
}: z.output<typeof peopleFilters>): ListQuery<typeof api.browsePeople> {
  return [
    api.browsePeople,
    {
      query: {
        ...others,
        sort,
        search: search?.slice(0, LIMITS.nameLength),
        expiring: concern === 'expiring' ? 'true' : undefined,
        deletionRequested: concern === 'deletion' ? 'true' : undefined,
      },
    },
    {
      dependsOn: [
        'talent',
        'documents',
        'qualifications',
        'qualificationChecks',
        'shifts',
      ],
    },
  ];
}
