import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../context';
import { found } from '../http/refusal';
import type { Route } from '../http/route';
import { cancelShift, editShift } from './change';
import { publishShift } from './publish';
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

  route(agencyEndpoints.publishShift, ({ caller, body }) =>
    publishShift(db, caller, body),
  );
  route(agencyEndpoints.editShift, ({ caller, params, body }) =>
    editShift(db, caller, params.id, body),
  );
  route(agencyEndpoints.cancelShift, ({ caller, params }) =>
    cancelShift(db, caller, params.id),
  );
}
