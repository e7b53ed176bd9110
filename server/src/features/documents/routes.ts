import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { addDocument } from './add-document';
import { documentList } from './records';
import { withdrawDocument } from './withdraw';

export function documentRoutes(route: Route, { db }: Context): void {
  const list = createList(db, documentList);
  route(endpoints.listDocuments, list);
  route(agencyEndpoints.listDocuments, list);
  route(endpoints.createDocument, ({ caller, body }) =>
    addDocument(db, caller, body),
  );
  route(endpoints.deleteDocument, ({ caller, params }) =>
    withdrawDocument(db, caller, params.id),
  );
}
