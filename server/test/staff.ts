import { randomUUID } from 'node:crypto';
import {
  agencyEndpoints,
  type NewStaff,
  type StaffAccount,
  staffEndpoints,
  type StaffRole,
} from '@callmark/contract';
import { TOTP } from 'otpauth';
import { withoutConfidential } from '../src/platform/http/confidential';
import { type TestAgency, unique } from './actors';
import { createClient } from './client';

/** Takes the answer that set the cookie, and calls as the console would. */
export async function actAsStaff(url: string, signedIn: Response) {
  if (!signedIn.ok) {
    throw new Error(await signedIn.text());
  }
  const account = (await signedIn.json()) as StaffAccount;
  const [cookie = ''] = String(signedIn.headers.get('set-cookie')).split(';');
  const headers = { cookie, origin: new URL(url).origin };
  const client = createClient(url, undefined, {
    headers,
    visiblePart: (schema, { access }) =>
      access === 'agency' && account.staff.role === 'supervisor'
        ? withoutConfidential(schema)
        : schema,
  });
  return { ...client, id: account.staff.id, account, headers };
}

/** Invited and signed in. On a server with mail, it needs `mailedCode`. */
export async function signInStaff(
  agency: Pick<TestAgency, 'call' | 'url'>,
  role: StaffRole,
  fields: Partial<NewStaff> = {},
  mailedCode = async (_email: string) => '',
) {
  const { email, inviteCode } = await agency.call(agencyEndpoints.addStaff, {
    body: {
      name: 'Dana Whitlock',
      email: `${unique()}@example.test`,
      role,
      ...fields,
    },
  });
  const login = { email, password: randomUUID() };
  const signedIn = await createClient(agency.url).send(
    staffEndpoints.setPassword,
    { body: { ...login, code: inviteCode ?? (await mailedCode(email)) } },
  );
  return { ...(await actAsStaff(agency.url, signedIn)), login };
}

/** What an authenticator app shows, so many 30-second steps from now. */
export function authenticatorCode(secret: string, steps = 0) {
  return new TOTP({ secret }).generate({
    timestamp: Date.now() + steps * 30_000,
  });
}
