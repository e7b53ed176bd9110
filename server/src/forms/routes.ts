import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../context';
import { createRecord } from '../db/scoped';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { formJson, formList, formResponseList } from './records';
import { submitForm } from './submit';
import { forms } from './tables';
import { editForm } from './versions';

export function formRoutes(route: Route, { db }: Context): void {
  const listForms = createList(db, formList);
  route(endpoints.listForms, listForms);
  route(agencyEndpoints.listForms, listForms);

  route(agencyEndpoints.createForm, ({ caller, body }) =>
    createRecord(db, formList, caller, body.id, tx =>
      tx
        .insert(forms)
        .values({ ...body, agencyId: caller.agency.id })
        .returning({ record: formJson }),
    ),
  );

  route(agencyEndpoints.editForm, ({ caller, params, body }) =>
    editForm(db, caller, params.id, body),
  );

  const listResponses = createList(db, formResponseList);
  route(endpoints.listFormResponses, listResponses);
  route(agencyEndpoints.listFormResponses, listResponses);
  route(endpoints.submitForm, ({ caller, body }) =>
    submitForm(db, caller, body),
  );
}
