import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { browseTimesheets, countHolds } from './browse';
import { readEvidence } from './evidence';

export function timesheetOverviewRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.browseTimesheets, ({ caller, query }) =>
    browseTimesheets(db, caller, query),
  );
  route(agencyEndpoints.countHolds, ({ caller, query }) =>
    countHolds(db, caller, query),
  );
  route(agencyEndpoints.getTimesheetEvidence, ({ caller, params }) =>
    readEvidence(db, caller, params),
  );
}
