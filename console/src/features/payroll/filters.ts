import {
  COST_GROUPINGS,
  EXPENSE_STATUSES,
  PAYMENT_STATUSES,
} from '@callmark/contract';
import * as z from 'zod';
import { api } from '../../api';
import { defineFilters, textFilter } from '../../lib/filters';

const DAYS = { from: z.iso.date(), to: z.iso.date() };
const PERSON = { talentId: z.guid() };

export const runFilters = defineFilters({
  ...DAYS,
  earlier: z.boolean(),
  sort: textFilter,
});

export const personFilters = defineFilters(PERSON);

export const paymentFilters = defineFilters({
  ...PERSON,
  periodStart: z.iso.date(),
  periodEnd: z.iso.date(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  status: z.enum(PAYMENT_STATUSES),
  sort: api.browsePayments.query.shape.sort.unwrap(),
});

export const expenseFilters = defineFilters({
  ...PERSON,
  status: z.enum(EXPENSE_STATUSES),
});

export const costFilters = defineFilters({
  ...DAYS,
  by: z.enum(COST_GROUPINGS),
  measure: z.enum(['total', 'hours']),
  sort: textFilter,
});
