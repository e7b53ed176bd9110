import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { deleteCheck, recordCheck } from './checks';
import { createQualification, editQualification } from './qualifications';
import { qualificationCheckList, qualificationList } from './records';

export function qualificationRoutes(route: Route, { db }: Context): void {
  const listQualifications = createList(db, qualificationList);
  route(endpoints.listQualifications, listQualifications);
  route(agencyEndpoints.listQualifications, listQualifications);
  route(agencyEndpoints.createQualification, ({ caller, body }) =>
    createQualification(db, caller, body),
  );
  route(agencyEndpoints.editQualification, ({ caller, params, body }) =>
    editQualification(db, caller, params.id, body),
  );

  const listChecks = createList(db, qualificationCheckList);
  route(endpoints.listQualificationChecks, listChecks);
  route(agencyEndpoints.listQualificationChecks, listChecks);
  route(agencyEndpoints.recordQualificationCheck, ({ caller, params, body }) =>
    recordCheck(db, caller, params.id, body),
  );
  route(agencyEndpoints.deleteQualificationCheck, ({ caller, params }) =>
    deleteCheck(db, caller, params.id),
  );
}
