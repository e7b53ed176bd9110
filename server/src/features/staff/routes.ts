import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { staffAccountRoutes } from './account-routes';
import { addStaff, deactivateStaff, editStaff, reinviteStaff } from './manage';
import { staffList } from './records';

export function staffRoutes(route: Route, context: Context): void {
  const { db, mailer } = context;
  const delivery = mailer ? 'by_mail' : 'by_hand';

  staffAccountRoutes(route, context);
  route(agencyEndpoints.listStaff, createList(db, staffList));
  route(agencyEndpoints.addStaff, ({ caller, body }) =>
    addStaff(db, caller, body, delivery),
  );
  route(agencyEndpoints.editStaff, ({ caller, params, body }) =>
    editStaff(db, caller, params.id, body, delivery),
  );
  route(agencyEndpoints.inviteStaff, ({ caller, params }) =>
    reinviteStaff(db, caller, params.id, delivery),
  );
  route(agencyEndpoints.deactivateStaff, ({ caller, params }) =>
    deactivateStaff(db, caller, params.id),
  );
}
