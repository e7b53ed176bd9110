import { and, eq } from 'drizzle-orm';
import { ssoProviders } from './features/sso/tables';
import { staffAuthenticators } from './features/staff/tables';
import type { Context } from './platform/context';
import {
  decrypt,
  encrypt,
  ensureKey,
  isEncrypted,
} from './platform/encryption';

/** Release 1.0.0 stored client secrets as they were given. No SQL migration can encrypt them, since it would need the key. */
async function encryptClientSecrets({ db, settings }: Context): Promise<void> {
  for (const { agencyId, clientSecret } of await db
    .select()
    .from(ssoProviders)) {
    if (!isEncrypted(clientSecret)) {
      await db
        .update(ssoProviders)
        .set({ clientSecret: await encrypt(settings.MEDIA_DIR, clientSecret) })
        .where(
          and(
            eq(ssoProviders.agencyId, agencyId),
            eq(ssoProviders.clientSecret, clientSecret),
          ),
        );
    }
  }
}

/** For a server that is starting. A lost key is logged and stops nothing, since check-ins do not need it. */
export async function prepareSecrets(context: Context): Promise<void> {
  const { db, settings, log } = context;
  await encryptClientSecrets(context);
  const stored = await db
    .select({ secret: ssoProviders.clientSecret })
    .from(ssoProviders)
    .unionAll(
      db
        .select({ secret: staffAuthenticators.secret })
        .from(staffAuthenticators),
    );
  try {
    // Made now, it belongs to the server's user and not to whoever runs an admin command.
    await ensureKey(settings.MEDIA_DIR);
    for (const { secret } of stored) {
      await decrypt(settings.MEDIA_DIR, secret);
    }
  } catch (err) {
    log.error({ err }, 'the key to stored secrets is not available');
  }
}
