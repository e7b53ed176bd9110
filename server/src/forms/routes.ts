import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../context';
import { NOW } from '../db/columns';
import { createRecord } from '../db/scoped';
import { found } from '../http/refusal';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { agencyRow } from '../talent/ownership';
import { formJson, formList, formResponseList } from './records';
import { submitForm } from './submit';
import { forms } from './tables';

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

  route(agencyEndpoints.editForm, async ({ caller, params, body }) => {
    const rows = await db
      .update(forms)
      .set({ ...body, updatedAt: NOW })
      .where(agencyRow(forms, caller, params.id))
      .returning({ record: formJson });
    return found(rows).record;
  });

  const listResponses = createList(db, formResponseList);
  route(endpoints.listFormResponses, listResponses);
  route(agencyEndpoints.listFormResponses, listResponses);
  route(endpoints.submitForm, ({ caller, body }) =>
    submitForm(db, caller, body),
  );
}
