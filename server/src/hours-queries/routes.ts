import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../context';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { queryHours } from './query-hours';
import { hoursQueryList } from './records';

export function hoursQueryRoutes(route: Route, { db }: Context): void {
  const list = createList(db, hoursQueryList);
  route(endpoints.listHoursQueries, list);
  route(agencyEndpoints.listHoursQueries, list);
  route(endpoints.queryHours, ({ caller, body }) =>
    queryHours(db, caller, body),
  );
}
