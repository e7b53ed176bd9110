import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { bulkResult, onlyItem } from '../../platform/http/bulk';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import {
  bookDirectly,
  bookManyDirectly,
  cancelBooking,
  keepBooking,
} from './agency-decisions';
import { bookApplicants, declineApplicants } from './answer-applicants';
import { createApply } from './apply';
import { createBookApplicant } from './book-applicant';
import { withLockedApplication } from './lock';
import { applicationList } from './records';
import {
  accept,
  confirm,
  release,
  takeBackRelease,
  withdraw,
} from './talent-decisions';

export function applicationRoutes(route: Route, context: Context): void {
  const { db } = context;
  const list = createList(db, applicationList);

  route(endpoints.apply, createApply(context), { takesOwnTurn: true });
  route(endpoints.listApplications, list);
  route(endpoints.withdrawApplication, call =>
    withLockedApplication(db, call, withdraw),
  );
  route(endpoints.confirmBooking, call =>
    withLockedApplication(db, call, locked => confirm(locked, call.body)),
  );
  route(endpoints.accept, call =>
    withLockedApplication(db, call, locked => accept(locked, call.body)),
  );
  route(endpoints.releaseBooking, call =>
    withLockedApplication(db, call, locked => release(locked, call.body)),
  );
  route(endpoints.takeBackRelease, call =>
    withLockedApplication(db, call, locked =>
      takeBackRelease(locked, call.body),
    ),
  );

  route(agencyEndpoints.listApplications, list);
  route(agencyEndpoints.book, createBookApplicant(context), {
    takesOwnTurn: true,
  });
  route(agencyEndpoints.bookMany, async ({ caller, request, body }) =>
    bulkResult(request, await bookApplicants(db, caller, body.ids)),
  );
  route(agencyEndpoints.bookDirectly, ({ caller, body }) =>
    bookDirectly(db, caller, body),
  );
  route(agencyEndpoints.bookManyDirectly, async ({ caller, request, body }) =>
    bulkResult(
      request,
      await db.transaction(tx => bookManyDirectly(tx, caller, body)),
    ),
  );
  route(agencyEndpoints.decline, async ({ caller, params, body }) =>
    onlyItem(await declineApplicants(db, caller, [params.id], body.reason)),
  );
  route(agencyEndpoints.declineMany, async ({ caller, request, body }) =>
    bulkResult(
      request,
      await declineApplicants(db, caller, body.ids, body.reason),
    ),
  );
  route(agencyEndpoints.keepBooking, call =>
    withLockedApplication(db, call, keepBooking),
  );
  route(agencyEndpoints.cancelBooking, call =>
    withLockedApplication(db, call, locked =>
      cancelBooking(locked, call.body.reason),
    ),
  );
}
