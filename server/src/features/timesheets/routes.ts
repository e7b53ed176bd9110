import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { timesheetList } from './records';

export function timesheetRoutes(route: Route, { db }: Context): void {
  route(endpoints.listTimesheets, createList(db, timesheetList));
  route(agencyEndpoints.listTimesheets, createList(db, timesheetList));
}
