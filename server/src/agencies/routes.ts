import { agencyEndpoints } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { auditList } from '../audit/records';
import type { Context } from '../context';
import { NOW } from '../db/columns';
import { found } from '../http/refusal';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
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

  route(agencyEndpoints.editAgency, async ({ caller, body }) => {
    const rows = await db
      .update(agencies)
      .set({ ...body, updatedAt: NOW })
      .where(eq(agencies.id, caller.agency.id))
      .returning({ record: agencyJson });
    return found(rows).record;
  });
}
