import * as z from 'zod';
import { currentName } from '../rules/zone-names';
import { assuming } from './conform';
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
  /** The office's contact details, which may be empty. */
  phone: assuming(stored.text, ''),
  email: assuming(stored.text, ''),
  /** ISO 3166-1 alpha-2. It says how to read dates and phone numbers in an import. */
  country: stored.text.nullable(),
  /** Less rest than this between two days' shifts gives a warning. */
  restHours: assuming(z.int(), 11),
  /** The most hours that several shifts may take up within any 24. */
  maxDayHours: assuming(z.int(), 16),
  /** How long an erased person's name stays on their pay records. */
  payRecordYears: assuming(z.int(), 6),
  /** Whether staff must sign in with an authenticator app. */
  requireAuthenticator: assuming(z.boolean(), false),
});
export type Agency = z.infer<typeof agencySchema>;

const timezone = field.name
  .refine(currentName, field.fault('bad_timezone'))
  .overwrite(typed => currentName(typed) ?? typed);

const country = field.line
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, field.fault('bad_country'));

export const newAgencySchema = z.object({
  name: field.name,
  slug: field.slug,
  timezone,
  currency: field.currency,
  country: country.optional(),
});
export type NewAgency = z.output<typeof newAgencySchema>;

export const agencyChangesSchema = z
  .object({
    name: field.name,
    timezone,
    checkInRadiusM: field.radiusM,
    checkInWindowMin: z.int().min(0).max(1440),
    releaseNoticeHours: z.int().min(0).max(8760),
    phone: field.phone,
    email: z.union([z.literal(''), field.email], field.fault('bad_email')),
    country: country.nullable(),
    restHours: z.int().min(0).max(48),
    maxDayHours: z.int().min(1).max(24),
    payRecordYears: z.int().min(0).max(50),
    requireAuthenticator: z.boolean(),
    seen: field.seen,
  })
  .partial();
