import {
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportKind,
  LIMITS,
  QUALIFICATION_COLUMN,
} from '@callmark/contract';
import { groupBy } from '../../../platform/group-by';
import { isDate } from '../cells/days';
import { clean, line } from '../cells/text';
import { datePartOf } from '../cells/times';
import { FileFault } from '../faults';
import { letterOf } from '../files/letters';
import type { SheetRow } from '../files/table';
import type { Findings } from '../findings';
import { expiringThing, meaningOf, plainHeading } from './headings';

export interface Column extends ImportColumn {
  index: number;
  /** Among the columns for one field, the lowest is read. */
  rank: number;
}

/** What says how to read a file's headings, besides the synonyms. */
export interface Vocabulary {
  kind: ImportKind;
  /** The `columns` option. */
  chosen: Record<string, string>;
  /** By plain heading, what the agency chose in earlier imports. */
  remembered: ReadonlyMap<string, string>;
  qualifications: readonly string[];
}

export const IGNORE = 'ignore';
export const CHOSEN = -2;
const REMEMBERED = -1;
export const OWN_NAME = 0;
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

/** Some headings mean one thing alone and another in company. */
function readTogether(columns: Column[]): void {
  const has = (field: string): Column | undefined =>
    columns.find(column => column.field === field);
  function turn(from: string, to: string | null): void {
    for (const column of columns) {
      if (column.field === from && column.rank >= OWN_NAME) {
        column.field = to;
      }
    }
  }

  if (has('lastName')) {
    turn('fullName', has('firstName') ? null : 'firstName');
  }
  // Under the API's own name, an address is whole.
  if (has('addressLine')?.rank === OWN_NAME) {
    turn('addressLine2', null);
    turn('town', null);
  }
  for (const [day, time] of [
    ['date', 'callTime'],
    ['endDate', 'endTime'],
  ] as const) {
    if (!has(time) && !has('times') && has(day)?.samples.some(datePartOf)) {
      turn(day, time);
    } else if (has(time)?.samples[0] && has(time)?.samples.every(datePartOf)) {
      turn(day, null);
    }
  }
  if (has('callTime') && has('endTime')) {
    turn('times', null);
  }
}

function bestFirst(a: Column, b: Column): number {
  const isIdle = ({ rank, samples }: Column): number =>
    Number(rank > OWN_NAME && samples.length === 0);
  return isIdle(a) - isIdle(b) || a.rank - b.rank;
}

/** Leaves each field one column, and reports any two that it cannot choose between. */
function keepBest(
  columns: Column[],
  header: SheetRow,
  findings: Findings,
): void {
  const phones = columns
    .filter(({ field }) => field === 'phone')
    .sort(bestFirst);
  for (const spare of phones.filter(({ rank }) => rank !== phones[0]?.rank)) {
    spare.field = 'otherPhone';
  }
  const used = columns.filter(({ field }) => field && field !== IGNORE);
  for (const rivals of groupBy(used, ({ field }) => field).values()) {
    const [best, ...others] = rivals.sort(bestFirst);
    for (const other of others) {
      if (other.rank === best?.rank) {
        const values = { letter: best.letter };
        findings.fault({ code: 'repeated_column', values }, header, other);
      }
      other.field = null;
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
  readTogether(columns);
  keepBest(columns, header, findings);
  return columns.map(column =>
    column.field === IGNORE ? { ...column, field: null } : column,
  );
}
