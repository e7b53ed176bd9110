import type * as z from 'zod';
import { api } from '../../../api';
import type { ListQuery } from '../../../lib/list';
import { type auditFilters, OTHER_ACTORS } from '../filters';

export function auditQuery({
  by,
  ...others
}: z.output<typeof auditFilters>): ListQuery<typeof api.listAudit> {
  const actor = OTHER_ACTORS.find(each => each === by);
  return [
    api.listAudit,
    { query: { ...others, actor, staffId: actor ? undefined : by } },
    { dependsOn: ['audit'] },
  ];
}
