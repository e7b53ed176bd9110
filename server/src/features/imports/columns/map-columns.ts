import {
  IMPORT_FIELDS,
  type ImportKind,
  LIMITS,
  QUALIFICATION_COLUMN,
} from '@callmark/contract';
import { isDate } from '../cells/days';
import { clean, line } from '../cells/text';
import { FileFault } from '../faults';
import { letterOf } from '../files/letters';
import type { SheetRow } from '../files/table';
import type { Findings } from '../findings';
import { CHOSEN, type Column, IGNORE, REMEMBERED } from './column';
import { expiringThing, meaningOf, plainHeading } from './headings';
import { keepBest, readTogether, warnOfSplitShifts } from './together';

/** What says how to read a file's headings, besides the synonyms. */
export interface Vocabulary {
  kind: ImportKind;
  /** The `columns` option. */
  chosen: Record<string, string>;
  /** By plain heading, what the agency chose in earlier imports. */
  remembered: ReadonlyMap<string, string>;
  qualifications: readonly string[];
}

const SAMPLES = 3;
const SAMPLED_ROWS = 200;

function columnsOf(header: SheetRow, rows: readonly SheetRow[]): Column[] {
  const sampled = rows.slice(0, SAMPLED_ROWS);
  const width = Math.max(...[header, ...sampled].map(row => row.cells.length));
  const textAt = ({ cells }: SheetRow, index: number): string =>
    line(clean(cells[index]?.slice(0, LIMITS.nameLength)));
  return Array.from({ length: width }, (_, index) => ({
    index,
    letter: letterOf(index),
    heading: textAt(header, index),
    samples: [...new Set(sampled.map(row => textAt(row, index)))]
      .filter(Boolean)
      .slice(0, SAMPLES),
    field: null,
    qualification: null,
    rank: Infinity,
  }));
}

/** The agency's own qualification is read at once. Any other is only offered. */
function asQualification(
  { heading, samples }: Column,
  known: readonly string[],
): Partial<Column> {
  const name = expiringThing(heading);
  const wanted = name ?? (samples.some(isDate) ? heading : '');
  const own = known.find(each => plainHeading(each) === plainHeading(wanted));
  return own
    ? { qualification: own, field: QUALIFICATION_COLUMN + own, rank: 1 }
    : { qualification: name ?? null };
}

function suggest(column: Column, vocabulary: Vocabulary): Column {
  const { kind, qualifications, remembered } = vocabulary;
  const meaning = meaningOf(kind, column.heading, column.samples);
  const earlier = remembered.get(plainHeading(column.heading));
  return {
    ...column,
    ...(kind === 'talent' && asQualification(column, qualifications)),
    ...(meaning && { field: meaning.field, rank: meaning.rank }),
    ...(earlier && { field: earlier, rank: REMEMBERED }),
  };
}

export function requireField(kind: ImportKind, field: string): string {
  const fields: readonly string[] = [...IMPORT_FIELDS[kind], IGNORE];
  if (!fields.includes(field)) {
    throw new FileFault('unknown_target', { field, fields: fields.join(', ') });
  }
  return field;
}

function chosenField(kind: ImportKind, column: Column, choice: string): string {
  const [isQualification, given] =
    /^qualification(?::(.*))?$/.exec(choice) ?? [];
  const name = given?.trim() || column.qualification || column.heading;
  return isQualification && name && kind === 'talent'
    ? QUALIFICATION_COLUMN + name.slice(0, LIMITS.nameLength)
    : requireField(kind, choice);
}

function applyChoices(columns: Column[], { kind, chosen }: Vocabulary): void {
  for (const [heading, choice] of Object.entries(chosen)) {
    const named = columns.filter(column =>
      /^#\d+$/.test(heading)
        ? heading === `#${column.index + 1}`
        : plainHeading(column.heading) === plainHeading(heading),
    );
    if (named.length === 0) {
      throw new FileFault('unknown_column', { heading });
    }
    for (const column of named) {
      column.field = chosenField(kind, column, choice);
      column.rank = CHOSEN;
    }
  }
}

/** Every column of the sheet, with the field that it is read as. */
export function mapColumns(
  header: SheetRow,
  rows: readonly SheetRow[],
  vocabulary: Vocabulary,
  findings: Findings,
): Column[] {
  const columns = columnsOf(header, rows).map(column =>
    suggest(column, vocabulary),
  );
  applyChoices(columns, vocabulary);
  readTogether(columns, vocabulary.kind);
  keepBest(columns, header, findings);
  if (vocabulary.kind === 'shifts') {
    warnOfSplitShifts(columns, findings);
  }
  return columns.map(column =>
    column.field === IGNORE ? { ...column, field: null } : column,
  );
}
