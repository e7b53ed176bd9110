import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { confirmRestore, readRestore } from './restores';

export function restoreRoutes(route: Route, context: Context): void {
  route(agencyEndpoints.getRestore, ({ caller }) =>
    readRestore(context, caller),
  );
  route(agencyEndpoints.confirmRestore, ({ caller, params }) =>
    confirmRestore(context, caller, params.id),
  );
}
