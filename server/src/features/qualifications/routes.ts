import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { qualificationCheckList, qualificationList } from './records';

export function qualificationRoutes(route: Route, { db }: Context): void {
  route(endpoints.listQualifications, createList(db, qualificationList));
  route(agencyEndpoints.listQualifications, createList(db, qualificationList));
  route(
    endpoints.listQualificationChecks,
    createList(db, qualificationCheckList),
  );
  route(
    agencyEndpoints.listQualificationChecks,
    createList(db, qualificationCheckList),
  );
}
