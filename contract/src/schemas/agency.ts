import * as z from 'zod';
import { currentName } from '../rules/zone-names';
import * as field from './fields';
import * as stored from './stored';

export const agencySchema = stored.record.extend({
  name: stored.text,
  slug: stored.text,
  currency: stored.text,
  timezone: stored.text,
  checkInRadiusM: z.int(),
  checkInWindowMin: z.int(),
  /** Dropping out earlier than this before call time cancels the booking. */
  releaseNoticeHours: z.int(),
});
export type Agency = z.infer<typeof agencySchema>;

const timezone = field.name
  .refine(currentName, field.fault('bad_timezone'))
  .overwrite(typed => currentName(typed) ?? typed);

export const newAgencySchema = z.object({
  name: field.name,
  slug: field.slug,
  timezone,
  currency: field.currency,
});
export type NewAgency = z.output<typeof newAgencySchema>;

export const agencyChangesSchema = z
  .object({
    name: field.name,
    timezone,
    checkInRadiusM: z.int().min(1).max(100_000),
    checkInWindowMin: z.int().min(0).max(1440),
    releaseNoticeHours: z.int().min(0).max(8760),
  })
  .partial();
