import { CREW_GROUPS, SHIFT_STATUSES } from '@callmark/contract';
import * as z from 'zod';
import { defineFilters, textFilter } from '../../lib/filters';

const day = z.iso.date();

export const scheduleFilters = defineFilters({
  view: z.literal('list'),
  /** Any day of the week that is shown, or the list's first. */
  from: day,
  to: day,
  search: textFilter,
  role: textFilter,
  status: z.enum(SHIFT_STATUSES),
});

export const crewFilters = defineFilters({
  tab: z.enum(['shifts', ...CREW_GROUPS, 'messages', 'forms']),
  /** One of the days that the grid of shifts shows. */
  from: day,
  day,
  search: textFilter,
  form: z.guid(),
});

export const additionFilters = defineFilters({
  adding: z.enum(['days', 'roles']),
});

export const sheetFilters = defineFilters({ day, phones: z.boolean() });
