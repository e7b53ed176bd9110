import { LANGUAGES, STAFF_ROLES } from '@callmark/contract';
import { type Command, Option } from 'commander';
import { AGENCY_OPTION } from './options';

export function addStaffCommands(program: Command): void {
  const commands = program
    .command('staff')
    .description("the people who sign in to an agency's console");

  commands
    .command('add')
    .description('add a staff member, and mail or print their invitation code')
    .addOption(AGENCY_OPTION)
    .requiredOption('--email <email>', 'what they sign in with')
    .requiredOption('--name <name>', 'what the audit trail calls them')
    .addOption(
      new Option('--role <role>', 'what they may do')
        .choices(STAFF_ROLES)
        .makeOptionMandatory(),
    )
    .addOption(
      new Option('--language <code>', 'of their mail').choices(LANGUAGES),
    )
    .action(async options => {
      const { add } = await import('./staff-actions');
      await add(options);
    });

  commands
    .command('invite')
    .description('invite again, ending their password and authenticator')
    .addOption(AGENCY_OPTION)
    .requiredOption('--email <email>', 'what they sign in with')
    .action(async options => {
      const { reinvite } = await import('./staff-actions');
      await reinvite(options);
    });
}
