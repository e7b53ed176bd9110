import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { languageOf } from '../../platform/http/errors';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { createRecord } from '../../platform/lists/records';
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
  route(endpoints.submitForm, ({ caller, body, request }) =>
    submitForm(db, caller, body, languageOf(request)),
  );
}
