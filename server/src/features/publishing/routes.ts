import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { publishShift, publishShifts } from './publish';

export function publishingRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.publishShift, ({ caller, body }) =>
    publishShift(db, caller, body),
  );
  route(agencyEndpoints.publishShifts, async ({ caller, body }) => ({
    items: await publishShifts(db, caller, body),
    skipped: [],
  }));
}
