import * as z from 'zod';
import { MINUTE_MS, toMs } from '../rules/agency-time';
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
    breakMin: z.int().min(0, field.fault('amount_negative')).default(0),
    note: field.freeText.default(''),
  })
  .superRefine(
    field.faultAt('endAt', query =>
      field.spanFault(query.startAt, query.endAt),
    ),
  )
  .superRefine(
    field.faultAt('breakMin', ({ startAt, endAt, breakMin }) => {
      const lengthMs = toMs(endAt) - toMs(startAt);
      return lengthMs > 0 && breakMin * MINUTE_MS >= lengthMs
        ? 'break_too_long'
        : null;
    }),
  );
