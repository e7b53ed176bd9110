import * as z from 'zod';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const HOURS_QUERY_STATUSES = ['open', 'approved', 'rejected'] as const;

export const hoursQuerySchema = stored.reviewedRecord.extend({
  shiftId: stored.id,
  startAt: stored.instant,
  endAt: stored.instant,
  breakMin: z.int(),
  /** From start to end, less the break. */
  hours: stored.decimal,
  note: stored.text,
  status: assuming(z.enum(HOURS_QUERY_STATUSES), 'open'),
});
export type HoursQuery = z.infer<typeof hoursQuerySchema>;

export const newHoursQuerySchema = z
  .object({
    id: field.clientId,
    shiftId: field.id,
    startAt: field.instant,
    endAt: field.instant,
    breakMin: field.breakMin.default(0),
    note: field.freeText.default(''),
  })
  .superRefine(
    field.faultAt('endAt', query =>
      field.spanFault(query.startAt, query.endAt),
    ),
  )
  .superRefine(
    field.faultAt('breakMin', query =>
      field.breakFault(query.startAt, query.endAt, query.breakMin),
    ),
  );
