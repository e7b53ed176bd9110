import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { book, cancelBooking, decline, keepBooking } from './agency-decisions';
import { createApply } from './apply';
import { withLockedApplication } from './lock';
import { applicationList } from './records';
import { confirm, release, withdraw } from './talent-decisions';

export function applicationRoutes(route: Route, { db }: Context): void {
  const list = createList(db, applicationList);

  route(endpoints.apply, createApply(db));
  route(endpoints.listApplications, list);
  route(endpoints.withdrawApplication, ({ caller, params }) =>
    withLockedApplication(db, caller, params.id, withdraw),
  );
  route(endpoints.confirmBooking, ({ caller, params }) =>
    withLockedApplication(db, caller, params.id, confirm),
  );
  route(endpoints.releaseBooking, ({ caller, params, body }) =>
    withLockedApplication(db, caller, params.id, locked =>
      release(locked, body.reason),
    ),
  );

  route(agencyEndpoints.listApplications, list);
  route(agencyEndpoints.book, ({ caller, params }) =>
    withLockedApplication(db, caller, params.id, book),
  );
  route(agencyEndpoints.decline, ({ caller, params }) =>
    withLockedApplication(db, caller, params.id, decline),
  );
  route(agencyEndpoints.keepBooking, ({ caller, params }) =>
    withLockedApplication(db, caller, params.id, keepBooking),
  );
  route(agencyEndpoints.cancelBooking, ({ caller, params }) =>
    withLockedApplication(db, caller, params.id, cancelBooking),
  );
}
