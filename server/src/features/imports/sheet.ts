import { type CsvRecord, readCsv, textOf } from './csv';
import { type Column, FileFaults, placed } from './faults';

const MAX_ROWS = 100_000;
const HEADER_WITHIN = 50;
const DELIMITERS = [',', ';', '\t', '|'];

interface Sheet<Field> {
  columns: Map<Field, Column>;
  ignoredColumns: string[];
  /** How many cells the header has. */
  width: number;
  records: CsvRecord[];
  /** What stopped the reading short of the file's end. */
  faults: string[];
}

function plain(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/** The delimiter and the line that between them name the most fields. */
function findHeader(
  text: string,
  isField: (heading: string) => unknown,
): (CsvRecord & { delimiter: string }) | undefined {
  return DELIMITERS.flatMap(delimiter =>
    readCsv(text, delimiter, HEADER_WITHIN).records.map(record => ({
      ...record,
      delimiter,
      named: record.cells.filter(isField).length,
    })),
  )
    .filter(({ named }) => named > 0)
    .sort((a, b) => b.named - a.named)[0];
}

export function readSheet<Field extends string>(
  bytes: Uint8Array,
  fields: readonly Field[],
  required: readonly Field[],
): Sheet<Field> {
  const text = textOf(bytes);
  const byHeading = new Map(fields.map(field => [plain(field), field]));
  const header = findHeader(text, heading => byHeading.get(plain(heading)));
  if (!header) {
    throw new FileFaults([
      `The file has no header: a row near the top must name the columns ${required.join(', ')}.`,
    ]);
  }

  const columns = new Map<Field, Column>();
  const ignoredColumns: string[] = [];
  const faults: string[] = [];
  header.cells.forEach((cell, index) => {
    const column = { index, heading: cell.trim().replace(/\s+/g, ' ') };
    const field = byHeading.get(plain(cell));
    if (field && columns.has(field)) {
      faults.push(placed(`${field} has a column already.`, header, column));
    } else if (field) {
      columns.set(field, { ...column, required: required.includes(field) });
    } else if (column.heading) {
      ignoredColumns.push(column.heading);
    }
  });
  for (const field of required.filter(each => !columns.has(each))) {
    faults.push(placed(`The header lacks the column ${field}.`, header));
  }
  if (faults.length > 0) {
    throw new FileFaults(faults);
  }

  // From the header: csv-parse is slow on each row that is not as wide as its first.
  const csv = readCsv(text, header.delimiter, MAX_ROWS + 2, header);
  const below = csv.records.slice(1);
  if (below.length > MAX_ROWS) {
    throw new FileFaults([
      `The file has more than ${MAX_ROWS.toLocaleString('en')} rows. Split it.`,
    ]);
  }
  if (csv.brokenAt) {
    faults.push(
      placed(
        'The quotation marks here do not pair up, so the rest was not read. Within a quoted cell, write " as "".',
        csv.brokenAt,
      ),
    );
  }
  // Sheets that were joined end to end repeat their header.
  const records = below.filter(({ cells }) =>
    header.cells.some((heading, index) => heading !== (cells[index] ?? '')),
  );
  const width = header.cells.length;
  return { columns, ignoredColumns, width, records, faults };
}
