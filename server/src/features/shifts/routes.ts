import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { createShiftList, findShift } from './read';
import { shiftList } from './records';
import { createTalentShiftList } from './talent-list';

export function shiftRoutes(route: Route, context: Context): void {
  const { db } = context;
  route(endpoints.listShifts, createTalentShiftList(context), {
    takesOwnTurn: true,
  });
  route(agencyEndpoints.listShifts, createShiftList(db, shiftList));
  for (const endpoint of [endpoints.getShift, agencyEndpoints.getShift]) {
    route(
      endpoint,
      async ({ caller, params }) =>
        found(await findShift(db, caller, params.id)).record,
    );
  }
}
