import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../context';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { book, cancelBooking, decline, keepBooking } from './agency-decisions';
import { createApply } from './apply';
import { withApplication } from './held';
import { applicationList } from './records';
import { confirm, release, withdraw } from './talent-decisions';

export function applicationRoutes(route: Route, { db }: Context): void {
  const list = createList(db, applicationList);

  route(endpoints.apply, createApply(db));
  route(endpoints.listApplications, list);
  route(endpoints.withdrawApplication, ({ caller, params }) =>
    withApplication(db, caller, params.id, withdraw),
  );
  route(endpoints.confirmBooking, ({ caller, params }) =>
    withApplication(db, caller, params.id, confirm),
  );
  route(endpoints.releaseBooking, ({ caller, params, body }) =>
    withApplication(db, caller, params.id, held => release(held, body.reason)),
  );

  route(agencyEndpoints.listApplications, list);
  route(agencyEndpoints.book, ({ caller, params }) =>
    withApplication(db, caller, params.id, book),
  );
  route(agencyEndpoints.decline, ({ caller, params }) =>
    withApplication(db, caller, params.id, decline),
  );
  route(agencyEndpoints.keepBooking, ({ caller, params }) =>
    withApplication(db, caller, params.id, keepBooking),
  );
  route(agencyEndpoints.cancelBooking, ({ caller, params }) =>
    withApplication(db, caller, params.id, cancelBooking),
  );
}
