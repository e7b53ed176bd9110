import { type PayRules, payRulesSchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import type { ListSpec } from '../../platform/lists/spec';
import { payRules } from './tables';

export const payRulesJson = jsonOf(payRules, payRulesSchema);

export const payRulesList: ListSpec<PayRules> = {
  table: payRules,
  json: payRulesJson,
};
