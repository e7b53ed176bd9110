import { agencyEndpoints } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { found } from '../../platform/refusal';
import { auditList } from '../audit/records';
import { editAgency } from './edit-agency';
import { agencyJson } from './records';
import { agencies } from './tables';

export function agencyRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.listAudit, createList(db, auditList));

  route(agencyEndpoints.getAgency, async ({ caller }) => {
    const rows = await db
      .select({ record: agencyJson })
      .from(agencies)
      .where(eq(agencies.id, caller.agency.id));
    return found(rows).record;
  });

  route(agencyEndpoints.editAgency, ({ caller, body }) =>
    editAgency(db, caller, body),
  );
}
