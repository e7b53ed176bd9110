import { text } from 'node:stream/consumers';
import { endpoints } from '@callmark/contract';
import { removeSsoProvider, setSsoProvider } from '../features/sso/providers';
import { SettingsError } from '../platform/settings';
import type { AgencyOption } from './options';
import { namedAgency, run } from './run';

interface ProviderOptions extends AgencyOption {
  issuer: string;
  clientId: string;
  trustEmails: boolean;
}

/** An argument would show in the process list and the shell's history. */
async function readSecret(): Promise<string> {
  const secret = process.stdin.isTTY ? '' : (await text(process.stdin)).trim();
  if (!secret) {
    throw new SettingsError(
      'Give the client secret on standard input, as in: sso set … < secret.txt',
    );
  }
  return secret;
}

export function setProvider(options: ProviderOptions): Promise<void> {
  return run(async (db, settings) => {
    const { id } = await namedAgency(db, options);
    const clientSecret = await readSecret();
    await setSsoProvider({ db, settings }, id, {
      ...options,
      clientSecret,
    });
    return {
      ssoIssuer: options.issuer,
      redirectUri: settings.PUBLIC_URL + endpoints.ssoCallback.path,
    };
  });
}

export function removeProvider(options: AgencyOption): Promise<void> {
  return run(async db => {
    const { id } = await namedAgency(db, options);
    await removeSsoProvider(db, id);
    return { ssoIssuer: null };
  });
}
