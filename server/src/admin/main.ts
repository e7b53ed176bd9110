import { Command } from 'commander';
import { addAgencyCommands } from './agency-commands';
import { addSsoCommands } from './sso-commands';

const program = new Command('npm run -s admin --').description(
  "Sets up agencies. Run it with the server's settings.",
);
addAgencyCommands(program);
addSsoCommands(program);

await program.parseAsync();
