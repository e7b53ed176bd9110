import { hash, randomBytes } from 'node:crypto';
import {
  agencyEndpoints,
  DAY_MS,
  endpoints,
  SSO_CLIENT,
} from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { followSignIn } from '../../../../dev/sign-in/follow';
import {
  detailsOf,
  LINKED_PERSON,
  UNLINKED_PERSON,
} from '../../../../dev/sign-in/people';
import { startLocalProvider } from '../../../../dev/sign-in/provider';
import { dumpDatabase } from '../../../test/dump';
import { it as withServer } from '../../../test/fixtures';
import { startTestServer } from '../../../test/harness';
import { loseKeys } from '../../../test/keys';
import { causeOrOk, outcomeOf } from '../../../test/outcomes';
import { ensureKey } from '../../platform/encryption';
import { sweepUploads } from '../media/removal';
import { removeSsoProvider, setSsoProvider } from './providers';
import { ssoGrants, ssoProviders } from './tables';

const NOT_INVITED = { agency: null, profile: null };
const STATE = 'from the app & back';
const VERIFIER = randomBytes(32).toString('base64url');

const it = withServer.extend({
  async provider({ server, agency }, provide) {
    const provider = await startLocalProvider(server.url);
    await setSsoProvider(server.context, agency.id, provider);
    await provide(provider);
    await provider.close();
  },
  shaped: [
    async ({ server }, provide) => {
      const shaped = { claims: [] };
      const provider = await startLocalProvider(
        server.url,
        0,
        (_person, place) =>
          place === 'id_token' ? shaped.claims[0] : shaped.claims[1],
      );
      await provide(Object.assign(shaped, { provider }));
      await provider.close();
    },
    { scope: 'file' },
  ],
  async invited({ agency, provider }, provide) {
    await provide(
      await agency.call(agencyEndpoints.addTalent, {
        body: detailsOf(provider.people[0]),
      }),
    );
  },
});

const authorize = (agency, query = {}) =>
  agency.send(endpoints.ssoAuthorize, {
    query: {
      agency: agency.slug,
      redirect_uri: SSO_CLIENT.redirectUri,
      state: STATE,
      code_challenge: hash('sha256', VERIFIER, 'base64url'),
      code_challenge_method: 'S256',
      ...query,
    },
  });

/** Returns what the phone's sheet hands to the app. */
const browse = async (agency, { subject } = LINKED_PERSON) =>
  followSignIn(await authorize(agency), subject, SSO_CLIENT.redirectUri);

const collect = (agency, { code }, code_verifier = VERIFIER) =>
  agency.call(endpoints.ssoToken, { body: { code, code_verifier } });
const signIn = async (agency, person?) =>
  collect(agency, await browse(agency, person));

it('signs in an invited person by verified email, in any letter case', async ({
  agency,
  provider,
  invited,
}) => {
  provider.people[0] = {
    ...LINKED_PERSON,
    email: LINKED_PERSON.email.toUpperCase(),
  };
  const back = await browse(agency);
  expect(back).toEqual({ code: expect.any(String), state: STATE });
  expect((await collect(agency, back)).profile).toMatchObject({
    id: invited.id,
    status: 'active',
    hasPassword: false,
  });
});

it('then follows the subject, and not the email', async ({
  agency,
  provider,
  invited,
}) => {
  await signIn(agency);
  provider.people[0] = { ...LINKED_PERSON, email: 'new-name@example.test' };
  provider.people[1] = { ...UNLINKED_PERSON, email: invited.email };
  expect((await signIn(agency)).profile.id).toBe(invited.id);
  expect(await causeOrOk(signIn(agency, UNLINKED_PERSON))).toBe(
    'sso_other_account',
  );
});

it('matches by email again under a new provider', async ({
  server,
  agency,
  invited,
  onTestFinished,
}) => {
  await signIn(agency);
  const successor = await startLocalProvider(server.url);
  onTestFinished(successor.close);
  successor.people[0] = { ...LINKED_PERSON, subject: 'renumbered' };
  successor.people[1] = { ...UNLINKED_PERSON, subject: LINKED_PERSON.subject };
  await setSsoProvider(server.context, agency.id, successor);
  expect(await signIn(agency, successor.people[1])).toEqual(NOT_INVITED);
  expect((await signIn(agency, successor.people[0])).profile.id).toBe(
    invited.id,
  );
});

