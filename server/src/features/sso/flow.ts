import { endpoints, type QueryOf, SSO_CLIENT } from '@callmark/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import {
  authorizationCodeGrant,
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
  fetchUserInfo,
  randomNonce,
  randomPKCECodeVerifier,
  randomState,
} from 'openid-client';
import type { Context } from '../../platform/context';
import { unwrapped } from '../../platform/db/errors';
import { Refusal, refuseField } from '../../platform/refusal';
import { hashSecret } from '../../platform/secrets';
import { isEnoughForEmail, vouchedEmail } from './claims';
import { issueGrant } from './grants';
import { type Identity, matchIdentity } from './identities';
import { discover, providerOf, type SsoProvider } from './providers';
import { ssoAttempts } from './tables';

// Two code flows, one inside the other: the app's toward this server, and this
// server's toward the agency's provider. Each has its own state and PKCE.

/** For whoever reads the log, which holds no email. */
const MISMATCH_ADVICE = {
  not_invited: 'nobody at the agency has the email that the provider sent',
  sso_no_email: 'the provider sent no email for this account',
  sso_email_unverified:
    'the provider did not say that the email is verified; for Entra, add the optional claim xms_edov or use "sso set --trust-emails"',
  sso_other_account:
    "the email is linked to another of the provider's accounts; a new invitation ends that link",
};

interface WayBack {
  appRedirectUri: string;
  appState: string;
}

function backToApp(
  { appRedirectUri, appState }: WayBack,
  outcome: { code: string } | { error: 'sso_not_set_up' | 'sso_failed' },
): string {
  const query = new URLSearchParams({ ...outcome, state: appState });
  return `${appRedirectUri}?${query}`;
}

function failed({ log }: Context, wayBack: WayBack, error: unknown): string {
  log.warn({ err: unwrapped(error) }, 'single sign-on failed');
  return backToApp(wayBack, { error: 'sso_failed' });
}

function callbackUri({ settings }: Context): string {
  return settings.PUBLIC_URL + endpoints.ssoCallback.path;
}

/** Returns the address to send the browser to. */
export async function beginSignIn(
  context: Context,
  query: QueryOf<typeof endpoints.ssoAuthorize>,
): Promise<string> {
  const { db, ssoRedirectUris } = context;
  const known = [SSO_CLIENT.redirectUri, ...ssoRedirectUris];
  refuseField(
    'redirect_uri',
    known.includes(query.redirect_uri) ? null : 'not_an_option',
  );
  const wayBack = { appRedirectUri: query.redirect_uri, appState: query.state };
  try {
    const provider = await providerOf(context, { slug: query.agency });
    if (!provider) {
      return backToApp(wayBack, { error: 'sso_not_set_up' });
    }
    const config = await discover(provider);
    const state = randomState();
    const nonce = randomNonce();
    const verifier = randomPKCECodeVerifier();
    await db.insert(ssoAttempts).values({
      ...wayBack,
      nonce,
      verifier,
      stateHash: hashSecret(state),
      agencyId: provider.agencyId,
      appChallenge: query.code_challenge,
      expiresAt: sql`now() + interval '15 minutes'`,
    });
    return buildAuthorizationUrl(config, {
      state,
      nonce,
      scope: 'openid email',
      // The next person on a shared phone must not inherit the provider's cookie.
      prompt: 'login',
      redirect_uri: callbackUri(context),
      code_challenge: await calculatePKCECodeChallenge(verifier),
      code_challenge_method: 'S256',
    }).href;
  } catch (error) {
    return failed(context, wayBack, error);
  }
}

async function askProvider(
  provider: SsoProvider,
  callback: URL,
  sent: { state: string; nonce: string; verifier: string },
): Promise<Identity> {
  const config = await discover(provider);
  const tokens = await authorizationCodeGrant(config, callback, {
    expectedState: sent.state,
    expectedNonce: sent.nonce,
    pkceCodeVerifier: sent.verifier,
  });
  const claims = tokens.claims();
  if (!claims) {
    throw new Error('The provider sent no ID token');
  }
  const userInfo =
    isEnoughForEmail(claims) || !config.serverMetadata().userinfo_endpoint
      ? null
      : await fetchUserInfo(config, tokens.access_token, claims.sub);
  return {
    issuer: claims.iss,
    subject: claims.sub,
    ...vouchedEmail(claims, userInfo, provider.trustEmails ?? false),
  };
}

/** Takes the provider's answer, and answers with the address that leads back to the app. */
export async function finishSignIn(
  context: Context,
  state: string,
  search: string,
): Promise<string> {
  const { db, log } = context;
  const [attempt] = await db
    .delete(ssoAttempts)
    .where(eq(ssoAttempts.stateHash, hashSecret(state)))
    .returning({
      ...getTableColumns(ssoAttempts),
      expired: sql<boolean>`${ssoAttempts.expiresAt} <= now()`,
    });
  if (!attempt) {
    throw new Refusal('sso_failed');
  }
  try {
    const provider = await providerOf(context, { id: attempt.agencyId });
    if (!provider || attempt.expired) {
      return backToApp(attempt, { error: 'sso_failed' });
    }
    const callback = new URL(callbackUri(context) + search);
    const identity = await askProvider(provider, callback, {
      ...attempt,
      state,
    });
    const code = await db.transaction(async tx => {
      const match = await matchIdentity(tx, attempt.agencyId, identity);
      if (match.mismatch) {
        log.warn(
          { agencyId: attempt.agencyId, cause: match.mismatch },
          `single sign-on matched nobody: ${MISMATCH_ADVICE[match.mismatch]}`,
        );
      }
      return issueGrant(tx, match, attempt.appChallenge);
    });
    return backToApp(attempt, { code });
  } catch (error) {
    return failed(context, attempt, error);
  }
}
