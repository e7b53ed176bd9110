import type { ImportKind, ImportProgress } from '@callmark/contract';
import type { Table } from '../features/imports/files/table';
import { runImport } from '../features/imports/run-import';
import type { Database } from '../platform/db/database';
import { type Settings, SettingsError } from '../platform/settings';
import { saveCodes } from './import-files';
import { type Flags, readFlags } from './import-flags';
import { faultLines, summaryOf } from './import-output';
import { namedAgency, run } from './run';

const PROGRESS_EVERY = 1000;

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

async function importTables(
  db: Database,
  { SMTP_URL }: Settings,
  kind: ImportKind,
  tables: Promise<Table[]>,
  flags: Flags,
): Promise<object> {
  const { agency, codes, options } = readFlags(flags);
  const job = {
    kind,
    options,
    caller: { kind: 'admin', agency: await namedAgency(db, { agency }) },
    tables,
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

export function importSheet(
  kind: ImportKind,
  tables: Promise<Table[]>,
  flags: Flags,
): Promise<void> {
  return run((db, settings) => importTables(db, settings, kind, tables, flags));
}
