import * as z from 'zod';
import { LANGUAGES } from '../wording/languages';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const TALENT_STATUSES = [
  'invited',
  'active',
  'deactivated',
  'erased',
] as const;

export const profileSchema = stored.record.extend({
  agencyId: stored.id,
  /** Each agency issues its own account, so this is the profile's own id. */
  authUserId: stored.id,
  firstName: stored.text,
  lastName: stored.text,
  email: stored.text,
  phone: stored.text,
  dateOfBirth: stored.day.nullable(),
  addressLine: stored.text,
  postcode: stored.text,
  bankLast4: stored.text,
  /** The language of this person's mail. */
  language: assuming(z.enum(LANGUAGES), 'en'),
  status: assuming(z.enum(TALENT_STATUSES), 'active'),
  deletionRequestedAt: stored.instant.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

/** Only a server with no mail set up hands the code to the agency. */
export const invitedProfileSchema = profileSchema.extend({
  inviteCode: stored.text.optional(),
});

/** What talent may edit themselves. */
export const personalDetailsSchema = z.object({
  firstName: field.name,
  lastName: field.name,
  phone: field.phone,
  dateOfBirth: field.day.nullable(),
  addressLine: field.line,
  postcode: field.line,
});

export const profileChangesSchema = personalDetailsSchema
  .extend({ language: z.enum(LANGUAGES) })
  .partial();

export const talentChangesSchema = profileChangesSchema.extend({
  email: field.email.optional(),
  bankLast4: field.line
    .regex(/^(\d{4})?$/, field.fault('bad_bank_digits'))
    .optional(),
});

export const newTalentSchema = talentChangesSchema.extend({
  id: field.clientId,
  firstName: field.name,
  lastName: field.name,
  email: field.email,
});
export type NewTalent = z.output<typeof newTalentSchema>;
