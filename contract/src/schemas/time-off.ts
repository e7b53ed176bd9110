import * as z from 'zod';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const TIME_OFF_STATUSES = ['requested', 'approved', 'rejected'] as const;

export const timeOffSchema = stored.reviewedRecord.extend({
  startDate: stored.day,
  endDate: stored.day,
  reason: stored.text,
  /** The person has asked to take back these approved days, and the agency has yet to answer. */
  takeBackRequestedAt: stored.instant.nullable(),
  status: assuming(z.enum(TIME_OFF_STATUSES), 'requested'),
});
export type TimeOff = z.infer<typeof timeOffSchema>;

export const newTimeOffSchema = z
  .object({
    id: field.clientId,
    startDate: field.day,
    endDate: field.day,
    reason: field.freeText.default(''),
  })
  .superRefine(
    field.faultAt('endDate', days =>
      field.daysFault(days.startDate, days.endDate),
    ),
  );
