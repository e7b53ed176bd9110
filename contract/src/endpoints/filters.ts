import * as z from 'zod';
import { day, id, name } from '../schemas/fields';
import { pageQuerySchema } from '../schemas/lists';
import { SHIFT_STATUSES } from '../schemas/shift';

export const shiftQuerySchema = pageQuerySchema.extend({
  status: z.enum(SHIFT_STATUSES).optional(),
  role: name.optional(),
  /** The agency's days on which the call time falls, both included. */
  from: day.optional(),
  to: day.optional(),
});

export const byTalent = pageQuerySchema.extend({ talentId: id.optional() });
export const byTalentAndShift = byTalent.extend({ shiftId: id.optional() });
