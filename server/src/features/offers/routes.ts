import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { offerList } from './records';

export function offerRoutes(route: Route, { db }: Context): void {
  route(endpoints.listOffers, createList(db, offerList));
  route(agencyEndpoints.listOffers, createList(db, offerList));
}
