import * as z from 'zod';
import { LIMITS } from '../limits';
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
  payrollRef: stored.text.nullable(),
  /** The most planned hours from Monday to Sunday, as on a student visa. */
  weeklyHoursLimit: stored.decimal.nullable(),
  /** The roles that they work in. Empty means any. */
  roles: z.array(stored.text),
  /** The language of this person's mail. */
  language: assuming(z.enum(LANGUAGES), 'en'),
  /** False while `language` is only the default, which neither they nor the agency chose. */
  languageChosen: assuming(z.boolean(), false),
  status: assuming(z.enum(TALENT_STATUSES), 'active'),
  /** False for someone who has only ever used single sign-on. */
  hasPassword: assuming(z.boolean(), true),
  hasCalendarFeed: assuming(z.boolean(), false),
  /** Whether they are told when shifts are published. */
  newShiftAlerts: assuming(z.boolean(), true),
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
  lastName: field.line,
  phone: field.phone,
  dateOfBirth: field.day.nullable(),
  addressLine: field.line,
  postcode: field.line,
});

export const profileChangesSchema = personalDetailsSchema
  .extend({ language: z.enum(LANGUAGES), newShiftAlerts: z.boolean() })
  .partial();

const agencyEditable = profileChangesSchema.extend({
  payrollRef: field.nullIfBlank(field.line).optional(),
  weeklyHoursLimit: field.quantityUpTo(168).nullable().optional(),
  roles: z
    .array(field.name)
    .max(LIMITS.rolesPerPerson)
    .overwrite(roles => [
      ...new Map(roles.map(role => [role.toLowerCase(), role])).values(),
    ])
    .optional(),
  email: field.email.optional(),
  bankLast4: field.line
    .regex(/^(\d{4})?$/, field.fault('bad_bank_digits'))
    .optional(),
});

/** Once someone has an account, only they choose whether to hear of new shifts. */
export const talentChangesSchema = agencyEditable
  .omit({ newShiftAlerts: true })
  .extend({ seen: field.seen });

export const newTalentSchema = agencyEditable.extend({
  id: field.clientId,
  firstName: field.name,
  lastName: field.line.default(''),
  email: field.email,
});
export type NewTalent = z.output<typeof newTalentSchema>;
