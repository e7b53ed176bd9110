import { createHash } from 'node:crypto';
import {
  type ImportEntry,
  type ImportFault,
  type ImportReport,
  LIMITS,
} from '@callmark/contract';
import { eachInSlices } from '../../platform/slices';
import type { Sheet } from './data-rows';
import type { Findings } from './findings';
import type { Entry, ImportJob } from './job';
import { wordRemark } from './wording/word-remark';

const ROWS_A_WARNING = 20;
const SAMPLE_ENTRIES = 1000;

export const EMPTY_REPORT: ImportReport = {
  imported: false,
  digest: '',
  sheet: null,
  sheets: [],
  columns: [],
  rows: 0,
  faultCount: 0,
  faults: [],
  faultyRows: [],
  dateChoices: [],
  unplacedVenues: [],
  warnings: [],
  added: 0,
  updated: 0,
  differs: 0,
  unchanged: 0,
  leftOut: 0,
  entries: [],
  booked: 0,
  told: 0,
  invited: 0,
  invitations: [],
  newEvents: [],
  newVenues: [],
  newQualifications: [],
};

export function reportSheet({
  name,
  columns,
  rows,
}: Sheet): Partial<ImportReport> {
  return {
    sheet: name,
    rows: rows.length,
    columns: columns.map(
      ({ letter, heading, samples, field, qualification }) => ({
        letter,
        heading,
        samples,
        field,
        qualification,
      }),
    ),
  };
}

function asText(values: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      field,
      (Array.isArray(value) ? value : [value]).join(', '),
    ]),
  );
}

/** The digest covers what depends on the stored records: each row's outcome, and the values that it replaces. */
export async function reportEntries(
  all: readonly Entry[],
  listed: number,
): Promise<Partial<ImportReport>> {
  const counts = { added: 0, updated: 0, differs: 0, unchanged: 0 };
  const entries: ImportEntry[] = [];
  const hash = createHash('sha256');
  await eachInSlices(
    all,
    ({ place: { line, row }, outcome, describe, before }) => {
      hash.update(JSON.stringify([line, outcome, before]));
      if (
        ++counts[outcome] <= (outcome === 'differs' ? listed : SAMPLE_ENTRIES)
      ) {
        entries.push({
          line,
          row,
          outcome,
          values: asText(describe()),
          before: asText(before),
        });
      }
    },
  );
  return { ...counts, entries, digest: hash.digest('base64url') };
}

export function reportFindings(
  { faults, warnings, dateChoices, leftOut }: Findings,
  { language, listed, options }: ImportJob,
): Partial<ImportReport> {
  const first = faults
    .toSorted(
      (a, b) =>
        (a.row?.line ?? 0) - (b.row?.line ?? 0) ||
        (a.across?.index ?? -1) - (b.across?.index ?? -1),
    )
    .slice(0, listed);
  const rows = new Set(first.flatMap(({ row }) => row ?? []));

  return {
    dateChoices,
    leftOut,
    faultCount: faults.length,
    faults: first.map(({ remark, row, across }): ImportFault => {
      const cell =
        across?.index === undefined
          ? options.constants[across?.field ?? '']
          : row?.cells?.[across.index];
      return {
        code: remark.code,
        message: wordRemark(remark, language),
        line: row?.line ?? null,
        row: row?.row ?? null,
        column: across?.index ?? null,
        field: across?.field ?? null,
        cell: cell?.slice(0, LIMITS.textLength) ?? '',
      };
    }),
    faultyRows: [...rows].map(({ line, row, cells = [] }) => ({
      line,
      row,
      cells: Array.from(cells, (cell = '') => cell.slice(0, LIMITS.nameLength)),
    })),
    warnings: [...warnings.values()].slice(0, listed).map(warning => ({
      code: warning.remark.code,
      message: wordRemark(warning.remark, language),
      count: warning.rows.length,
      rows: warning.rows.slice(0, ROWS_A_WARNING),
    })),
  };
}
