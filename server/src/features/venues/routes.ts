import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { venueList } from './records';
import { createVenue, editVenue } from './venues';

export function venueRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.listVenues, createList(db, venueList));
  route(agencyEndpoints.createVenue, ({ caller, body }) =>
    createVenue(db, caller, body),
  );
  route(agencyEndpoints.editVenue, ({ caller, params, body }) =>
    editVenue(db, caller, params.id, body),
  );
}
