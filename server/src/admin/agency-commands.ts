import type { Command } from 'commander';
import { AGENCY_OPTION } from './options';

export function addAgencyCommands(program: Command): void {
  const agency = program
    .command('agency')
    .description('agencies and their API keys');

  agency
    .command('create')
    .description('create an agency, and print its API key this once')
    .requiredOption('--name <name>', 'what its people see')
    .requiredOption('--slug <slug>', 'a short name, for commands and sign-on')
    .requiredOption('--timezone <zone>', 'such as Europe/London')
    .requiredOption('--currency <code>', 'such as GBP; it cannot be changed')
    .option('--country <code>', "such as GB; by default, the time zone's")
    .action(async options => {
      const { create } = await import('./agency-actions');
      await create(options);
    });

  agency
    .command('list')
    .description('list the agencies')
    .action(async () => {
      const { list } = await import('./agency-actions');
      await list();
    });

  agency
    .command('rotate-key')
    .description('print a new API key, and end the earlier ones')
    .addOption(AGENCY_OPTION)
    .option(
      '--grace-hours <hours>',
      'how long earlier keys go on working; 0 ends them at once',
      Number,
      24,
    )
    .action(async options => {
      const { rotateKey } = await import('./agency-actions');
      await rotateKey(options);
    });
}
