import { TALENT_STATUSES } from '@callmark/contract';
import * as z from 'zod';
import { api } from '../../api';
import { defineFilters, textFilter } from '../../lib/filters';

export const CONCERNS = ['expiring', 'deletion'] as const;

export const peopleFilters = defineFilters({
  search: textFilter,
  status: z.enum(TALENT_STATUSES),
  role: textFilter,
  qualificationId: z.guid(),
  concern: z.enum(CONCERNS),
  sort: api.browsePeople.query.shape.sort.unwrap(),
});

export const expiryFilters = defineFilters({
  qualificationId: z.guid(),
  expired: z.boolean(),
});

export const RECORD_TABS = [
  'overview',
  'shifts',
  'timesheets',
  'pay',
  'history',
] as const;

export const recordFilters = defineFilters({ tab: z.enum(RECORD_TABS) });
