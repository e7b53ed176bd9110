import { text } from 'node:stream/consumers';
import { endpoints } from '@callmark/contract';
import type { Command } from 'commander';
import { removeSsoProvider, setSsoProvider } from '../features/sso/providers';
import { SettingsError } from '../platform/settings';
import { AGENCY_OPTION, type AgencyOption, namedAgency, run } from './run';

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

export function addSsoCommands(program: Command): void {
  const sso = program
    .command('sso')
    .description("an agency's OpenID Connect provider");

  sso
    .command('set')
    .description('set the provider, reading its secret from standard input')
    .addOption(AGENCY_OPTION)
    .requiredOption('--issuer <url>', "the provider's issuer")
    .requiredOption('--client-id <id>', 'the id that it gave Callmark')
    .option(
      '--trust-emails',
      "take the emails of the directory's own accounts as verified where it does not say; only if its administrators alone can set them",
      false,
    )
    .action((options: ProviderOptions) =>
      run(async (db, settings) => {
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
      }),
    );

  sso
    .command('remove')
    .description('remove the provider, leaving sign-in by password')
    .addOption(AGENCY_OPTION)
    .action((options: AgencyOption) =>
      run(async db => {
        const { id } = await namedAgency(db, options);
        await removeSsoProvider(db, id);
        return { ssoIssuer: null };
      }),
    );
}
