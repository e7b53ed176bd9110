import type { Command } from 'commander';
import { AGENCY_OPTION } from './options';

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
    .action(async options => {
      const { setProvider } = await import('./sso-actions');
      await setProvider(options);
    });

  sso
    .command('remove')
    .description('remove the provider, leaving sign-in by password')
    .addOption(AGENCY_OPTION)
    .action(async options => {
      const { removeProvider } = await import('./sso-actions');
      await removeProvider(options);
    });
}
