import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { requestDeletion, withdrawDeletionRequest } from './deletion-request';
import { erase } from './erase';
import { createExport } from './export';

export function privacyRoutes(route: Route, context: Context): void {
  const exportAll = createExport(context.db);

  route(endpoints.exportData, async ({ caller }) => {
    await context.pricer.catchUp(caller);
    return exportAll(caller);
  });
  route(endpoints.requestDeletion, ({ caller }) =>
    requestDeletion(context.db, caller.talentId),
  );
  route(endpoints.withdrawDeletionRequest, ({ caller }) =>
    withdrawDeletionRequest(context.db, caller, caller.talentId),
  );
  route(agencyEndpoints.dismissDeletionRequest, ({ caller, params }) =>
    withdrawDeletionRequest(context.db, caller, params.id),
  );
  route(agencyEndpoints.eraseTalent, ({ caller, params, body }) =>
    erase(context, caller, params.id, body.seen),
  );
}
