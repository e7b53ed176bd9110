import { eq } from 'drizzle-orm';
import {
  allowInsecureRequests,
  type Configuration,
  discovery,
} from 'openid-client';
import type { Database } from '../../platform/db/database';
import { isLoopback, SettingsError } from '../../platform/settings';
import { agencies } from '../agencies/tables';
import { ssoProviders } from './tables';

export interface SsoProvider {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

const TIMEOUT_S = 10;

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
  db: Database,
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
  return row?.provider;
}

/** Stores a provider once it has answered as one. */
export async function setSsoProvider(
  db: Database,
  agencyId: string,
  { issuer, clientId, clientSecret }: SsoProvider,
): Promise<void> {
  const provider = { issuer, clientId, clientSecret };
  await discover(provider).catch((error: Error) => {
    throw new SettingsError(
      `${issuer} is not the https address of an OpenID provider (${error.message})`,
    );
  });
  await db
    .insert(ssoProviders)
    .values({ agencyId, ...provider })
    .onConflictDoUpdate({ target: ssoProviders.agencyId, set: provider });
}

export async function removeSsoProvider(
  db: Database,
  agencyId: string,
): Promise<void> {
  await db.delete(ssoProviders).where(eq(ssoProviders.agencyId, agencyId));
}
