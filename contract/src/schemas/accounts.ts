import * as z from 'zod';
import { LIMITS } from '../limits';
import { agencySchema } from './agency';
import * as field from './fields';
import { profileSchema } from './profile';
import * as stored from './stored';

export const sessionSchema = z.object({
  accessToken: stored.text,
  refreshToken: stored.text,
  /** As `/me/background-token` gives. A sign-in has one, and a refresh does not. */
  backgroundToken: stored.text.optional(),
  agency: agencySchema,
  profile: profileSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** Someone with no agency gets no tokens. */
export const signInResultSchema = z.union([
  sessionSchema,
  z.object({
    agency: z.null(),
    profile: z.null(),
    /** Only for someone who was deactivated, and not for someone who was never invited. */
    closed: z
      .object({ talentId: stored.id, agencyName: stored.text })
      .optional(),
  }),
]);
export type SignInResult = z.infer<typeof signInResultSchema>;

/** One keyboard sends ñ as one character, and another as n and a tilde. */
const anyPassword = z
  .string(field.fault('required'))
  .max(LIMITS.passwordMax, { ...field.fault('too_long'), abort: true })
  .normalize('NFC');
const givenPassword = anyPassword.min(1, field.fault('required'));
const newPassword = anyPassword.min(
  LIMITS.passwordMin,
  field.fault('password_too_short'),
);

export const credentialsSchema = z.object({
  email: field.email,
  password: givenPassword,
  /** The agency's slug, when the password opens more than one account. */
  agency: field.slug.optional(),
});

export const refreshTokenSchema = z.object({ refreshToken: field.name });

export const codeRequestSchema = z.object({ email: field.email });

export const passwordByCodeSchema = z.object({
  email: field.email,
  code: field.name.transform(code => code.replace(/[\s-]/g, '').toUpperCase()),
  password: newPassword,
});

export const passwordChangeSchema = z.object({
  current: givenPassword,
  password: newPassword,
});

export const deviceTokenSchema = z.object({
  token: field.freeText.min(1, field.fault('required')).max(2000),
  platform: field.name,
});

/** Opens the app to accept an invitation, given `email` and `code` as its query. */
export const INVITATION_LINK = 'callmark://invitation';

/** The app's name and address as a client of the server's OAuth code flow. */
export const SSO_CLIENT = {
  id: 'callmark',
  redirectUri: 'app.callmark.auth://callback',
} as const;

export const ssoAuthorizeSchema = z.object({
  agency: field.slug,
  redirect_uri: field.name,
  state: field.name,
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export const ssoTokenSchema = z.object({
  code: field.name,
  code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
