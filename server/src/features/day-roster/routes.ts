import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { readDayRoster } from './day-roster';

export function dayRosterRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.getDayRoster, ({ caller, query }) =>
    readDayRoster(db, caller, query),
  );
}
