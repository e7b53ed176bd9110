import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { payRunRequestSchema } from './payment';
import * as stored from './stored';

const restoreSchema = z.object({
  id: stored.id,
  noticedAt: stored.instant,
  /** Whatever was recorded after about this time may be lost. */
  backupAt: stored.instant,
  /** The last day that any payment on record covers. */
  lastPeriodEnd: stored.day.nullable(),
  /** Any of these may have been paid since the backup. */
  pendingPayments: z.number().int(),
});
export type Restore = z.infer<typeof restoreSchema>;

export const restoreStateSchema = z.object({
  /** Null unless pay runs are stopped. */
  restore: restoreSchema.nullable(),
});
export type RestoreState = z.infer<typeof restoreStateSchema>;

export const paidPeriodSchema = payRunRequestSchema.safeExtend({
  payDate: field.day,
  /** People whom the lost run did not pay. */
  exceptTalentIds: z.array(field.id).max(LIMITS.bulkItems).default([]),
});
