import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  DATE_ORDERS,
  type ImportKind,
  importOptionsSchema,
  type ImportProgress,
  type InvitationCode,
  LIMITS,
  WORDING,
} from '@callmark/contract';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { runImport } from '../features/imports/run-import';
import type { Database } from '../platform/db/database';
import { type Settings, SettingsError } from '../platform/settings';
import { faultLines, summaryOf } from './import-output';
import {
  AGENCY_OPTION,
  type AgencyOption,
  namedAgency,
  readOptions,
  run,
} from './run';

const PROGRESS_EVERY = 1000;

type Pairs = Record<string, string>;

interface Flags extends AgencyOption {
  column?: Pairs;
  set?: Pairs;
  codes?: string;
}

/** npm runs a script in the package's folder, and notes where the command was typed. */
function asTyped(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

function refuseFile(verb: string, path: string): (error: Error) => never {
  return ({ message }) => {
    throw new SettingsError(
      `Cannot ${verb} ${path} (${message}). Nothing was imported.`,
    );
  };
}

async function readBytes(file: string): Promise<Buffer> {
  const bytes = await buffer(
    createReadStream(asTyped(file), { end: LIMITS.importBytes }),
  ).catch(refuseFile('read', file));
  if (bytes.length > LIMITS.importBytes) {
    throw new SettingsError(WORDING.en.refusals.sheet_too_large);
  }
  return bytes;
}

/** Never over an earlier file, whose codes are stored nowhere else. */
function saveCodes(file: string, invitations: InvitationCode[]): Promise<void> {
  const csv = stringify(invitations, {
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
  return writeFile(asTyped(file), csv, { flag: 'wx', mode: 0o600 }).catch(
    refuseFile('create', file),
  );
}

function showProgress({ stage, done, total }: ImportProgress): void {
  if (
    total > PROGRESS_EVERY &&
    (done % PROGRESS_EVERY === 0 || done === total)
  ) {
    console.error(
      `${stage === 'saving' ? 'Wrote' : 'Checked'} ${done} of ${total} rows`,
    );
  }
}

function addPair(pair: string, earlier: Pairs = {}): Pairs {
  const [, name, value] = /^([^=]+)=(.*)$/s.exec(pair) ?? [];
  if (!name || !value) {
    throw new InvalidArgumentError('Write a name, = and a value.');
  }
  return { ...earlier, [name]: value };
}

async function importFile(
  db: Database,
  { SMTP_URL }: Settings,
  kind: ImportKind,
  file: string,
  { agency, column, set, codes, ...flags }: Flags,
): Promise<object> {
  const options = readOptions(importOptionsSchema, {
    ...flags,
    columns: column,
    constants: set,
  });
  const job = {
    kind,
    options,
    caller: { kind: 'admin', agency: await namedAgency(db, { agency }) },
    bytes: await readBytes(file),
    language: 'en',
    delivery: SMTP_URL ? 'by_mail' : 'by_hand',
    listed: Infinity,
    onProgress: showProgress,
  } as const;

  // Nobody is added unless their code could be saved.
  return db.transaction(async tx => {
    const report = await runImport(tx, job);
    const { faultCount, invitations } = report;
    if (faultCount > 0) {
      throw new SettingsError(faultLines(report));
    }
    if (codes && invitations.length > 0) {
      await saveCodes(codes, invitations);
    }
    return {
      ...summaryOf(report),
      ...(kind === 'talent' && {
        delivery: options.inviteLater ? 'later' : job.delivery,
      }),
      ...(invitations.length > 0 && (codes ? { codes } : { invitations })),
    };
  });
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
    .action((file: string, flags: Flags) =>
      run((db, settings) => importFile(db, settings, kind, file, flags)),
    );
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
