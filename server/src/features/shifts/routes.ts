import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { createShiftList, findShift } from './read';
import { shiftList, talentShiftList } from './records';

export function shiftRoutes(route: Route, { db }: Context): void {
  route(endpoints.listShifts, createShiftList(db, talentShiftList));
  route(agencyEndpoints.listShifts, createShiftList(db, shiftList));
  for (const endpoint of [endpoints.getShift, agencyEndpoints.getShift]) {
    route(
      endpoint,
      async ({ caller, params }) =>
        found(await findShift(db, caller, params.id)).record,
    );
  }
}
