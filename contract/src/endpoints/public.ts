import * as z from 'zod';
import {
  codeRequestSchema,
  credentialsSchema,
  passwordByCodeSchema,
  refreshTokenSchema,
  sessionSchema,
  signInResultSchema,
  ssoAuthorizeSchema,
  ssoTokenSchema,
} from '../schemas/accounts';
import { name } from '../schemas/fields';
import { publicEndpoint } from './endpoint';

export const publicEndpoints = {
  login: publicEndpoint('POST', '/auth/login', {
    summary: 'Sign in with an email and password',
    body: credentialsSchema,
    response: signInResultSchema,
    refusals: ['bad_credentials', 'choose_agency', 'too_many'],
  }),
  refresh: publicEndpoint('POST', '/auth/refresh', {
    summary: 'Swap a refresh token for new tokens',
    body: refreshTokenSchema,
    response: sessionSchema,
    refusals: ['unauthenticated'],
  }),
  logout: publicEndpoint('POST', '/auth/logout', {
    summary: 'End a session',
    description:
      "`refreshToken` may also be one of the session's background tokens.",
    body: refreshTokenSchema,
  }),
  signInOptions: publicEndpoint('GET', '/auth/options', {
    summary: 'Whether this server mails codes, or leaves them to the agency',
    response: z.object({ mailsCodes: z.boolean() }),
  }),
  requestPasswordCode: publicEndpoint('POST', '/auth/password-code', {
    summary: 'Mail a single-use code, if the email has an account',
    body: codeRequestSchema,
    description:
      'The answer is alike for known and unknown emails. Each may ask five times in 15 minutes.',
    refusals: ['too_many'],
  }),
  setPassword: publicEndpoint('POST', '/auth/password', {
    summary: 'Accept an invitation or reset a password',
    body: passwordByCodeSchema,
    response: signInResultSchema,
    description:
      'Ends other sessions and the calendar feed. For 30 minutes, the same code with the same password signs in again, so a lost reply can be retried.',
    refusals: ['bad_credentials', 'too_many'],
  }),
  invitationPage: publicEndpoint('GET', '/invitation', {
    summary: "The page that leads from an invitation's mail to the app",
    produces: 'text/html',
  }),
  ssoAuthorize: publicEndpoint('GET', '/auth/sso/authorize', {
    summary: "Start signing in through an agency's provider",
    query: ssoAuthorizeSchema,
    produces: 'redirect',
  }),
  ssoCallback: publicEndpoint('GET', '/auth/sso/callback', {
    summary: "Where an agency's provider sends the person back",
    query: z.object({ state: name }),
    produces: 'redirect',
  }),
  ssoToken: publicEndpoint('POST', '/auth/sso/token', {
    summary: 'Swap a single sign-on code for a session',
    body: ssoTokenSchema,
    response: signInResultSchema,
    refusals: ['bad_credentials'],
  }),
  calendarFeed: publicEndpoint('GET', '/calendar/:secret', {
    summary: "A person's booked shifts as iCalendar",
    params: z.object({ secret: name }),
    produces: 'text/calendar',
  }),
  health: publicEndpoint('GET', '/health', {
    summary: 'Whether the server can reach its database',
    response: z.object({ status: z.literal('ok') }),
  }),
};
