import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { eventList } from './records';

export function eventRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.listEvents, createList(db, eventList));
}
