import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { bulkResult } from '../../platform/http/bulk';
import type { Route } from '../../platform/http/route';
import { approveTimesheets } from './approve';
import { correctRate } from './correct-rate';
import { decideTimesheet } from './decide';
import { reviewAttendance } from './review-attendance';
import { reviewQuery } from './review-query';

export function timesheetDecisionRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.decideTimesheet, ({ caller, body }) =>
    decideTimesheet(db, caller, body),
  );
  route(agencyEndpoints.approveTimesheets, async ({ caller, request, body }) =>
    bulkResult(request, await approveTimesheets(db, caller, body)),
  );
  route(agencyEndpoints.reviewAttendance, ({ caller, params, body }) =>
    reviewAttendance(db, caller, params.id, body),
  );
  route(agencyEndpoints.reviewHoursQuery, call => reviewQuery(db, call));
  route(agencyEndpoints.correctRate, ({ caller, params, body }) =>
    correctRate(db, caller, params.id, body),
  );
}