it('does not trust an unverified email', async ({
  agency,
  provider,
  invited,
}) => {
  provider.people[0] = {
    ...LINKED_PERSON,
    email: invited.email,
    emailVerified: false,
  };
  expect(await causeOrOk(signIn(agency))).toBe('sso_email_unverified');
});

it("signs in nobody else, another agency's talent included", async ({
  server,
  agency,
  provider,
}) => {
  const [, stranger] = provider.people;
  expect(await signIn(agency, stranger)).toEqual(NOT_INVITED);
  await (await server.addAgency()).addTalent({ email: stranger.email });
  expect(await signIn(agency, stranger)).toEqual(NOT_INVITED);
});

it('stops at deactivation, even halfway through', async ({
  agency,
  invited,
}) => {
  const back = await browse(agency);
  await agency.call(agencyEndpoints.deactivateTalent, {
    params: { id: invited.id },
  });
  expect(await outcomeOf(collect(agency, back))).toBe('bad_credentials');
  expect(await signIn(agency)).toEqual({
    ...NOT_INVITED,
    closed: { talentId: invited.id, agencyName: agency.name },
  });
});

it("takes a code once, in time, and only with the app's verifier", async ({
  server,
  agency,
  invited,
}) => {
  const [used, intercepted, late] = [
    await browse(agency),
    await browse(agency),
    await browse(agency),
  ];
  expect((await collect(agency, used)).profile.id).toBe(invited.id);
  expect(await outcomeOf(collect(agency, used))).toBe('bad_credentials');
  expect(await outcomeOf(collect(agency, intercepted, 'x'.repeat(43)))).toBe(
    'bad_credentials',
  );
  await server.context.db
    .update(ssoGrants)
    .set({ expiresAt: sql`expires_at - interval '2 minutes'` });
  expect(await outcomeOf(collect(agency, late))).toBe('bad_credentials');
});

it("redirects to no address but the app's, and for no state but its own", async ({
  agency,
}) => {
  const elsewhere = await authorize(agency, {
    redirect_uri: `${SSO_CLIENT.redirectUri}.example.test`,
  });
  const unasked = await agency.send(endpoints.ssoCallback, {
    query: { state: 'made up', code: 'x' },
  });
  expect([elsewhere.status, unasked.status]).toEqual([400, 401]);
});

it('tells the app of an unknown agency and one with no provider alike', async ({
  server,
  agency,
  invited,
}) => {
  await removeSsoProvider(server.context.db, invited.agencyId);
  for (const slug of [agency.slug, 'no-such-agency']) {
    expect(await browse({ ...agency, slug })).toEqual({
      error: 'sso_not_set_up',
      state: STATE,
    });
  }
});

it('tells the app when the provider refuses or is down', async ({
  server,
  agency,
}) => {
  const provider = await startLocalProvider(server.url);
  await setSsoProvider(server.context, agency.id, provider);
  const failed = { error: 'sso_failed', state: STATE };
  expect(await browse(agency, { ...LINKED_PERSON, subject: '' })).toEqual(
    failed,
  );

  await provider.close();
  expect(await browse(agency)).toEqual(failed);
  await expect(
    setSsoProvider(server.context, agency.id, provider),
  ).rejects.toThrow('is not the https address of an OpenID provider');
});

