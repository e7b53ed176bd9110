import * as z from 'zod';
import { currency, day, id, name } from '../schemas/fields';
import { pageQuerySchema } from '../schemas/lists';
import { paymentSchema } from '../schemas/payment';
import { SHIFT_STATUSES } from '../schemas/shift';

export const shiftQuerySchema = pageQuerySchema.extend({
  status: z.enum(SHIFT_STATUSES).optional(),
  role: name.optional(),
  eventId: id.optional(),
  /** The agency's days on which the call time falls, both included. */
  from: day.optional(),
  to: day.optional(),
});

export const byTalent = pageQuerySchema.extend({ talentId: id.optional() });
export const byTalentAndShift = byTalent.extend({ shiftId: id.optional() });

export const paymentQuery = byTalent.extend({
  status: paymentSchema.shape.status.optional(),
  /** The days on which the period ends, both included. */
  from: day.optional(),
  to: day.optional(),
});

export const paymentFileQuery = paymentQuery
  .omit({ limit: true, cursor: true, updatedSince: true })
  .extend({
    periodStart: day.optional(),
    currency: currency.optional(),
    decimal: z.enum(['point', 'comma']).optional(),
  });
