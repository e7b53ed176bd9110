import { and, eq } from 'drizzle-orm';
import {
  allowInsecureRequests,
  type Configuration,
  discovery,
} from 'openid-client';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { decrypt, encrypt } from '../../platform/encryption';
import {
  isLoopback,
  type Settings,
  SettingsError,
} from '../../platform/settings';
import { agencies } from '../agencies/tables';
import { ssoIdentities, ssoProviders } from './tables';

export interface SsoProvider {
  issuer: string;
  clientId: string;
  clientSecret: string;
  /** Takes the directory's own emails as verified, where it does not say. */
  trustEmails?: boolean;
}

const TIMEOUT_S = 10;

/** Entra's issuers through which anybody in the world can sign in. */
const SHARED_ISSUER =
  /\/(common|organizations|consumers|9188040d-6c67-4c5b-b112-36a304b66dad)(\/|$)/i;

/** openid-client takes only https, which a provider on loopback may do without. */
export async function discover(provider: SsoProvider): Promise<Configuration> {
  const issuer = new URL(provider.issuer);
  return discovery(
    issuer,
    provider.clientId,
    provider.clientSecret,
    undefined,
    {
      timeout: TIMEOUT_S,
      execute: isLoopback(issuer.hostname) ? [allowInsecureRequests] : [],
    },
  );
}

export async function providerOf(
  { db, settings }: Context,
  agency: { id: string } | { slug: string },
): Promise<typeof ssoProviders.$inferSelect | undefined> {
  const [row] = await db
    .select({ provider: ssoProviders })
    .from(ssoProviders)
    .innerJoin(agencies, eq(agencies.id, ssoProviders.agencyId))
    .where(
      'id' in agency
        ? eq(agencies.id, agency.id)
        : eq(agencies.slug, agency.slug),
    );
  return (
    row && {
      ...row.provider,
      clientSecret: await decrypt(
        settings.MEDIA_DIR,
        row.provider.clientSecret,
      ),
    }
  );
}

/** Stores a provider once it has answered as one. */
export async function setSsoProvider(
  { db, settings }: { db: Database; settings: Pick<Settings, 'MEDIA_DIR'> },
  agencyId: string,
  { issuer, clientId, clientSecret, trustEmails = false }: SsoProvider,
): Promise<void> {
  if (trustEmails && SHARED_ISSUER.test(issuer)) {
    throw new SettingsError(
      `--trust-emails: Anybody can sign in through ${issuer}. Give the issuer of the agency's own directory.`,
    );
  }
  await discover({ issuer, clientId, clientSecret }).catch((error: Error) => {
    throw new SettingsError(
      `${issuer} is not the https address of an OpenID provider (${error.message})`,
    );
  });
  const encrypted = await encrypt(settings.MEDIA_DIR, clientSecret).catch(
    (error: Error) => {
      throw new SettingsError(
        `MEDIA_DIR: holds the key to this secret, so run this as the server's user (${error.message})`,
      );
    },
  );
  const provider = { issuer, clientId, clientSecret: encrypted, trustEmails };
  const isSameClient = and(
    eq(ssoProviders.agencyId, agencyId),
    eq(ssoProviders.clientId, clientId),
  );
  await db.transaction(async tx => {
    // Entra gives a person another subject for each client, so everyone is matched by email again.
    if (!(await tx.$count(ssoProviders, isSameClient))) {
      await tx
        .delete(ssoIdentities)
        .where(eq(ssoIdentities.agencyId, agencyId));
    }
    await tx
      .insert(ssoProviders)
      .values({ agencyId, ...provider })
      .onConflictDoUpdate({ target: ssoProviders.agencyId, set: provider });
  });
}

export async function removeSsoProvider(
  db: Database,
  agencyId: string,
): Promise<void> {
  await db.delete(ssoProviders).where(eq(ssoProviders.agencyId, agencyId));
}