describe('providers shaped as their makers document them', () => {
  const email = 'Priya@Northlight.test';
  const tid = '3f1c9a52-6d0e-4b7a-9c21-58e4d7a0b613';
  const guest = { idp: 'https://sts.windows.net/another-directory/' };

  // Each gives the claims of the ID token and of the user info.
  const entra = claims => [{ tid, email, ...claims }, { email }];
  const google = claims =>
    Array(2).fill({ email, hd: 'northlight.test', ...claims });
  const okta = claims => [
    { email, idp: '00o1a2b3c4' },
    { email, ...claims },
  ];
  const UNVERIFIED = 'sso_email_unverified';

  it.for([
    ['Entra with xms_edov', entra({ xms_edov: true }), false, 'ok'],
    ['Entra as it comes', entra(), false, UNVERIFIED],
    ['Entra as it comes, trusted', entra(), true, 'ok'],
    ["Entra's guest, trusted", entra(guest), true, UNVERIFIED],
    [
      "Entra's verified guest",
      entra({ ...guest, xms_edov: true }),
      false,
      'ok',
    ],
    ['Entra saying no, trusted', entra({ xms_edov: false }), true, UNVERIFIED],
    ['Entra with no mailbox', [{ tid }, {}], true, 'sso_no_email'],
    ['Google', google({ email_verified: true }), false, 'ok'],
    ['Google with "true"', google({ email_verified: 'true' }), false, 'ok'],
    [
      'Google with "false"',
      google({ email_verified: 'false' }),
      true,
      UNVERIFIED,
    ],
    ["Okta's thin token", okta({ email_verified: true }), false, 'ok'],
    [
      'Okta saying no, trusted',
      okta({ email_verified: false }),
      true,
      UNVERIFIED,
    ],
  ])(
    '%s',
    async (
      [, claims, trustEmails, outcome],
      { server, agency, shaped, onTestFinished },
    ) => {
      const warn = vi.spyOn(server.context.log, 'warn');
      onTestFinished(() => warn.mockRestore());
      shaped.claims = claims;
      await setSsoProvider(server.context, agency.id, {
        ...shaped.provider,
        trustEmails,
      });
      await agency.call(agencyEndpoints.addTalent, {
        body: { firstName: 'Priya', email },
      });

      const back = await browse(agency);
      if (outcome === 'ok') {
        expect((await collect(agency, back)).profile.status).toBe('active');
      } else {
        expect(await causeOrOk(collect(agency, back))).toBe(outcome);
        expect(warn.mock.calls).toEqual([
          [
            { agencyId: agency.id, cause: outcome },
            expect.stringContaining('matched nobody'),
          ],
        ]);
      }
    },
  );

  it('matches by email again under a new client, to which Entra gives new subjects', async ({
    server,
    agency,
    provider,
    invited,
  }) => {
    const { context } = server;
    await signIn(agency);
    provider.people[0] = { ...LINKED_PERSON, subject: 'pairwise' };
    await setSsoProvider(context, agency.id, provider);
    expect(await causeOrOk(signIn(agency, provider.people[0]))).toBe(
      'sso_other_account',
    );

    await setSsoProvider(context, agency.id, {
      ...provider,
      clientId: 'earlier',
    });
    await setSsoProvider(context, agency.id, provider);
    expect((await signIn(agency, provider.people[0])).profile.id).toBe(
      invited.id,
    );
  });

  it('trusts no issuer that is open to every directory', async ({
    server,
    agency,
    provider,
  }) => {
    const issuer = `${provider.issuer}/common/v2.0`;
    await expect(
      setSsoProvider(server.context, agency.id, {
        ...provider,
        issuer,
        trustEmails: true,
      }),
    ).rejects.toThrow('Anybody can sign in');
  });
});

describe('the client secret', () => {
  const dumpOf = async server => JSON.stringify(await dumpDatabase(server));

  it('is in no dump, and its key is neither served nor swept', async ({
    server,
    agency,
    provider,
    invited,
  }) => {
    const { db, settings } = server.context;
    const params = { key: await ensureKey(settings.MEDIA_DIR) };
    await sweepUploads(db, settings.MEDIA_DIR, Date.now() + 400 * DAY_MS);

    expect(await dumpOf(server)).not.toContain(provider.clientSecret);
    expect(
      (await agency.send(agencyEndpoints.getMedia, { params })).status,
    ).toBe(404);
    expect((await signIn(agency)).profile.id).toBe(invited.id);
  });

  it('is encrypted where the first release stored it, by processes that start together', async ({
    server,
    agency,
    provider,
    invited,
  }) => {
    await server.context.db
      .update(ssoProviders)
      .set({ clientSecret: provider.clientSecret })
      .where(eq(ssoProviders.agencyId, agency.id));
    expect(await dumpOf(server)).toContain(provider.clientSecret);

    const started = await Promise.all(
      [1, 2].map(() => startTestServer({ env: server.shared })),
    );
    await Promise.all(started.map(each => each.close()));

    expect(await dumpOf(server)).not.toContain(provider.clientSecret);
    expect((await signIn(agency)).profile.id).toBe(invited.id);
  });

  it('can be set again when its key is lost', async ({
    onTestFinished,
    server,
    agency,
    provider,
    invited,
  }) => {
    onTestFinished(await loseKeys(server.shared.MEDIA_DIR));
    expect(await browse(agency)).toMatchObject({ error: 'sso_failed' });

    await setSsoProvider(server.context, agency.id, provider);
    expect((await signIn(agency)).profile.id).toBe(invited.id);
  });
});
