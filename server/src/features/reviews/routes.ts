import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { bulkResult } from '../../platform/http/bulk';
import type { Route } from '../../platform/http/route';
import { readRecord } from '../../platform/lists/records';
import { qualificationList } from '../qualifications/records';
import { documentReview, expenseReview, timeOffReview } from './kinds';
import { review, reviewAll } from './review';

export function reviewRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.reviewExpense, call => review(db, expenseReview, call));
  route(agencyEndpoints.reviewDocument, async call => {
    const { caller, body } = call;
    if (body.qualificationId) {
      await readRecord(db, qualificationList, caller, body.qualificationId);
    }
    return review(db, documentReview(caller.agency), call);
  });
  route(agencyEndpoints.reviewTimeOff, call =>
    review(db, timeOffReview(call.caller.agency), call),
  );

  route(agencyEndpoints.reviewExpenses, async ({ caller, request, body }) =>
    bulkResult(request, await reviewAll(db, expenseReview, caller, body)),
  );
  route(agencyEndpoints.reviewDocuments, async ({ caller, request, body }) => {
    const kind = documentReview(caller.agency);
    return bulkResult(request, await reviewAll(db, kind, caller, body));
  });
  route(
    agencyEndpoints.reviewManyTimeOff,
    async ({ caller, request, body }) => {
      const kind = timeOffReview(caller.agency);
      return bulkResult(request, await reviewAll(db, kind, caller, body));
    },
  );
}
