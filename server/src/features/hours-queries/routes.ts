import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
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
