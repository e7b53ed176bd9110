import { DATE_ORDERS, type ImportKind } from '@callmark/contract';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { readFile } from '../features/imports/files/read-file';
import { readBytes } from './import-files';
import { type Flags, type Pairs, readFlags } from './import-flags';
import { AGENCY_OPTION } from './options';

function addPair(pair: string, earlier: Pairs = {}): Pairs {
  const [, name, value] = /^([^=]+)=(.*)$/s.exec(pair) ?? [];
  if (!name || !value) {
    throw new InvalidArgumentError('Write a name, = and a value.');
  }
  return { ...earlier, [name]: value };
}

/** A workbook's thread reads it while this one loads the importer and connects. */
async function importFile(
  kind: ImportKind,
  file: string,
  flags: Flags,
): Promise<void> {
  const reading = readBytes(file);
  const tables = reading.then(bytes =>
    readFile(bytes, readFlags(flags).options.encoding),
  );
  // A failure is reported by the import, after any in the settings or the options.
  tables.catch(() => {});
  await Promise.allSettled([reading]);
  const { importSheet } = await import('./import-actions');
  await importSheet(kind, tables, flags);
}

function importCommand(parent: Command, kind: ImportKind): Command {
  return parent
    .command('import')
    .description(
      'import every row of a spreadsheet, or none if any has a fault',
    )
    .argument('<file>', 'an .xlsx or CSV file with a header row')
    .addOption(AGENCY_OPTION)
    .option(
      '--update',
      'also change what is there already; empty cells clear nothing',
    )
    .option('--dry-run', 'check and count, but store nothing')
    .option('--sheet <name>', "which of a workbook's sheets to read")
    .option(
      '--encoding <name>',
      'of a CSV file that is not UTF-8, such as windows-1252',
    )
    .addOption(
      new Option(
        '--date-order <order>',
        'how to read 01/02/2027, if no row settles it',
      ).choices(DATE_ORDERS),
    )
    .option(
      '--column <heading=field>',
      'what a column holds, or "ignore"; it is remembered',
      addPair,
    )
    .option(
      '--set <field=value>',
      'the value in every row of a field with no column',
      addPair,
    )
    .action((file: string, flags: Flags) => importFile(kind, file, flags));
}

export function addImportCommands(program: Command): void {
  const talent = program.command('talent').description("an agency's people");
  importCommand(talent, 'talent')
    .option('--rehire', 'take deactivated people in the file on again')
    .option('--invite-later', 'leave invitations to be sent from the console')
    .option(
      '--codes <file>',
      'with no mail set up, save the invitation codes as a new CSV file',
    );

  const shifts = program.command('shifts').description("an agency's shifts");
  importCommand(shifts, 'shifts').option(
    '--fill-down',
    'read an empty event, title, role, date or venue as the one above it',
  );
}
