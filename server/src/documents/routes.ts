import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../context';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { addDocument } from './add-document';
import { documentList } from './records';

export function documentRoutes(route: Route, { db }: Context): void {
  const list = createList(db, documentList);
  route(endpoints.listDocuments, list);
  route(agencyEndpoints.listDocuments, list);
  route(endpoints.createDocument, ({ caller, body }) =>
    addDocument(db, caller, body),
  );
}
