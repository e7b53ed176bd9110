import { agencyEndpoints } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { describeApiKey, rotateApiKey } from './api-keys';
import { editAgency } from './edit-agency';
import { agencyJson } from './records';
import { agencies } from './tables';

export function agencyRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.getApiKey, ({ caller }) =>
    describeApiKey(db, caller.agency.id),
  );
  route(agencyEndpoints.replaceApiKey, ({ caller, body }) =>
    rotateApiKey(db, caller, body.graceHours),
  );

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
