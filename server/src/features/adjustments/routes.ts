import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { addAdjustment, deleteAdjustment } from './adjustments';
import { adjustmentList } from './records';

export function adjustmentRoutes(route: Route, { db }: Context): void {
  route(endpoints.listAdjustments, createList(db, adjustmentList));
  route(agencyEndpoints.listAdjustments, createList(db, adjustmentList));
  route(agencyEndpoints.addAdjustment, ({ caller, body }) =>
    addAdjustment(db, caller, body),
  );
  route(agencyEndpoints.deleteAdjustment, ({ caller, params }) =>
    deleteAdjustment(db, caller, params.id),
  );
}
