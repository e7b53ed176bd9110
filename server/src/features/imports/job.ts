import type {
  ImportEntry,
  ImportKind,
  ImportOptions,
  ImportProgress,
  ImportReport,
  Language,
  Qualification,
} from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import type { Delivery } from '../accounts/invitations';
import type { Sheet } from './data-rows';
import type { Place, Table } from './files/table';
import type { Findings } from './findings';

export interface ImportJob {
  kind: ImportKind;
  caller: AgencyCaller;
  /** From `readFile`. If that fails with a `FileFault`, the report has it. */
  tables: Promise<Table[]>;
  options: ImportOptions;
  /** Of faults and warnings. */
  language: Language;
  delivery: Delivery;
  /** The most to list of what needs attention: faults, warnings, and entries that were not updated. */
  listed: number;
  /** Throwing from it abandons the import. */
  onProgress?: (progress: ImportProgress) => void;
}

/** A job whose file has been read as far as its header. */
export interface Run extends ImportJob {
  sheet: Sheet;
  findings: Findings;
  qualifications: Pick<Qualification, 'id' | 'name'>[];
}

/** A person or a shift in the file, and what becomes of it. */
export interface Entry {
  place: Place;
  outcome: ImportEntry['outcome'];
  /** Its values as the file has them. Few entries are listed, so they are gathered when asked for. */
  describe: () => object;
  /** The stored value of each that differs. */
  before: object;
}

type Outcome = { entries: Entry[] } & Partial<Omit<ImportReport, 'entries'>>;

/** Reads the rows. Its answer then does the rest, in a transaction that is undone if `findings` has any fault. */
export type Importer = (
  run: Run,
) => Promise<(tx: Database) => Promise<Outcome>>;

/** Rows in one statement: few enough that building it holds up no other request. */
export const WRITE_BATCH = 500;

export function outcomeOf(
  { options }: Run,
  isStored: boolean,
  changes: object,
): Entry['outcome'] {
  if (!isStored) {
    return 'added';
  }
  if (Object.keys(changes).length === 0) {
    return 'unchanged';
  }
  return options.update ? 'updated' : 'differs';
}

/** Whether its writes will be undone, so that those which nothing can refuse need not be made. */
export function isTrial({ options, findings }: Run): boolean {
  return options.dryRun || findings.faults.length > 0;
}
