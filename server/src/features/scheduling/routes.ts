import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { cancelShift, editShift } from './change-shift';

export function schedulingRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.editShift, ({ caller, params, body }) =>
    editShift(db, caller, params.id, body),
  );
  route(agencyEndpoints.cancelShift, ({ caller, params }) =>
    cancelShift(db, caller, params.id),
  );
}
