import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { adjustmentList } from './records';

export function adjustmentRoutes(route: Route, { db }: Context): void {
  route(endpoints.listAdjustments, createList(db, adjustmentList));
  route(agencyEndpoints.listAdjustments, createList(db, adjustmentList));
}
