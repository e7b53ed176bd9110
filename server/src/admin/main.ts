import { Command } from 'commander';
import { addAgencyCommands } from './agency-commands';
import { addImportCommands } from './import-commands';
import { addSsoCommands } from './sso-commands';
import { addStaffCommands } from './staff-commands';

// Each command loads its action when it is chosen, so that an import can begin reading its file first.
const program = new Command('npm run -s admin --').description(
  "Sets up agencies and imports their sheets. Run it with the server's settings.",
);
addAgencyCommands(program);
addStaffCommands(program);
addSsoCommands(program);
addImportCommands(program);

await program.parseAsync();
