import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { type Command, Option } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { DATE_ORDERS, type DateOrder } from '../features/imports/days';
import { FileFaults } from '../features/imports/faults';
import type { ImportJob } from '../features/imports/import-rows';
import { importShifts } from '../features/imports/import-shifts';
import {
  importTalent,
  type Invitation,
} from '../features/imports/import-talent';
import type { Database } from '../platform/db/database';
import type { Settings } from '../platform/settings';
import { AGENCY_OPTION, type AgencyOption, namedAgency, run } from './run';

const MAX_MEGABYTES = 50;
const PROGRESS_EVERY = 1000;

interface ImportOptions extends AgencyOption {
  dateOrder?: DateOrder;
  dryRun?: boolean;
  codes?: string;
}

/** npm runs a script in the package's folder, and notes where the command was typed. */
function asTyped(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

function refuseFile(verb: string, path: string): (error: Error) => never {
  return ({ message }) => {
    throw new FileFaults([`Cannot ${verb} ${path} (${message}).`]);
  };
}

async function readBytes(file: string): Promise<Buffer> {
  const limit = MAX_MEGABYTES * 2 ** 20;
  const bytes = await buffer(
    createReadStream(asTyped(file), { end: limit }),
  ).catch(refuseFile('read', file));
  if (bytes.length > limit) {
    throw new FileFaults([`The file is over ${MAX_MEGABYTES} MB. Split it.`]);
  }
  return bytes;
}

/** Never over an earlier file, whose codes are stored nowhere else. */
function saveCodes(file: string, invitations: Invitation[]): Promise<void> {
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

function showProgress(stage: string, done: number, total: number): void {
  if (
    total > PROGRESS_EVERY &&
    (done % PROGRESS_EVERY === 0 || done === total)
  ) {
    console.error(`${stage} ${done} of ${total} rows`);
  }
}

async function addTalent(
  tx: Database,
  job: ImportJob,
  { codes }: ImportOptions,
  { SMTP_URL }: Settings,
): Promise<object> {
  const delivery = SMTP_URL ? 'by_mail' : 'by_hand';
  const { invitations, ...report } = await importTalent(tx, job, delivery);
  if (invitations.length === 0) {
    return { ...report, delivery };
  }
  if (codes) {
    await saveCodes(codes, invitations);
  }
  return { ...report, delivery, ...(codes ? { codes } : { invitations }) };
}

function importCommand(
  parent: Command,
  work: (...given: Parameters<typeof addTalent>) => Promise<object>,
): Command {
  return parent
    .command('import')
    .description('add every new row of a CSV file, or none if any has a fault')
    .argument('<file>', "a CSV file whose header has the API's field names")
    .addOption(AGENCY_OPTION)
    .addOption(
      new Option('--date-order <order>', 'how to read 01/02/2027').choices(
        DATE_ORDERS,
      ),
    )
    .option('--dry-run', 'check and count, but add nothing')
    .action((file: string, options: ImportOptions) =>
      run(async (db, settings) => {
        const job = {
          ...options,
          agency: await namedAgency(db, options),
          bytes: await readBytes(file),
          onProgress: showProgress,
        };
        return db.transaction(tx => work(tx, job, options, settings));
      }),
    );
}

export function addImportCommands(program: Command): void {
  const talent = program.command('talent').description("an agency's people");
  importCommand(talent, addTalent).option(
    '--codes <file>',
    'with no mail set up, save the invitation codes as a new CSV file',
  );

  const shifts = program.command('shifts').description("an agency's shifts");
  importCommand(shifts, importShifts);
}
