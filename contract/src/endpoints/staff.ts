import { codeRequestSchema, passwordChangeSchema } from '../schemas/accounts';
import {
  authenticatorCodeSchema,
  authenticatorRemovalSchema,
  authenticatorSetupSchema,
  staffAccountSchema,
  staffCredentialsSchema,
  staffDetailsSchema,
  staffPasswordByCodeSchema,
} from '../schemas/staff';
import { publicEndpoint, staffEndpoint as staff } from './endpoint';

const SETS_COOKIE =
  'Sets the session cookie. Someone with an authenticator is refused with the cause `totp_required` until `totp` is given.';

/** A staff member's own session and account. */
export const staffEndpoints = {
  login: publicEndpoint('POST', '/staff/login', {
    summary: 'Sign in to the console',
    body: staffCredentialsSchema,
    response: staffAccountSchema,
    description: SETS_COOKIE,
    refusals: [
      'bad_credentials',
      'unauthenticated',
      'forbidden',
      'choose_agency',
      'wrong_state',
      'too_many',
    ],
  }),
  requestPasswordCode: publicEndpoint('POST', '/staff/password-code', {
    summary: 'Mail a single-use code, if the email has a staff account',
    body: codeRequestSchema,
    description: 'The answer is alike for known and unknown emails.',
    refusals: ['too_many'],
  }),
  setPassword: publicEndpoint('POST', '/staff/password', {
    summary: 'Accept a staff invitation or reset a password',
    body: staffPasswordByCodeSchema,
    response: staffAccountSchema,
    description: SETS_COOKIE,
    refusals: ['bad_credentials', 'forbidden', 'wrong_state', 'too_many'],
  }),
  logout: publicEndpoint('POST', '/staff/logout', {
    summary: 'Sign out of the console',
    description: 'Ends the session, if there is one, and clears the cookie.',
    refusals: ['forbidden'],
  }),
  getMe: staff('GET', '/staff/me', {
    summary: 'Read who is signed in, and what they may do',
    response: staffAccountSchema,
  }),
  editMe: staff('PATCH', '/staff/me', {
    summary: 'Edit my name or language',
    body: staffDetailsSchema,
    response: staffAccountSchema,
  }),
  changePassword: staff('POST', '/staff/me/password', {
    summary: 'Change my password, ending my other sessions',
    body: passwordChangeSchema,
    refusals: ['too_many'],
  }),
  startAuthenticator: staff('POST', '/staff/me/authenticator', {
    summary: 'Get a secret for an authenticator app',
    response: authenticatorSetupSchema,
    description:
      'Nothing changes until it is confirmed. A session that asks again gets the same secret.',
    refusals: ['wrong_state'],
  }),
  confirmAuthenticator: staff('POST', '/staff/me/authenticator/confirm', {
    summary: "Confirm the authenticator with the app's first code",
    body: authenticatorCodeSchema,
    response: staffAccountSchema,
    description: 'Ends my other sessions.',
    refusals: ['wrong_state'],
  }),
  removeAuthenticator: staff('POST', '/staff/me/authenticator/remove', {
    summary: 'Remove my authenticator',
    body: authenticatorRemovalSchema,
    response: staffAccountSchema,
    refusals: ['too_many'],
  }),
};
