import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { payRulesList } from './records';
import { setPayRules } from './set-rules';

export function payRulesRoutes(route: Route, { db }: Context): void {
  route(endpoints.listPayRules, createList(db, payRulesList));
  route(agencyEndpoints.listPayRules, createList(db, payRulesList));
  route(agencyEndpoints.setPayRules, ({ caller, body }) =>
    setPayRules(db, caller, body),
  );
}
