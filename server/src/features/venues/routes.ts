import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { venueList } from './records';

export function venueRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.listVenues, createList(db, venueList));
}
