import { type ImportOptions, LIMITS } from '@callmark/contract';
import { mapInSlices } from '../../platform/slices';
import { namesADay } from './cells/days';
import { clean, folded } from './cells/text';
import { datePartOf } from './cells/times';
import type { Column } from './columns/column';
import { isKnownHeading, plainHeading } from './columns/headings';
import { mapColumns, type Vocabulary } from './columns/map-columns';
import { dataRows, type Sheet } from './data-rows';
import { FileFault } from './faults';
import type { SheetRow, Table } from './files/table';
import type { Findings } from './findings';

interface Candidate {
  table: Table;
  header: SheetRow;
  /** How many of its cells are headings that mean something. */
  known: number;
}

function filledCells({ cells }: SheetRow): string[] {
  return cells
    .map(cell => clean(cell.slice(0, LIMITS.nameLength)))
    .filter(Boolean);
}

/** In each table, the row with the most known headings, or else the widest. The best comes first. */
async function findHeaders(
  tables: readonly Table[],
  { kind, chosen, remembered }: Vocabulary,
): Promise<Candidate[]> {
  const own = new Set([
    ...remembered.keys(),
    ...Object.keys(chosen)
      .filter(heading => !heading.startsWith('#'))
      .map(plainHeading),
  ]);
  const isKnown = (cell: string): boolean =>
    isKnownHeading(kind, cell) || own.has(plainHeading(cell));
  const bestFirst = (a: Candidate, b: Candidate): number =>
    b.known - a.known ||
    (a.known ? 0 : filledCells(b.header).length - filledCells(a.header).length);

  const found = await mapInSlices(tables, table =>
    table.top
      .map(header => ({
        table,
        header,
        known: new Set(filledCells(header).filter(isKnown)).size,
      }))
      .sort(bestFirst)
      .at(0),
  );
  return found.sort(bestFirst);
}

function hasRows({ table, header }: Candidate): boolean {
  return table.top.at(-1) !== header;
}

/** The sheet that was asked for, or else the visible one that looks most like the kind of file. */
async function chooseTable(
  tables: readonly Table[],
  name: string | undefined,
  vocabulary: Vocabulary,
  findings: Findings,
): Promise<Candidate | undefined> {
  const offered = tables.filter(table =>
    name === undefined
      ? !table.hidden
      : folded(table.name ?? '').trim() === folded(name).trim(),
  );
  if (name !== undefined && offered.length === 0) {
    throw new FileFault('unknown_sheet', { sheet: name });
  }
  const candidates = await findHeaders(offered, vocabulary);
  const enough = (candidates[0]?.known ?? 0) / 2;
  const [best = candidates[0], ...others] = candidates.filter(
    each => each.table.name !== null && each.known > enough && hasRows(each),
  );
  if (others.length > 0) {
    const values = {
      sheet: best?.table.name ?? '',
      others: others.map(({ table }) => table.name).join(', '),
    };
    findings.warn({ code: 'other_sheets', values });
  }
  return best;
}

/** Its days are among its headings, and not in a column. */
function isGrid({ table, header }: Candidate, columns: Column[]): boolean {
  const headings = table.top.slice(0, table.top.indexOf(header) + 1);
  const hasDates = columns.some(
    ({ field, samples }) =>
      field === 'date' || (field === 'callTime' && samples.some(datePartOf)),
  );
  return (
    !hasDates &&
    headings.some(row => filledCells(row).filter(namesADay).length >= 2)
  );
}

/** Finds the header and what each column holds. If that has faults, the sheet comes without rows. */
export async function readSheet(
  tables: readonly Table[],
  options: ImportOptions,
  vocabulary: Vocabulary,
  findings: Findings,
): Promise<Sheet> {
  const examples = { code: `${vocabulary.kind}_examples` } as const;
  const chosen = await chooseTable(tables, options.sheet, vocabulary, findings);
  if (!chosen) {
    throw new FileFault('no_header', { examples });
  }
  const { table, header } = chosen;
  const { rows, brokenAt } = await table.rowsBelow(header);
  if (rows.length > LIMITS.importRows) {
    throw new FileFault('too_many_rows');
  }

  const columns = mapColumns(header, rows, vocabulary, findings);
  if (vocabulary.kind === 'shifts' && isGrid(chosen, columns)) {
    throw new FileFault('grid');
  }
  if (!columns.some(({ field }) => field)) {
    findings.fault({ code: 'no_header', values: { examples } });
  }
  const sheet = { name: table.name, header, columns, rows };
  if (findings.faults.length > 0) {
    return { ...sheet, rows: [] };
  }
  if (brokenAt) {
    findings.fault({ code: 'unpaired_quotes' }, brokenAt);
  }
  return { ...sheet, rows: await dataRows(sheet, options, findings) };
}
