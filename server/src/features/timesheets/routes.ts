import { agencyEndpoints, endpoints, type Timesheet } from '@callmark/contract';
import { rightsOf } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList, type List } from '../../platform/lists/list';
import { catchUpTimesheets } from './catch-up';
import { timesheetList } from './records';

export function timesheetRoutes(route: Route, { db }: Context): void {
  const stored = createList(db, timesheetList);
  const list: List<Timesheet> = async call => {
    await catchUpTimesheets(db, {
      agencyId: call.caller.agency.id,
      talentId: rightsOf(call.caller).onlyTalentId,
    });
    return stored(call);
  };
  route(endpoints.listTimesheets, list);
  route(agencyEndpoints.listTimesheets, list);
}
