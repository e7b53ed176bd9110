import * as z from 'zod';
import { AGENCY_PERMISSIONS, STAFF_ROLES } from '../endpoints/permissions';
import { LIMITS } from '../limits';
import { LANGUAGES } from '../wording/languages';
import { credentialsSchema, passwordByCodeSchema } from './accounts';
import { agencySchema } from './agency';
import * as field from './fields';
import * as stored from './stored';

export const STAFF_STATUSES = ['invited', 'active', 'deactivated'] as const;

/** Someone who works in an agency's console. */
export const staffSchema = stored.record.extend({
  agencyId: stored.id,
  name: stored.text,
  email: stored.text,
  role: z.enum(STAFF_ROLES),
  /** The events that a supervisor may reach. Empty for every other role. */
  eventIds: z.array(stored.id),
  status: z.enum(STAFF_STATUSES),
  language: z.enum(LANGUAGES),
  hasAuthenticator: z.boolean(),
});
export type Staff = z.infer<typeof staffSchema>;

/** Only a server with no mail set up hands the code to the agency. */
export const invitedStaffSchema = staffSchema.extend({
  inviteCode: stored.text.optional(),
});

/** Who is signed in to the console. */
export const staffAccountSchema = z.object({
  staff: staffSchema,
  agency: agencySchema,
  permissions: z.array(z.enum(AGENCY_PERMISSIONS)),
  /** The agency requires an authenticator, and refuses every `/agency` call until one is added. */
  mustAddAuthenticator: z.boolean(),
});
export type StaffAccount = z.infer<typeof staffAccountSchema>;

const editable = z.object({
  name: field.name,
  email: field.email,
  role: z.enum(STAFF_ROLES, field.fault('not_an_option')),
  eventIds: field.uniqueIds(LIMITS.eventsPerSupervisor).optional(),
  language: z.enum(LANGUAGES, field.fault('not_an_option')).optional(),
});

export const newStaffSchema = editable.extend({ id: field.clientId });
export type NewStaff = z.output<typeof newStaffSchema>;

export const staffChangesSchema = editable
  .partial()
  .extend({ seen: field.seen });

/** What staff may edit themselves. */
export const staffDetailsSchema = editable
  .pick({ name: true, language: true })
  .partial();

/** An authenticator app shows its six digits with a space in the middle. */
const totp = field.line
  .overwrite(typed => typed.replace(/[\s-]/g, ''))
  .regex(/^(\d{6})?$/, field.fault('six_digits'));

export const staffCredentialsSchema = credentialsSchema.extend({
  totp: totp.optional(),
});

export const staffPasswordByCodeSchema = passwordByCodeSchema.extend({
  totp: totp.optional(),
});

export const authenticatorSetupSchema = z.object({
  /** In base 32, for typing into the app. */
  secret: stored.text,
  /** An `otpauth://` address, for a QR code. */
  uri: stored.text,
});

export const authenticatorCodeSchema = z.object({
  totp: totp.min(1, field.fault('required')),
});

export const authenticatorRemovalSchema = credentialsSchema.pick({
  password: true,
});
