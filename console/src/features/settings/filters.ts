import * as z from 'zod';
import { defineFilters, textFilter } from '../../lib/filters';

export const listFilters = defineFilters({
  search: textFilter,
  sort: textFilter,
});

export const OTHER_ACTORS = ['talent', 'agency', 'admin'] as const;

export const auditFilters = defineFilters({
  /** A staff member's id, or another kind of actor. */
  by: z.union([z.guid(), z.enum(OTHER_ACTORS)]),
  kind: z.string().regex(/^[a-z_]{1,40}$/),
  from: z.iso.date(),
  to: z.iso.date(),
  talentId: z.guid(),
  shiftId: z.guid(),
});
