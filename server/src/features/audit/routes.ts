import {
  addDays,
  agencyEndpoints,
  startOfDay,
  toIso,
} from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { auditList } from './records';

export function auditRoutes(route: Route, { db }: Context): void {
  const list = createList(db, auditList);
  route(agencyEndpoints.listAudit, ({ caller, query }) => {
    // An action implies its kind, which has an index.
    const { from, to, kind = query.action?.split('.')[0] } = query;
    const zone = caller.agency.timezone;
    const madeFrom = from && toIso(startOfDay(from, zone));
    const madeBefore = to && toIso(startOfDay(addDays(to, 1), zone));
    return list({ caller, query: { ...query, kind, madeFrom, madeBefore } });
  });
}
